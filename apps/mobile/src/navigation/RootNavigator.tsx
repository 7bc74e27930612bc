import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SignInScreen } from '@/features/account/SignInScreen';
import { DeckScreen } from '@/features/decks/DeckScreen';
import { MockExamsScreen } from '@/features/mock-exams/MockExamsScreen';
import { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
import { ReviewScreen } from '@/features/review/ReviewScreen';
import { SourcesScreen } from '@/features/settings/SourcesScreen';
import { usePreferences } from '@/features/settings/useSettings';
import { useTheme } from '@/theme/ThemeProvider';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The widget and the reminder open `akilda://home`. */
const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['akilda://'],
  config: { screens: { Tabs: { screens: { Home: 'home' } } } },
};

export function RootNavigator(): ReactElement {
  const { isOnboardingComplete } = usePreferences();
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboardingComplete ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Deck" component={DeckScreen} />
            <Stack.Screen name="MockExams" component={MockExamsScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Sources" component={SourcesScreen} />
            {/* A swipe on a study screen answers a card, so it must not go back. */}
            <Stack.Group screenOptions={{ gestureEnabled: false, animation: 'slide_from_bottom' }}>
              <Stack.Screen name="Review" component={ReviewScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
