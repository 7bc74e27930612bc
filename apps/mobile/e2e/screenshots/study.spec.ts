import { DEFAULT_PROFILE } from '../../src/features/settings/profile';
import { API_URL } from '../support/addresses';
import {
  captureScreen,
  expect,
  getDateFromToday,
  installWithAutoTheme,
  installWithHistory,
  SAMPLE_HISTORY,
  setProfile,
  test,
} from '../support/screens';

test('onboarding without a connection', async ({ app, page }) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await app.open();
  await expect(app.getText('onboarding.levelTitle')).toBeVisible();
  const profile = JSON.stringify({ ...DEFAULT_PROFILE, theme: 'auto' });
  await app.executeSql(`insert into stored_values values ('profile', '${profile}')`);
  await app.restart();
  await captureScreen(app, 'onboarding-level');
  await app.tap('common.continue');
  await app.tap('home.pickDate');
  await app.pick(getDateFromToday(244));
  await captureScreen(app, 'onboarding-exam-date');
  await app.tap('common.continue');
  await captureScreen(app, 'onboarding-reminder');
  await app.tap('onboarding.skip');
  await captureScreen(app, 'onboarding-disclaimer');
  await app.tap('onboarding.start');
  await captureScreen(app, 'home-offline');
});

test('first review', async ({ app }) => {
  await installWithAutoTheme(app);
  await captureScreen(app, 'home-new');
  await app.setNewPerDay(3);
  await app.tap('home.startReview');
  await captureScreen(app, 'review-question');
  await app.tap('review.showAnswer');
  await captureScreen(app, 'review-hint');
  await app.tap('review.again');
  await app.rateCard('easy');
  await app.tap('review.showAnswer');
  await captureScreen(app, 'review-answer');
  await app.tap('review.easy');
  await captureScreen(app, 'review-waiting');
  await app.tap('review.reviewNow');
  await app.rateCard('easy');
  await captureScreen(app, 'review-summary');
  await app.tap('common.continue');
  await captureScreen(app, 'home-caught-up');
});

test('decks and settings', async ({ app, page }) => {
  await installWithHistory(app);
  await captureScreen(app, 'home');
  await app.openTab('Decks');
  await captureScreen(app, 'decks');
  const search = page.getByRole('textbox', { name: app.t('decks.search') });
  await search.fill('kizilirmak');
  await captureScreen(app, 'search');
  await page.getByTestId('card-row').first().click();
  await captureScreen(app, 'card-sheet');
  await app.tap('common.close');
  await search.fill('xyzxyz');
  await captureScreen(app, 'search-empty');
  await search.fill('');
  await page.getByText('İslamiyet Öncesi').click();
  await captureScreen(app, 'deck');
  await app.tap('common.back');
  await app.openTab('Settings');
  await captureScreen(app, 'settings');
  await app.tap('settings.newPerDay');
  await page.getByRole('textbox', { name: app.t('common.customValue') }).fill('201');
  await captureScreen(app, 'settings-limit-error');
  await app.tap('common.close');
  await app.tap('settings.theme');
  await captureScreen(app, 'settings-theme');
  await app.tap('common.close');
  await app.tap('sources.title');
  await captureScreen(app, 'sources');
});

test('return after a break', async ({ app }) => {
  await app.install();
  await app.insertSampleHistory({ ...SAMPLE_HISTORY, breakDayCount: 12 });
  await setProfile(app, { theme: 'auto', examDate: getDateFromToday(-1) });
  await captureScreen(app, 'home-backlog');
});
