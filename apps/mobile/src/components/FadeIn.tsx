import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 60;

interface FadeInProps {
  /** Siblings with higher indexes appear later. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades its content in on mount. Reanimated skips this under the system's reduced motion. */
export function FadeIn({ index = 0, style, children }: FadeInProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withDelay(index * STAGGER_MS, withTiming(1))), [index, progress]);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * 12 }],
  }));
  return <Animated.View style={[style, fadeStyle]}>{children}</Animated.View>;
}
