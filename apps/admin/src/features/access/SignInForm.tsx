import type { ReactElement } from 'react';

import { api, getData } from '@admin/api/client';
import type { Schemas } from '@admin/api/types';
import { ApiForm } from '@admin/forms/ApiForm';
import { useFormState } from '@admin/forms/formState';
import { EmailField, PasswordField } from '@admin/forms/inputs';

export function SignInForm({ email }: { email?: string }): ReactElement {
  const form = useFormState({ email });
  return (
    <ApiForm<Schemas['Credentials']>
      form={form}
      submitLabel="Giriş yap"
      onSubmit={(body) => getData(api.POST('/api/session', { body }))}
    >
      <EmailField />
      <PasswordField />
    </ApiForm>
  );
}
