import { API_URL } from '../support/addresses';
import { expect, OUTPUT_DIRECTORY, test } from '../support/screens';
import { findVisualFaults } from '../support/visualFaults';

const COLUMN_COUNT = 10;
const LONG_WORD = 'Muvaffakiyetsizleştiricileştiriveremeyebileceklerimizdenmiş';

function createMap(markerCount) {
  const marker = { label: 'Afyonkarahisar Kalesi', lat: 42.5, lon: 25.5, shape: 'point' };
  return { kind: 'map', provinces: [], paths: [], markers: Array(markerCount).fill(marker) };
}

const FAULTY_VISUALS = [
  {
    name: 'a formula wider than the card',
    visual: { kind: 'formula', lines: [LONG_WORD] },
    fault: 'overflows',
  },
  {
    name: 'a formula line that wraps',
    visual: { kind: 'formula', lines: ['1 + '.repeat(20)] },
    fault: 'wraps',
  },
  {
    name: 'a word wider than its table cell',
    visual: { kind: 'table', headers: ['A', 'B'], rows: [[LONG_WORD, LONG_WORD]], highlight: [] },
    fault: 'is broken',
  },
  { name: 'a label on another label', visual: createMap(12), fault: 'covers "Afyonkarahisar' },
  {
    name: 'a label on a line',
    visual: {
      kind: 'figure',
      description: 'Dar açı',
      points: [
        { name: '_a', x: 10, y: 0 },
        { name: '_b', x: 0, y: 0 },
        { name: '_c', x: 10, y: 0.4 },
      ],
      polygons: [['_a', '_b', '_c']],
      segments: [],
      circles: [],
      angles: [{ points: ['_a', '_b', '_c'], label: '2°' }],
    },
    fault: 'covers a mark',
  },
];

async function showVisuals(page, cards, accent) {
  await page.evaluate((galleryPage) => window.showVisuals(galleryPage), { cards, accent });
  await page.locator(`[id="${cards[0].id}"]`).waitFor();
}

async function downloadContent(request) {
  const pages = [];
  do {
    const response = await request.get(`${API_URL}/content?since=${pages.at(-1)?.version ?? 0}`);
    pages.push(await response.json());
  } while (pages.at(-1).hasMore);
  return Object.fromEntries(
    ['subjects', 'decks', 'cards'].map((kind) => [kind, pages.flatMap((page) => page[kind])]),
  );
}

test.beforeEach(async ({ page }) => {
  await page.setViewportSize({ width: 288 * COLUMN_COUNT, height: 5000 });
  await page.goto('/visuals');
  await page.waitForFunction(() => 'showVisuals' in window);
});

for (const { name, visual, fault } of FAULTY_VISUALS) {
  test(`the detector reports ${name}`, async ({ page }) => {
    await showVisuals(page, [{ id: 'faulty', visual: { caption: null, ...visual } }], 'blue');

    expect(await page.evaluate(findVisualFaults)).toContainEqual(expect.stringContaining(fault));
  });
}

test('every visual fits a 320 px phone', async ({ page, request }) => {
  test.setTimeout(900_000);
  const { subjects, decks, cards } = await downloadContent(request);
  const faults = [];

  for (const [index, deck] of decks.entries()) {
    const deckCards = cards.filter((card) => card.deckId === deck.id);
    const accent = subjects.find((subject) => subject.id === deck.subjectId).color;
    await page.emulateMedia({ colorScheme: index % 2 === 0 ? 'dark' : 'light' });
    await showVisuals(page, deckCards, accent);
    await page
      .getByTestId('gallery')
      .screenshot({ path: `${OUTPUT_DIRECTORY}/visuals/${deck.id}.png` });
    faults.push(...(await page.evaluate(findVisualFaults)).map((fault) => `${deck.id} ${fault}`));
  }

  expect(faults).toEqual([]);
});
