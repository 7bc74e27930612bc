import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { PickerSheet } from '@/components/PickerSheet';
import { useTheme } from '@/theme/ThemeProvider';

import type { DateTimePickerProps } from './types';

/** Android shows the picker as a system dialog; iOS draws it inline, so it gets a sheet. */
export function DeviceDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

function AndroidPicker(props: DateTimePickerProps): ReactElement {
  // The library reopens the dialog whenever a prop changes, so the element is created once.
  const [dialog] = useState(() => (
    <NativeDateTimePicker
      mode={props.mode}
      value={props.initialValue}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      is24Hour
      onValueChange={(_event, value) => props.onConfirm(value)}
      onDismiss={props.onDismiss}
    />
  ));
  return dialog;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { colorScheme } = useTheme();
  const { i18n } = useTranslation();
  return (
    <PickerSheet
      {...props}
      renderInput={(value, onChange) => (
        <NativeDateTimePicker
          mode={props.mode}
          display="spinner"
          value={value}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          locale={i18n.language}
          themeVariant={colorScheme}
          onValueChange={(_event, nextValue) => onChange(nextValue)}
          style={{ alignSelf: 'center' }}
        />
      )}
    />
  );
}
