import { Form, Select } from 'antd';
import { compact, uniq, without } from 'es-toolkit/array';
import { type ReactElement, useId, useRef } from 'react';

import { FieldLabel, OwnError } from '@admin/forms/Field';
import { useField } from '@admin/forms/formState';
import { SelectField } from '@admin/forms/inputs';
import { buildBlankValue, getSchema } from '@admin/forms/jsonSchema';
import { ObjectFields } from '@admin/forms/SchemaFields';

import { TableFields } from './TableFields';
import { getHighlightLabels, type Visual, VISUAL_KINDS } from './visualKinds';

const PATH = ['visual'];
const KIND_OPTIONS = Object.entries(VISUAL_KINDS).map(([value, { label }]) => ({ value, label }));

function buildBlankVisual(kind: Visual['kind']): Visual {
  const blankValues = buildBlankValue(getSchema(VISUAL_KINDS[kind].schemaName)) as object;
  const visual = { ...blankValues, kind } as Visual;
  if (visual.kind !== 'table') return visual;
  // The schema does not say that a row has one cell for each header.
  return { ...visual, rows: visual.rows.map(() => [...visual.headers]) };
}

export function VisualFields(): ReactElement {
  const id = useId();
  const [visual, setVisual] = useField<Visual>(PATH);
  // Returning to a kind restores what was typed for it.
  const visualByKind = useRef(new Map<string, Visual>());
  const changeKind = (kind: Visual['kind'] | undefined): void => {
    if (visual) visualByKind.current.set(visual.kind, visual);
    if (!kind) return setVisual(null);
    setVisual(visualByKind.current.get(kind) ?? buildBlankVisual(kind));
  };
  return (
    <>
      <Form.Item label={<FieldLabel label="Görsel türü" isOptional />} htmlFor={id}>
        <Select
          id={id}
          aria-label="Görsel türü"
          placeholder="Görsel yok"
          allowClear
          virtual={false}
          options={KIND_OPTIONS}
          value={visual?.kind}
          onChange={changeKind}
        />
        <OwnError path={PATH} />
      </Form.Item>
      {visual && <KindFields key={visual.kind} visual={visual} />}
    </>
  );
}

function KindFields({ visual }: { visual: Visual }): ReactElement {
  const schema = getSchema(VISUAL_KINDS[visual.kind].schemaName);
  const names = without(Object.keys(schema.properties ?? {}), 'kind', 'highlight', 'caption');
  const labels = getHighlightLabels(visual);
  const options = uniq(compact(labels ?? []).map((label) => label.trim())).map((value) => ({
    value,
  }));
  return (
    <>
      {visual.kind === 'table' ? (
        <TableFields visual={visual} />
      ) : (
        <ObjectFields schema={schema} path={PATH} names={names} />
      )}
      {labels && (
        <SelectField
          path={[...PATH, 'highlight']}
          label="Vurgulananlar"
          isOptional
          selectProps={{
            mode: 'multiple',
            options,
            notFoundContent: 'Önce yukarıdaki alanları doldurun',
          }}
        />
      )}
      <ObjectFields schema={schema} path={PATH} names={['caption']} />
    </>
  );
}
