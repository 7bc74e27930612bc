import { type AppDriver, expect } from './app';

export async function chooseDeck(app: AppDriver, subjectName: string, deckTitle: string) {
  await app.tap('games.chooseDeck');
  await app.page.getByRole('radio', { name: subjectName, exact: true }).click();
  await app.page.getByRole('radio', { name: deckTitle }).click();
}

async function findCardValue(app: AppDriver, column: string, keyColumn: string, key: string) {
  const rows = await app.executeSql(
    `select ${column} from cards where ${keyColumn} = '${key.replaceAll("'", "''")}'`,
  );
  return rows.map(([value]) => value as string);
}

/** Pairs the first open question with its answer, or with a wrong one. */
export async function pairFirstQuestion(app: AppDriver, isCorrect: boolean) {
  const questions = app.page.getByTestId('matching-question');
  const front = await questions.first().getAttribute('aria-label');
  const backs = await findCardValue(app, 'back', 'front', front);
  const openAnswers = await app.page
    .getByTestId('matching-answer')
    .and(app.page.locator(':not([aria-disabled=true])'))
    .evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));
  await questions.first().click();
  const answer = openAnswers.find((text) => backs.includes(text) === isCorrect);
  await app.page.getByRole('radio', { name: answer, exact: true }).click();
  if (isCorrect) await expect(questions.filter({ hasText: front })).toHaveCount(0);
  return front;
}

/** Judges the current statement rightly or wrongly, and returns its card's true statement. */
export async function judgeStatement(app: AppDriver, isCorrect: boolean) {
  await expect(app.getText('games.trueFalseInstruction')).toBeVisible();
  const statement = await app.page.getByTestId('statement').innerText();
  const [correction] = await findCardValue(app, 'trueStatement', 'falseStatement', statement);
  const isTrue = correction === undefined;
  await app.tap(isTrue === isCorrect ? 'games.true' : 'games.false');
  return correction ?? statement;
}

export async function gradeCard(app: AppDriver, isRecalled: boolean) {
  await app.tap('review.showAnswer');
  await app.tap(isRecalled ? 'games.recalled' : 'games.forgot');
}

/** Moves the page's clock forward without firing the timers in between. */
export async function skipTime(app: AppDriver, durationMs: number) {
  await app.page.clock.setSystemTime((await app.page.evaluate(() => Date.now())) + durationMs);
}
