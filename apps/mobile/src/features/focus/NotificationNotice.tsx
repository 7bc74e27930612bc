import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useRuntime } from '@/runtime/RuntimeContext';

import { showNotificationError } from './mutations';
import { usePhaseNotificationPermission } from './queries';

/** Warns when the end of a phase would be announced late or not at all. */
export function NotificationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { phaseNotifications } = useRuntime().services;
  const permission = usePhaseNotificationPermission();
  if (permission !== 'denied' && permission !== 'inexact') return null;
  return (
    <Notice emoji="bell" message={t(`focus.${permission}Permission`)}>
      <Button
        variant="plain"
        label={t('focus.openSettings')}
        onPress={() => phaseNotifications.openSystemSettings().catch(showNotificationError)}
      />
    </Notice>
  );
}
