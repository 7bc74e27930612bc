import type { TFunction } from 'i18next';

import type { Visual } from '@/api/types';

import { formatFormula, parseFormula } from './formula';

function listEntries(visual: Visual, t: TFunction): string[] {
  const highlight = 'highlight' in visual ? visual.highlight : [];
  const describeEntry = (label: string, detail?: string | null): string => {
    const text = detail ? `${label}: ${detail}` : label;
    return highlight.includes(label) ? t('visuals.highlighted', { text }) : text;
  };
  switch (visual.kind) {
    case 'barChart':
      return visual.bars.map((bar) => describeEntry(bar.label, `${bar.value} ${visual.unit}`));
    case 'comparison':
      return visual.columns.map((column) => describeEntry(column.title, column.items.join(', ')));
    case 'figure':
      return [visual.description];
    case 'formula':
      return visual.lines.map((line) => formatFormula(parseFormula(line)));
    case 'hierarchy':
      return [
        describeEntry(visual.root),
        ...visual.children.map((child) => describeEntry(child.label, child.detail)),
      ];
    case 'illustration':
      return [];
    case 'map':
      return [
        ...visual.provinces,
        ...[...visual.markers, ...visual.paths].map(({ label }) => label),
      ];
    case 'sentence':
      return visual.parts.map((part) => describeEntry(part.text, part.label));
    case 'steps':
      return visual.steps.map((step) => describeEntry(step));
    case 'table':
      return [
        visual.headers.join(', '),
        ...visual.rows.map(([label = '', ...cells]) => describeEntry(label, cells.join(', '))),
      ];
    case 'timeline':
      return visual.events.map((event) => describeEntry(event.label, event.date));
  }
}

/** Returns the text alternative of a visual. */
export function describeVisual(visual: Visual, t: TFunction): string {
  const parts = [t(`visuals.${visual.kind}`), visual.caption, listEntries(visual, t).join('; ')];
  return parts.filter(Boolean).join('. ');
}
