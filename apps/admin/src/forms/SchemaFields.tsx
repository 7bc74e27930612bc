import type { SelectProps } from 'antd';
import type { ComponentType, ReactElement } from 'react';

import { useCatalog } from '@admin/api/useCatalog';
import { DeckSelect, SearchSelect, SubjectSelect } from '@admin/components/Selects';

import type { FieldProps } from './Field';
import type { FieldPath } from './formState';
import {
  buildOptions,
  CheckboxField,
  IconSelect,
  NumberField,
  SelectField,
  TextField,
} from './inputs';
import {
  buildBlankValue,
  getSchema,
  type JsonSchema,
  resolveSchema,
  type SchemaName,
} from './jsonSchema';
import { getFieldTexts } from './labels';
import { FieldGroup, ListField } from './ListField';

function ProvincesSelect(props: SelectProps): ReactElement {
  const provinces = useCatalog().provinces.toSorted((a, b) => a.localeCompare(b, 'tr'));
  return <SearchSelect {...props} mode="multiple" options={buildOptions(provinces)} />;
}

const SELECT_BY_FIELD: Record<string, ComponentType<SelectProps>> = {
  deckId: DeckSelect,
  subjectId: SubjectSelect,
  icon: IconSelect,
  provinces: ProvincesSelect,
};

function SchemaField({
  schema: source,
  ...field
}: FieldProps & { schema: JsonSchema }): ReactElement {
  const schema = resolveSchema(source);
  const { items, prefixItems, minItems, maxItems } = schema;
  const component = SELECT_BY_FIELD[String(field.path.at(-1))];
  if (component) return <SelectField {...field} component={component} />;
  if (schema.enum)
    return <SelectField {...field} selectProps={{ options: buildOptions(schema.enum) }} />;
  if (items?.enum) {
    return (
      <SelectField
        {...field}
        selectProps={{ mode: 'multiple', options: buildOptions(items.enum) }}
      />
    );
  }
  if (schema.properties) return <ObjectFields schema={schema} path={field.path} isEntry />;
  if (prefixItems) {
    return (
      <FieldGroup {...field}>
        <div className="field-row field-row-tight">
          {prefixItems.map((item, index) => (
            <SchemaField
              key={index}
              schema={item}
              path={[...field.path, index]}
              label={`${field.label}, ${index + 1}. değer`}
              isLabelHidden
            />
          ))}
        </div>
      </FieldGroup>
    );
  }
  if (items) {
    return (
      <ListField
        {...field}
        minItems={minItems}
        maxItems={maxItems}
        isFramed={Boolean(items.$ref ?? items.items)}
        blankEntry={buildBlankValue(items)}
        renderEntry={(path, label) => (
          <SchemaField schema={items} path={path} label={label} isLabelHidden />
        )}
      />
    );
  }
  if (schema.type === 'boolean') return <CheckboxField {...field} />;
  return schema.type === 'string' ? (
    <TextField {...field} maxLength={schema.maxLength} />
  ) : (
    <NumberField {...field} />
  );
}

interface ObjectFieldsProps {
  schema: JsonSchema;
  path: FieldPath;
  names?: string[];
  /** A list entry is too narrow to mark its optional fields. */
  isEntry?: boolean;
}

export function ObjectFields({ schema, path, names, isEntry }: ObjectFieldsProps): ReactElement {
  const { properties = {}, required = [] } = schema;
  return (
    <>
      {(names ?? Object.keys(properties)).map((name) => (
        <SchemaField
          key={name}
          schema={properties[name]!}
          path={[...path, name]}
          isOptional={!isEntry && !required.includes(name)}
          {...getFieldTexts(schema.title, name)}
        />
      ))}
    </>
  );
}

/** Renders the fields `names` of the server's schema `of`, each with the input for its type. */
export function SchemaFields({ of, names }: { of: SchemaName; names: string[] }): ReactElement {
  return <ObjectFields schema={getSchema(of)} path={[]} names={names} />;
}
