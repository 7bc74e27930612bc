import { expect, test } from '../support/app';

test('the auto theme follows the system to light without a restart', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.install();
  await app.openTab('Settings');
  await app.tap('settings.theme');
  await app.choose('settings.auto');
  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(28, 42, 49)');

  await page.emulateMedia({ colorScheme: 'light' });

  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

test('the language can be changed to Turkish', async ({ app, page }) => {
  await app.install();
  await app.openTab('Settings');

  await app.tap('settings.language');
  await page.getByRole('radio', { name: 'Türkçe' }).click();

  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
});

test('a daily limit above 200 cannot be saved', async ({ app, page }) => {
  await app.install();
  await app.openTab('Settings');
  await app.tap('settings.newPerDay');

  await page.getByRole('textbox', { name: app.t('common.customValue') }).fill('201');

  await expect(page.getByText('Enter a whole number from 0 to 200.')).toBeVisible();
  await expect(app.getButton('common.save')).toBeDisabled();
});
