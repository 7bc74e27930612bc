import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { PopIn } from '@/components/PopIn';
import { ProgressBar } from '@/components/ProgressBar';
import { Column } from '@/components/Stack';
import { useFormatters } from '@/i18n/formatters';
import { toLocalDate } from '@/utils/time';

import { BADGE_ACCENTS, BadgeMedal } from './BadgeMedal';
import type { BadgeProgress } from './badgeProgress';

export function BadgeSheet({
  badge,
  onClose,
}: {
  badge: BadgeProgress;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { kind, threshold, value, earnedAt } = badge;
  const messageValues = { count: threshold, total: formatNumber(threshold) };
  return (
    <BottomSheet title={badge.title} onClose={onClose}>
      <Column gap="md" align="center">
        <PopIn>
          <BadgeMedal badge={badge} size={120} isLocked={earnedAt === null} />
        </PopIn>
        <AppText variant="heading" isCentered>
          {t(earnedAt === null ? `badges.${kind}Goal` : `badges.${kind}Earned`, messageValues)}
        </AppText>
      </Column>
      {earnedAt === null && (
        <ProgressBar
          label={t('common.progress')}
          progress={value / threshold}
          accent={BADGE_ACCENTS[kind]}
          height={12}
        />
      )}
      <AppText variant="small" tone="secondary" isCentered>
        {earnedAt === null
          ? `${formatNumber(value)}/${formatNumber(threshold)} · ${t('badges.grantHint')}`
          : t('badges.earnedOn', { date: formatDate(toLocalDate(earnedAt)) })}
      </AppText>
    </BottomSheet>
  );
}
