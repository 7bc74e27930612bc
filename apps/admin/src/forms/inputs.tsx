import { Checkbox, Form, Input, InputNumber, Select, type SelectProps } from 'antd';
import type { ComponentType, ReactElement } from 'react';

import { Emoji, EMOJI_NAMES } from '@admin/components/Emoji';

import { Field, type FieldProps } from './Field';
import { useField } from './formState';
import { VALUE_LABELS } from './labels';

const MULTILINE_LENGTH = 130;

export function TextField({
  maxLength = Infinity,
  ...field
}: FieldProps & { maxLength?: number }): ReactElement {
  const [value, setValue] = useField<string>(field.path);
  const text = value ?? '';
  // Longer text is counted and refused, never cut, so that nothing pasted is lost.
  const hint =
    text.length > maxLength * 0.8 ? `${text.length} / ${maxLength} karakter` : field.hint;
  const textProps = {
    value: text,
    count: { max: maxLength },
    onChange: ({ target }: { target: { value: string } }) => setValue(target.value || null),
  };
  const isMultiline = maxLength >= MULTILINE_LENGTH && Number.isFinite(maxLength);
  return (
    <Field {...field} hint={hint}>
      {(props) =>
        isMultiline ? (
          <Input.TextArea {...props} {...textProps} autoSize={{ minRows: 2 }} />
        ) : (
          <Input {...props} {...textProps} />
        )
      }
    </Field>
  );
}

export function EmailField(): ReactElement {
  const [value, setValue] = useField<string>(['email']);
  return (
    <Field path={['email']} label="E-posta">
      {(props) => (
        <Input
          {...props}
          type="email"
          autoComplete="username"
          value={value ?? ''}
          onChange={(event) => setValue(event.target.value)}
        />
      )}
    </Field>
  );
}

export function PasswordField({ isNew = false }: { isNew?: boolean }): ReactElement {
  const [value, setValue] = useField<string>(['password']);
  return (
    <Field
      path={['password']}
      label={isNew ? 'Yeni parola' : 'Parola'}
      hint={isNew ? 'En az 12 karakter.' : undefined}
    >
      {(props) => (
        <Input.Password
          {...props}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          value={value ?? ''}
          onChange={(event) => setValue(event.target.value)}
        />
      )}
    </Field>
  );
}

export function NumberField(field: FieldProps): ReactElement {
  const [value, setValue] = useField<number>(field.path);
  return (
    <Field {...field}>
      {(props) => (
        <InputNumber
          {...props}
          className="full-width"
          controls={false}
          decimalSeparator=","
          value={value}
          onChange={setValue}
        />
      )}
    </Field>
  );
}

export function CheckboxField({ path, label }: FieldProps): ReactElement {
  const [value, setValue] = useField<boolean>(path);
  return (
    <Form.Item>
      <Checkbox checked={value === true} onChange={(event) => setValue(event.target.checked)}>
        {label}
      </Checkbox>
    </Form.Item>
  );
}

interface SelectFieldProps extends FieldProps {
  component?: ComponentType<SelectProps>;
  selectProps?: SelectProps;
}

export function SelectField({
  component: Component = Select,
  selectProps,
  ...field
}: SelectFieldProps): ReactElement {
  const [value, setValue] = useField<unknown>(field.path);
  return (
    <Field {...field}>
      {(props) => (
        <Component
          {...props}
          placeholder="Seçin"
          allowClear={field.isOptional}
          virtual={false}
          value={value ?? undefined}
          onChange={(choice) => setValue(choice ?? null)}
          {...selectProps}
        />
      )}
    </Field>
  );
}

export function buildOptions(values: string[]): { value: string; label: string }[] {
  return values.map((value) => ({ value, label: VALUE_LABELS[value] ?? value }));
}

export function IconSelect(props: SelectProps): ReactElement {
  const options = EMOJI_NAMES.map((name, index) => ({
    value: name,
    label: <Emoji name={name} label={`Simge ${index + 1}`} />,
  }));
  return (
    <Select
      {...props}
      options={options}
      popupMatchSelectWidth={420}
      classNames={{ popup: { root: 'icon-options' } }}
    />
  );
}
