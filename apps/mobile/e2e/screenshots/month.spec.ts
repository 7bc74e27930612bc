import { randomUUID } from 'node:crypto';

import { installSecondApp, signIn, waitUntilSynced } from '../support/account';
import type { AppDriver } from '../support/app';
import { captureScreen, expect, getDateFromToday, setProfile, test } from '../support/screens';

const DAY_COUNT = 30;
const MISSED_DAYS = [8, 9, 10, 17];
const EXAM_DAY = 27;
const STATES_SQL = 'select cardId, due, reps from card_states order by cardId';

/** Day 0 is 29 days ago, and the last day is today. */
function getDate(day: number) {
  return getDateFromToday(day + 1 - DAY_COUNT);
}

function getDayStart(day: number) {
  return new Date(`${getDate(day)}T00:30:00+03:00`).getTime();
}

/** Clears the day's queue. It forgets the first card, and lingers on it for six minutes. */
async function studyDay(app: AppDriver, day: number) {
  await app.tap('home.startReview');
  await expect(app.getButton('review.showAnswer')).toBeVisible();
  await app.page.clock.setSystemTime(getDayStart(day) + 6 * 60_000);
  await app.rateCard('again');
  const [question, wait, summary] = [
    'review.showAnswer',
    'review.reviewNow',
    'common.continue',
  ].map((key) => app.getButton(key));
  for (;;) {
    await expect(question.or(wait).or(summary)).toBeVisible();
    if (await summary.isVisible()) return summary.click();
    if (await wait.isVisible()) await wait.click();
    await app.rateCard('easy');
  }
}

test('a month with missed days, a second device and a passing exam date', async ({
  app,
  page,
  browser,
}) => {
  test.setTimeout(1_200_000);
  const subject = randomUUID();
  await page.clock.setSystemTime(getDayStart(0));
  await app.install();
  await setProfile(app, { theme: 'auto', newPerDay: 1, examDate: getDate(EXAM_DAY) });
  await signIn(app, subject);

  for (let day = 0; day < DAY_COUNT; day += 1) {
    if (MISSED_DAYS.includes(day)) continue;
    await page.clock.setSystemTime(getDayStart(day));
    await app.restart();
    if ([11, EXAM_DAY - 1, EXAM_DAY, EXAM_DAY + 1].includes(day))
      await captureScreen(app, `month-day-${day}`);
    await studyDay(app, day);
  }
  await waitUntilSynced(app);
  await app.openTab('Statistics');
  await captureScreen(app, 'month-statistics');

  const second = await installSecondApp(browser, 'tr');
  await signIn(second, subject);
  await second.openTab('Home');
  await expect(
    second.page.getByLabel(second.t('streak.label', { count: 12 })).first(),
  ).toBeVisible();
  expect(await second.executeSql(STATES_SQL)).toEqual(await app.executeSql(STATES_SQL));
});
