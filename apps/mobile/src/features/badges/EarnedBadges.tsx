import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/AppText';
import { FadeIn } from '@/components/FadeIn';
import { Panel } from '@/components/Panel';
import { PopIn } from '@/components/PopIn';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/i18n/formatters';
import { spacing } from '@/theme/tokens';
import { playResultHaptic } from '@/utils/haptics';

import { BadgeMedal } from './BadgeMedal';
import { type SaveSession, useGrantedBadges } from './mutations';

interface EarnedBadgesProps {
  /** Stores the session's last seconds before the evaluation. Omit it if they are stored already. */
  saveSession?: SaveSession;
}

/** Grants the badges that are due when it mounts, and shows them. Mount it in a session's summary. */
export function EarnedBadges({ saveSession }: EarnedBadgesProps): ReactElement | null {
  const { t } = useTranslation();
  const { toUpperCase, formatNumber } = useFormatters();
  const badges = useGrantedBadges(saveSession);
  const titles = badges.map((badge) => badge.title).join(', ');
  const announcement = titles && `${t('badges.new')}: ${titles}`;
  useEffect(() => {
    if (!announcement) return;
    playResultHaptic(true);
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
  if (badges.length === 0) return null;
  return (
    <FadeIn>
      <Panel accent="orange" style={{ paddingVertical: spacing.md }}>
        {badges.map((badge, index) => (
          <Row key={badge.id} gap="md">
            <PopIn index={index + 1}>
              <BadgeMedal badge={badge} size={56} />
            </PopIn>
            <Column isFlexible>
              <AppText variant="tag" tone="orange">
                {toUpperCase(t('badges.new'))}
              </AppText>
              <AppText variant="heading">{badge.title}</AppText>
              <AppText variant="small">
                {t(`badges.${badge.kind}Earned`, {
                  count: badge.threshold,
                  total: formatNumber(badge.threshold),
                })}
              </AppText>
            </Column>
          </Row>
        ))}
      </Panel>
    </FadeIn>
  );
}
