import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRuntime } from '@/runtime/RuntimeContext';

/**
 * Opens Home for a tap on the reminder, and Focus for one on a phase notification. Render it after
 * the navigator, which must be mounted before the tap that launched the app is reported.
 */
export function NotificationTapHandler(): null {
  const { reminders, phaseNotifications } = useRuntime().services;
  const navigation = useNavigation();
  useEffect(() => {
    function openHome(): void {
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    }

    function openFocus(): void {
      if (navigation.getState()?.routes.at(-1)?.name === 'Focus') return;
      // A review or a game under Focus would keep recording study time.
      openHome();
      navigation.navigate('Focus');
    }

    const unsubscribeFromReminder = reminders.subscribeToTaps(openHome);
    const unsubscribeFromPhases = phaseNotifications.subscribeToTaps(openFocus);
    return () => {
      unsubscribeFromReminder();
      unsubscribeFromPhases();
    };
  }, [reminders, phaseNotifications, navigation]);
  return null;
}
