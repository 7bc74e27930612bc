import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { AccentName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import emojiBodies from './emoji.generated.json';

/** The names in content/icons.yaml. `npm run generate:assets` bundles their artwork. */
export type EmojiName = keyof typeof emojiBodies;

interface EmojiProps {
  /** Content may name an icon that only a newer app has; a neutral one replaces it. */
  name: EmojiName | (string & {});
  size?: number;
}

const bodiesByName: Record<string, string> = emojiBodies;

/** A decorative colour icon from Fluent Emoji. */
export const Emoji = memo(function Emoji({ name, size = 24 }: EmojiProps): ReactElement {
  const body = bodiesByName[name] ?? emojiBodies.books;
  return (
    <View aria-hidden>
      <SvgXml xml={`<svg viewBox="0 0 32 32">${body}</svg>`} width={size} height={size} />
    </View>
  );
});

/** An emoji on a tinted, rounded square. */
export function EmojiTile({
  name,
  accent,
  size = 44,
}: EmojiProps & { accent: AccentName }): ReactElement {
  const backgroundColor = useTheme().colors[accent].tint;
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[shape, { backgroundColor, alignItems: 'center', justifyContent: 'center' }]}>
      <Emoji name={name} size={size * 0.64} />
    </View>
  );
}
