import { test as base, expect, type Page } from '@playwright/test';

import type { SampleHistoryOptions } from '../../dev/sampleHistory';

import { API_URL } from './addresses';
import { translate } from './messages';

export { expect };

/** Drives the app as a candidate does. Buttons and texts are named by their catalog keys. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly language: 'tr' | 'en' = 'en',
  ) {}

  t(key: string, values?: Record<string, unknown>) {
    return translate(this.language, key, values);
  }

  getButton(key: string, values?: Record<string, unknown>) {
    return this.page.getByRole('button', { name: this.t(key, values) }).last();
  }

  getText(key: string, values?: Record<string, unknown>) {
    return this.page
      .getByText(this.t(key, values), { exact: true })
      .filter({ visible: true })
      .last();
  }

  getQuestion() {
    return this.page.getByTestId('flashcard').getByRole('heading');
  }

  async tap(key: string, values?: Record<string, unknown>) {
    await this.getButton(key, values).click();
  }

  async choose(key: string) {
    await this.page
      .getByRole('radio', { name: this.t(key) })
      .last()
      .click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name: this.t(`tabs.${name}`) }).click();
  }

  async open() {
    await this.page.addInitScript((url) => localStorage.setItem('apiUrl', url), API_URL);
    await this.page.goto('/');
  }

  /** Restarts the app, which opens on Home. */
  async restart() {
    await this.page.goto('/');
  }

  /** Installs the app, picks P3, skips the optional steps and waits for the content. */
  async install() {
    await this.open();
    await this.tap('common.continue');
    await this.tap('onboarding.skip');
    await expect(this.getText('onboarding.reminderTitle')).toBeVisible();
    await this.tap('onboarding.skip');
    await expect(this.getText('content.ready')).toBeVisible({ timeout: 90_000 });
    await this.tap('onboarding.start');
    await expect(this.getButton('home.startReview')).toBeVisible();
  }

  async setNewPerDay(count: number) {
    await this.openTab('Settings');
    await this.tap('settings.newPerDay');
    await this.page
      .getByRole('textbox', { name: this.t('common.customValue') })
      .fill(String(count));
    await this.tap('common.save');
    await this.openTab('Home');
  }

  /** Completes an open date or time picker. */
  async pick(value: string) {
    await this.page.getByRole('dialog').locator('input').fill(value);
    await this.tap('common.save');
  }

  /** Reveals and rates the current card, and returns its question. */
  async rateCard(rating: 'again' | 'easy') {
    await expect(this.getButton('review.showAnswer')).toBeVisible();
    const question = await this.getQuestion().innerText();
    await this.tap('review.showAnswer');
    await this.tap(`review.${rating}`);
    await expect(this.getButton('review.easy')).toBeHidden();
    return question;
  }

  async executeSql(sql: string): Promise<unknown[][]> {
    return this.page.evaluate((text) => window.devTools.executeSql(text), sql);
  }

  async insertSampleHistory(options: SampleHistoryOptions) {
    await this.page.evaluate((value) => window.devTools.insertSampleHistory(value), options);
    await this.restart();
  }
}

/** `app` has not been opened yet. A test fails if its page throws. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(new AppDriver(page, locale?.startsWith('tr') ? 'tr' : 'en'));
    expect(errors).toEqual([]);
  },
});
