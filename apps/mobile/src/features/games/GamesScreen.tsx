import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Emoji } from '@/components/Emoji';
import { FadeIn } from '@/components/FadeIn';
import { Icon } from '@/components/Icon';
import { TouchablePanel } from '@/components/Panel';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { MissingContentView } from '@/features/content/DownloadStatus';
import { useStudyOverview } from '@/features/scheduling/queries';
import type { DeckProgress } from '@/features/scheduling/studyOverview';
import { spacing } from '@/theme/tokens';
import { useIsShortScreen } from '@/utils/useIsShortScreen';

import { GAME_MODES, type GameOptions, MODE_APPEARANCES } from './gameModes';
import { SourceSheet } from './SourceSheet';
import { useSourceGroups } from './useSourceGroups';

function ModePanel({ mode, source }: GameOptions): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const { emoji, accent } = MODE_APPEARANCES[mode];
  return (
    <TouchablePanel
      accent={accent}
      onPress={() => navigation.navigate('Game', { mode, source })}
      style={[styles.row, !isShortScreen && styles.tallRow]}
    >
      <Emoji name={emoji} size={isShortScreen ? 40 : 56} />
      <Column isFlexible>
        <AppText variant="heading" tone={accent}>
          {t(`games.${mode}`)}
        </AppText>
        <AppText variant="small">{t(`games.${mode}Description`)}</AppText>
      </Column>
      <Icon name="play-circle" tone={accent} size={32} />
    </TouchablePanel>
  );
}

function GameMenu({ decks }: { decks: DeckProgress[] }): ReactElement {
  const { t } = useTranslation();
  const groups = useSourceGroups(decks);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selected =
    groups.flatMap((group) => group.options).find(({ id }) => id === selectedId) ??
    groups[0].options[0];

  function selectSource(id: string): void {
    setSelectedId(id);
    setIsSheetOpen(false);
  }

  return (
    <>
      <TouchablePanel onPress={() => setIsSheetOpen(true)} style={styles.row}>
        <Emoji name={selected.emoji} size={32} />
        <Column isFlexible>
          <AppText variant="tag" tone="secondary">
            {t('games.chooseDeck')}
          </AppText>
          <AppText variant="strong">{selected.label}</AppText>
        </Column>
        <Icon name="chevron-down" size={20} />
      </TouchablePanel>
      {GAME_MODES.map((mode, index) => (
        <FadeIn key={mode} index={index}>
          <ModePanel mode={mode} source={selected.source} />
        </FadeIn>
      ))}
      <AppText variant="small" tone="secondary" isCentered>
        {t('games.scheduleNote')}
      </AppText>
      {isSheetOpen && (
        <SourceSheet
          groups={groups}
          selectedId={selected.id}
          onSelect={selectSource}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function GamesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('games.title')} />}>
      <QueryView query={useStudyOverview()}>
        {({ decks }) => (decks.length === 0 ? <MissingContentView /> : <GameMenu decks={decks} />)}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  tallRow: { paddingVertical: spacing.xxl },
});
