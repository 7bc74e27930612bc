import { Children, Fragment, type ReactElement, type ReactNode, isValidElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useFormatters } from '@/i18n/formatters';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

import { AppText, type TextTone } from './AppText';
import { Emoji } from './Emoji';
import { Icon } from './Icon';
import { usePanelStyle } from './Panel';
import { Column } from './Stack';
import { Touchable } from './Touchable';

/** Rows in one panel, with dividers, under an optional small heading. */
export function ListGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const { toUpperCase } = useFormatters();
  const dividerStyle = { height: 1, backgroundColor: useTheme().colors.border };
  return (
    <Column gap="sm">
      {title !== undefined && (
        <AppText role="heading" variant="tag" tone="secondary" style={styles.title}>
          {toUpperCase(title)}
        </AppText>
      )}
      <View style={[usePanelStyle(), styles.panel]}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View style={dividerStyle} />}
            {row}
          </Fragment>
        ))}
      </View>
    </Column>
  );
}

interface RowTextProps {
  emoji?: string;
  label: string;
  description?: string;
  tone?: TextTone;
}

function RowText({ emoji, label, description, tone }: RowTextProps): ReactElement {
  return (
    <>
      {emoji !== undefined && <Emoji name={emoji} size={26} />}
      <Column isFlexible>
        <AppText tone={tone}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" tone="secondary">
            {description}
          </AppText>
        )}
      </Column>
    </>
  );
}

export function ListRow({
  value,
  onPress,
  ...textProps
}: RowTextProps & { value?: string; onPress?: () => void }): ReactElement {
  const content = (
    <>
      <RowText {...textProps} />
      {value !== undefined && (
        <AppText variant="small" tone="secondary" style={styles.value}>
          {value}
        </AppText>
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...textProps
}: RowTextProps & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <RowText {...textProps} />
      <Switch
        aria-label={textProps.label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: colors.textSecondary, true: colors.primary }}
        thumbColor={colors.switchThumb}
        hitSlop={spacing.md}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginLeft: spacing.xs, letterSpacing: 0.5 },
  panel: { paddingVertical: 0 },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { maxWidth: '42%', textAlign: 'right' },
});
