import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { borderWidth, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import { AppText, COMPACT_FONT_SCALE, MAX_FONT_SCALE } from './AppText';
import { Row } from './Stack';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

function ChoiceButtons<Value>({
  options,
  value,
  onChange,
  shape,
}: ChoiceProps<Value> & { shape: 'chip' | 'segment' }): ReactElement[] {
  const styles = useStyles();
  return options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.label}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        style={[styles.choice, styles[shape], isSelected && styles.selected]}
      >
        <AppText
          variant="label"
          tone={isSelected ? 'green' : 'secondary'}
          isCentered
          maxFontSizeMultiplier={shape === 'segment' ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        >
          {option.label}
        </AppText>
      </Touchable>
    );
  });
}

/** A single choice among pills that scroll sideways, past the screen's padding. */
export function Chips<Value>(props: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role="radiogroup" aria-label={props.label} gap="sm" style={styles.chips}>
        <ChoiceButtons {...props} shape="chip" />
      </Row>
    </ScrollView>
  );
}

/** A single choice among a few options that share one row. */
export function SegmentedControl<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={props.label} align="stretch" style={useStyles().segments}>
      <ChoiceButtons {...props} shape="segment" />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  choice: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  selected: { backgroundColor: colors.green.tint, borderColor: colors.primary },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { paddingHorizontal: spacing.lg },
  chip: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: borderWidth.side,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segments: {
    padding: 2,
    borderRadius: radius.panel,
    borderWidth: borderWidth.side,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.button - 1,
  },
}));
