import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Emoji } from '@/components/Emoji';
import { Icon } from '@/components/Icon';
import type { AccentName } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import { useTheme } from '@/theme/ThemeProvider';
import { borderWidth, radius } from '@/theme/tokens';

import type { Badge } from './badgeProgress';

export const BADGE_ACCENTS: Record<Badge['kind'], AccentName> = {
  streak: 'orange',
  cards: 'blue',
  duration: 'purple',
};

const MEDAL_PALETTES = {
  streak: { gradient: ['#9C2F12', '#571606'], rim: '#FFB020' },
  cards: { gradient: ['#1784C7', '#0B4573'], rim: '#7CD0FA' },
  duration: { gradient: ['#7A4FD6', '#3F2487'], rim: '#C9B2FF' },
} as const;

interface BadgeMedalProps {
  badge: Badge;
  size: number;
  isLocked?: boolean;
}

export function BadgeMedal({ badge, size, isLocked = false }: BadgeMedalProps): ReactElement {
  const styles = useStyles();
  const { background, border } = useTheme().colors;
  const { gradient, rim } = isLocked
    ? { gradient: [background, background] as const, rim: border }
    : MEDAL_PALETTES[badge.kind];
  return (
    <View>
      <LinearGradient
        colors={gradient}
        style={[
          styles.medal,
          { width: size, height: size, borderWidth: size / 18, borderColor: rim },
        ]}
      >
        <View style={isLocked && styles.lockedArtwork}>
          <Emoji name={badge.icon} size={size * 0.58} />
        </View>
      </LinearGradient>
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={12} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  medal: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  lockedArtwork: { opacity: 0.35 },
  lock: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: borderWidth.side,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
