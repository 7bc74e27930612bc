import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FadeIn } from '@/components/FadeIn';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { MissingContentView } from '@/features/content/DownloadStatus';
import { useStudyOverview } from '@/features/scheduling/queries';
import { StreakPill } from '@/features/streak/StreakPill';

import { CountdownBanner } from './CountdownBanner';
import { TodayPanel } from './TodayPanel';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.Home')} trailing={<StreakPill />} />}>
      <QueryView query={useStudyOverview()}>
        {(overview) =>
          overview.decks.length === 0 ? (
            <MissingContentView />
          ) : (
            <>
              <FadeIn>
                <CountdownBanner />
              </FadeIn>
              <FadeIn index={1}>
                <TodayPanel overview={overview} />
              </FadeIn>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
