import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Emoji, EmojiTile } from '@/components/Emoji';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { PopIn } from '@/components/PopIn';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryView } from '@/components/QueryView';
import { SectionHeader } from '@/components/SectionHeader';
import { Column, Row } from '@/components/Stack';
import { formatClock, useFormatters } from '@/i18n/formatters';
import { createStylesHook } from '@/theme/createStylesHook';
import { borderWidth, radius, spacing } from '@/theme/tokens';

import { useStreakDetails } from './queries';
import { DAILY_GOAL_SEC } from './streak';
import type { StreakDay, StreakDetails } from './streakDetails';

function DayMarker({ localDate, status }: StreakDay): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  return (
    <Column
      accessible
      role="img"
      aria-label={`${formatDate(localDate, 'short')}: ${t(`streak.${status}`)}`}
      isFlexible
      align="center"
      gap="xs"
    >
      <AppText
        variant="tag"
        tone={status === 'pending' ? 'orange' : 'secondary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatDate(localDate, 'weekday')}
      </AppText>
      <View style={[styles.marker, styles[status]]}>
        {status === 'studied' && <Emoji name="fire" size={20} />}
        {status === 'missed' && <Icon name="remove" size={16} />}
      </View>
    </Column>
  );
}

function StreakContent({ streak, longestStreak, todaySec, weekDays }: StreakDetails): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const remainingMinutes = Math.ceil((DAILY_GOAL_SEC - todaySec) / 60);
  const goalMessage =
    remainingMinutes <= 0
      ? t('streak.goalReached')
      : t(streak > 0 ? 'streak.toContinue' : 'streak.toStart', { count: remainingMinutes });
  return (
    <>
      <Row gap="lg">
        <PopIn>
          <EmojiTile name="fire" accent="orange" size={72} />
        </PopIn>
        <Column isFlexible>
          <AppText variant="display" tone="orange">
            {t('common.days', { count: streak })}
          </AppText>
          <AppText variant="small" tone="secondary">
            {t('streak.longest', { count: longestStreak })}
          </AppText>
        </Column>
      </Row>
      <Panel role="group" aria-label={t('streak.thisWeek')} style={styles.week}>
        <Row>
          {weekDays.map((day) => (
            <DayMarker key={day.localDate} {...day} />
          ))}
        </Row>
      </Panel>
      <Panel gap="sm">
        <SectionHeader
          title={t('streak.today')}
          detail={`${formatClock(Math.min(todaySec, DAILY_GOAL_SEC))} / ${formatClock(DAILY_GOAL_SEC)}`}
        />
        <ProgressBar
          label={t('streak.today')}
          progress={todaySec / DAILY_GOAL_SEC}
          accent="orange"
          height={12}
        />
        <AppText variant="small" tone="secondary">
          {goalMessage}
        </AppText>
      </Panel>
    </>
  );
}

export function StreakSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  function openBadges(): void {
    onClose();
    navigation.navigate('Badges');
  }
  return (
    <BottomSheet title={t('streak.title')} onClose={onClose}>
      <QueryView query={useStreakDetails()}>
        {(details) => <StreakContent {...details} />}
      </QueryView>
      <Button variant="secondary" label={t('badges.title')} onPress={openBadges} />
    </BottomSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  week: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: borderWidth.side,
    borderColor: colors.border,
  },
  studied: { backgroundColor: colors.orange.tint, borderColor: colors.orange.edge },
  missed: { backgroundColor: colors.border },
  pending: { borderColor: colors.orange.text, borderStyle: 'dashed' },
  upcoming: { backgroundColor: colors.surface },
}));
