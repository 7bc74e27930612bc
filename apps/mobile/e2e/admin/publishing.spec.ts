import { expect, SAMPLE_FILES, test } from '../support/admin';
import type { AppDriver } from '../support/app';
import { getActiveVideo, getVideoTime } from '../support/media';

const LIVE_UPDATE = { timeout: 30_000 };

async function startReview(app: AppDriver) {
  await app.install();
  await app.tap('home.startReview');
  return app.getQuestion().innerText();
}

/** Installs the app, reads the first card's question and returns to Home. */
async function readFirstQuestion(app: AppDriver) {
  const front = await startReview(app);
  await app.tap('common.close');
  return front;
}

async function openCard(app: AppDriver, front: string) {
  await app.openTab('Decks');
  await app.page.getByRole('textbox', { name: 'Search cards' }).fill(front);
  await app.page.getByTestId('card-row').first().click();
  return app.page.getByRole('dialog');
}

test('a correction of a card reported offline reaches the open app and keeps the schedule', async ({
  app,
  admin,
  context,
}) => {
  const front = await startReview(app);
  await context.setOffline(true);
  await app.tap('cardReports.title');
  await app.choose('cardReports.wrongAnswer');
  await app.page.getByRole('textbox').fill('Kaynakta başka yazıyor.');
  await app.tap('cardReports.send');
  await expect(app.getText('cardReports.thanks')).toBeVisible();
  await app.rateCard('easy');
  await app.tap('common.close');
  await app.tap('common.continue');
  await context.setOffline(false);
  const expectedStates = await app.executeSql('select * from card_states');
  const sheet = await openCard(app, front);

  await admin.signIn('/reports');
  const report = admin.page.getByRole('article').filter({ hasText: 'Kaynakta başka yazıyor.' });
  await admin.click('Düzenle', report);
  await admin.fill({ Cevap: 'Düzeltilmiş cevap' });
  await admin.save();
  await admin.click('Çözüldü', report);

  await expect(report).toBeHidden();
  await expect(sheet).toContainText('Düzeltilmiş cevap', LIVE_UPDATE);
  expect(expectedStates).toHaveLength(1);
  expect(await app.executeSql('select * from card_states')).toEqual(expectedStates);
});

test('a removed card is hidden in the open app until it is restored', async ({ app, admin }) => {
  const front = await readFirstQuestion(app);
  const sheet = await openCard(app, front);
  await admin.signIn('/cards');

  await admin.click('Kaldır', await admin.search(front));
  await admin.click('Evet');
  await expect(app.getText('content.cardRemoved')).toBeVisible(LIVE_UPDATE);

  await admin.page.getByText('Kaldırılanlar').click();
  await admin.click('Geri getir', admin.getRow(front));
  await expect(sheet).toContainText(front, LIVE_UPDATE);
});

test('an uploaded image appears on its card', async ({ app, admin }) => {
  const front = await readFirstQuestion(app);
  await admin.signIn('/cards');
  await admin.click('Düzenle', await admin.search(front));
  await admin.upload(SAMPLE_FILES.image);
  await admin.save();

  const image = (await openCard(app, front)).locator('img[src*="/media/"]');

  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});

test('an uploaded song with tapped lyric times plays in the app', async ({ app, admin }) => {
  await admin.signIn('/songs');
  await admin.click('Yeni şarkı');
  await admin.fill({ Başlık: 'Deneme Şarkısı', Sözler: 'Birinci dize\nİkinci dize' });
  await admin.select('Ders', 'Tarih');
  await admin.upload(SAMPLE_FILES.audio);
  await admin.click('Çal ve zamanla');
  await admin.click('Dize başladı');
  await admin.page.waitForFunction(() => document.querySelector('audio')!.currentTime > 3);
  await admin.click('Dize başladı');
  await admin.save();

  await app.install();
  await app.tap('media.songs');
  await app.page.getByText('Deneme Şarkısı').click();

  const secondLine = app.page.getByRole('button', { name: 'İkinci dize', exact: true }).last();
  await expect(secondLine).toHaveAttribute('aria-current', 'true');
});

test('an uploaded clip plays in the app', async ({ app, admin }) => {
  await admin.signIn('/clips');
  // Frees the first position of the feed.
  await admin.click('Düzenle', admin.getRow('Düzenle').first());
  await admin.fill({ Sıra: '1' });
  await admin.save();
  await admin.click('Yeni klip');
  await admin.fill({ Başlık: 'Deneme Klibi', Sıra: '0' });
  await admin.upload(SAMPLE_FILES.video);
  await admin.save();

  await app.install();
  await app.tap('media.clips');

  await expect(app.page.getByTestId('clip-active')).toContainText('Deneme Klibi');
  await expect.poll(() => getVideoTime(getActiveVideo(app))).toBeGreaterThan(0);
});
