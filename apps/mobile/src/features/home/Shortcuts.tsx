import { useNavigation } from '@react-navigation/native';
import { chunk } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '@/components/AppText';
import { Emoji, type EmojiName } from '@/components/Emoji';
import { TouchablePanel } from '@/components/Panel';
import { Column, Row } from '@/components/Stack';
import { spacing } from '@/theme/tokens';

const COLUMN_COUNT = 3;

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const shortcuts: { emoji: EmojiName; label: string; onPress: () => void }[] = [
    { emoji: 'puzzle-piece', label: t('games.title'), onPress: () => navigate('Games') },
    {
      emoji: 'abacus',
      label: t('score.title'),
      onPress: () => navigate('Tabs', { screen: 'Score' }),
    },
    { emoji: 'tomato', label: t('focus.title'), onPress: () => navigate('Focus') },
    { emoji: 'headphone', label: t('media.songs'), onPress: () => navigate('Songs') },
    { emoji: 'clapper-board', label: t('media.clips'), onPress: () => navigate('Clips') },
    { emoji: 'trophy', label: t('badges.title'), onPress: () => navigate('Badges') },
  ];
  return (
    <Column gap="sm">
      {chunk(shortcuts, COLUMN_COUNT).map((row, index) => (
        <Row key={index} gap="sm" align="stretch">
          {row.map(({ emoji, label, onPress }) => (
            <TouchablePanel key={emoji} onPress={onPress} style={styles.tile}>
              <Emoji name={emoji} size={34} />
              <AppText variant="label" isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {label}
              </AppText>
            </TouchablePanel>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
