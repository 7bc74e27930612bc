import type { UseQueryResult } from '@tanstack/react-query';
import { Alert, Button, Empty } from 'antd';
import type { ReactElement, ReactNode } from 'react';

import mascotUrl from '@admin/assets/mascot.svg';

export function EmptyMessage({
  text,
  children,
}: {
  text: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Empty image={mascotUrl} description={text} className="panel-padded">
      {children}
    </Empty>
  );
}

export function QueryError({ query }: { query: UseQueryResult }): ReactElement | null {
  if (!query.error) return null;
  const retryButton = <Button onClick={() => void query.refetch()}>Yeniden dene</Button>;
  return <Alert type="error" showIcon title={query.error.message} action={retryButton} />;
}
