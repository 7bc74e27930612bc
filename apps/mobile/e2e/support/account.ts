import type { Browser } from '@playwright/test';

import { AppDriver, expect } from './app';

/** Sets what the fake Google sign-in answers: a person's name or a failure's. */
async function setGoogleSubject(app: AppDriver, subject: string) {
  await app.page.evaluate((value) => localStorage.setItem('googleSubject', value), subject);
}

export async function openSignIn(app: AppDriver) {
  await app.openTab('Settings');
  await app.tap('account.signIn');
}

export async function continueWithGoogle(app: AppDriver, subject: string) {
  await setGoogleSubject(app, subject);
  await app.tap('account.continueWithGoogle');
}

export async function waitUntilSynced(app: AppDriver) {
  const unsyncedLogsSql = "select id from review_logs where syncStatus != 'synced'";
  await expect.poll(() => app.executeSql(unsyncedLogsSql)).toEqual([]);
  await app.openTab('Settings');
  await expect(app.getText('sync.lastSync', { time: app.t('sync.justNow') })).toBeVisible();
  await expect(app.getText('sync.nothingPending')).toBeVisible();
}

export async function signIn(app: AppDriver, subject: string) {
  await openSignIn(app);
  await continueWithGoogle(app, subject);
  await waitUntilSynced(app);
}

/** Taps a row of Settings, then the button with the same label in its confirmation. */
export async function confirmAction(app: AppDriver, key: string) {
  await app.tap(key);
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: app.t(key), exact: true })
    .click();
}

/** Rates `cardCount` cards Easy, and returns to Home through the summary. */
export async function completeReview(app: AppDriver, cardCount: number) {
  await app.openTab('Home');
  await app.tap('home.startReview');
  for (let index = 0; index < cardCount; index += 1) await app.rateCard('easy');
  await app.tap('common.close');
  await app.tap('common.continue');
}

/** Installs the app in a browser context of its own. */
export async function installSecondApp(browser: Browser, language: 'tr' | 'en' = 'en') {
  const app = new AppDriver(await browser.newPage(), language);
  await app.install();
  return app;
}
