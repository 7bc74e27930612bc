import { defineCatalog } from '../defineCatalog';

export const widget = defineCatalog({
  tr: {
    title: 'Ana ekran aracı',
    preview: 'Önizleme: {{description}}',
    theme: 'Araç teması',
    themeMeadow: 'Çayır',
    themeNight: 'Gece',
    themeSea: 'Deniz',
    themeDawn: 'Şafak',
    themeLavender: 'Lavanta',
    themePaper: 'Kâğıt',
    howToAdd: 'Eklemek için ana ekranına basılı tut, araçlar (widget) listesinden Akılda’yı seç.',
    placeholderCaption: 'Geri sayımını görmek için',
    placeholderHeadline: 'Akılda’yı aç',
  },
  en: {
    title: 'Home-screen widget',
    preview: 'Preview: {{description}}',
    theme: 'Widget theme',
    themeMeadow: 'Meadow',
    themeNight: 'Night',
    themeSea: 'Sea',
    themeDawn: 'Dawn',
    themeLavender: 'Lavender',
    themePaper: 'Paper',
    howToAdd: 'To add it, touch and hold your home screen and pick Akılda from the widgets.',
    placeholderCaption: 'To see your countdown',
    placeholderHeadline: 'Open Akılda',
  },
});
