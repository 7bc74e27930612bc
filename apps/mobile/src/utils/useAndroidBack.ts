import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` for Android's back button. Without `onBack`, the button keeps its default. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
