import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { EmojiTile } from '@/components/Emoji';
import { Icon } from '@/components/Icon';
import { TouchablePanel } from '@/components/Panel';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { DownloadButton } from '@/features/media/DownloadButton';
import { formatClock } from '@/i18n/formatters';
import { spacing } from '@/theme/tokens';
import { useIsShortScreen } from '@/utils/useIsShortScreen';

import type { Clip, LinkedDeck } from './clipFeed';

function DeckLink({ deck }: { deck: LinkedDeck }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TouchablePanel
      onPress={() => navigation.navigate('Deck', { deckId: deck.id })}
      style={styles.deckLink}
    >
      <EmojiTile name={deck.icon} accent={deck.subject.color} size={38} />
      <Column isFlexible>
        <AppText variant="tag" tone={deck.subject.color} numberOfLines={1}>
          {t('clips.openDeck')}
        </AppText>
        <AppText variant="label" numberOfLines={1}>
          {deck.title}
        </AppText>
      </Column>
      <Icon name="chevron-forward" size={18} />
    </TouchablePanel>
  );
}

interface ClipFooterProps {
  clip: Clip;
  /** The clip's position in the feed, such as "3/24". */
  counter: string;
  positionSec: number;
}

export function ClipFooter({ clip, counter, positionSec }: ClipFooterProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  return (
    <Column gap="sm" style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
      {/* The video shows its own title, and on a short screen its text reaches down to here. */}
      {!isShortScreen && (
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {clip.title}
        </AppText>
      )}
      <Row gap="xs" justify="flex-end">
        {clip.deck && <DeckLink deck={clip.deck} />}
        <DownloadButton title={clip.title} mediaUrls={[clip.videoUrl]} />
      </Row>
      <Row gap="md">
        <AppText variant="tag" tone="secondary">
          {counter}
        </AppText>
        <Column isFlexible>
          <ProgressBar
            label={t('common.progress')}
            progress={positionSec / clip.durationSec}
            accent={clip.deck?.subject.color}
            height={4}
          />
        </Column>
        <AppText variant="tag" tone="secondary">
          {formatClock(clip.durationSec - positionSec)}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  deckLink: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
});
