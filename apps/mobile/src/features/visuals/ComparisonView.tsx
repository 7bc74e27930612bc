import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '@/components/AppText';
import { Row } from '@/components/Stack';
import { useTheme } from '@/theme/ThemeProvider';

import { EntryBox, getEntryAccent } from './EntryBox';
import type { VisualProps } from './types';

const LONG_WORD = /\S{13}/;

export function ComparisonView(props: VisualProps<'comparison'>): ReactElement {
  const { colors } = useTheme();
  const { columns } = props.visual;
  const titleVariant = columns.some(({ title }) => LONG_WORD.test(title)) ? 'tag' : 'label';
  return (
    <Row gap="xs" align="stretch">
      {columns.map(({ title, items }) => {
        const accent = getEntryAccent(props, title);
        const dividerStyle = {
          height: 1,
          backgroundColor: accent ? colors[accent].edge : colors.border,
        };
        return (
          <EntryBox key={title} accent={accent} isFlexible gap="xs">
            <AppText
              variant={titleVariant}
              tone={accent}
              isCentered
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {title}
            </AppText>
            {items.map((item, index) => (
              <View key={index} style={{ gap: 4 }}>
                <View style={dividerStyle} />
                <AppText variant="caption" isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                  {item}
                </AppText>
              </View>
            ))}
          </EntryBox>
        );
      })}
    </Row>
  );
}
