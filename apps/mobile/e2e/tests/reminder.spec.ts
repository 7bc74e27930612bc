import { type AppDriver, expect, test } from '../support/app';
import { getReminderSwitch, turnOnReminder } from '../support/reminder';
import { setProfile } from '../support/screens';

function pollScheduledTime(app: AppDriver) {
  return expect.poll(() => app.page.evaluate(() => window.fakes.reminders.scheduledTime));
}

function getCalls(app: AppDriver) {
  return app.page.evaluate(() => window.fakes.reminders.calls);
}

async function setVisibility(app: AppDriver, value: DocumentVisibilityState) {
  await app.page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

test('turning on the reminder with permission denied shows a settings prompt', async ({
  app,
  page,
}) => {
  await app.install();

  await turnOnReminder(app, 'denied');

  await page.getByRole('dialog').getByRole('button', { name: 'Enable in system settings' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.getButton('reminder.enableInSettings')).toBeVisible();
  expect(await getCalls(app)).toContain('openSystemSettings');
  await pollScheduledTime(app).toBeNull();
});

test('granting permission in system settings schedules the reminder on return', async ({
  app,
  page,
}) => {
  await app.install();
  await turnOnReminder(app, 'denied');
  await app.tap('reminder.notNow');

  await setVisibility(app, 'hidden');
  await page.evaluate(() => (window.fakes.reminders.currentPermission = 'granted'));
  await setVisibility(app, 'visible');

  await pollScheduledTime(app).toBe('20:00');
  await expect(app.getButton('reminder.enableInSettings')).toBeHidden();
});

test('the time chosen in onboarding is scheduled', async ({ app, page }) => {
  await app.open();
  await app.tap('common.continue');
  await app.tap('onboarding.skip');
  await page.getByRole('button', { name: '20:00' }).click();
  await app.pick('07:30');

  await app.tap('onboarding.remindMe');
  await app.tap('onboarding.start');

  await pollScheduledTime(app).toBe('07:30');
});

test('a time changed in Settings is scheduled', async ({ app }) => {
  await app.install();
  await turnOnReminder(app, 'granted');

  await app.tap('settings.reminderTime');
  await app.pick('21:00');

  await pollScheduledTime(app).toBe('21:00');
});

test('turning off the reminder cancels it', async ({ app }) => {
  await app.install();
  await turnOnReminder(app, 'granted');
  await pollScheduledTime(app).toBe('20:00');

  await getReminderSwitch(app).click();

  await pollScheduledTime(app).toBeNull();
});

test('a time from another device requests permission only after a tap', async ({ app }) => {
  await app.install();
  await setProfile(app, { reminderTime: '06:45' });
  await app.openTab('Settings');
  await expect(app.getButton('reminder.allow')).toBeVisible();
  expect(await getCalls(app)).not.toContain('requestPermission');

  await app.tap('reminder.allow');

  await pollScheduledTime(app).toBe('06:45');
});

test('tapping the reminder opens Home from another screen', async ({ app, page }) => {
  await app.install();
  await app.openTab('Settings');
  await app.tap('sources.title');

  await page.evaluate(() => window.fakes.reminders.emitTap());

  await expect(page.getByRole('tab', { name: app.t('tabs.Home') })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});
