import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
  AndroidHaptics,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export function playTapHaptic(): void {
  // On Android, `selectionAsync` runs the vibrator for 50 ms, even with touch feedback turned off.
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
  else void selectionAsync();
}

export function playResultHaptic(isCorrect: boolean): void {
  void notificationAsync(
    isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning,
  );
}
