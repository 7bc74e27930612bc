import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import type { ChoiceProps } from './Chips';
import { Emoji } from './Emoji';
import { Icon } from './Icon';
import { TouchablePanel } from './Panel';
import { Column } from './Stack';

export interface OptionListProps<Value> extends ChoiceProps<Value> {
  options: { value: Value; label: string; description?: string; emoji?: string }[];
}

/** A single choice among full-width panels. */
export function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactElement {
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchablePanel
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accent={isSelected ? 'green' : undefined}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            {option.emoji !== undefined && <Emoji name={option.emoji} size={32} />}
            <Column isFlexible>
              <AppText variant="strong">{option.label}</AppText>
              {option.description !== undefined && (
                <AppText variant="small" tone="secondary">
                  {option.description}
                </AppText>
              )}
            </Column>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              tone={isSelected ? 'green' : 'secondary'}
            />
          </TouchablePanel>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
