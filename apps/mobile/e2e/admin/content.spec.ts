import { AdminDriver, expect, test } from '../support/admin';

test('a new deck with a card is a draft until it is published', async ({ admin }) => {
  await admin.signIn('/decks');
  await admin.click('Yeni deste');
  await admin.fill({ Başlık: 'Deneme Destesi' });
  await admin.select('Ders', 'Coğrafya');
  await admin.save();
  await (await admin.search('Deneme Destesi')).getByRole('link').click();
  await admin.click('Yeni kart');
  await admin.fill({
    Soru: 'Deneme sorusu nedir?',
    Cevap: 'Budur',
    Açıklama: 'Çünkü öyledir.',
    'Doğru ifade': 'Budur.',
    'Yanlış ifade': 'Şudur.',
  });
  await admin.select('Görsel türü', 'Adımlar');
  await admin.dialog.getByRole('textbox', { name: 'Adımlar 1' }).fill('Önce');
  await admin.dialog.getByRole('textbox', { name: 'Adımlar 2' }).fill('Sonra');
  await admin.save();
  await expect(admin.getRow('Deneme sorusu')).toContainText('Taslak');

  await admin.open('/decks');
  await admin.click('Yayımla', await admin.search('Deneme Destesi'));
  await admin.click('Evet');
  await expect(admin.getRow('Deneme Destesi')).toContainText('Yayında');

  await admin.getRow('Deneme Destesi').getByRole('link').click();
  await expect(admin.getRow('Deneme sorusu')).toContainText('Yayında');
});

test('a stale edit is refused, then merged with the other change', async ({ admin }) => {
  await admin.signIn('/subjects');
  await admin.click('Düzenle', admin.getRow('Vatandaşlık'));
  const otherAdmin = new AdminDriver(await admin.page.context().newPage());
  await otherAdmin.open('/subjects');
  await otherAdmin.click('Düzenle', otherAdmin.getRow('Vatandaşlık'));
  await otherAdmin.fill({ 'Sınavdaki soru sayısı': '11' });
  await otherAdmin.save();

  await admin.fill({ Ad: 'Vatandaşlık Bilgisi' });
  await admin.click('Kaydet');
  await expect(admin.dialog).toContainText('bu kaydı değiştirdi');
  await admin.click('Güncel kayıtla birleştir');
  await expect(admin.getField('Sınavdaki soru sayısı')).toHaveValue('11');
  await admin.save();

  await expect(admin.getRow('Vatandaşlık Bilgisi')).toBeVisible();
});

test('coefficients show a sample score before they are saved', async ({ admin }) => {
  await admin.signIn('/coefficients');
  await admin.click('Yeni katsayılar');

  await admin.fill({
    'Sabit puan': '50',
    'Genel Yetenek katsayısı': '0,5',
    'Genel Kültür katsayısı': '0.4',
  });

  await expect(admin.dialog.getByRole('status')).toHaveText('88,500');
});

test('a placement file is previewed, applied and listed', async ({ admin }) => {
  await admin.signIn('/import');
  await admin.fill({ Dönem: '9', 'Sınav yılı': '2022' });
  await admin.previewFile('tablo.csv', '2024;P3;Şoför;Iğdır Deneme Valiliği;78,125;3');
  await expect(admin.page.getByText('1 satır, 3 kontenjan')).toBeVisible({ timeout: 60_000 });

  await admin.click('Değişiklikleri uygula');
  await expect(admin.page.getByText('Aktarım tamamlandı.')).toBeVisible();

  await admin.open('/placements');
  await expect(await admin.search('Iğdır Deneme')).toContainText('78,12500');
});
