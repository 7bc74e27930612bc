import { buildCard } from '@testing/factories';

import { areCardsAmbiguous } from './answerAmbiguity';

const buildAnswerCard = (front, back, explanation = '') => buildCard({ front, back, explanation });
const areAnswersAmbiguous = (first, second) =>
  areCardsAmbiguous(buildAnswerCard('Kim?', first), buildAnswerCard('Ne?', second));

it.each([
  ['Iğdır', 'IĞDIR'],
  ['Amasya', 'Amasya Genelgesi'],
  ['Bilirkişi', 'Bilirkişinin'],
  ['Van', 'Van’da'],
  ['Sel suları (akarsular)', 'Akarsular'],
  ['II. Mehmet', 'Fatih Sultan Mehmet'],
  ['On iki gün', '12'],
  ['1/2', '0,5'],
  ['∅', '∅'],
])('reports the answers "%s" and "%s" as ambiguous', (first, second) => {
  expect(areAnswersAmbiguous(first, second)).toBe(true);
});

it.each([
  ['Lozan Antlaşması', 'Sevr Antlaşması'],
  ['1920', '1921'],
  ['Rize', 'Sivas'],
])('accepts the answers "%s" and "%s" in one round', (first, second) => {
  expect(areAnswersAmbiguous(first, second)).toBe(false);
});

it('reports a synonym that the other card’s explanation gives', () => {
  const first = buildAnswerCard('Hangi maden?', 'Volfram', 'Diğer adı tungstendir.');

  expect(areCardsAmbiguous(first, buildAnswerCard('Hangi metal?', 'Tungsten'))).toBe(true);
});

it('reports two cards with the same question', () => {
  expect(
    areCardsAmbiguous(buildAnswerCard('Hangi il?', 'Rize'), buildAnswerCard('Hangi il?', 'Van')),
  ).toBe(true);
});
