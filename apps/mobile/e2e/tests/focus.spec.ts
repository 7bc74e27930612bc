import { expect, test } from '../support/app';
import { getFocusBar, skipMinutes } from '../support/media';

const TOTAL_FOCUS_SQL = "select sum(durationSec) from study_sessions where kind = 'focus'";

async function startRun(app) {
  await app.tap('focus.start');
  await expect(app.getText('focus.focusPhase')).toBeVisible();
}

test.beforeEach(async ({ app, page }) => {
  // A run that crossed midnight would be split between two days.
  await page.clock.setSystemTime(new Date().setUTCHours(9));
  await app.install();
  await app.tap('focus.title');
});

test('a completed run logs its focus time and starts the streak', async ({ app, page }) => {
  await startRun(app);
  await skipMinutes(app, 25);
  await expect(app.getText('focus.breakPhase')).toBeVisible();

  await skipMinutes(app, 5);

  await expect(page.getByRole('group', { name: 'Today: 25 min' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Day streak: 1' })).toBeVisible();
  expect(await app.executeSql(TOTAL_FOCUS_SQL)).toEqual([[1500]]);
});

test('a paused run keeps its time across a restart', async ({ app, page }) => {
  await startRun(app);
  await skipMinutes(app, 10);
  await app.tap('focus.pause');
  await expect(app.getText('focus.paused')).toBeVisible();
  const expected = await page.getByRole('timer').getAttribute('aria-label');

  await skipMinutes(app, 60);
  await app.restart();
  await getFocusBar(app).click();

  await expect(page.getByRole('timer')).toHaveAttribute('aria-label', expected);
});

test('the focus length can be set to 90 minutes and no more', async ({ app, page }) => {
  await app.tap('focus.focusLength');
  const input = page.getByRole('textbox', { name: app.t('common.customValue') });
  await input.fill('91');
  await expect(app.getButton('common.save')).toBeDisabled();

  await input.fill('90');
  await app.tap('common.save');

  await expect(page.getByRole('timer')).toContainText('90:00');
});

test('silence stops the music', async ({ app, page }) => {
  const getPlaybackState = () => page.evaluate(() => navigator.mediaSession.playbackState);
  await startRun(app);
  await page.getByRole('radio', { name: 'Demli Çay' }).click();
  await expect.poll(getPlaybackState).toBe('playing');

  await app.choose('focus.silence');

  await expect.poll(getPlaybackState).toBe('none');
});
