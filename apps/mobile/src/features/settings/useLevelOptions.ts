import { useTranslation } from 'react-i18next';

import type { Level } from '@/api/types';
import type { EmojiName } from '@/components/Emoji';
import type { OptionListProps } from '@/components/OptionList';

import { LEVELS } from './profile';

const LEVEL_EMOJIS: Record<Level, EmojiName> = {
  P3: 'graduation-cap',
  P93: 'books',
  P94: 'school',
};

export function useLevelOptions(): OptionListProps<Level>['options'] {
  const { t } = useTranslation();
  return LEVELS.map((level) => ({
    value: level,
    label: t(`levels.${level}`),
    description: t('levels.scoreType', { level }),
    emoji: LEVEL_EMOJIS[level],
  }));
}
