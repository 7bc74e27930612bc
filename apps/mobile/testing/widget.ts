import type { WidgetSource } from '@/features/widget/types';

/** On 2027-01-11 the exam is 10 days away, and the streak is 2 days long. */
export function buildWidgetSource(overrides: Partial<WidgetSource> = {}): WidgetSource {
  return {
    language: 'en',
    widgetTheme: 1,
    examDate: '2027-01-21',
    streakDates: ['2027-01-10', '2027-01-11'],
    quotes: [
      { date: '01-11', text: 'First quote' },
      { date: '01-12', text: 'Second quote' },
    ],
    ...overrides,
  };
}
