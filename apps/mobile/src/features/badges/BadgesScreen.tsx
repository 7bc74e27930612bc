import { groupBy } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Emoji } from '@/components/Emoji';
import { FadeIn } from '@/components/FadeIn';
import { Panel } from '@/components/Panel';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { MissingContentView } from '@/features/content/DownloadStatus';
import { useFormatters } from '@/i18n/formatters';
import { spacing } from '@/theme/tokens';

import { BADGE_ACCENTS, BadgeMedal } from './BadgeMedal';
import type { BadgeProgress } from './badgeProgress';
import { BadgeSheet } from './BadgeSheet';
import { useBadgeProgress } from './queries';

function formatEarnedShare(badges: BadgeProgress[]): string {
  return `${badges.filter((badge) => badge.earnedAt !== null).length}/${badges.length}`;
}

function BadgeTile({
  badge,
  onPress,
}: {
  badge: BadgeProgress;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { kind, title, threshold, value } = badge;
  const isLocked = badge.earnedAt === null;
  const amount = t(`badges.${kind}Amount`, { count: threshold, total: formatNumber(threshold) });
  const caption = isLocked ? `${formatNumber(value)}/${amount}` : amount;
  return (
    <Touchable
      aria-label={`${title}, ${caption}, ${t(isLocked ? 'badges.locked' : 'badges.earned')}`}
      onPress={onPress}
      style={styles.tile}
    >
      <BadgeMedal badge={badge} size={64} isLocked={isLocked} />
      <AppText variant="tag" tone={isLocked ? 'secondary' : 'default'} isCentered>
        {title}
      </AppText>
      {isLocked && (
        <Column style={styles.progress}>
          <ProgressBar
            label={title}
            progress={value / threshold}
            accent={BADGE_ACCENTS[kind]}
            height={6}
          />
        </Column>
      )}
      <AppText variant="caption" tone={isLocked ? 'secondary' : BADGE_ACCENTS[kind]} isCentered>
        {caption}
      </AppText>
    </Touchable>
  );
}

function BadgeGrid({ badges }: { badges: BadgeProgress[] }): ReactElement {
  const { t } = useTranslation();
  const [openBadge, setOpenBadge] = useState<BadgeProgress | null>(null);
  const groups = Object.entries(groupBy(badges, (badge) => t(`badges.${badge.kind}`)));
  return (
    <>
      <Banner>
        <Row gap="md">
          <Column isFlexible>
            <AppText variant="label" tone="onPrimary">
              {t('badges.earnedCount')}
            </AppText>
            <AppText variant="hero" tone="onPrimary">
              {formatEarnedShare(badges)}
            </AppText>
          </Column>
          <Emoji name="trophy" size={68} />
        </Row>
      </Banner>
      {groups.map(([title, groupBadges], index) => (
        <FadeIn key={title} index={index} style={styles.group}>
          <SectionHeader title={title} detail={formatEarnedShare(groupBadges)} />
          <Panel style={styles.grid}>
            {groupBadges.map((badge) => (
              <BadgeTile key={badge.id} badge={badge} onPress={() => setOpenBadge(badge)} />
            ))}
          </Panel>
        </FadeIn>
      ))}
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenBadge(null)} />}
    </>
  );
}

export function BadgesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('badges.title')} />}>
      <QueryView query={useBadgeProgress()}>
        {(badges) => (badges.length === 0 ? <MissingContentView /> : <BadgeGrid badges={badges} />)}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    rowGap: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  tile: { width: '33.3%', alignItems: 'center', gap: spacing.xs, paddingHorizontal: 2 },
  progress: { width: 64 },
});
