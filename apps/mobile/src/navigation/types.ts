import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { GameOptions } from '@/features/games/gameModes';
import type { ReviewOptions } from '@/features/review/reviewQueue';

export type TabParamList = {
  Home: undefined;
  Decks: undefined;
  Score: undefined;
  Statistics: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Deck: { deckId: string };
  MockExams: undefined;
  Review: ReviewOptions;
  Games: undefined;
  Game: GameOptions;
  Badges: undefined;
  SignIn: undefined;
  Sources: undefined;
  Focus: undefined;
  Songs: undefined;
  SongPlayer: undefined;
  Clips: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's
    interface RootParamList extends RootStackParamList {}
  }
}
