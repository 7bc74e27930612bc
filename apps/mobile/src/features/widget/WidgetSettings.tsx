import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { Column } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useProfile, useUpdateProfile } from '@/features/settings/useSettings';
import { createStylesHook } from '@/theme/createStylesHook';
import { borderWidth, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import { useWidgetSource } from './queries';
import { WidgetGradient } from './WidgetGradient';
import { WidgetPreview } from './WidgetPreview';
import { WIDGET_THEMES } from './widgetThemes';

export function WidgetSettings(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = useWidgetSource();
  const { widgetTheme } = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <ListGroup title={t('widget.title')}>
      <Column gap="md" style={styles.content}>
        {source && <WidgetPreview source={source} />}
        <View role="radiogroup" aria-label={t('widget.theme')} style={styles.options}>
          {WIDGET_THEMES.map(({ id, name, palette }) => (
            <Touchable
              key={id}
              role="radio"
              aria-checked={id === widgetTheme}
              onPress={() => updateProfile({ widgetTheme: id })}
              style={[styles.option, id === widgetTheme && styles.selectedOption]}
            >
              <WidgetGradient palette={palette} style={styles.swatch}>
                <AppText variant="tag" numberOfLines={1} style={{ color: palette.text }}>
                  {t(`widget.theme${name}`)}
                </AppText>
              </WidgetGradient>
            </Touchable>
          ))}
        </View>
        <AppText variant="caption" tone="secondary">
          {t('widget.howToAdd')}
        </AppText>
      </Column>
    </ListGroup>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { paddingVertical: spacing.lg },
  options: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  option: {
    width: '33.33%',
    padding: 2,
    borderWidth: borderWidth.side,
    borderRadius: radius.panel,
    borderColor: 'transparent',
  },
  selectedOption: { borderColor: colors.text },
  swatch: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel - spacing.xs,
  },
}));
