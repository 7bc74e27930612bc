import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { fontFamily } from '@/theme/tokens';

import type { Point } from './types';

interface SvgLabelProps {
  text: string;
  center: Point;
  color: string;
  size: number;
}

export function SvgLabel({ text, center, color, size }: SvgLabelProps): ReactElement {
  const baselineY = center.y + size * 0.35;
  return (
    <Text
      x={center.x}
      y={baselineY}
      fill={color}
      fontSize={size}
      fontFamily={fontFamily.extraBold}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}
