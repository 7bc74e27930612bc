import { clamp } from 'es-toolkit/math';

import type { StudyInterval } from '@/features/study-time/studyIntervals';

/** One focus phase and the break after it. Its progress follows from timestamps alone. */
export interface FocusRun {
  focusMs: number;
  breakMs: number;
  /** The time on the clock, across both phases, up to `resumedAt` or up to the pause. */
  elapsedMs: number;
  /** Null while the run is paused. */
  resumedAt: number | null;
  /** The ids of the study sessions since `resumedAt`: one per local day. */
  sessionIds: string[];
}

export type FocusPhase = 'focus' | 'break' | 'complete';

export interface FocusProgress {
  phase: FocusPhase;
  /** Both values refer to the current phase. */
  remainingSec: number;
  progress: number;
}

export function createRun(focusMs: number, breakMs: number, now: number): FocusRun {
  return { focusMs, breakMs, elapsedMs: 0, resumedAt: now, sessionIds: [] };
}

export function getElapsedMs(run: FocusRun, now: number): number {
  const runningMs = run.resumedAt === null ? 0 : now - run.resumedAt;
  return clamp(run.elapsedMs + runningMs, run.elapsedMs, run.focusMs + run.breakMs);
}

export function getFocusProgress(run: FocusRun, now: number): FocusProgress {
  const elapsedMs = getElapsedMs(run, now);
  const isFocusing = elapsedMs < run.focusMs;
  const remainingMs = run.focusMs + (isFocusing ? 0 : run.breakMs) - elapsedMs;
  if (remainingMs === 0) return { phase: 'complete', remainingSec: 0, progress: 1 };
  return {
    phase: isFocusing ? 'focus' : 'break',
    remainingSec: Math.ceil(remainingMs / 1000),
    progress: 1 - remainingMs / (isFocusing ? run.focusMs : run.breakMs),
  };
}

/** Returns the instants at which the phases end or ended, or null while the run is paused. */
export function getPhaseEnds(run: FocusRun): { focus: number; break: number } | null {
  if (run.resumedAt === null) return null;
  const focusEnd = run.resumedAt + run.focusMs - run.elapsedMs;
  return { focus: focusEnd, break: focusEnd + run.breakMs };
}

/** Returns the focus time since `resumedAt`, or null if there is less than a second of it. */
export function getFocusInterval(run: FocusRun, now: number): StudyInterval | null {
  const durationMs = Math.min(getElapsedMs(run, now), run.focusMs) - run.elapsedMs;
  if (run.resumedAt === null || durationMs < 1000) return null;
  return { startedAt: run.resumedAt, endedAt: run.resumedAt + durationMs };
}

/** Moves `resumedAt` to the last phase end before `now`, so that a phase is logged only once. */
export function closeEndedPhases(run: FocusRun, now: number): FocusRun {
  const phaseEnds = getPhaseEnds(run);
  if (!phaseEnds || now < phaseEnds.focus) return run;
  if (now >= phaseEnds.break) {
    return { ...run, elapsedMs: run.focusMs + run.breakMs, resumedAt: phaseEnds.break };
  }
  return run.elapsedMs < run.focusMs
    ? { ...run, elapsedMs: run.focusMs, resumedAt: phaseEnds.focus }
    : run;
}

/** True once `closeEndedPhases` or `endRun` has recorded the end of both phases. */
export function isRunClosed(run: FocusRun): boolean {
  return run.elapsedMs === run.focusMs + run.breakMs;
}

/** Rounds down to a second, as study sessions do, so that they add up to the whole phase. */
export function pauseRun(run: FocusRun, now: number): FocusRun {
  return { ...run, elapsedMs: Math.floor(getElapsedMs(run, now) / 1000) * 1000, resumedAt: null };
}

export function resumeRun(run: FocusRun, now: number): FocusRun {
  return run.resumedAt === null ? { ...run, resumedAt: now, sessionIds: [] } : run;
}

/** Completes the run early, by shortening its phases to the time that they have had. */
export function endRun(run: FocusRun, now: number): FocusRun {
  const pausedRun = pauseRun(run, now);
  const focusMs = Math.min(run.focusMs, pausedRun.elapsedMs);
  return { ...pausedRun, focusMs, breakMs: pausedRun.elapsedMs - focusMs };
}
