import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export function playTapHaptic(): void {
  void selectionAsync();
}

export function playResultHaptic(isCorrect: boolean): void {
  void notificationAsync(
    isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning,
  );
}
