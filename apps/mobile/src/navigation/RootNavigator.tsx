import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SignInScreen } from '@/features/account/SignInScreen';
import { BadgesScreen } from '@/features/badges/BadgesScreen';
import { ClipsScreen } from '@/features/clips/ClipsScreen';
import { DeckScreen } from '@/features/decks/DeckScreen';
import { FocusScreen } from '@/features/focus/FocusScreen';
import { GameScreen } from '@/features/games/GameScreen';
import { GamesScreen } from '@/features/games/GamesScreen';
import { MockExamsScreen } from '@/features/mock-exams/MockExamsScreen';
import { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
import { ReviewScreen } from '@/features/review/ReviewScreen';
import { SourcesScreen } from '@/features/settings/SourcesScreen';
import { usePreferences } from '@/features/settings/useSettings';
import { SongListScreen } from '@/features/songs/SongListScreen';
import { SongPlayerScreen } from '@/features/songs/SongPlayerScreen';
import { useTheme } from '@/theme/ThemeProvider';

import { NotificationTapHandler } from './NotificationTapHandler';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The widget opens `akilda://home`. */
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
            <Stack.Screen name="Games" component={GamesScreen} />
            <Stack.Screen name="Badges" component={BadgesScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Sources" component={SourcesScreen} />
            <Stack.Screen name="Focus" component={FocusScreen} />
            <Stack.Screen name="Songs" component={SongListScreen} />
            <Stack.Screen name="Clips" component={ClipsScreen} />
            {/* A swipe on a study screen answers a card, so it must not go back. */}
            <Stack.Group screenOptions={{ gestureEnabled: false, animation: 'slide_from_bottom' }}>
              <Stack.Screen name="Review" component={ReviewScreen} />
              <Stack.Screen name="Game" component={GameScreen} />
              <Stack.Screen name="SongPlayer" component={SongPlayerScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
      {isOnboardingComplete && <NotificationTapHandler />}
    </NavigationContainer>
  );
}
