import { enterNets, saveMockExam } from '../support/score';
import { captureScreen, getDateFromToday, installWithAutoTheme, test } from '../support/screens';

test('score calculator', async ({ app, page }) => {
  await installWithAutoTheme(app);
  await app.openTab('Score');
  await captureScreen(app, 'score-empty');
  await enterNets(app, '61', '45,3');
  await captureScreen(app, 'score-errors');
  await enterNets(app, '0', '1');
  await captureScreen(app, 'score-not-issued');
  await enterNets(app, '45', '40');
  await captureScreen(app, 'score');
  await app.getText('placement.caveat').scrollIntoViewIfNeeded();
  await captureScreen(app, 'score-analysis');
  await page.getByTestId('reached-row').nth(2).scrollIntoViewIfNeeded();
  await captureScreen(app, 'score-lists');
  await page.getByTestId('target-row').last().click();
  await captureScreen(app, 'score-row');
  await app.tap('common.close');
  await page.getByRole('button', { name: 'İl Tümü' }).click();
  await page.getByRole('checkbox', { name: 'Ankara' }).click();
  await captureScreen(app, 'score-filter');
  await app.tap('placement.done');
  await page.getByRole('switch', { name: app.t('score.useAnswerCounts') }).click();
  await page.getByRole('textbox', { name: 'Genel Yetenek: Doğru' }).fill('47');
  await page.getByRole('textbox', { name: 'Genel Kültür: Doğru' }).fill('61');
  await captureScreen(app, 'score-counts');
});

test('mock exams', async ({ app }) => {
  await installWithAutoTheme(app);
  await app.openTab('Score');
  await app.tap('mockExams.title');
  await captureScreen(app, 'mock-exams-empty');
  await app.tap('common.back');
  for (const [index, net] of ['31,5', '36', '34,25', '41', '45'].entries()) {
    await enterNets(app, net, '38');
    await saveMockExam(app, getDateFromToday(7 * index - 30));
  }
  await app.tap('mockExams.title');
  await captureScreen(app, 'mock-exams');
});
