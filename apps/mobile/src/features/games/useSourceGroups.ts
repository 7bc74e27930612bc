import { useTranslation } from 'react-i18next';

import { type DeckProgress, listSubjects } from '@/features/scheduling/studyOverview';

import type { CardSource } from './gameModes';

export interface SourceOption {
  id: string;
  source: CardSource;
  label: string;
  emoji: string;
}

export interface SourceGroup {
  label: string;
  options: [SourceOption, ...SourceOption[]];
}

/** Returns the sources that span all subjects, then each subject with its decks. */
export function useSourceGroups(decks: DeckProgress[]): [SourceGroup, ...SourceGroup[]] {
  const { t } = useTranslation();

  return [
    {
      label: t('games.mixed'),
      options: [
        { id: 'all', source: {}, label: t('games.allDecks'), emoji: 'game-die' },
        {
          id: 'studied',
          source: { filter: 'studied' },
          label: t('games.studiedCards'),
          emoji: 'card-index-dividers',
        },
        {
          id: 'forgotten',
          source: { filter: 'forgotten' },
          label: t('games.forgottenCards'),
          emoji: 'brain',
        },
      ],
    },
    ...listSubjects(decks).map(({ id, name, icon }): SourceGroup => ({
      label: name,
      options: [
        {
          id: `subject:${id}`,
          source: { subjectId: id },
          label: t('games.wholeSubject', { subject: name }),
          emoji: icon,
        },
        ...decks
          .filter((deck) => deck.subjectId === id)
          .map((deck) => ({
            id: `deck:${deck.id}`,
            source: { deckId: deck.id },
            label: deck.title,
            emoji: deck.icon,
          })),
      ],
    })),
  ];
}
