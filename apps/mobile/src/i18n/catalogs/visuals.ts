import { defineCatalog } from '../defineCatalog';

export const visuals = defineCatalog({
  tr: {
    highlighted: '{{text}} (vurgulu)',
    map: 'Türkiye haritası',
    timeline: 'Zaman çizelgesi',
    table: 'Tablo',
    comparison: 'Karşılaştırma',
    steps: 'Adımlar',
    hierarchy: 'Şema',
    barChart: 'Çubuk grafik',
    sentence: 'Çözümleme',
    formula: 'Formül',
    figure: 'Şekil',
    illustration: 'Görsel',
  },
  en: {
    highlighted: '{{text}} (highlighted)',
    map: 'Map of Türkiye',
    timeline: 'Timeline',
    table: 'Table',
    comparison: 'Comparison',
    steps: 'Steps',
    hierarchy: 'Diagram',
    barChart: 'Bar chart',
    sentence: 'Analysis',
    formula: 'Formula',
    figure: 'Figure',
    illustration: 'Illustration',
  },
});
