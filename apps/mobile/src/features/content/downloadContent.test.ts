import { cards } from '@/database/schema/content';
import { cardStates } from '@/database/schema/progress';
import { createRuntime } from '@/runtime/createRuntime';
import { createTestServices } from '@testing/createTestRuntime';
import { buildCard, buildContentPage } from '@testing/factories';
import { rateCardAt } from '@testing/progress';


import { downloadContent } from './downloadContent';

const FIRST_PAGE = buildContentPage({ version: 1, hasMore: true, cards: [buildCard({ id: 'a' })] });
const LAST_PAGE = buildContentPage({ version: 2, cards: [buildCard({ id: 'b' })] });
let runtime;

/** Downloads from a server that has `pagesBySince`, and that drops any other request. */
function download(pagesBySince) {
  const api = {
    async GET(_path, { params }) {
      const data = pagesBySince[params.query.since];
      if (!data) throw new TypeError('Network request failed');
      return { data };
    },
  };
  return downloadContent(api, runtime.database, () => {});
}

const selectAll = (table) => runtime.database.read((db) => db.select().from(table));
const loadCardIds = async () => (await selectAll(cards)).map((card) => card.id);

beforeEach(async () => {
  runtime = await createRuntime(createTestServices());
});

it('resumes at the next page after the connection dropped', async () => {
  await expect(download({ 0: FIRST_PAGE })).rejects.toThrow('Network');

  await download({ 1: LAST_PAGE });

  expect(await loadCardIds()).toEqual(['a', 'b']);
});

it('applies nothing of a page that cannot be stored', async () => {
  const brokenPage = { ...LAST_PAGE, quotes: [{ id: 'quote', date: '01-01', text: null }] };

  await expect(download({ 0: FIRST_PAGE, 1: brokenPage })).rejects.toThrow();

  expect(await loadCardIds()).toEqual(['a']);
});

it('replaces the text of an edited card and keeps its schedule', async () => {
  await download({ 0: FIRST_PAGE, 1: LAST_PAGE });
  await rateCardAt(runtime, 'a', 'easy', '2027-01-11 12:00');
  const expectedStates = await selectAll(cardStates);

  await download({ 2: buildContentPage({ version: 3, cards: [buildCard({ id: 'a', back: 'Edited' })] }) });

  expect(await selectAll(cards)).toContainEqual(expect.objectContaining({ id: 'a', back: 'Edited' }));
  expect(await selectAll(cardStates)).toEqual(expectedStates);
});

it('hides a removed card and keeps its schedule', async () => {
  await download({ 0: FIRST_PAGE, 1: LAST_PAGE });
  await rateCardAt(runtime, 'a', 'easy', '2027-01-11 12:00');

  await download({ 2: buildContentPage({ version: 3, removedRecords: [{ kind: 'cards', id: 'a' }] }) });

  expect(await loadCardIds()).toEqual(['b']);
  expect(await selectAll(cardStates)).toHaveLength(1);
});

it('replaces the cache when the server reports a new epoch', async () => {
  await download({ 0: FIRST_PAGE, 1: LAST_PAGE });
  const restoredPage = buildContentPage({ epoch: 'epoch-2', cards: [buildCard({ id: 'c' })] });

  await download({ 2: buildContentPage({ epoch: 'epoch-2', version: 2 }), 0: restoredPage });

  expect(await loadCardIds()).toEqual(['c']);
});
