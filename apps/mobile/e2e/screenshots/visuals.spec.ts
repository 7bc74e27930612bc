import { API_URL } from '../support/addresses';
import { expect, OUTPUT_DIRECTORY, test } from '../support/screens';
import { findVisualFaults } from '../support/visualFaults';

const COLUMN_COUNT = 10;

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

test('every visual fits a 320 px phone', async ({ page, request }) => {
  test.setTimeout(900_000);
  const { subjects, decks, cards } = await downloadContent(request);
  await page.setViewportSize({ width: 288 * COLUMN_COUNT, height: 4000 });
  await page.goto('/visuals');
  await page.waitForFunction(() => 'showVisuals' in window);
  const faults = [];

  for (const [index, deck] of decks.entries()) {
    const deckCards = cards.filter((card) => card.deckId === deck.id);
    const accent = subjects.find((subject) => subject.id === deck.subjectId).color;
    await page.emulateMedia({ colorScheme: index % 2 === 0 ? 'dark' : 'light' });
    await page.evaluate((galleryPage) => window.showVisuals(galleryPage), {
      cards: deckCards,
      accent,
    });
    await page.locator(`[id="${deckCards[0].id}"]`).waitFor();
    await page
      .getByTestId('gallery')
      .screenshot({ path: `${OUTPUT_DIRECTORY}/visuals/${deck.id}.png` });
    faults.push(...(await page.evaluate(findVisualFaults)).map((fault) => `${deck.id} ${fault}`));
  }

  expect(faults).toEqual([]);
});
