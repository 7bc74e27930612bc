import { type ReactElement, type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

const STAGGER_MS = 140;
const SPRING = { duration: 320, dampingRatio: 0.55 };

/** Scales its content up with a spring on mount. Siblings with higher indexes appear later. */
export function PopIn({
  index = 0,
  children,
}: {
  index?: number;
  children: ReactNode;
}): ReactElement {
  const scale = useSharedValue(0);
  useEffect(() => scale.set(withDelay(index * STAGGER_MS, withSpring(1, SPRING))), [index, scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}
