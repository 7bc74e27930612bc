import { turnOnReminder } from '../support/reminder';
import {
  captureScreen,
  getDateFromToday,
  installWithAutoTheme,
  installWithHistory,
  setProfile,
  test,
} from '../support/screens';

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
  await captureScreen(app, 'widget-unset');
});

test('widget', async ({ app }) => {
  await installWithHistory(app);
  await captureScreen(app, 'home-quote');
  const states = [
    { name: 'upcoming', widgetTheme: 1, examDate: getDateFromToday(244) },
    { name: 'today', widgetTheme: 4, examDate: getDateFromToday(0) },
    { name: 'passed', widgetTheme: 2, examDate: getDateFromToday(-1) },
  ];
  for (const { name, ...profile } of states) {
    await setProfile(app, profile);
    await app.openTab('Settings');
    await app.getText('widget.howToAdd').scrollIntoViewIfNeeded();
    await captureScreen(app, `widget-${name}`);
  }
});
