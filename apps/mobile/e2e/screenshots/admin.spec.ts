import { randomUUID } from 'node:crypto';

import { API_URL } from '../support/addresses';
import { type AdminDriver, expect, test } from '../support/admin';
import {
  captureScreen,
  findSeriousViolations,
  installWithAutoTheme,
  OUTPUT_DIRECTORY,
} from '../support/screens';

const VISUAL_KINDS = [
  'Zaman çizelgesi',
  'Tablo',
  'Karşılaştırma',
  'Adımlar',
  'Başlık ağacı',
  'Çubuk grafik',
  'Cümle',
  'Formül',
  'Harita',
  'Geometrik şekil',
  'Simge',
];
const PLACEMENT_HEADER = 'Yıl;Dönem;Puan türü;Kadro;Kurum;İl;Taban puan;Kontenjan';
const ANIMATION_MS = 600;

async function capturePage({ page }: AdminDriver, name: string) {
  await expect(page.locator('.ant-spin-spinning')).toHaveCount(0);
  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/admin-${name}.png` });
  expect.soft(await findSeriousViolations(page), name).toEqual([]);
}

test('admin access', async ({ admin }) => {
  await admin.open('/cards');
  await admin.submitSignIn({ email: 'editor@example.com', password: 'wrong' });
  await expect(admin.page.getByRole('alert')).toBeVisible();
  await capturePage(admin, 'sign-in');
  await admin.open('/forgot-password');
  await capturePage(admin, 'forgot-password');
  await admin.open('/set-password#token');
  await capturePage(admin, 'set-password');
  await admin.signIn('/editors');
  await capturePage(admin, 'editors');
});

for (const name of [
  'cards',
  'decks',
  'subjects',
  'quotes',
  'songs',
  'clips',
  'focus-tracks',
  'coefficients',
  'placements',
]) {
  test(`admin ${name}`, async ({ admin }) => {
    await admin.signIn(`/${name}`);
    await capturePage(admin, name);
    await admin.click('Düzenle', admin.getRow('Düzenle').first());
    await capturePage(admin, `${name}-form`);
  });
}

test('admin visual forms with errors', async ({ admin }) => {
  await admin.signIn('/cards');
  await admin.search('böyle bir kart yok');
  await expect(admin.page.getByText('Bu ölçütlere uyan kayıt yok.')).toBeVisible();
  await capturePage(admin, 'cards-empty');
  await admin.click('Yeni kart');
  for (const [index, kind] of VISUAL_KINDS.entries()) {
    await admin.select('Görsel türü', kind);
    await capturePage(admin, `visual-${index + 1}`);
  }
  await admin.select('Görsel türü', 'Tablo');
  await admin.click('Kaydet');
  await expect(admin.dialog).toContainText('İşaretli alanları');
  await capturePage(admin, 'card-errors');
});

test('admin reports', async ({ admin, request }) => {
  const { cards } = await (await request.get(`${API_URL}/content`)).json();
  const reports = [
    { cardId: cards[0].id, reason: 'wrongAnswer', comment: 'Ders kitabında farklı yazıyor.' },
    { cardId: cards[0].id, reason: 'outdated' },
    { cardId: cards[1].id, reason: 'typo', comment: 'Açıklamada bir harf eksik.' },
  ];
  for (const report of reports) {
    await request.post(`${API_URL}/card-reports`, {
      data: { id: randomUUID(), cardVersion: 1, ...report },
    });
  }
  await admin.signIn('/reports');
  await expect(admin.page.getByRole('article').first()).toBeVisible();
  await capturePage(admin, 'reports');
});

test('admin import', async ({ admin }) => {
  await admin.signIn('/import');
  await admin.previewFile(
    'hatali.csv',
    `${PLACEMENT_HEADER}\n2027;1;P3;Şoför;;Iğdır;78,125;3\n2027;1;P3;Memur;Kars Valiliği;Kars;80;1.000`,
  );
  await expect(admin.page.getByText('2 hata var')).toBeVisible({ timeout: 60_000 });
  await capturePage(admin, 'import-errors');
  await admin.previewFile(
    'tablo.csv',
    `${PLACEMENT_HEADER}\n2027;1;P3;Şoför;Iğdır Valiliği;Iğdır;78,125;3`,
  );
  await expect(admin.page.getByText('Dosyada hata yok')).toBeVisible();
  await capturePage(admin, 'import-preview');
});

test('card report', async ({ app }) => {
  await installWithAutoTheme(app);
  await app.tap('home.startReview');
  await app.tap('cardReports.title');
  await app.choose('cardReports.typo');
  await captureScreen(app, 'card-report');
});
