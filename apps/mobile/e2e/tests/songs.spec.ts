import { API_URL } from '../support/addresses';
import { expect, test } from '../support/app';
import { leaveSongPlayer, playFirstSong, SONG_TITLE } from '../support/media';

const getLine = (page, name) => page.getByRole('button', { name, exact: true }).last();

test('the lyrics advance as the song plays', async ({ app, page }) => {
  await app.install();

  await playFirstSong(app);

  for (const line of ['Söğüt’te Osman Bey attı temeli', 'Orhan’a açıldı koca Rumeli']) {
    await expect(getLine(page, line)).toHaveAttribute('aria-current', 'true');
  }
});

test('a tap on a line plays from that line', async ({ app, page }) => {
  await app.install();
  await playFirstSong(app);

  await getLine(page, 'Yavuz Çaldıran’dan Mısır’a vardı').click();

  await expect(getLine(page, 'Kanuni Mohaç’ta safları yardı')).toHaveAttribute(
    'aria-current',
    'true',
  );
});

test('a tap on the seek bar scrolls the lyrics to that position', async ({ app, page }) => {
  await app.install();
  await playFirstSong(app);
  await app.tap('songs.pause');
  const slider = page.getByRole('slider');

  await slider.click({ position: { x: (await slider.boundingBox()).width * 0.72, y: 20 } });

  const line = getLine(page, 'İlk altı padişah kuruluş demek');
  await expect(line).toHaveAttribute('aria-current', 'true');
  await expect(line).toBeInViewport({ ratio: 1 });
});

test('the next song starts when one ends', async ({ app, page }) => {
  await app.install();
  await playFirstSong(app);

  await getLine(page, 'İlk on padişahı say, durma bir an').click();

  await expect(page.getByRole('heading', { name: 'Samsun’dan Meclis’e' })).toBeVisible();
});

test('the song continues in the mini player above the tabs', async ({ app, page }) => {
  await app.install();
  await playFirstSong(app);

  await leaveSongPlayer(app);
  await app.openTab('Decks');

  await expect(page.getByRole('button', { name: SONG_TITLE })).toContainText(
    'Orhan’a açıldı koca Rumeli',
  );
});

test('a song shows "Connect to play" when the server is unreachable', async ({ app, page }) => {
  await app.install();
  await page.route(`${API_URL}/media/**`, (route) => route.abort());
  await app.tap('media.songs');

  await app.tap('songs.playAll');

  await expect(page.getByRole('heading', { name: 'Connect to play' })).toBeVisible();
});

test('a downloaded song plays offline', async ({ app, page, context }) => {
  await app.install();
  await app.tap('media.songs');
  await app.tap('media.download', { title: SONG_TITLE });
  await expect(app.getButton('media.removeDownload', { title: SONG_TITLE })).toBeVisible();
  await context.setOffline(true);

  await app.tap('songs.playAll');

  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
});

test('Settings shows the size of the downloads and removes them', async ({ app, page }) => {
  await app.install();
  await app.openTab('Settings');
  await app.tap('media.download', { title: app.t('media.focusMusic') });
  const summary = page.getByText(/^4\/4 downloaded · \d\.\d MB$/);
  await expect(summary).toBeVisible();

  await app.tap('media.removeAll');
  await app.tap('media.remove');

  await expect(summary).toBeHidden();
});
