import { useMutation } from '@tanstack/react-query';
import { Alert, Button, Flex, Form } from 'antd';
import { type ReactElement, type ReactNode, useEffect, useId } from 'react';

import { ApiError } from '@admin/api/client';

import { FormContext, type FormState } from './formState';

interface ApiFormProps<Values> {
  form: FormState;
  submitLabel: string;
  /** `values` may be incomplete; the server reports what is missing. */
  onSubmit: (values: Values) => Promise<unknown>;
  onCancel?: () => void;
  renderErrorAction?: (error: Error, dismissError: () => void) => ReactNode;
  isDisabled?: boolean;
  children: ReactNode;
}

export function ApiForm<Values>({
  form,
  submitLabel,
  onSubmit,
  onCancel,
  renderErrorAction,
  isDisabled,
  children,
}: ApiFormProps<Values>): ReactElement {
  const formId = useId();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: () => onSubmit(form.values as Values),
    onMutate: () => form.setErrors([]),
    onError: (failure) => form.setErrors(failure instanceof ApiError ? failure.fieldErrors : []),
  });
  useEffect(() => {
    const firstError = document.getElementById(formId)?.querySelector('.field-error');
    firstError?.scrollIntoView({ block: 'center' });
  }, [error, formId]);

  return (
    <FormContext value={form}>
      <Form id={formId} layout="vertical" requiredMark={false} noValidate onFinish={() => mutate()}>
        {children}
        {error && (
          <Alert
            className="form-alert"
            type="error"
            showIcon
            title={error.message}
            action={renderErrorAction?.(error, reset)}
          />
        )}
        <Flex justify="end" gap={8}>
          {onCancel && <Button onClick={onCancel}>Vazgeç</Button>}
          <Button
            type="primary"
            htmlType="submit"
            aria-label={submitLabel}
            block={!onCancel}
            loading={isPending}
            disabled={isDisabled}
          >
            {submitLabel}
          </Button>
        </Flex>
      </Form>
    </FormContext>
  );
}
