import { defineCatalog } from '../defineCatalog';

export const tabs = defineCatalog({
  tr: {
    Home: 'Bugün',
    Decks: 'Desteler',
    Score: 'Puan',
    Settings: 'Ayarlar',
  },
  en: {
    Home: 'Today',
    Decks: 'Decks',
    Score: 'Score',
    Settings: 'Settings',
  },
});
