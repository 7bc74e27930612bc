import { sortBy } from 'es-toolkit/array';

import type { StudyCard } from '@/features/content/studyCards';

import { areCardsAmbiguous } from './answerAmbiguity';
import { type GameMode, REQUIRED_CARD_COUNTS } from './gameModes';

/** Returns a number in [0, 1). */
export type RandomSource = () => number;

function sortByKey<Item>(items: Item[], getKey: (item: Item) => number): Item[] {
  // `getKey` is random, so it must run once per item and not once per comparison.
  const entries = items.map((item) => ({ item, key: getKey(item) }));
  return sortBy(entries, ['key']).map(({ item }) => item);
}

export function shuffleItems<Item>(items: Item[], random: RandomSource): Item[] {
  return sortByKey(items, random);
}

/** Shuffles so that a question half as long is four times as likely to come first. */
function shuffleFavoringShort(studyCards: StudyCard[], random: RandomSource): StudyCard[] {
  return sortByKey(studyCards, ({ card }) => random() * card.front.length ** 2);
}

function selectMatchingCards(candidates: StudyCard[]): StudyCard[] {
  const selected: StudyCard[] = [];
  for (const candidate of candidates) {
    if (selected.length === REQUIRED_CARD_COUNTS.matching) break;
    if (!selected.some(({ card }) => areCardsAmbiguous(card, candidate.card)))
      selected.push(candidate);
  }
  return selected;
}

/** Returns a round's cards in order of play: fewer than required if `candidates` lacks them. */
export function selectRoundCards(
  mode: GameMode,
  candidates: StudyCard[],
  random: RandomSource,
): StudyCard[] {
  switch (mode) {
    case 'matching':
      return selectMatchingCards(shuffleFavoringShort(candidates, random));
    case 'trueFalse':
      return shuffleItems(candidates, random).slice(0, REQUIRED_CARD_COUNTS.trueFalse);
    case 'quickReview':
      return shuffleFavoringShort(candidates, random).slice(0, REQUIRED_CARD_COUNTS.quickReview);
    case 'practice':
      return shuffleItems(candidates, random);
  }
}

export interface Statement {
  studyCard: StudyCard;
  text: string;
  isTrue: boolean;
}

export function buildStatements(studyCards: StudyCard[], random: RandomSource): Statement[] {
  return studyCards.map((studyCard) => {
    const isTrue = random() < 0.5;
    const { trueStatement, falseStatement } = studyCard.card;
    return { studyCard, isTrue, text: isTrue ? trueStatement : falseStatement };
  });
}
