import { range } from 'es-toolkit/math';
import type { TFunction } from 'i18next';

import { getQuoteOfDay } from '@/features/quotes/quotes';
import { type ExamCountdown, getExamCountdown } from '@/features/settings/examCountdown';
import { calculateStreak, DAILY_GOAL_SEC } from '@/features/streak/streak';
import { i18n } from '@/i18n/i18n';
import { getDayStart } from '@/utils/time';

import type { WidgetContent, WidgetSource } from './types';
import { getWidgetPalette } from './widgetThemes';

/** Must equal the widget's name in both plugins of app.config.ts. */
export const WIDGET_NAME = 'Countdown';
/** WidgetKit renders every entry in advance, within the extension's memory limit. */
export const TIMELINE_DAY_COUNT = 60;
const HOME_URL = 'akilda://home';

type CountdownText = Pick<WidgetContent, 'caption' | 'headline'>;

function getCountdownText(countdown: ExamCountdown, t: TFunction): CountdownText {
  switch (countdown.kind) {
    case 'unset':
      return { caption: t('home.examQuestion'), headline: t('home.setExamDate') };
    case 'passed':
      return { caption: t('home.examPassedCaption'), headline: t('home.examPassed') };
    case 'today':
      return { caption: t('home.goodLuck'), headline: t('home.examToday') };
    case 'upcoming':
      return {
        caption: t('home.untilExam'),
        headline: t('common.days', { count: countdown.dayCount }),
      };
  }
}

/** Returns what the widget shows at `now`, assuming no study since `source` was read. */
export function buildWidgetContent(source: WidgetSource, now: number): WidgetContent {
  const t = i18n.getFixedT(source.language);
  const { caption, headline } = getCountdownText(getExamCountdown(source.examDate, now), t);
  const dailyStudySeconds = new Map(source.streakDates.map((date) => [date, DAILY_GOAL_SEC]));
  const streak = calculateStreak(dailyStudySeconds, now);
  const quote = getQuoteOfDay(source.quotes, now) ?? '';
  return {
    caption,
    headline,
    streak: String(streak),
    quote,
    accessibilityLabel: `${caption} ${headline}. ${t('streak.label', { count: streak })}. ${quote}`,
    palette: getWidgetPalette(source.widgetTheme),
    url: HOME_URL,
  };
}

/** Returns the content that asks to open the app, for a widget without current data. */
export function buildPlaceholderContent({
  language,
  widgetTheme,
}: Pick<WidgetSource, 'language' | 'widgetTheme'>): WidgetContent {
  const t = i18n.getFixedT(language);
  const headline = t('widget.placeholderHeadline');
  return {
    caption: t('widget.placeholderCaption'),
    headline,
    streak: '',
    quote: '',
    accessibilityLabel: headline,
    palette: getWidgetPalette(widgetTheme),
    url: HOME_URL,
  };
}

/** Returns one entry per local midnight. iOS shows the last indefinitely, so it is a placeholder. */
export function buildWidgetTimeline(
  source: WidgetSource,
  now: number,
): { date: Date; props: WidgetContent }[] {
  const dayStarts = range(TIMELINE_DAY_COUNT).map((dayOffset) => getDayStart(now, dayOffset));
  return [
    ...dayStarts.map((dayStart) => ({
      date: new Date(dayStart),
      props: buildWidgetContent(source, dayStart),
    })),
    {
      date: new Date(getDayStart(now, TIMELINE_DAY_COUNT)),
      props: buildPlaceholderContent(source),
    },
  ];
}
