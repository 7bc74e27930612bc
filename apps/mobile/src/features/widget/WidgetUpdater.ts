import { useEffect } from 'react';

import { useRuntime } from '@/runtime/RuntimeContext';
import { useIsForeground } from '@/utils/useIsForeground';

import { useWidgetSource } from './queries';

/** Updates the widget when its source changes, and when the app enters or leaves the foreground. */
export function WidgetUpdater(): null {
  const { homeWidget } = useRuntime().services;
  const source = useWidgetSource();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!source) return;
    // The next change or foreground transition retries, so a failure does not interrupt the user.
    homeWidget.update(source).catch((error) => console.warn('HomeWidget.update failed:', error));
  }, [homeWidget, source, isForeground]);
  return null;
}
