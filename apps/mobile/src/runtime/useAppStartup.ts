import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Services } from '@/services/types';
import { loadFonts } from '@/theme/fonts';

import { createRuntime, type Runtime } from './createRuntime';

const runtimesByServices = new WeakMap<Services, Promise<Runtime>>();

/**
 * Android mounts the app again in the same JavaScript context when it recreates the activity. A
 * second runtime would lose the playing track, and share the connection without sharing its mutex.
 */
function ensureRuntime(services: Services): Promise<Runtime> {
  const runtime =
    runtimesByServices.get(services) ??
    createRuntime(services).catch((error) => {
      runtimesByServices.delete(services);
      throw error;
    });
  runtimesByServices.set(services, runtime);
  return runtime;
}

/** Loads the fonts and opens the database behind the splash screen. Returns null until then. */
export function useAppStartup(services: Services): Runtime | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    Promise.all([ensureRuntime(services), loadFonts()])
      .then(([createdRuntime]) => setRuntime(createdRuntime), showBoundary)
      .finally(hideSplashScreen);
  }, [services, showBoundary]);
  return runtime;
}
