import type { EmojiName } from '@/components/Emoji';
import type { AccentName } from '@/theme/colors';

export const PHASE_APPEARANCE: Record<'focus' | 'break', { accent: AccentName; emoji: EmojiName }> =
  {
    focus: { accent: 'green', emoji: 'tomato' },
    break: { accent: 'blue', emoji: 'hot-beverage' },
  };
