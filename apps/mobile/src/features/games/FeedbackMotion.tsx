import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];
const PULSE_SCALES = [1.04, 1];

interface FeedbackMotionProps {
  /** Null until there is an answer. */
  isCorrect: boolean | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its content for a correct answer, and shakes it for a wrong one. */
export function FeedbackMotion({ isCorrect, style, children }: FeedbackMotionProps): ReactElement {
  const offsetX = useSharedValue(0);
  const scale = useSharedValue(1);
  useEffect(() => {
    if (isCorrect === null) return;
    if (isCorrect)
      scale.set(withSequence(...PULSE_SCALES.map((value) => withTiming(value, { duration: 130 }))));
    else
      offsetX.set(
        withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: 60 }))),
      );
  }, [isCorrect, offsetX, scale]);
  const motionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { scale: scale.get() }],
  }));
  return <Animated.View style={[style, motionStyle]}>{children}</Animated.View>;
}
