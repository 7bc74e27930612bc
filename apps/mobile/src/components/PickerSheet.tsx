import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '@/services/types';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface PickerSheetProps extends DateTimePickerProps {
  renderInput: (value: Date, onChange: (value: Date) => void) => ReactElement;
}

/** Holds an inline date or time input, and reports its value only when the user confirms it. */
export function PickerSheet({
  title,
  initialValue,
  onConfirm,
  onDismiss,
  renderInput,
}: PickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  return (
    <BottomSheet title={title} onClose={onDismiss}>
      {renderInput(value, setValue)}
      <Button label={t('common.save')} onPress={() => onConfirm(value)} />
    </BottomSheet>
  );
}
