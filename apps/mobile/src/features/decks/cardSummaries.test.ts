import { createTestRuntime } from '@testing/createTestRuntime';
import { buildCard, buildDeckContent } from '@testing/factories';

import { searchCards } from './cardSummaries';

const ANSWERS = ['İstanbul', 'IĞDIR', 'Millî Mücadele’nin yöntemi', '%7'];

it.each([
  ['istanbul', ['İstanbul']],
  ['ığdır', ['IĞDIR']],
  ['igdir', ['IĞDIR']],
  ["yontemi  mucadele'nin", ['Millî Mücadele’nin yöntemi']],
  ['%', ['%7']],
  ['istanbul igdir', []],
  ["'", []],
])('searching for %j finds %j', async (query, expected) => {
  const cards = ANSWERS.map((back, index) => buildCard({ id: `card-${index}`, back }));
  const { database } = await createTestRuntime({ ...buildDeckContent(0), cards });

  const actual = await database.read((db) => searchCards(db, 'P3', query));

  expect(actual.map((card) => card.back)).toEqual(expected);
});
