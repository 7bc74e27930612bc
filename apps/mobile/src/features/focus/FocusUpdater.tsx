import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/runtime/RuntimeContext';
import { playResultHaptic } from '@/utils/haptics';
import { MINUTE_MS } from '@/utils/time';
import { useNow } from '@/utils/useNow';

import { stopFocusMusic } from './focusMusic';
import {
  type FocusRun,
  getElapsedMs,
  getFocusProgress,
  getPhaseEnds,
  isRunClosed,
} from './focusRun';
import { showNotificationError, useFocusAction } from './mutations';
import { useFocusRun, usePhaseNotificationPermission } from './queries';

/** Logs the focus time at each full minute of `run`, which includes the end of each phase. */
function RunCheckpoints({ run }: { run: FocusRun }): null {
  const now = useNow(1000);
  const performAction = useFocusAction();
  const minuteIndex = Math.floor(getElapsedMs(run, now) / MINUTE_MS);
  const { phase } = getFocusProgress(run, now);
  const previousPhase = useRef(phase);
  useEffect(() => performAction('checkpoint'), [minuteIndex, performAction]);
  useEffect(() => {
    if (phase !== previousPhase.current) playResultHaptic(true);
    previousPhase.current = phase;
  }, [phase]);
  return null;
}

/** Keeps the scheduled notifications equal to the phase ends of `run`. */
function PhaseNotificationScheduler({ run }: { run: FocusRun | null }): null {
  const { t } = useTranslation();
  const { phaseNotifications } = useRuntime().services;
  const permission = usePhaseNotificationPermission();
  const { focus: focusEnd, break: breakEnd } = (run && getPhaseEnds(run)) ?? {};
  useEffect(() => {
    if (permission !== 'granted' && permission !== 'inexact') return;
    const phases = [
      { phase: 'focus', endsAt: focusEnd },
      { phase: 'break', endsAt: breakEnd },
    ] as const;
    const notifications = phases.flatMap(({ phase, endsAt }) =>
      endsAt === undefined
        ? []
        : { phase, endsAt, title: t(`focus.${phase}EndTitle`), body: t(`focus.${phase}EndBody`) },
    );
    phaseNotifications.replaceScheduled(notifications).catch(showNotificationError);
  }, [focusEnd, breakEnd, permission, phaseNotifications, t]);
  return null;
}

/** Follows the focus run for the life of the app, whichever screen is open. */
export function FocusUpdater(): ReactElement | null {
  const runtime = useRuntime();
  const { data: run } = useFocusRun();
  // Erasing the progress deletes the run without a `FocusAction`.
  useEffect(() => {
    if (run === null) stopFocusMusic(runtime);
  }, [run, runtime]);
  if (run === undefined) return null;
  const isRunning = run && run.resumedAt !== null && !isRunClosed(run);
  return (
    <>
      <PhaseNotificationScheduler run={run} />
      {isRunning && <RunCheckpoints run={run} />}
    </>
  );
}
