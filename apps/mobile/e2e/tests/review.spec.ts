import { API_URL } from '../support/addresses';
import { expect, test } from '../support/app';

const DAY_MS = 86_400_000;

test('a fresh guest install shows no streak, nothing due and 20 new cards', async ({
  app,
  page,
}) => {
  await app.install();

  await expect(page.getByRole('button', { name: '0-day streak' })).toBeVisible();
  await expect(page.getByLabel('Due: 0')).toBeVisible();
  await expect(page.getByText('20 new cards available')).toBeVisible();
});

test('a new card rated Repeat returns after 10 minutes without a lapse', async ({ app, page }) => {
  await app.install();
  await app.setNewPerDay(1);
  await app.tap('home.startReview');

  const question = await app.rateCard('again');
  await expect(page.getByRole('timer')).toHaveText(/^(10:00|9:\d\d)$/);
  await page.clock.setSystemTime(Date.now() + 10 * 60_000);

  await expect(app.getQuestion()).toHaveText(question);
  expect(await app.executeSql('select state, lapses from card_states')).toEqual([['learning', 0]]);
});

test('a new card rated Easy enters review and is not shown again today', async ({ app }) => {
  await app.install();
  await app.setNewPerDay(1);
  await app.tap('home.startReview');

  await app.rateCard('easy');
  await app.tap('common.continue');

  await expect(app.getText('home.limitReached')).toBeVisible();
  const [[state, due]] = await app.executeSql('select state, due from card_states');
  expect(state).toBe('review');
  expect(due).toBeGreaterThan(Date.now() + DAY_MS);
});

test('a review completes without the server and survives a restart', async ({ app, page }) => {
  await app.install();
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await app.restart();
  await app.tap('home.startReview');

  await app.rateCard('easy');
  await app.rateCard('easy');
  await app.restart();

  await expect(page.getByText('18 new cards available')).toBeVisible();
});

test('a double tap on Easy rates one card and leaves the next unrevealed', async ({ app }) => {
  await app.install();
  await app.tap('home.startReview');
  await app.tap('review.showAnswer');

  await app.getButton('review.easy').dblclick({ delay: 25 });

  await expect(app.getButton('review.showAnswer')).toBeVisible();
  expect(await app.executeSql('select count(*) from review_logs')).toEqual([[1]]);
});

test('a swipe to the right rates a revealed card Easy', async ({ app, page }) => {
  await app.install();
  await app.tap('home.startReview');
  await app.tap('review.showAnswer');
  await app.getButton('review.easy').hover();

  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(320, 400, { steps: 12 });
  await page.mouse.up();

  await expect.poll(() => app.executeSql('select rating from review_logs')).toEqual([['easy']]);
});

test('undo from the countdown restores the card and the daily limit', async ({ app, page }) => {
  await app.install();
  await app.setNewPerDay(1);
  await app.tap('home.startReview');
  const question = await app.rateCard('again');

  await app.tap('review.undo');

  await expect(app.getQuestion()).toHaveText(question);
  await app.tap('common.close');
  await expect(page.getByText('1 new card available')).toBeVisible();
});

test('a failed write shows an error and keeps the card and earlier ratings', async ({ app }) => {
  await app.install();
  await app.tap('home.startReview');
  await app.rateCard('easy');
  await app.executeSql('pragma query_only = on');

  await app.tap('review.showAnswer');
  await app.tap('review.easy');

  await expect(app.getText('common.saveFailed')).toBeVisible();
  await expect(app.getButton('review.easy')).toBeVisible();
  expect(await app.executeSql('select count(*) from review_logs')).toEqual([[1]]);
});
