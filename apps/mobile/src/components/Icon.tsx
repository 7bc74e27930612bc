import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme/ThemeProvider';

import { getToneColor, type TextTone } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** A one-colour control icon. The control that holds it carries the label. */
export function Icon({ name, size = 24, tone = 'secondary' }: IconProps): ReactElement {
  return (
    <Ionicons aria-hidden name={name} size={size} color={getToneColor(useTheme().colors, tone)} />
  );
}
