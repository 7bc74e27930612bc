import type { EmojiName } from '@/components/Emoji';
import type { StudyScope } from '@/features/scheduling/studyScope';
import type { AccentName } from '@/theme/colors';

export const GAME_MODES = ['matching', 'trueFalse', 'quickReview', 'practice'] as const;

export type GameMode = (typeof GAME_MODES)[number];

/** The cards that a round draws from: a scope, or a filter over every deck of the level. */
export interface CardSource extends StudyScope {
  filter?: 'studied' | 'forgotten';
}

export interface GameOptions {
  mode: GameMode;
  source: CardSource;
}

/** A game has exactly this many cards. Free practice has at least this many. */
export const REQUIRED_CARD_COUNTS: Record<GameMode, number> = {
  matching: 6,
  trueFalse: 10,
  quickReview: 20,
  practice: 1,
};

export const QUICK_REVIEW_LIMIT_MS = 5000;

export const MODE_APPEARANCES: Record<GameMode, { emoji: EmojiName; accent: AccentName }> = {
  matching: { emoji: 'puzzle-piece', accent: 'green' },
  trueFalse: { emoji: 'balance-scale', accent: 'blue' },
  quickReview: { emoji: 'high-voltage', accent: 'orange' },
  practice: { emoji: 'open-book', accent: 'purple' },
};
