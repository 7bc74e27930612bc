import type { ReactElement } from 'react';

import { Column, type StackProps } from '@/components/Stack';
import type { AccentName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';

/** One entry of a diagram. `accent` highlights it with a tint and an outline. */
export function EntryBox({
  accent,
  style,
  ...stackProps
}: StackProps & { accent: AccentName | undefined }): ReactElement {
  const { colors } = useTheme();
  const boxStyle = {
    padding: 6,
    borderRadius: radius.small + 2,
    borderWidth: 2,
    borderColor: accent ? colors[accent].text : colors.surface,
    backgroundColor: accent ? colors[accent].tint : colors.surface,
  };
  return <Column style={[boxStyle, style]} {...stackProps} />;
}

/** Returns `accent` when `label` is highlighted. */
export function getEntryAccent(
  { visual, accent }: { visual: { highlight: string[] }; accent: AccentName },
  label: string,
): AccentName | undefined {
  return visual.highlight.includes(label) ? accent : undefined;
}
