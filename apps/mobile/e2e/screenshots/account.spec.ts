import { randomUUID } from 'node:crypto';

import {
  completeReview,
  confirmAction,
  continueWithGoogle,
  openSignIn,
  waitUntilSynced,
} from '../support/account';
import { API_URL } from '../support/addresses';
import { captureScreen, expect, installWithAutoTheme, test } from '../support/screens';

test('sign-in, sync and deletion', async ({ app, page }) => {
  const subject = `ayse.yilmaz.${randomUUID().slice(0, 4)}`;
  await installWithAutoTheme(app);
  await app.openTab('Settings');
  await captureScreen(app, 'account-guest');
  await app.tap('account.signIn');
  await captureScreen(app, 'sign-in');
  for (const failure of ['cancelled', 'refused', 'offline']) {
    await continueWithGoogle(app, failure);
    await captureScreen(app, `sign-in-${failure}`);
  }
  await page.route(`${API_URL}/auth/google`, (route) => route.abort());
  await continueWithGoogle(app, subject);
  await captureScreen(app, 'sign-in-deferred');
  await page.unrouteAll();
  await expect(app.getButton('sync.syncNow')).toBeVisible({ timeout: 40_000 });
  await expect(app.getText('account.signedIn')).toBeHidden();
  await waitUntilSynced(app);
  await captureScreen(app, 'account-synced');

  await app.executeSql(
    `insert into mock_exams values ('${randomUUID()}', '2027-01-10', 'P3', 61, 0, 0, 'rejected')`,
  );
  await page.route(`${API_URL}/sync`, (route) => route.abort());
  await completeReview(app, 3);
  await app.openTab('Settings');
  await expect(app.getText('sync.failed')).toBeVisible();
  await captureScreen(app, 'account-sync-errors');
  await app.tap('account.delete');
  await captureScreen(app, 'account-delete');
  await app.tap('common.cancel');
  await confirmAction(app, 'account.signOut');
  await app.getText('account.signedOutTitle').scrollIntoViewIfNeeded();
  await captureScreen(app, 'account-signed-out');
  await app.tap('account.erase');
  await captureScreen(app, 'account-erase');
  await app.tap('common.cancel');

  await openSignIn(app);
  await continueWithGoogle(app, 'mehmet');
  await captureScreen(app, 'account-switch');
  await app.tap('common.cancel');
  await page.route(`${API_URL}/auth/google`, async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    const profile = { ...body.profile, id: randomUUID() };
    await route.fulfill({ response, json: { ...body, epoch: randomUUID(), profile } });
  });
  await continueWithGoogle(app, subject);
  await captureScreen(app, 'account-restored');
});
