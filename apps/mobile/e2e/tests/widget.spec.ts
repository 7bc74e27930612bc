import { type AppDriver, expect, test } from '../support/app';
import { getDateFromToday } from '../support/screens';

function pollWidgetSource(app: AppDriver) {
  return expect.poll(() => app.page.evaluate(() => window.fakes.homeWidget.source));
}

test('a theme chosen in Settings reaches the preview and the widget', async ({ app, page }) => {
  await app.install();
  await app.openTab('Settings');

  await app.choose('widget.themeSea');

  await expect(page.getByRole('img', { name: 'Preview' })).toHaveCSS(
    'background-image',
    /rgb\(10, 118, 176\)/,
  );
  await pollWidgetSource(app).toMatchObject({ widgetTheme: 3 });
});

test('the preview follows the exam date', async ({ app, page }) => {
  await app.install();
  await app.openTab('Settings');
  const preview = page.getByRole('img', { name: 'Preview' });
  await expect(preview).toContainText('Set exam date');

  await app.tap('settings.examDate');
  await app.pick(getDateFromToday(10));

  await expect(preview).toContainText('10 days');
});

test('the widget receives today as a streak day after five minutes of study', async ({ app }) => {
  await app.install();
  const today = getDateFromToday(0);
  await app.executeSql(
    `insert into study_sessions (id, kind, startedAt, localDate, durationSec, cardsSeen, correct, syncStatus)
     values ('session', 'focus', 0, '${today}', 300, 0, 0, 'pending')`,
  );

  await app.tap('home.startReview');
  await app.rateCard('easy');

  await pollWidgetSource(app).toMatchObject({ streakDates: [today] });
});

test('Home shows the quote of the day', async ({ app, page }) => {
  await app.install();

  const [[quote]] = await app.executeSql(
    `select text from quotes where date = '${getDateFromToday(0).slice(5)}'`,
  );

  await expect(page.getByText(String(quote))).toBeVisible();
});
