import { expect, test } from '../support/app';
import {
  getActiveVideo,
  getVideoTime,
  leaveSongPlayer,
  playFirstSong,
  swipeUp,
} from '../support/media';

async function openClips(app) {
  await app.tap('media.clips');
  await expect.poll(() => getVideoTime(getActiveVideo(app))).toBeGreaterThan(0);
}

const getPausedStates = (page) =>
  page.locator('video').evaluateAll((videos) => videos.map((video) => video.paused));

test('after each swipe one clip plays and the next preloads', async ({ app, page }) => {
  await app.install();
  await openClips(app);

  for (const position of [2, 3, 4]) {
    await swipeUp(app);

    await expect(page.getByTestId('clip-active')).toContainText(`${position}/24`);
    await expect.poll(() => getPausedStates(page)).toEqual([false, true]);
    await expect(page.getByTestId('clip-preloading').locator('video')).toHaveJSProperty(
      'readyState',
      4,
    );
  }
});

test('a tap pauses the clip', async ({ app, page }) => {
  await app.install();
  await openClips(app);

  await page.getByTestId('clip-active').tap();

  await expect(getActiveVideo(app)).toHaveJSProperty('paused', true);
});

test('mute carries over to the next clip', async ({ app, page }) => {
  await app.install();
  await openClips(app);

  await app.tap('clips.mute');
  await swipeUp(app);

  await expect(page.getByTestId('clip-active')).toContainText('2/24');
  await expect(getActiveVideo(app)).toHaveJSProperty('muted', true);
});

test('the deck link opens the deck and pauses the clip', async ({ app, page }) => {
  await app.install();
  await openClips(app);

  await page.getByTestId('clip-active').getByText(app.t('clips.openDeck')).click();

  await expect(page.getByRole('heading', { name: /Kongreler/ }).last()).toBeVisible();
  await expect(getActiveVideo(app)).toHaveJSProperty('paused', true);
});

test('the feed reopens at the clip that was last in view', async ({ app, page }) => {
  await app.install();
  await openClips(app);
  await swipeUp(app);
  await expect(page.getByTestId('clip-active')).toContainText('2/24');

  await app.tap('common.back');
  await openClips(app);

  await expect(page.getByTestId('clip-active')).toContainText('2/24');
  await expect(page.getByTestId('clip-active')).toBeInViewport({ ratio: 0.99 });
});

test('opening the feed pauses a song', async ({ app }) => {
  await app.install();
  await playFirstSong(app);
  await leaveSongPlayer(app);

  await openClips(app);
  await app.tap('common.back');

  await expect(app.getButton('songs.play')).toBeVisible();
});

test('a clip shows "Connect to play" until the phone is online', async ({ app, page, context }) => {
  await app.install();
  await context.setOffline(true);
  await app.tap('media.clips');
  await expect(page.getByTestId('clip-active')).toContainText('Connect to play');

  await context.setOffline(false);

  await expect.poll(() => getVideoTime(getActiveVideo(app))).toBeGreaterThan(0);
});
