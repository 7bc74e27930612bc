import { expect, test } from '../support/app';
import { enterNets, saveMockExam } from '../support/score';

test.beforeEach(async ({ app }) => {
  await app.install();
  await app.openTab('Score');
});

test('nets of 45 and 40 show an estimate for each level without a button', async ({
  app,
  page,
}) => {
  await enterNets(app, '45', '40');

  await expect(page.getByTestId('estimated-score')).toHaveText('86.437');
  await app.choose('levels.P93');
  await expect(page.getByTestId('estimated-score')).toHaveText('90.905');
  await app.choose('levels.P94');
  await expect(page.getByTestId('estimated-score')).toHaveText('88.688');
});

test('an aptitude net of 61 shows a range error and no score', async ({ app, page }) => {
  await enterNets(app, '61', '40');

  await expect(page.getByText('The net must be between 0 and 60.')).toBeVisible();
  await expect(page.getByTestId('estimated-score')).toBeHidden();
});

test('a score below every minimum shows that no past position matches', async ({ app, page }) => {
  await enterNets(app, '1', '1');

  await expect(page.getByText('No past position at this score')).toBeVisible();
});

test('86.437 reaches 297 rows and 826 posts in 2026, from 86.41217 down', async ({ app, page }) => {
  await enterNets(app, '45', '40');

  await expect(page.getByText('297 results')).toBeVisible();
  await expect(page.getByLabel('Posts reached: 826')).toBeVisible();
  await page.getByTestId('reached-row').first().click();
  await expect(page.getByLabel('Minimum score: 86.41217')).toBeVisible();
});

test('the placement list grows by 50 rows a page', async ({ app, page }) => {
  await enterNets(app, '45', '40');
  await expect(page.getByTestId('reached-row')).toHaveCount(50);

  await app.tap('placement.showMore', { count: 50 });

  await expect(page.getByTestId('reached-row')).toHaveCount(100);
});

test('the nets and a title filter are remembered after a restart', async ({ app, page }) => {
  await enterNets(app, '45,25', '40');
  await app.tap('placement.positionTitles');
  await page.getByRole('checkbox', { name: 'Avukat', exact: true }).click();
  await app.tap('placement.done');
  await expect
    .poll(() => app.executeSql("select 1 from stored_values where value like '%AVUKAT%'"))
    .toHaveLength(1);

  await app.restart();
  await app.openTab('Score');

  await expect(page.getByRole('textbox', { name: 'Aptitude net' })).toHaveValue('45,25');
  await expect(page.getByTestId('target-row').first()).toContainText('Avukat');
});

test('a mock exam can be saved and deleted', async ({ app, page }) => {
  await enterNets(app, '45', '40');
  await saveMockExam(app, '2027-01-10');
  await app.tap('mockExams.title');

  await page.getByRole('button', { name: 'Delete the mock exam of January 10, 2027' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(app.getText('mockExams.emptyTitle')).toBeVisible();
});
