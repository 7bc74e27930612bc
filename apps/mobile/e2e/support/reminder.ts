import type { NotificationPermission } from '../../src/services/types';

import type { AppDriver } from './app';

export function getReminderSwitch(app: AppDriver) {
  return app.page.getByRole('switch', { name: app.t('reminder.daily') });
}

/** Turns the reminder on in Settings, and answers the system prompt with `promptResult`. */
export async function turnOnReminder(app: AppDriver, promptResult: NotificationPermission) {
  await app.page.evaluate((value) => (window.fakes.reminders.promptResult = value), promptResult);
  await app.openTab('Settings');
  await getReminderSwitch(app).click();
}
