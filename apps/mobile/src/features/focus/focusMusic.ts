import { eq } from 'drizzle-orm';

import { focusTracks } from '@/database/schema/content';
import { i18n } from '@/i18n/i18n';
import type { Runtime } from '@/runtime/createRuntime';

import { getPhaseEnds } from './focusRun';
import { storedFocusPreferences, storedFocusRun } from './focusStorage';

export type FocusTrack = typeof focusTracks.$inferSelect;

const PREVIEW_MS = 15_000;

/** Leaves a song playing. */
export function stopFocusMusic({ playbackStore }: Runtime): void {
  const { track, stop } = playbackStore.getState();
  if (track?.kind === 'focusMusic') stop();
}

/** Plays the chosen track until the focus phase ends or, outside that phase, as a preview. */
export async function playFocusMusic(runtime: Runtime): Promise<void> {
  const { run, track } = await runtime.database.read(async (db) => {
    const { trackId } = await storedFocusPreferences.load(db);
    return {
      run: await storedFocusRun.load(db),
      track:
        trackId && (await db.select().from(focusTracks).where(eq(focusTracks.id, trackId)).get()),
    };
  });
  if (!track) return stopFocusMusic(runtime);
  const now = Date.now();
  const focusEnd = (run && getPhaseEnds(run)?.focus) ?? now;
  runtime.playbackStore.getState().playTrack({
    kind: 'focusMusic',
    id: track.id,
    mediaUrl: track.audioUrl,
    title: track.title,
    artist: i18n.t('focus.title'),
    isLooping: true,
    stopsAt: focusEnd > now ? focusEnd : now + PREVIEW_MS,
  });
}
