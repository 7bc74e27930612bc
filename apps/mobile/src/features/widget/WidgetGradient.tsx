import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import type { WidgetPalette } from './types';

export function WidgetGradient({
  palette,
  ...viewProps
}: ViewProps & { palette: WidgetPalette }): ReactElement {
  return (
    <LinearGradient
      colors={[palette.gradientStart, palette.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...viewProps}
    />
  );
}
