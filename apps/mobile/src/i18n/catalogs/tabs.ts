import { defineCatalog } from '../defineCatalog';

export const tabs = defineCatalog({
  tr: {
    Home: 'Bugün',
    Decks: 'Desteler',
    Settings: 'Ayarlar',
  },
  en: {
    Home: 'Today',
    Decks: 'Decks',
    Settings: 'Settings',
  },
});
