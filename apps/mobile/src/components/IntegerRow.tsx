import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { SegmentedControl } from './Chips';
import { ListRow } from './ListGroup';
import { NumberField } from './TextField';

interface IntegerRowProps {
  emoji: string;
  label: string;
  description: string;
  /** Labels the input, and follows the value in the row. */
  unit: string;
  value: number;
  min: number;
  max: number;
  presets: number[];
  onChange: (value: number) => void;
}

function IntegerSheet({
  onClose,
  ...props
}: IntegerRowProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { label, min, max } = props;
  const [text, setText] = useState(String(props.value));
  const value = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  const isValid = value >= min && value <= max;
  return (
    <BottomSheet title={label} onClose={onClose}>
      <AppText variant="small" tone="secondary">
        {props.description}
      </AppText>
      <SegmentedControl
        label={t('common.presets')}
        options={props.presets.map((preset) => ({ value: preset, label: String(preset) }))}
        value={value}
        onChange={(preset) => setText(String(preset))}
      />
      <NumberField
        label={t('common.customValue')}
        suffix={props.unit}
        value={text}
        onChangeText={setText}
        maxLength={4}
        error={isValid ? undefined : t('common.integerRange', { min, max })}
      />
      <Button
        label={t('common.save')}
        isDisabled={!isValid}
        onPress={() => {
          props.onChange(value);
          onClose();
        }}
      />
    </BottomSheet>
  );
}

/** A list row that shows a whole number, and edits it in a sheet. */
export function IntegerRow(props: IntegerRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        emoji={props.emoji}
        label={props.label}
        value={`${props.value} ${props.unit}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <IntegerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
