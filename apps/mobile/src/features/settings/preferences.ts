import { defineStoredValue } from '@/database/storedValue';

/** The settings that stay on this device. */
export interface Preferences {
  language: 'auto' | 'tr' | 'en';
  isOnboardingComplete: boolean;
  isRatingHintDismissed: boolean;
}

export const storedPreferences = defineStoredValue<Preferences>('preferences', {
  language: 'auto',
  isOnboardingComplete: false,
  isRatingHintDismissed: false,
});
