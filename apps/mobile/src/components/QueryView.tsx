import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { Button } from './Button';
import { MessageView } from './MessageView';
import { Column } from './Stack';

export function LoadingView(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column isFlexible justify="center" style={{ minHeight: 120 }}>
      <ActivityIndicator
        size="large"
        aria-label={t('common.loading')}
        color={useTheme().colors.primary}
      />
    </Column>
  );
}

export function ErrorView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageView pose="thinking" title={t('common.errorTitle')} message={t('common.errorMessage')}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </MessageView>
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <ErrorView onRetry={() => void query.refetch()} />;
  return query.isPending ? <LoadingView /> : children(query.data);
}
