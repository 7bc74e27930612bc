import { get, set } from 'es-toolkit/compat';
import { createContext, use, useState } from 'react';

import type { FieldError } from '@admin/api/types';

export type FieldPath = FieldError['path'];
export type FormValues = Record<string, unknown>;

export interface FormState {
  values: FormValues;
  errors: FieldError[];
  setValue: (path: FieldPath, value: unknown) => void;
  setValues: (values: FormValues) => void;
  setErrors: (errors: FieldError[]) => void;
}

export const FormContext = createContext<FormState | null>(null);

export function isWithin(path: FieldPath, parent: FieldPath): boolean {
  return parent.every((key, index) => path[index] === key);
}

/** The server validates. Its errors are kept by path, each until its value changes. */
export function useFormState(initialValues: FormValues): FormState {
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<FieldError[]>([]);
  const setValue = (path: FieldPath, value: unknown): void => {
    setValues((current) => set(structuredClone(current), path, value));
    setErrors((current) =>
      current.filter((error) => !isWithin(error.path, path) && !isWithin(path, error.path)),
    );
  };
  return { values, errors, setValue, setValues, setErrors };
}

export function useForm(): FormState {
  const form = use(FormContext);
  if (!form) throw new Error('useForm requires a FormContext provider.');
  return form;
}

/** A blank field is null. */
export function useField<Value>(path: FieldPath): [Value | null, (value: Value | null) => void] {
  const { values, setValue } = useForm();
  return [(get(values, path) ?? null) as Value | null, (value) => setValue(path, value)];
}
