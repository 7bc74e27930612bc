import { defineCatalog } from '../defineCatalog';

export const streak = defineCatalog({
  tr: {
    label: '{{count}} günlük seri',
  },
  en: {
    label: '{{count}}-day streak',
  },
});
