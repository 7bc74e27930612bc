import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmojiTile } from '@/components/Emoji';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/i18n/formatters';
import { useRuntime } from '@/runtime/RuntimeContext';
import { DAY_MS, MINUTE_MS, toLocalDate } from '@/utils/time';
import { useNow } from '@/utils/useNow';

import { useManualSync } from './mutations';
import { useSyncSummary } from './queries';

function useLastSyncText(lastSyncedAt: number | null): string {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const now = useNow(MINUTE_MS);
  if (lastSyncedAt === null) return t('sync.never');
  const ageMs = now - lastSyncedAt;
  if (ageMs < MINUTE_MS) return t('sync.justNow');
  if (ageMs < DAY_MS) return t('sync.ago', { duration: formatDuration(ageMs / 1000) });
  return formatDate(toLocalDate(lastSyncedAt));
}

export function SyncPanel({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const status = useStore(useRuntime().syncScheduler, (state) => state.status);
  const { lastSyncedAt = null, pendingCount = 0, rejectedCount = 0 } = useSyncSummary().data ?? {};
  const lastSyncText = useLastSyncText(lastSyncedAt);
  const syncNow = useManualSync();
  return (
    <Panel>
      <Row gap="md">
        <EmojiTile name="elephant" accent="blue" size={52} />
        <Column isFlexible>
          <AppText variant="strong" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </AppText>
          <AppText variant="small" tone="secondary">
            {t('sync.lastSync', { time: lastSyncText })}
          </AppText>
          <AppText variant="small" tone={pendingCount > 0 ? 'orange' : 'green'}>
            {pendingCount > 0
              ? t('sync.pending', { count: pendingCount })
              : t('sync.nothingPending')}
          </AppText>
        </Column>
      </Row>
      {status === 'failed' && (
        <Notice emoji="satellite" accent="orange" message={t('sync.failed')} />
      )}
      {rejectedCount > 0 && (
        <Notice
          emoji="warning"
          accent="red"
          message={t('sync.rejected', { count: rejectedCount })}
        />
      )}
      <Button
        variant="secondary"
        label={t('sync.syncNow')}
        isBusy={status === 'syncing'}
        onPress={syncNow}
      />
    </Panel>
  );
}
