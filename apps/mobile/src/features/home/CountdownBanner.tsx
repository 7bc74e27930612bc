import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Mascot } from '@/components/Mascot';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { ExamDatePicker } from '@/features/settings/ExamDatePicker';
import { useExamCountdown } from '@/features/settings/useExamCountdown';
import { useProfile, useUpdateProfile } from '@/features/settings/useSettings';
import { useFormatters } from '@/i18n/formatters';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/tokens';

interface BannerText {
  caption: string;
  headline: string;
  pill: string;
}

function useBannerText(isOnTrack: boolean): BannerText {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const countdown = useExamCountdown();
  switch (countdown.kind) {
    case 'unset':
      return {
        caption: t('home.examQuestion'),
        headline: t('home.setExamDate'),
        pill: t('home.pickDate'),
      };
    case 'passed':
      return {
        caption: t('home.examPassedCaption'),
        headline: t('home.examPassed'),
        pill: t('home.pickNewDate'),
      };
    case 'today':
      return {
        caption: t('home.examTodayCaption'),
        headline: t('home.examToday'),
        pill: t('home.goodLuck'),
      };
    case 'upcoming':
      return {
        caption: t('home.untilExam'),
        headline: t('common.days', { count: countdown.dayCount }),
        pill: isOnTrack ? t('examPlan.onTrack') : formatDate(countdown.examDate),
      };
  }
}

const SHORT_HEADLINE_LENGTH = 9;

export function CountdownBanner({ isOnTrack }: { isOnTrack: boolean }): ReactElement {
  const styles = useStyles();
  const { examDate } = useProfile();
  const updateProfile = useUpdateProfile();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { caption, headline, pill } = useBannerText(isOnTrack);
  const isNarrow = useWindowDimensions().width < 360;
  const largeVariant = isNarrow ? 'display' : 'hero';
  return (
    <>
      <Touchable onPress={() => setIsPickerOpen(true)} pressedStyle={{ opacity: 0.85 }}>
        <Banner>
          <Row gap="sm">
            <Column isFlexible align="flex-start">
              <AppText variant="label" tone="onPrimary">
                {caption}
              </AppText>
              <AppText
                variant={headline.length > SHORT_HEADLINE_LENGTH ? 'title' : largeVariant}
                tone="onPrimary"
              >
                {headline}
              </AppText>
              <View style={styles.pill}>
                <AppText variant="tag" tone="onPrimary">
                  {pill}
                </AppText>
              </View>
            </Column>
            <Mascot pose="waving" size={isNarrow ? 84 : 104} />
          </Row>
        </Banner>
      </Touchable>
      {isPickerOpen && (
        <ExamDatePicker
          examDate={examDate}
          onChange={(date) => updateProfile({ examDate: date })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.panel,
    backgroundColor: colors.gradientOverlay,
  },
}));
