import { memoize } from 'es-toolkit/function';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { toTurkishUpperCase } from '@/utils/turkishText';

import { i18n } from './i18n';

const DATE_STYLES = {
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Formatters {
  /** Shows exactly `fractionDigits` decimals; by default, up to three. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** Formats 0.86 as "%86" or "86%". */
  formatPercent: (ratio: number) => string;
  formatDate: (localDate: string, style?: keyof typeof DATE_STYLES) => string;
  /** Formats a duration in words: "45 sn", "18 dk" or "1 sa 5 dk". */
  formatDuration: (durationSec: number) => string;
  toUpperCase: (text: string) => string;
}

function createFormatters(language: string, t: TFunction): Formatters {
  // Hermes creates each Intl object through a native call, so they are reused.
  const getNumberFormat = memoize(
    (digits: number | undefined) =>
      new Intl.NumberFormat(language, {
        minimumFractionDigits: digits ?? 0,
        maximumFractionDigits: digits ?? 3,
      }),
  );
  // A format keeps its time zone when the device's changes, so dates are parsed and shown in UTC.
  const getDateFormat = memoize(
    (style: keyof typeof DATE_STYLES) =>
      new Intl.DateTimeFormat(language, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  return {
    formatNumber: (value, fractionDigits) => getNumberFormat(fractionDigits).format(value),
    formatPercent: (ratio) => t('common.percent', { value: Math.round(ratio * 100) }),
    formatDate: (localDate, style = 'long') => getDateFormat(style).format(Date.parse(localDate)),
    formatDuration(durationSec) {
      const seconds = Math.round(durationSec);
      if (seconds < 60) return t('common.seconds', { count: seconds });
      const totalMinutes = Math.round(durationSec / 60);
      if (totalMinutes < 60) return t('common.minutes', { count: totalMinutes });
      const hours = t('common.hours', { count: Math.floor(totalMinutes / 60) });
      const minutes = totalMinutes % 60;
      return minutes === 0 ? hours : `${hours} ${t('common.minutes', { count: minutes })}`;
    },
    toUpperCase: (text) => (language === 'tr' ? toTurkishUpperCase(text) : text.toUpperCase()),
  };
}

export const getFormatters = memoize((language: string) =>
  createFormatters(language, i18n.getFixedT(language)),
);

export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n.language);
}

/** Formats a timer's reading: "9:05". */
export function formatClock(durationSec: number): string {
  const seconds = Math.max(0, Math.floor(durationSec));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
