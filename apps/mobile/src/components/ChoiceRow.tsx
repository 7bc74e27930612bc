import { type ReactElement, useState } from 'react';

import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListGroup';
import { OptionList, type OptionListProps } from './OptionList';

/** A list row that shows the current choice, and opens its options in a sheet. */
export function ChoiceRow<const Value>({
  emoji,
  ...choice
}: OptionListProps<Value> & { emoji: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <ListRow
        emoji={emoji}
        label={choice.label}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={choice.label} onClose={() => setIsOpen(false)}>
          <OptionList
            {...choice}
            onChange={(value) => {
              choice.onChange(value);
              setIsOpen(false);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
