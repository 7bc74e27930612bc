import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { MAX_NEW_PER_DAY } from '@/features/settings/profile';
import { useProfile, useUpdateProfile } from '@/features/settings/useSettings';
import { useFormatters } from '@/i18n/formatters';

import type { Pace } from './pace';

/** Explains a pace that is too slow, and offers the daily limit that fixes it. */
export function PaceNotice({ pace }: { pace: Exclude<Pace, { kind: 'onTrack' }> }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { newPerDay } = useProfile();
  const updateProfile = useUpdateProfile();
  if (pace.kind === 'outOfReach') {
    const message = t('examPlan.outOfReach', {
      limit: MAX_NEW_PER_DAY,
      total: formatNumber(pace.reachableCount),
    });
    return (
      <Notice
        emoji="hourglass-done"
        accent="orange"
        title={t('examPlan.outOfReachTitle')}
        message={message}
      />
    );
  }
  return (
    <Notice
      emoji="hourglass-done"
      accent="orange"
      title={t('examPlan.behindTitle')}
      message={t('examPlan.behind', { count: newPerDay })}
    >
      <Button
        variant="secondary"
        label={t('examPlan.raiseLimit', { count: pace.requiredPerDay })}
        onPress={() => updateProfile({ newPerDay: pace.requiredPerDay })}
      />
    </Notice>
  );
}
