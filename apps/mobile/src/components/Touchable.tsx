import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { playTapHaptic } from '@/utils/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: ViewStyle;
  children: ReactNode;
}

/** The base of everything that can be tapped: a button role, a pressed state and a haptic tick. */
export function Touchable({
  onPress,
  style,
  pressedStyle = { opacity: 0.6 },
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => {
        playTapHaptic();
        onPress();
      }}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        pressableProps.disabled && { opacity: 0.45 },
      ]}
      {...pressableProps}
    />
  );
}
