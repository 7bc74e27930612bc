import type { Schemas } from '@admin/api/types';
import { VALUE_LABELS } from '@admin/forms/labels';

export type TableKey = Pick<Schemas['PlacementTable'], 'year' | 'round' | 'level'>;

export function formatTableName({ year, round, level }: TableKey): string {
  return `${year}/${round} · ${VALUE_LABELS[level]}`;
}
