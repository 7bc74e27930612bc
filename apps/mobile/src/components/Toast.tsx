import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { i18n } from '@/i18n/i18n';
import type { AccentName } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { Panel } from './Panel';

const TOAST_DURATION_MS = 4000;

const useToastStore = create<{ toast: { message: string; accent: AccentName } | null }>(() => ({
  toast: null,
}));

export function showToast(message: string, accent: AccentName = 'green'): void {
  useToastStore.setState({ toast: { message, accent } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSaveError(): void {
  showToast(i18n.t('common.saveFailed'), 'red');
}

export function Toast(): ReactElement | null {
  const { toast } = useToastStore();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  return (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <FadeIn>
        <Panel role="alert" accent={toast.accent}>
          <AppText variant="label">{toast.message}</AppText>
        </Panel>
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
});
