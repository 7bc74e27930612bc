import type { Song } from './songList';

/** A line lights up slightly early, so that a seek to its start never shows the line before. */
const LEAD_MS = 100;

/** Returns the index of the line that is sung at `positionMs`, or -1 during the intro. */
export function findLineIndex(lyrics: Song['lyrics'], positionMs: number): number {
  return lyrics.filter((line) => line.startMs <= positionMs + LEAD_MS).length - 1;
}
