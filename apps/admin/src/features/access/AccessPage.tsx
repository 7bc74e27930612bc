import type { ReactElement, ReactNode } from 'react';

import { Brand } from '@admin/components/Brand';

export function AccessPage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <main className="access-page">
      <Brand size={64} />
      <div className="panel">
        <h1>{title}</h1>
        {children}
      </div>
    </main>
  );
}
