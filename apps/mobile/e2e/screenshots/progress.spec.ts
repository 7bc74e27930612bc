import {
  captureScreen,
  expect,
  installWithAutoTheme,
  installWithHistory,
  test,
} from '../support/screens';

async function scrollToHeading(app, key) {
  await app.getText(key).evaluate((heading) => heading.scrollIntoView());
}

test('statistics without history', async ({ app }) => {
  await installWithAutoTheme(app);
  await app.openTab('Statistics');
  await captureScreen(app, 'statistics-empty');
});

test('statistics, streak and badges', async ({ app, page }) => {
  await installWithHistory(app);
  await app.tap('home.startReview');
  await app.rateCard('easy');
  await app.tap('common.close');
  await expect(page.getByText('İlk Adım')).toBeVisible();
  await captureScreen(app, 'review-summary-badges');
  await app.tap('common.continue');
  await app.openTab('Statistics');
  await captureScreen(app, 'statistics');
  await scrollToHeading(app, 'statistics.studyMinutes');
  await captureScreen(app, 'statistics-charts');
  await scrollToHeading(app, 'statistics.forecast');
  await captureScreen(app, 'statistics-calendar');
  await scrollToHeading(app, 'statistics.weakestDecks');
  await captureScreen(app, 'statistics-practice');
  await app.tap('streak.label', { count: 45 });
  await captureScreen(app, 'streak-sheet');
  await app.tap('badges.title');
  await captureScreen(app, 'badges');
  await page.getByRole('button', { name: 'Dalya' }).click();
  await captureScreen(app, 'badge-sheet');
});
