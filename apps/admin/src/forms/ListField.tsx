import { ArrowUpOutlined, CloseOutlined, PlusOutlined } from '@ant-design/icons';
import { Button, Flex } from 'antd';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

import { FieldLabel, type FieldProps, OwnError } from './Field';
import { type FieldPath, useField } from './formState';

export function FieldGroup({
  path,
  label,
  hint,
  isOptional,
  isLabelHidden,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <fieldset className="field-list" aria-label={label}>
      {!isLabelHidden && (
        <legend className="field-legend">
          <FieldLabel label={label} isOptional={isOptional} />
        </legend>
      )}
      {hint && <p className="secondary small">{hint}</p>}
      <OwnError path={path} />
      {children}
    </fieldset>
  );
}

/** Adds, moves or removes one entry of `list`. */
type ListEdit = (list: unknown[], blankEntry: unknown) => unknown[];

interface ListFieldProps extends FieldProps {
  minItems?: number;
  maxItems?: number;
  isFramed?: boolean;
  blankEntry: unknown;
  renderEntry: (path: FieldPath, label: string) => ReactNode;
  /** Lets parallel lists repeat each edit. */
  onEdit?: (edit: ListEdit) => void;
}

export function ListField({
  minItems = 0,
  maxItems = Infinity,
  isFramed,
  blankEntry,
  renderEntry,
  onEdit,
  ...field
}: ListFieldProps): ReactElement {
  const [value, setEntries] = useField<unknown[]>(field.path);
  const entries = value ?? [];
  const applyEdit = (edit: ListEdit): void => {
    setEntries(edit(entries, blankEntry));
    onEdit?.(edit);
  };
  return (
    <FieldGroup {...field}>
      {entries.map((_, index) => {
        const label = `${field.label} ${index + 1}`;
        return (
          <div
            key={index}
            role="group"
            aria-label={label}
            className={clsx('list-entry', isFramed && 'list-entry-framed')}
          >
            <div className="field-row">{renderEntry([...field.path, index], label)}</div>
            <Flex>
              <Button
                type="text"
                icon={<ArrowUpOutlined />}
                aria-label={`${label}: yukarı taşı`}
                disabled={index === 0}
                onClick={() =>
                  applyEdit((list) => list.toSpliced(index - 1, 2, list[index], list[index - 1]))
                }
              />
              <Button
                type="text"
                icon={<CloseOutlined />}
                aria-label={`${label}: çıkar`}
                disabled={entries.length <= minItems}
                onClick={() => applyEdit((list) => list.toSpliced(index, 1))}
              />
            </Flex>
          </div>
        );
      })}
      {entries.length < maxItems && (
        <Button
          type="dashed"
          icon={<PlusOutlined />}
          aria-label={`${field.label}: ekle`}
          onClick={() => applyEdit((list, blank) => [...list, blank])}
        >
          Ekle
        </Button>
      )}
    </FieldGroup>
  );
}
