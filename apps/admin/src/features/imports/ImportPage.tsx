import { type ReactElement, useState } from 'react';

import type { Schemas } from '@admin/api/types';
import { Page } from '@admin/components/Page';

import { ImportForm } from './ImportForm';
import { ImportJobPanel } from './ImportJobPanel';

export function ImportPage(): ReactElement {
  const [job, setJob] = useState<Schemas['ImportJob']>();
  return (
    <Page
      title="Dosyadan aktar"
      description="Önce ne değişeceğini görürsünüz. Dosya ya bütünüyle aktarılır ya da hiç aktarılmaz."
    >
      <ImportForm onJobChange={setJob} />
      {job && <ImportJobPanel key={job.id} startedJob={job} />}
    </Page>
  );
}
