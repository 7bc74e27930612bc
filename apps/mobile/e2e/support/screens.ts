import { resolve } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { type AppDriver, expect, test } from './app';

export const OUTPUT_DIRECTORY = resolve(__dirname, '../../../../screenshots');
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const THEMES = ['dark', 'light'] as const;
const ANIMATION_MS = 450;

export const SAMPLE_HISTORY = { dayCount: 45, newPerDay: 20, logsPerDay: 40 };

export async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/**
 * Saves the current screen in both themes and both sizes, and scans it for accessibility faults.
 * The theme must be `auto`, which `installWithAutoTheme` sets.
 */
export async function captureScreen(app: AppDriver, name: string) {
  await app.page.waitForTimeout(ANIMATION_MS);
  const spinners = app.page.getByRole('progressbar', {
    name: app.t('common.loading'),
    exact: true,
  });
  await expect(spinners).toHaveCount(0);
  for (const colorScheme of THEMES) {
    await app.page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await app.page.setViewportSize(viewport);
      await app.page.waitForTimeout(ANIMATION_MS);
      await app.page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.${viewport.width}.png`,
      });
    }
    expect.soft(await findSeriousViolations(app.page), `${name}, ${colorScheme}`).toEqual([]);
  }
}

/** Changes the stored profile and restarts the app. */
export async function setProfile(app: AppDriver, changes: object) {
  await app.executeSql(
    `update stored_values set value = json_patch(value, '${JSON.stringify(changes)}') where key = 'profile'`,
  );
  await app.restart();
}

export function getDateFromToday(dayOffset: number) {
  return new Date(Date.now() + dayOffset * 86_400_000).toLocaleDateString('sv', {
    timeZone: 'Europe/Istanbul',
  });
}

export async function installWithAutoTheme(app: AppDriver) {
  await app.install();
  await setProfile(app, { theme: 'auto' });
}

/** Installs the app for a candidate with six weeks of study and an exam in eight months. */
export async function installWithHistory(app: AppDriver) {
  await app.install();
  await app.insertSampleHistory(SAMPLE_HISTORY);
  await setProfile(app, { theme: 'auto', examDate: getDateFromToday(244) });
}

export { expect, test };
