import { createInstance } from 'i18next';

import { resources } from '../../src/i18n/resources';

const i18n = createInstance();
void i18n.init({ resources, initAsync: false, interpolation: { escapeValue: false } });

export function translate(language: string, key: string, values?: Record<string, unknown>): string {
  return i18n.t(key, { ...values, lng: language });
}
