import { Link, useLocation, useNavigate } from '@tanstack/react-router';
import { Alert, App } from 'antd';
import { type ReactElement, useState } from 'react';

import { api, getData } from '@admin/api/client';
import type { Schemas } from '@admin/api/types';
import { ApiForm } from '@admin/forms/ApiForm';
import { useFormState } from '@admin/forms/formState';
import { EmailField, PasswordField } from '@admin/forms/inputs';

import { AccessPage } from './AccessPage';

export function ForgotPasswordPage(): ReactElement {
  const form = useFormState({});
  const [isSent, setIsSent] = useState(false);
  const requestLink = async (body: Schemas['PasswordResetRequest']): Promise<void> => {
    await getData(api.POST('/api/password-resets', { body }));
    setIsSent(true);
  };
  return (
    <AccessPage title="Parolamı unuttum">
      {isSent ? (
        <Alert
          type="success"
          showIcon
          title="Bu adres bir editöre aitse parola bağlantısı yolda. Gelen kutunuza bakın."
        />
      ) : (
        <ApiForm form={form} submitLabel="Bağlantı gönder" onSubmit={requestLink}>
          <EmailField />
        </ApiForm>
      )}
      <Link to="/cards">Girişe dön</Link>
    </AccessPage>
  );
}

export function SetPasswordPage(): ReactElement {
  const { hash: token } = useLocation();
  const form = useFormState({});
  const navigate = useNavigate();
  const { message } = App.useApp();
  const setPassword = async ({ password }: { password: string }): Promise<void> => {
    await getData(api.PUT('/api/password', { body: { token, password } }));
    void message.success('Parolanız kaydedildi. Şimdi giriş yapabilirsiniz.');
    await navigate({ to: '/cards', replace: true });
  };
  return (
    <AccessPage title="Parolanızı belirleyin">
      {token ? (
        <ApiForm form={form} submitLabel="Parolayı kaydet" onSubmit={setPassword}>
          <PasswordField isNew />
        </ApiForm>
      ) : (
        <Alert type="error" showIcon title="Bağlantı eksik. E-postadaki adresin tamamını açın." />
      )}
      <Link to="/forgot-password">Parolamı unuttum</Link>
    </AccessPage>
  );
}
