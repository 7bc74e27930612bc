import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content, and above the keyboard. */
  footer?: ReactNode;
  /** `fixed` neither scrolls nor pads; it suits content with its own list or scroll view. */
  layout?: 'scroll' | 'fixed';
  children: ReactNode;
}

/** Props for a virtualised list that fills a `fixed` screen. */
export const SCREEN_LIST_PROPS = {
  contentContainerStyle: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'ios' ? 'interactive' : 'none',
} as const;

export function Screen({ header, footer, layout = 'scroll', children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const backgroundColor = useTheme().colors.background;
  const safeAreaPadding = { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom };
  // On iOS, only the scroll view's own insets move a focused field above the keyboard.
  const usesScrollInsets = Platform.OS === 'ios' && layout === 'scroll' && !footer;
  return (
    // Neither iOS nor edge-to-edge Android resizes the window for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!usesScrollInsets}
      style={[styles.fill, { backgroundColor }]}
    >
      <View style={[styles.fill, safeAreaPadding]}>
        {header}
        {layout === 'scroll' ? (
          <ScrollView
            {...SCREEN_LIST_PROPS}
            automaticallyAdjustKeyboardInsets={usesScrollInsets}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, ...SCREEN_LIST_PROPS.contentContainerStyle },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
