import { interleaveNewCards } from './newCardOrder';

const subjects = [
  { examWeight: 2, cardIds: ['h1', 'h2', 'h3', 'h4'] },
  { examWeight: 1, cardIds: ['g1', 'g2', 'g3', 'g4'] },
];

it('alternates between subjects in proportion to their exam weight', () => {
  expect(interleaveNewCards(subjects, 0, 6)).toEqual(['h1', 'g1', 'h2', 'h3', 'g2', 'h4']);
});

it('continues the rotation from the number of cards seen', () => {
  expect(interleaveNewCards(subjects, 1, 1)).toEqual(['g1']);
});

it('takes the remaining subjects once one has no cards left', () => {
  expect(interleaveNewCards(subjects, 0, 20).slice(-2)).toEqual(['g3', 'g4']);
});
