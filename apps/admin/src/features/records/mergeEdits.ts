import { isEqual } from 'es-toolkit/predicate';

import type { FieldError } from '@admin/api/types';
import type { FormValues } from '@admin/forms/formState';

/**
 * Carries the changes from `original` to `edited` over to `latest`. A field that both changed
 * takes its latest value, and gets a message that quotes the edited text.
 */
export function mergeEdits(
  original: FormValues,
  edited: FormValues,
  latest: FormValues,
): { values: FormValues; conflicts: FieldError[] } {
  const values = { ...latest };
  const conflicts: FieldError[] = [];
  for (const [name, value] of Object.entries(edited)) {
    if (isEqual(value, original[name]) || isEqual(value, latest[name])) continue;
    if (isEqual(original[name], latest[name])) {
      values[name] = value;
    } else {
      const quotation = typeof value === 'string' ? ` Sizin yazdığınız: “${value}”` : '';
      conflicts.push({
        path: [name],
        message: `Bu alanı başkası da değiştirdi; onunki gösteriliyor.${quotation}`,
      });
    }
  }
  return { values, conflicts };
}
