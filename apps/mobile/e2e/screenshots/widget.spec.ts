import type { AppDriver } from '../support/app';
import { turnOnReminder } from '../support/reminder';
import {
  captureScreen,
  getDateFromToday,
  installWithAutoTheme,
  installWithHistory,
  setProfile,
  test,
} from '../support/screens';

/** Scrolls at the smallest size, so that the preview is in view at both. */
async function scrollToPreview(app: AppDriver) {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.page
    .getByRole('img', { name: app.t('widget.preview', { description: '' }) })
    .evaluate((element) => element.scrollIntoView());
}

test('reminder', async ({ app }) => {
  await installWithAutoTheme(app);
  await turnOnReminder(app, 'denied');
  await captureScreen(app, 'reminder-prompt');
  await app.tap('reminder.notNow');
  await app.getButton('settings.reminderTime').scrollIntoViewIfNeeded();
  await captureScreen(app, 'reminder-denied');
});

test('widget without an exam date', async ({ app }) => {
  await installWithAutoTheme(app);
  await app.openTab('Settings');
  await app.choose('widget.themeLavender');
  await scrollToPreview(app);
  await captureScreen(app, 'widget-unset');
});

test('widget', async ({ app }) => {
  await installWithHistory(app);
  await app.getButton('home.startReview').waitFor();
  await captureScreen(app, 'home-quote');
  const states = [
    { name: 'upcoming', widgetTheme: 1, examDate: getDateFromToday(244) },
    { name: 'today', widgetTheme: 4, examDate: getDateFromToday(0) },
    { name: 'passed', widgetTheme: 2, examDate: getDateFromToday(-1) },
  ];
  for (const { name, ...profile } of states) {
    await setProfile(app, profile);
    await app.openTab('Settings');
    await scrollToPreview(app);
    await captureScreen(app, `widget-${name}`);
  }
});
