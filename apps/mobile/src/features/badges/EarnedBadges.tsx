import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { FadeIn } from '@/components/FadeIn';
import { Panel } from '@/components/Panel';
import { PopIn } from '@/components/PopIn';
import { Column } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/i18n/formatters';
import { spacing } from '@/theme/tokens';
import { playResultHaptic } from '@/utils/haptics';

import { BadgeMedal } from './BadgeMedal';
import type { BadgeProgress } from './badgeProgress';
import { BadgeSheet } from './BadgeSheet';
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
  const [openBadge, setOpenBadge] = useState<BadgeProgress | null>(null);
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
      <Panel accent="orange" style={styles.panel}>
        {badges.map((badge, index) => (
          <Touchable key={badge.id} onPress={() => setOpenBadge(badge)} style={styles.row}>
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
          </Touchable>
        ))}
      </Panel>
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenBadge(null)} />}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
