import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FadeIn } from '@/components/FadeIn';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { MissingContentView } from '@/features/content/DownloadStatus';
import { PaceNotice } from '@/features/exam-plan/PaceNotice';
import { usePace } from '@/features/exam-plan/usePace';
import { QuotePanel } from '@/features/quotes/QuotePanel';
import { useStudyOverview } from '@/features/scheduling/queries';
import type { StudyOverview } from '@/features/scheduling/studyOverview';
import { StreakPill } from '@/features/streak/StreakPill';

import { CountdownBanner } from './CountdownBanner';
import { Shortcuts } from './Shortcuts';
import { TodayPanel } from './TodayPanel';

function HomeContent({ overview }: { overview: StudyOverview }): ReactElement {
  const pace = usePace(overview);
  return (
    <>
      <FadeIn>
        <CountdownBanner isOnTrack={pace?.kind === 'onTrack'} />
      </FadeIn>
      <FadeIn index={1}>
        <TodayPanel overview={overview} />
      </FadeIn>
      {pace && pace.kind !== 'onTrack' && (
        <FadeIn index={2}>
          <PaceNotice pace={pace} />
        </FadeIn>
      )}
      <FadeIn index={3}>
        <Shortcuts />
      </FadeIn>
      <FadeIn index={4}>
        <QuotePanel />
      </FadeIn>
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.Home')} trailing={<StreakPill />} />}>
      <QueryView query={useStudyOverview()}>
        {(overview) =>
          overview.decks.length === 0 ? <MissingContentView /> : <HomeContent overview={overview} />
        }
      </QueryView>
    </Screen>
  );
}
