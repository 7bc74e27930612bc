import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

import { getEntryAccent } from './EntryBox';
import type { VisualProps } from './types';

export function SentenceView(props: VisualProps<'sentence'>): ReactElement {
  const { colors } = useTheme();
  return (
    <Row align="flex-start" justify="center" style={styles.sentence}>
      {props.visual.parts.flatMap(({ text, label }, index) => {
        const isEveryLabelHighlighted = props.visual.highlight.length === 0;
        const accent =
          label !== null && isEveryLabelHighlighted ? props.accent : getEntryAccent(props, text);
        if (label === null && !accent) {
          // One element per word lets plain text wrap around the annotated parts.
          return text
            .split(' ')
            .map((word, wordIndex) => <AppText key={`${index}:${wordIndex}`}>{word}</AppText>);
        }
        return (
          <Column key={index} style={styles.part}>
            <AppText variant={accent ? 'strong' : 'body'} tone={accent} isCentered>
              {text}
            </AppText>
            <View
              style={[
                styles.underline,
                { backgroundColor: accent ? colors[accent].text : colors.border },
              ]}
            />
            {label !== null && (
              <AppText
                variant={accent ? 'tag' : 'caption'}
                tone={accent ?? 'secondary'}
                isCentered
                style={styles.label}
              >
                {label}
              </AppText>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  sentence: { flexWrap: 'wrap', columnGap: 6, rowGap: spacing.sm, paddingVertical: spacing.xs },
  part: { maxWidth: '100%', gap: 2 },
  label: { paddingHorizontal: 3 },
  underline: { height: 3, borderRadius: radius.pill },
});
