import type { ReactElement } from 'react';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';

import { FocusHeader } from './FocusHeader';
import { isRunClosed } from './focusRun';
import { FocusSetup } from './FocusSetup';
import { FocusSummary } from './FocusSummary';
import { FocusTimer } from './FocusTimer';
import { useFocusOverview, useFocusRun } from './queries';

export function FocusScreen(): ReactElement {
  const runQuery = useFocusRun();
  const overviewQuery = useFocusOverview();
  const { data: run } = runQuery;
  const { data: overview } = overviewQuery;
  if (run === undefined || overview === undefined) {
    return (
      <Screen header={<FocusHeader />}>
        <QueryView<unknown> query={overview ? runQuery : overviewQuery}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (run === null) return <FocusSetup overview={overview} />;
  if (isRunClosed(run)) return <FocusSummary run={run} todaysFocusSec={overview.todaysFocusSec} />;
  return <FocusTimer run={run} overview={overview} />;
}
