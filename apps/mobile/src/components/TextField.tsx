import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { useTheme } from '@/theme/ThemeProvider';
import { borderWidth, fontFamily, fontSize, radius, spacing } from '@/theme/tokens';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

interface InputBoxProps extends TextInputProps {
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
}

function InputBox({
  label,
  leading,
  trailing,
  hasError,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row gap="sm" style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, style]}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  suffix?: string;
  error?: string;
}

export function TextField({ suffix, error, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const trailing = suffix !== undefined && (
    <AppText variant="label" tone="secondary" style={styles.suffix}>
      {suffix}
    </AppText>
  );
  return (
    <Column gap="xs">
      <AppText variant="small" tone="secondary">
        {inputProps.label}
      </AppText>
      <InputBox
        {...inputProps}
        accessibilityHint={error}
        trailing={trailing}
        hasError={error !== undefined}
      />
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="tag" tone="red">
          {error}
        </AppText>
      )}
    </Column>
  );
}

/** A text field for a number, in larger type. */
export function NumberField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      style={useStyles().number}
      {...props}
    />
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

const MAX_QUERY_LENGTH = 80;

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search" size={20} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    paddingLeft: spacing.md,
    borderRadius: radius.button,
    borderWidth: borderWidth.side,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.red.text },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fontFamily.semiBold,
    fontSize: fontSize.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  number: { fontFamily: fontFamily.extraBold, fontSize: fontSize.xl },
  suffix: { paddingRight: spacing.md },
}));
