import type { ReactElement } from 'react';

import type { Schemas } from '@admin/api/types';
import { useForm } from '@admin/forms/formState';
import { TextField } from '@admin/forms/inputs';
import { getSchema } from '@admin/forms/jsonSchema';
import { ListField } from '@admin/forms/ListField';

/** Adding, moving or removing a header does the same to its cell in every row. */
export function TableFields({ visual }: { visual: Schemas['TableVisual'] }): ReactElement {
  const { setValue } = useForm();
  const { headers, rows } = getSchema('TableVisual').properties ?? {};
  return (
    <>
      <ListField
        path={['visual', 'headers']}
        label="Sütun başlıkları"
        minItems={headers?.minItems}
        maxItems={headers?.maxItems}
        blankEntry={null}
        renderEntry={(path, label) => (
          <TextField
            path={path}
            label={label}
            maxLength={headers?.items?.maxLength}
            isLabelHidden
          />
        )}
        onEdit={(edit) =>
          setValue(
            ['visual', 'rows'],
            visual.rows.map((row) => edit(row, null)),
          )
        }
      />
      <ListField
        path={['visual', 'rows']}
        label="Satırlar"
        minItems={rows?.minItems}
        maxItems={rows?.maxItems}
        blankEntry={visual.headers.map(() => null)}
        renderEntry={(path, label) =>
          visual.headers.map((_, index) => (
            <TextField
              key={index}
              path={[...path, index]}
              label={`${label}, ${index + 1}. sütun`}
              isLabelHidden
            />
          ))
        }
      />
    </>
  );
}
