import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Services } from '@/services/types';

import { createRuntime, type Runtime } from './createRuntime';

const FONTS = {
  Nunito_500Medium,
  Nunito_600SemiBold,
  Nunito_700Bold,
  Nunito_800ExtraBold,
  ...Ionicons.font,
};

/** Loads the fonts and opens the database behind the splash screen. Returns null until then. */
export function useAppStartup(services: Services): Runtime | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    Promise.all([createRuntime(services), loadAsync(FONTS)])
      .then(([createdRuntime]) => setRuntime(createdRuntime), showBoundary)
      .finally(hideSplashScreen);
  }, [services, showBoundary]);
  return runtime;
}
