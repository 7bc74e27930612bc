import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

/** The green gradient behind a screen's headline figure. Its text uses the `onPrimary` tone. */
export function Banner({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { primaryGradient } = useTheme().colors;
  return (
    <LinearGradient
      colors={primaryGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.banner}
    >
      <View style={styles.circle} />
      {children}
    </LinearGradient>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    borderRadius: radius.card,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    top: -70,
    right: -40,
    width: 150,
    height: 150,
    borderRadius: radius.pill,
    opacity: 0.5,
    backgroundColor: colors.gradientOverlay,
  },
}));
