import type { Locator } from '@playwright/test';

import { type AppDriver, expect } from './app';

export const SONG_TITLE = 'Osman’dan Kanuni’ye';

/** Opens the song list from Home and plays its first song. */
export async function playFirstSong(app: AppDriver) {
  await app.tap('media.songs');
  await app.tap('songs.playAll');
  await expect(app.getButton('songs.pause')).toHaveAttribute('aria-busy', 'false');
}

/** Goes from the song player back to Home. */
export async function leaveSongPlayer(app: AppDriver) {
  await app.tap('songs.minimize');
  await app.tap('common.back');
}

/** Returns the bar above the tabs that shows the focus timer. */
export function getFocusBar(app: AppDriver) {
  return app.page.getByRole('button', { name: /^\d+:\d\d / });
}

export function getActiveVideo(app: AppDriver) {
  return app.page.getByTestId('clip-active').locator('video');
}

export function getVideoTime(video: Locator) {
  return video.evaluate((element: HTMLVideoElement) => element.currentTime);
}

/** Drags a finger up the screen. Playwright's own touchscreen can only tap. */
export async function swipeUp(app: AppDriver) {
  const session = await app.page.context().newCDPSession(app.page);
  const touchAt = (type: 'touchStart' | 'touchMove', y: number) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: 195, y }] });
  await touchAt('touchStart', 650);
  for (let y = 600; y >= 100; y -= 50) await touchAt('touchMove', y);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Moves the page's clock forward without firing a timer, as time in the background does. */
export async function skipMinutes(app: AppDriver, minuteCount: number) {
  const now = await app.page.evaluate(() => Date.now());
  await app.page.clock.setSystemTime(now + minuteCount * 60_000);
}
