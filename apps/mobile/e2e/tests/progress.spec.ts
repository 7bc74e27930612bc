import { expect, test } from '../support/app';
import { gradeCard, skipTime } from '../support/games';

const SIX_MINUTES_MS = 6 * 60_000;

test.beforeEach(async ({ app, page }) => {
  // At noon, six minutes cannot cross midnight.
  await page.clock.setSystemTime(new Date('2027-01-13T12:00:00+03:00'));
  await app.install();
});

test('six minutes of review start a streak and earn the first streak badge', async ({
  app,
  page,
}) => {
  await app.tap('home.startReview');
  await app.rateCard('easy');

  await skipTime(app, SIX_MINUTES_MS);
  await app.tap('common.close');

  await expect(page.getByText('You reached a 1-day streak')).toBeVisible();
  await app.tap('common.continue');
  await app.tap('streak.label', { count: 1 });
  await expect(app.getText('streak.goalReached')).toBeVisible();
  await app.tap('badges.title');
  await expect(page.getByRole('button', { name: 'İlk Adım, 1 day, earned' })).toBeVisible();
});

test('a game result celebrates a badge', async ({ app, page }) => {
  await app.tap('games.title');
  await app.tap('games.practice');
  await gradeCard(app, true);

  await skipTime(app, SIX_MINUTES_MS);
  await app.tap('common.close');

  await expect(page.getByText('You reached a 1-day streak')).toBeVisible();
});

test('statistics include a review that was just finished', async ({ app, page }) => {
  await app.openTab('Statistics');
  await expect(app.getText('statistics.subjectSuccessEmpty')).toBeVisible();
  await app.openTab('Home');

  await app.tap('home.startReview');
  await app.rateCard('easy');
  await app.rateCard('again');
  await app.tap('common.close');
  await app.tap('common.continue');
  await app.openTab('Statistics');

  await expect(page.getByLabel('Total reviews: 2')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Success rate by subject.*: 100%/ })).toBeVisible();
});

test('the most forgotten cards lead to free practice', async ({ app }) => {
  await app.tap('home.startReview');
  const question = await app.rateCard('again');
  await app.restart();
  await app.openTab('Statistics');

  await app.tap('statistics.practiceForgotten');

  await expect(app.getQuestion()).toHaveText(question);
});
