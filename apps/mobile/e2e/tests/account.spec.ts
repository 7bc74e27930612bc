import { randomUUID } from 'node:crypto';

import {
  completeReview,
  confirmAction,
  continueWithGoogle,
  installSecondApp,
  openSignIn,
  signIn,
  waitUntilSynced,
} from '../support/account';
import { API_URL } from '../support/addresses';
import { type AppDriver, expect, test } from '../support/app';
import { Device } from '../support/device';

const DUE_DATES_SQL = 'select cardId, due from card_states order by cardId';

async function countLogs(app: AppDriver) {
  return (await app.executeSql('select count(*) from review_logs'))[0][0];
}

async function countServerLogs(subject: string) {
  return (await Device.createSignedIn(subject)).countLogs();
}

async function installSignedIn(app: AppDriver) {
  const subject = randomUUID();
  await app.install();
  await signIn(app, subject);
  return subject;
}

test('a review in airplane mode completes, and syncs after reconnecting', async ({
  app,
  context,
}) => {
  const subject = await installSignedIn(app);
  await context.setOffline(true);
  await completeReview(app, 3);
  await app.openTab('Settings');
  // Three logs and their study session.
  await expect(app.getText('sync.pending', { count: 4 })).toBeVisible();

  await context.setOffline(false);

  await waitUntilSynced(app);
  expect(await countServerLogs(subject)).toBe(3);
});

test('a second device shows the same due dates and review count', async ({ app, browser }) => {
  const subject = await installSignedIn(app);
  await completeReview(app, 5);
  await waitUntilSynced(app);

  const second = await installSecondApp(browser);
  await signIn(second, subject);

  await second.openTab('Home');
  await expect(second.page.getByText('15 new cards available')).toBeVisible();
  expect(await countLogs(second)).toBe(5);
  expect(await second.executeSql(DUE_DATES_SQL)).toEqual(await app.executeSql(DUE_DATES_SQL));
  await second.page.close();
});

test("an open app shows another device's reviews without any action", async ({ app, page }) => {
  const other = await Device.createSignedIn(await installSignedIn(app));
  await app.openTab('Home');

  await other.rateCards(['card-0', 'card-1']);
  await other.sync();

  await expect(page.getByText('18 new cards available')).toBeVisible();
});

test('a content event makes a guest download content', async ({ app, page }) => {
  let sendEvent = (_message: string) => {};
  await page.routeWebSocket(
    /\/events$/,
    (socket) => (sendEvent = (message) => socket.send(message)),
  );
  await app.install();
  const download = page.waitForRequest(`${API_URL}/content?since=*`);

  sendEvent('{"type":"content"}');

  expect(new URL((await download).url()).searchParams.get('since')).not.toBe('0');
});

test('a sync event during a review leaves the last rating undoable', async ({ app, page }) => {
  const other = await Device.createSignedIn(await installSignedIn(app));
  const socket = page.waitForEvent('websocket');
  await app.restart();
  const events = await socket;
  await app.tap('home.startReview');
  const question = await app.rateCard('easy');
  const syncEvent = events.waitForEvent('framereceived', ({ payload }) => payload.includes('sync'));
  await other.rateCards(['card-0']);
  await other.sync();
  await syncEvent;

  await app.tap('review.undo');

  await expect(app.getQuestion()).toHaveText(question);
});

test('a sign-in survives a restart', async ({ app, page }) => {
  const subject = await installSignedIn(app);

  await app.restart();

  await app.openTab('Settings');
  await expect(page.getByText(`${subject}@example.com`, { exact: true })).toBeVisible();
  await expect(app.getButton('sync.syncNow')).toBeVisible();
});

test('a cancelled, refused or offline sign-in says so and leaves a guest', async ({ app }) => {
  await app.install();
  await openSignIn(app);

  for (const failure of ['cancelled', 'refused', 'offline']) {
    await continueWithGoogle(app, failure);
    await expect(app.getText(`account.${failure}`)).toBeVisible();
  }

  await app.tap('common.back');
  await expect(app.getText('account.guestTitle')).toBeVisible();
});

test('a sign-in that cannot reach the server completes later by itself', async ({ app, page }) => {
  await app.install();
  await page.route(`${API_URL}/auth/google`, (route) => route.abort(), { times: 1 });
  await openSignIn(app);
  await continueWithGoogle(app, randomUUID());
  await expect(app.getText('account.deferred')).toBeVisible();

  await app.tap('common.back');

  await expect(app.getButton('sync.syncNow')).toBeVisible({ timeout: 40_000 });
});

test('a failed sync is shown and retried without any action', async ({ app, page }) => {
  await installSignedIn(app);
  await page.route(`${API_URL}/sync`, (route) => route.abort());
  await app.tap('sync.syncNow');
  await expect(app.getText('sync.failed')).toBeVisible();

  await page.unrouteAll();

  await expect(app.getText('sync.failed')).toBeHidden();
});

test('switching accounts warns about unsynced records before dropping them', async ({ app }) => {
  await installSignedIn(app);
  await confirmAction(app, 'account.signOut');
  await completeReview(app, 1);
  await openSignIn(app);
  const otherSubject = randomUUID();

  await continueWithGoogle(app, otherSubject);

  // One log and its study session.
  await expect(app.getText('account.unsyncedWarning', { count: 2 })).toBeVisible();
  await app.tap('account.discardProgress');
  await waitUntilSynced(app);
  expect([await countLogs(app), await countServerLogs(otherSubject)]).toEqual([0, 0]);
});

test('deleting the account signs out, clears progress and shows the empty Home', async ({
  app,
  page,
}) => {
  const subject = await installSignedIn(app);
  await completeReview(app, 2);
  await waitUntilSynced(app);

  await confirmAction(app, 'account.delete');

  await expect(app.getText('account.deleted')).toBeVisible();
  await expect(page.getByText('20 new cards available')).toBeVisible();
  await expect(page.getByRole('button', { name: '0-day streak' })).toBeVisible();
  expect([await countLogs(app), await countServerLogs(subject)]).toEqual([0, 0]);
  await app.openTab('Settings');
  await expect(app.getText('account.guestTitle')).toBeVisible();
});

test('deleting the account offline says that it failed and keeps the progress', async ({
  app,
  context,
}) => {
  await installSignedIn(app);
  await completeReview(app, 1);
  await waitUntilSynced(app);
  await context.setOffline(true);

  await confirmAction(app, 'account.delete');

  await expect(app.getText('account.deleteFailed')).toBeVisible();
  expect(await countLogs(app)).toBe(1);
});

test('a device whose account was deleted elsewhere can erase its progress', async ({ app }) => {
  const other = await Device.createSignedIn(await installSignedIn(app));
  await completeReview(app, 1);
  await waitUntilSynced(app);
  await other.account.deleteAccount();
  await expect(app.getText('account.signedOutTitle')).toBeVisible();

  await confirmAction(app, 'account.erase');

  await expect(app.getText('account.guestTitle')).toBeVisible();
  expect(await countLogs(app)).toBe(0);
});
