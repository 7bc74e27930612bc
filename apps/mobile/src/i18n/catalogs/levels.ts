import { defineCatalog } from '../defineCatalog';

export const levels = defineCatalog({
  tr: {
    P3: 'Lisans',
    P93: 'Ön Lisans',
    P94: 'Ortaöğretim',
    scoreType: 'KPSS {{level}} puanı',
  },
  en: {
    P3: 'Undergraduate',
    P93: 'Associate Degree',
    P94: 'Secondary Education',
    scoreType: 'KPSS {{level}} score',
  },
});
