import { PickerSheet } from '@/components/PickerSheet';
import type { DateTimePickerProps } from '@/services/types';
import { useTheme } from '@/theme/ThemeProvider';
import { fontFamily, fontSize, radius, spacing } from '@/theme/tokens';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Stands in for the native picker, which renders nothing in a browser. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const inputFormat = INPUT_FORMATS[props.mode];
  return (
    <PickerSheet
      {...props}
      renderInput={(value, onChange) => (
        <input
          type={props.mode}
          aria-label={props.title}
          defaultValue={format(value, inputFormat)}
          min={props.minimumDate && format(props.minimumDate, inputFormat)}
          onChange={({ target }) => {
            if (target.value) onChange(parse(target.value, inputFormat, value));
          }}
          style={{
            colorScheme,
            color: colors.text,
            background: colors.background,
            border: `2px solid ${colors.border}`,
            borderRadius: radius.button,
            padding: spacing.md,
            fontFamily: fontFamily.bold,
            fontSize: fontSize.xl,
          }}
        />
      )}
    />
  );
}
