import { defineCatalog } from '../defineCatalog';

export const tabs = defineCatalog({
  tr: {
    Home: 'Bugün',
    Decks: 'Desteler',
    Score: 'Puan',
    Statistics: 'Gelişim',
    Settings: 'Ayarlar',
  },
  en: {
    Home: 'Today',
    Decks: 'Decks',
    Score: 'Score',
    Statistics: 'Progress',
    Settings: 'Settings',
  },
});
