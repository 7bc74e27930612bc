import {
  chooseDeck,
  gradeCard,
  judgeStatement,
  pairFirstQuestion,
  skipTime,
} from '../support/games';
import { captureScreen, expect, installWithAutoTheme, test } from '../support/screens';

test.beforeEach(async ({ app }) => {
  await installWithAutoTheme(app);
  await app.tap('games.title');
});

test('game menu', async ({ app, page }) => {
  await captureScreen(app, 'games');
  await app.tap('games.chooseDeck');
  await captureScreen(app, 'games-deck-picker');
  await page.getByRole('radio', { name: app.t('games.forgottenCards') }).click();
  await app.tap('games.trueFalse');
  await captureScreen(app, 'games-too-few-cards');
});

test('matching', async ({ app, page }) => {
  // Pads every question to the longest that an editor may write.
  await app.executeSql(
    `update cards set front = substr(front || ' ' || explanation || ' ' || trueStatement, 1, 159) || '?' where deckId like '%paragraph'`,
  );
  await chooseDeck(app, 'Türkçe', 'Paragraf');
  await app.tap('games.matching');
  await pairFirstQuestion(app, false);
  await page.getByTestId('matching-question').nth(1).click();
  await captureScreen(app, 'games-matching');
  await page.getByTestId('matching-question').nth(1).click();
  for (let index = 0; index < 3; index += 1) await pairFirstQuestion(app, true);
  await captureScreen(app, 'games-matching-progress');
  await skipTime(app, 5 * 60_000);
  for (let index = 0; index < 3; index += 1) await pairFirstQuestion(app, true);
  await expect(app.getButton('games.playAgain')).toBeVisible();
  await captureScreen(app, 'games-result');
});

test('true/false and flashcard games', async ({ app, page }) => {
  await app.tap('games.trueFalse');
  await expect(app.getText('games.trueFalseInstruction')).toBeVisible();
  await captureScreen(app, 'games-true-false');
  await judgeStatement(app, false);
  await captureScreen(app, 'games-true-false-mistake');
  await app.tap('common.close');
  await app.tap('review.finish');
  await app.tap('games.quickReview');
  await expect(app.getText('games.ready')).toBeVisible();
  await captureScreen(app, 'games-quick-review-rules');
  await page.clock.setFixedTime(Date.now());
  await app.tap('games.start');
  await gradeCard(app, true);
  await captureScreen(app, 'games-quick-review');
  await skipTime(app, 5000);
  await expect(app.getText('games.timeout')).toBeVisible();
  await captureScreen(app, 'games-quick-review-timeout');
});
