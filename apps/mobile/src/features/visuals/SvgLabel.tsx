import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import { fontFamily } from '@/theme/tokens';

import { LABEL_FONT_SIZE } from './labelLayout';
import type { Point } from './types';

interface SvgLabelProps {
  text: string;
  center: Point;
  color: string;
}

export function SvgLabel({ text, center, color }: SvgLabelProps): ReactElement {
  const baselineY = center.y + LABEL_FONT_SIZE * 0.35;
  return (
    <Text
      x={center.x}
      y={baselineY}
      fill={color}
      fontSize={LABEL_FONT_SIZE}
      fontFamily={fontFamily.extraBold}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}
