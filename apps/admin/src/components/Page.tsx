import { Flex } from 'antd';
import { type ReactElement, type ReactNode, useEffect } from 'react';

interface PageProps {
  title: string;
  description: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, actions, children }: PageProps): ReactElement {
  useEffect(() => {
    document.title = `${title} · Akılda Yönetim`;
  }, [title]);
  return (
    <main className="page">
      <Flex component="header" justify="space-between" align="center" gap={16} wrap>
        <div>
          <h1>{title}</h1>
          <p className="secondary">{description}</p>
        </div>
        <Flex gap={8} wrap>
          {actions}
        </Flex>
      </Flex>
      {children}
    </main>
  );
}
