import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { DeckListScreen } from '@/features/decks/DeckListScreen';
import { FocusBar } from '@/features/focus/FocusBar';
import { HomeScreen } from '@/features/home/HomeScreen';
import { ScoreScreen } from '@/features/score/ScoreScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { MiniPlayer } from '@/features/songs/MiniPlayer';
import { StatisticsScreen } from '@/features/statistics/StatisticsScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <FocusBar />
          <MiniPlayer />
          <TabBar {...props} />
        </>
      )}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Decks" component={DeckListScreen} />
      <Tab.Screen name="Score" component={ScoreScreen} />
      <Tab.Screen name="Statistics" component={StatisticsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
