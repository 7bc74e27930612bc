import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import { createStylesHook } from '@/theme/createStylesHook';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

import { getEntryAccent } from './EntryBox';
import type { VisualProps } from './types';

export function TimelineView(props: VisualProps<'timeline'>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { events } = props.visual;
  return (
    <View>
      {events.map((event, index) => {
        const accent = getEntryAccent(props, event.label);
        return (
          <Row key={index} gap="sm" align="stretch">
            <Column align="center" style={styles.axis}>
              <View style={[styles.line, index === 0 && styles.hidden]} />
              <View
                style={[
                  styles.dot,
                  accent && [styles.largeDot, { backgroundColor: colors[accent].text }],
                ]}
              />
              <View style={[styles.line, index === events.length - 1 && styles.hidden]} />
            </Column>
            <Column isFlexible style={styles.event}>
              <AppText variant="caption" tone="secondary">
                {event.date}
              </AppText>
              <AppText variant={accent ? 'strong' : 'small'} tone={accent}>
                {event.label}
              </AppText>
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  axis: { width: 28 },
  line: { flex: 1, width: 3, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  dot: { width: 12, height: 12, borderRadius: radius.pill, backgroundColor: colors.border },
  largeDot: { width: 20, height: 20 },
  event: { paddingVertical: spacing.xs },
}));
