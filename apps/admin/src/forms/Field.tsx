import { Form } from 'antd';
import { type ReactElement, type ReactNode, useId } from 'react';

import { type FieldPath, isWithin, useForm } from './formState';

export interface FieldProps {
  path: FieldPath;
  label: string;
  hint?: string;
  isOptional?: boolean;
  /** The label is only read by screen readers. */
  isLabelHidden?: boolean;
}

interface InputProps {
  id: string;
  'aria-label': string;
  'aria-invalid': boolean;
}

export function FieldLabel({
  label,
  isOptional,
}: Pick<FieldProps, 'label' | 'isOptional'>): ReactElement {
  return (
    <span>
      {label} {isOptional && <span className="secondary small optional">(isteğe bağlı)</span>}
    </span>
  );
}

/** Shows the error of a list or group itself. Its entries show their own. */
export function OwnError({ path }: { path: FieldPath }): ReactElement | undefined {
  const error = useForm().errors.find(
    (item) => item.path.length === path.length && isWithin(item.path, path),
  );
  return (
    error && (
      <p role="alert" className="field-error">
        {error.message}
      </p>
    )
  );
}

export function Field({
  path,
  label,
  hint,
  isOptional,
  isLabelHidden,
  children,
}: FieldProps & { children: (inputProps: InputProps) => ReactNode }): ReactElement {
  const id = useId();
  const error = useForm().errors.find((item) => isWithin(item.path, path));
  return (
    <Form.Item
      label={isLabelHidden ? undefined : <FieldLabel label={label} isOptional={isOptional} />}
      htmlFor={id}
      validateStatus={error && 'error'}
    >
      {children({ id, 'aria-label': label, 'aria-invalid': Boolean(error) })}
      {error ? (
        <p role="alert" className="field-error">
          {error.message}
        </p>
      ) : (
        hint && <p className="secondary small">{hint}</p>
      )}
    </Form.Item>
  );
}
