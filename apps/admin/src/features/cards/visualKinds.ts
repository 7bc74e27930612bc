import type { Schemas } from '@admin/api/types';
import type { SchemaName } from '@admin/forms/jsonSchema';

export type Visual = Schemas['Visual'];

export const VISUAL_KINDS: Record<Visual['kind'], { label: string; schemaName: SchemaName }> = {
  timeline: { label: 'Zaman çizelgesi', schemaName: 'TimelineVisual' },
  table: { label: 'Tablo', schemaName: 'TableVisual' },
  comparison: { label: 'Karşılaştırma', schemaName: 'ComparisonVisual' },
  steps: { label: 'Adımlar', schemaName: 'StepsVisual' },
  hierarchy: { label: 'Başlık ağacı', schemaName: 'HierarchyVisual' },
  barChart: { label: 'Çubuk grafik', schemaName: 'BarChartVisual' },
  sentence: { label: 'Cümle', schemaName: 'SentenceVisual' },
  formula: { label: 'Formül', schemaName: 'FormulaVisual' },
  map: { label: 'Harita', schemaName: 'MapVisual' },
  figure: { label: 'Geometrik şekil', schemaName: 'FigureVisual' },
  illustration: { label: 'Simge', schemaName: 'IllustrationVisual' },
};

/** Returns the texts that `highlight` may name. They are null while blank. */
export function getHighlightLabels(visual: Visual): (string | undefined)[] | undefined {
  switch (visual.kind) {
    case 'timeline':
      return visual.events.map((event) => event.label);
    case 'table':
      return visual.rows.map((row) => row[0]);
    case 'comparison':
      return visual.columns.map((column) => column.title);
    case 'steps':
      return visual.steps;
    case 'hierarchy':
      return [visual.root, ...visual.children.map((child) => child.label)];
    case 'barChart':
      return visual.bars.map((bar) => bar.label);
    case 'sentence':
      return visual.parts.map((part) => part.text);
    default:
      return undefined;
  }
}
