import type { Card } from '@/database/schema/content';
import { normalizeSearchText } from '@/utils/turkishText';

type CardText = Pick<Card, 'front' | 'back' | 'explanation'>;

/** Turkish adds suffixes, so words that agree in their first letters count as one term. */
const STEM_LENGTH = 5;
const UNITS = ['bir', 'iki', 'uc', 'dort', 'bes', 'alti', 'yedi', 'sekiz', 'dokuz'];
const TENS = ['on', 'yirmi', 'otuz', 'kirk', 'elli', 'altmis', 'yetmis', 'seksen', 'doksan'];
const NUMBER_WORDS = new RegExp(
  `\\b(${TENS.join('|')}) ?(${UNITS.join('|')})?\\b|\\b(${UNITS.join('|')})\\b`,
  'g',
);
const TERM = /\d+(?:,\d+)?(?:\/\d+)?|[a-z]+/g;
/** The last word of a compound such as "Lozan Antlaşması" names only the answer's category. */
const CATEGORY_NOUN = / [a-zçğıöşüâ]{3,}[ıiuü]$/i;

function replaceNumberWords(text: string): string {
  return text.replace(NUMBER_WORDS, (_, ten = '', unit = '', loneUnit = '') => {
    const value = (TENS.indexOf(ten) + 1) * 10 + UNITS.indexOf(unit || loneUnit) + 1;
    return `${value} `;
  });
}

/** Gives "0,5" and "1/2" one form, and a word its stem. */
function normalizeTerm(term: string): string {
  const [numerator = NaN, denominator = 1] = term.replace(',', '.').split('/').map(Number);
  return Number.isNaN(numerator) ? term.slice(0, STEM_LENGTH) : String(numerator / denominator);
}

function extractTerms(text: string): string[] {
  const withoutSuffixes = text.replace(/['’][^\s)]*/g, '');
  return (replaceNumberWords(normalizeSearchText(withoutSuffixes)).match(TERM) ?? []).map(
    normalizeTerm,
  );
}

function couldAnswer(answer: string, card: CardText): boolean {
  const keyTerms = extractTerms(answer.replace(CATEGORY_NOUN, ''));
  const answerTerms = extractTerms(card.back);
  // A question or an explanation that names the answer may give it as a synonym or an option.
  const contextTerms = extractTerms(`${card.front} ${card.explanation}`);
  return (
    answer === card.back ||
    keyTerms.some((term) => answerTerms.includes(term)) ||
    (keyTerms.length > 0 && keyTerms.every((term) => contextTerms.includes(term)))
  );
}

/** True if the answer of one card might also fit the other's question. It errs toward true. */
export function areCardsAmbiguous(first: CardText, second: CardText): boolean {
  return (
    first.front === second.front ||
    couldAnswer(first.back, second) ||
    couldAnswer(second.back, first)
  );
}
