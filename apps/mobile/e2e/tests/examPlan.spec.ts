import { expect, test } from '../support/app';
import { getDateFromToday } from '../support/screens';

test('one tap raises the daily limit to a pace that finishes before the exam', async ({
  app,
  page,
}) => {
  await app.install();
  await app.tap('home.setExamDate');
  await app.pick(getDateFromToday(120));

  await page.getByRole('button', { name: /Raise to \d+ a day/ }).click();

  await expect(app.getText('examPlan.onTrack')).toBeVisible();
});
