import { defineStoredValue } from '@/database/storedValue';
import type { Language } from '@/i18n/i18n';

/** The settings that stay on this device. */
export interface Preferences {
  language: Language | 'auto';
  isOnboardingComplete: boolean;
  isRatingHintDismissed: boolean;
}

export const storedPreferences = defineStoredValue<Preferences>('preferences', {
  language: 'auto',
  isOnboardingComplete: false,
  isRatingHintDismissed: false,
});
