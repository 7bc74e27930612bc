import type { AppDriver } from './app';

export async function enterNets(app: AppDriver, aptitudeNet: string, cultureNet: string) {
  await app.page.getByRole('textbox', { name: app.t('score.aptitudeNet') }).fill(aptitudeNet);
  await app.page.getByRole('textbox', { name: app.t('score.cultureNet') }).fill(cultureNet);
}

export async function saveMockExam(app: AppDriver, date: string) {
  await app.tap('mockExams.save');
  await app.pick(date);
}
