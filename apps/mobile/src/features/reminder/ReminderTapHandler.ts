import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRuntime } from '@/runtime/RuntimeContext';

/** Opens Home when the reminder is tapped. A tap that launches the app starts on Home anyway. */
export function ReminderTapHandler(): null {
  const { reminders } = useRuntime().services;
  const navigation = useNavigation();
  useEffect(
    () =>
      reminders.subscribeToTaps(() =>
        navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
      ),
    [reminders, navigation],
  );
  return null;
}
