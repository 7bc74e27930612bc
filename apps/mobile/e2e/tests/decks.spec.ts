import { API_URL } from '../support/addresses';
import { expect, test } from '../support/app';

test('the first download can be retried after it failed', async ({ app, page }) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await app.open();
  await app.tap('common.continue');
  await app.tap('onboarding.skip');
  await app.tap('onboarding.skip');
  await expect(app.getText('content.failed')).toBeVisible();

  await page.unrouteAll();
  await app.tap('common.retry');

  await expect(app.getText('content.ready')).toBeVisible({ timeout: 90_000 });
});

test('a search without Turkish letters finds a card and opens it', async ({ app, page }) => {
  await app.install();
  await app.openTab('Decks');

  await page.getByRole('textbox', { name: 'Search cards' }).fill('kizilirmak');
  await page.getByTestId('card-row').first().click();

  await expect(page.getByRole('dialog')).toContainText('Kızılırmak');
});

test('a paused deck offers no new cards', async ({ app, page }) => {
  await app.install();
  await app.openTab('Decks');
  await page.getByText('İslamiyet Öncesi').click();

  await page.getByRole('switch', { name: 'Pause new cards' }).click();

  await expect(app.getText('decks.nothingDue')).toBeVisible();
});
