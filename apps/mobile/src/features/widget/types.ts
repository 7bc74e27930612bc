import type { Quote } from '@/features/quotes/quotes';

export interface WidgetRecords {
  /** The local dates that count towards a streak. */
  streakDates: string[];
  quotes: Quote[];
}

/** Everything that the content of any day is computed from. It is serializable as JSON. */
export interface WidgetSource extends WidgetRecords {
  language: string;
  widgetTheme: number;
  examDate: string | null;
}

export type WidgetPalette = Record<'gradientStart' | 'gradientEnd' | 'text' | 'pill', `#${string}`>;

/** What the widget shows. An absent text is empty: iOS stores this in UserDefaults, without null. */
export interface WidgetContent {
  caption: string;
  headline: string;
  streak: string;
  quote: string;
  accessibilityLabel: string;
  palette: WidgetPalette;
  /** The deep link that a tap opens. */
  url: string;
}
