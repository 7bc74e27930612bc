import type { StudyCard } from '@/features/content/studyCards';

import type { GameAnswer } from './gameScore';

/** What the game screen hands to each game. */
export interface GameProps {
  studyCards: StudyCard[];
  /** Call it once per card. */
  onAnswer: (answer: GameAnswer) => void;
  onFinish: () => void;
}
