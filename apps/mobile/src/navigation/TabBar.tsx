import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '@/components/AppText';
import { Emoji, type EmojiName } from '@/components/Emoji';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/tokens';

import type { TabParamList } from './types';

const TAB_EMOJIS: Record<keyof TabParamList, EmojiName> = {
  Home: 'house',
  Decks: 'books',
  Score: 'bullseye',
  Statistics: 'bar-chart',
  Settings: 'gear',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            // VoiceOver has no trait for the `tab` role.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Emoji name={TAB_EMOJIS[name]} />
            <AppText
              variant="tag"
              tone={isSelected ? 'green' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: radius.panel },
  selected: { backgroundColor: colors.green.tint },
}));
