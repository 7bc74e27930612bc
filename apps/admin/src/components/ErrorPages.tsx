import { Button } from 'antd';
import type { ReactElement } from 'react';

import { BASE_URL } from '@admin/api/client';

import { EmptyMessage } from './Message';

export function NotFoundPage(): ReactElement {
  return (
    <EmptyMessage text="Böyle bir sayfa yok.">
      <Button type="primary" href={`${BASE_URL}/`}>
        Kartlara dön
      </Button>
    </EmptyMessage>
  );
}

export function CrashPage(): ReactElement {
  return (
    <EmptyMessage text="Bu sayfa açılırken bir sorun çıktı.">
      <Button type="primary" onClick={() => location.reload()}>
        Sayfayı yenile
      </Button>
    </EmptyMessage>
  );
}
