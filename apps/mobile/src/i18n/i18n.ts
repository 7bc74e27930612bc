import { getLocales, useLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useLayoutEffect } from 'react';
import { initReactI18next } from 'react-i18next';

import { type Messages, resources } from './resources';

export type Language = 'tr' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

/** `auto` follows the device, and falls back to Turkish. */
export function resolveLanguage(
  preference: Language | 'auto',
  deviceLanguageCode: string | null = getLocales()[0].languageCode,
): Language {
  if (preference !== 'auto') return preference;
  return deviceLanguageCode === 'en' ? 'en' : 'tr';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: resolveLanguage('auto'),
  resources,
  initAsync: false,
  // React renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

export function useLanguage(preference: Language | 'auto'): void {
  const language = resolveLanguage(preference, useLocales()[0].languageCode);
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
}
