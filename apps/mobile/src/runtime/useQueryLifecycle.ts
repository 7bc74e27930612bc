import { focusManager, onlineManager } from '@tanstack/react-query';
import { useNetworkState } from 'expo-network';
import { useEffect } from 'react';

import { useIsForeground } from '@/utils/useIsForeground';

/** Tells TanStack Query when the app returns to the foreground and when the network returns. */
export function useQueryLifecycle(): void {
  const isForeground = useIsForeground();
  const { isConnected = true } = useNetworkState();
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(() => onlineManager.setOnline(isConnected), [isConnected]);
}
