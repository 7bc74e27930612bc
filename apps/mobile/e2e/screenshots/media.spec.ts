import {
  getActiveVideo,
  getFocusBar,
  getVideoTime,
  leaveSongPlayer,
  playFirstSong,
  skipMinutes,
  SONG_TITLE,
} from '../support/media';
import { captureScreen, expect, installWithAutoTheme, test } from '../support/screens';

test('songs and downloads', async ({ app, page, context }) => {
  await installWithAutoTheme(app);
  await playFirstSong(app);
  await page.getByRole('button', { name: 'Yıldırım Bayezid koştu ileri' }).click();
  await app.tap('songs.offRepeat');
  await app.tap('songs.allRepeat');
  await app.tap('media.download', { title: SONG_TITLE });
  await captureScreen(app, 'song-player');
  await app.tap('songs.minimize');
  await captureScreen(app, 'song-list');
  await app.tap('common.back');
  await app.openTab('Settings');
  await app
    .getButton('media.download', { title: app.t('media.songs') })
    .evaluate((button) => button.scrollIntoView());
  await captureScreen(app, 'settings-downloads');
  await app.openTab('Home');
  await context.setOffline(true);
  await app.tap('media.songs');
  await captureScreen(app, 'song-list-offline');
  await page.getByRole('button', { name: /^Altı İlke/ }).click();
  await captureScreen(app, 'song-player-offline');
});

test('clips', async ({ app, page, context }) => {
  await installWithAutoTheme(app);
  await app.tap('media.clips');
  await expect.poll(() => getVideoTime(getActiveVideo(app))).toBeGreaterThan(1);
  await captureScreen(app, 'clips');
  await page.getByTestId('clip-active').click();
  await captureScreen(app, 'clips-paused');
  await context.setOffline(true);
  await captureScreen(app, 'clips-offline');
});

test('focus mode', async ({ app, page }) => {
  await installWithAutoTheme(app);
  await app.tap('focus.title');
  await expect(app.getButton('focus.start')).toBeVisible();
  await captureScreen(app, 'focus-setup');
  await page.getByRole('radio', { name: 'Demli Çay' }).click();
  await app.tap('focus.start');
  await expect(app.getText('focus.focusPhase')).toBeVisible();
  await skipMinutes(app, 9);
  await captureScreen(app, 'focus-running');
  await app.tap('focus.pause');
  await captureScreen(app, 'focus-paused');
  await app.tap('focus.resume');
  await app.tap('common.back');
  await playFirstSong(app);
  await leaveSongPlayer(app);
  await captureScreen(app, 'home-activity-bars');
  await getFocusBar(app).click();
  await skipMinutes(app, 17);
  await expect(app.getText('focus.breakPhase')).toBeVisible();
  await captureScreen(app, 'focus-break');
  await app.tap('focus.skipBreak');
  await captureScreen(app, 'focus-summary');
});
