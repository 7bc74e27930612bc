import { API_URL } from '../support/addresses';
import { expect, test } from '../support/app';
import {
  chooseDeck,
  gradeCard,
  judgeStatement,
  pairFirstQuestion,
  skipTime,
} from '../support/games';

const SESSION_TOTALS =
  'select kind, sum(cardsSeen), sum(correct) from study_sessions group by kind';

async function setVisibility(page, visibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test.beforeEach(async ({ app, page }) => {
  await app.install();
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await app.tap('games.title');
});

test.afterEach('a game leaves the schedule unchanged', async ({ app }) => {
  expect(
    await app.executeSql('select cardId from card_states union select cardId from review_logs'),
  ).toEqual([]);
});

test('matching scores the pairs found at the first try', async ({ app, page }) => {
  await chooseDeck(app, 'Tarih', 'Osmanlı Yükselme Dönemi');
  await app.tap('games.matching');

  const missedQuestion = await pairFirstQuestion(app, false);
  for (let index = 0; index < 6; index += 1) await pairFirstQuestion(app, true);

  await expect(page.getByLabel('Score: 5/6')).toBeVisible();
  await expect(page.getByTestId('card-preview')).toContainText(missedQuestion);
  expect(await app.executeSql(SESSION_TOTALS)).toEqual([['game', 6, 5]]);
});

test('true/false shows the fact after each mistake and scores ten statements', async ({
  app,
  page,
}) => {
  await app.tap('games.trueFalse');

  for (let index = 0; index < 10; index += 1) {
    const fact = await judgeStatement(app, index >= 3);
    await expect(page.getByText(fact).first()).toBeVisible();
    await app.tap('common.continue');
  }

  await expect(page.getByLabel('Score: 7/10')).toBeVisible();
  expect(await app.executeSql(SESSION_TOTALS)).toEqual([['game', 10, 7]]);
});

test('quick review counts a card that times out as missed', async ({ app, page }) => {
  await app.tap('games.quickReview');
  await app.tap('games.start');

  await expect(app.getText('games.timeout')).toBeVisible();
  await app.tap('common.continue');
  for (let index = 1; index < 20; index += 1) await gradeCard(app, true);

  await expect(page.getByLabel('Score: 19/20')).toBeVisible();
  expect(await app.executeSql(SESSION_TOTALS)).toEqual([['game', 20, 19]]);
});

test('free practice from a deck shows a result when it is closed early', async ({ app, page }) => {
  await app.tap('common.back');
  await app.openTab('Decks');
  await page.getByText('İslamiyet Öncesi').click();
  await app.tap('games.practice');

  await gradeCard(app, true);
  await gradeCard(app, false);
  await app.tap('common.close');

  await expect(page.getByLabel('Score: 1/2')).toBeVisible();
});

test('Play again starts a new round', async ({ app, page }) => {
  await app.tap('games.trueFalse');
  await judgeStatement(app, true);
  await app.tap('common.close');

  await app.tap('games.playAgain');

  await expect(page.getByText('0/10', { exact: true })).toBeVisible();
});

test('the timer pauses in the background', async ({ app, page }) => {
  await app.tap('games.matching');
  await expect(page.getByRole('timer')).toBeVisible();

  await setVisibility(page, 'hidden');
  await skipTime(app, 180_000);
  await setVisibility(page, 'visible');
  await pairFirstQuestion(app, true);

  await expect(page.getByRole('timer')).toHaveText(/^0:/);
});

test('a deck with too few cards says so', async ({ app }) => {
  await app.executeSql('delete from cards where sortIndex > 4');

  await chooseDeck(app, 'Tarih', 'Osmanlı Yükselme Dönemi');
  await app.tap('games.trueFalse');

  await expect(app.getText('games.tooFewCards')).toBeVisible();
});
