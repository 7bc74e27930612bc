import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { API_URL, OUTBOX_DIRECTORY } from './addresses';
import { test as base, expect } from './app';

const CREDENTIALS = { email: 'editor@example.com', password: 'akilda-development' };
const MEDIA_DIRECTORY = resolve(__dirname, '../../../../content/media');

export const SAMPLE_FILES = {
  image: `${MEDIA_DIRECTORY}/clips/congress-route.jpg`,
  audio: `${MEDIA_DIRECTORY}/songs/ottoman-sultans.mp3`,
  video: `${MEDIA_DIRECTORY}/clips/congress-route.mp4`,
};

/** Drives the admin as an editor does, in a desktop window of its own. */
export class AdminDriver {
  constructor(readonly page: Page) {}

  get dialog() {
    return this.page.getByRole('dialog').last();
  }

  async open(path: string) {
    await this.page.goto(`${API_URL}/admin${path}`);
  }

  async submitSignIn({ email, password } = CREDENTIALS) {
    await this.fill({ 'E-posta': email, Parola: password });
    await this.click('Giriş yap');
  }

  async signIn(path: string) {
    await this.open(path);
    await this.submitSignIn();
    await expect(this.page.getByRole('navigation')).toBeVisible();
  }

  async click(name: string, scope: Page | Locator = this.page) {
    await scope.getByRole('button', { name, exact: true }).last().click();
  }

  getField(label: string) {
    return this.page.getByLabel(label, { exact: true }).last();
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) await this.getField(label).fill(value);
  }

  async select(label: string, option: string) {
    const combobox = this.page.getByRole('combobox', { name: label, exact: true });
    await combobox.click();
    // A click during the opening animation can miss its option.
    await expect(this.page.locator('.ant-select-dropdown:visible')).not.toHaveClass(/slide-up/);
    await this.page.getByRole('option', { name: option, exact: true }).last().click();
    await expect(combobox.locator('..')).toContainText(option);
  }

  async upload(path: string) {
    await this.dialog.locator('input[type=file]').setInputFiles(path);
    await expect(this.dialog.getByRole('button', { name: 'Dosyayı değiştir' })).toBeVisible();
  }

  async save() {
    await this.click('Kaydet');
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  getRow(text: string) {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  async search(text: string) {
    await this.fill({ Ara: text });
    return this.getRow(text);
  }

  async previewFile(name: string, text: string) {
    const file = { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
    await this.page.locator('input[type=file]').setInputFiles(file);
    await this.click('Dosyayı denetle');
  }
}

/** Returns the link in the latest message that the fake mailer got for `email`. */
export async function readMailedLink(email: string) {
  const readText = () => readFile(`${OUTBOX_DIRECTORY}/${email}.txt`, 'utf8').catch(() => '');
  await expect.poll(readText, { timeout: 60_000 }).toContain('http');
  return /http\S+/.exec(await readText())![0];
}

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export const test = base.extend<{ admin: AdminDriver }>({
  admin: async ({ browser }, provide) => {
    const context = await browser.newContext({
      viewport: { width: 1360, height: 860 },
      locale: 'tr-TR',
      hasTouch: false,
    });
    const errors: Error[] = [];
    context.on('weberror', (error) => errors.push(error.error()));
    await provide(new AdminDriver(await context.newPage()));
    await context.close();
    expect(errors).toEqual([]);
  },
});

export { expect };
