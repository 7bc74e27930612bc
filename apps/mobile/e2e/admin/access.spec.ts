import { expect, generateEmail, readMailedLink, test } from '../support/admin';

test('an invited editor sets a password and signs in', async ({ admin }) => {
  const credentials = { email: generateEmail(), password: 'uzun ve güçlü parola' };
  await admin.signIn('/editors');
  await admin.click('Editör davet et');
  await admin.fill({ 'Ad soyad': 'Ece Kaya', 'E-posta': credentials.email });
  await admin.click('Davet gönder');
  await admin.click('Çıkış');
  await expect(admin.page.getByText('Editör girişi')).toBeVisible();

  await admin.page.goto(await readMailedLink(credentials.email));
  await admin.fill({ 'Yeni parola': credentials.password });
  await admin.click('Parolayı kaydet');
  await admin.submitSignIn(credentials);

  await expect(admin.page.getByRole('complementary')).toContainText('Ece Kaya');
});

test('an open form keeps its text when the session ends', async ({ admin }) => {
  await admin.signIn('/quotes');
  await admin.click('Düzenle', admin.getRow('5 Ocak').first());
  await admin.fill({ Söz: 'Oturum kapansa da söz kalır.' });
  await admin.page.context().clearCookies();

  await admin.click('Kaydet');
  await expect(admin.page.getByText('Yazdıklarınız kaybolmadı')).toBeVisible();
  await admin.submitSignIn();
  await admin.save();

  await expect(admin.getRow('Oturum kapansa da söz kalır.')).toBeVisible();
});
