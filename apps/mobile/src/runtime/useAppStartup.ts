import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Services } from '@/services/types';
import { loadFonts } from '@/theme/fonts';

import { createRuntime, type Runtime } from './createRuntime';

/** Loads the fonts and opens the database behind the splash screen. Returns null until then. */
export function useAppStartup(services: Services): Runtime | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    Promise.all([createRuntime(services), loadFonts()])
      .then(([createdRuntime]) => setRuntime(createdRuntime), showBoundary)
      .finally(hideSplashScreen);
  }, [services, showBoundary]);
  return runtime;
}
