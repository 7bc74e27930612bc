import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/TextField';
import { MissingContentView } from '@/features/content/DownloadStatus';
import { useStudyOverview } from '@/features/scheduling/queries';
import { StreakPill } from '@/features/streak/StreakPill';
import { spacing } from '@/theme/tokens';

import { CardSearchResults } from './CardSearchResults';
import { SubjectList } from './SubjectList';

export function DeckListScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Screen layout="fixed" header={<TabHeader title={t('tabs.Decks')} trailing={<StreakPill />} />}>
      <QueryView query={useStudyOverview()}>
        {({ decks }) =>
          decks.length === 0 ? (
            <MissingContentView />
          ) : (
            <>
              <View style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>
                <SearchField label={t('decks.search')} value={query} onChange={setQuery} />
              </View>
              {query.trim() === '' ? (
                <SubjectList decks={decks} />
              ) : (
                <CardSearchResults query={query} />
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
