import { loadSongs } from '@/features/songs/songList';
import { MINUTE_MS } from '@/utils/time';
import { buildSubject } from '@testing/factories';
import { buildSong, createMediaTestRuntime } from '@testing/media';

import { playFocusMusic } from './focusMusic';
import { storedFocusPreferences } from './focusStorage';
import { performFocusAction } from './mutations';

const TRACK = {
  id: 'piano',
  title: 'Piano',
  icon: 'sun',
  audioUrl: '/media/piano.mp3',
  durationSec: 90,
  sortIndex: 0,
};

async function setUp(trackId) {
  const context = await createMediaTestRuntime({
    focusTracks: [TRACK],
    subjects: [buildSubject()],
    songs: [buildSong('song')],
  });
  await context.runtime.database.write((tx) =>
    storedFocusPreferences.save(tx, { focusMinutes: 25, breakMinutes: 5, trackId }),
  );
  return context;
}

async function playSong(runtime) {
  const songs = await runtime.database.read(loadSongs);
  runtime.songQueueStore.getState().playSong(songs[0], songs);
}

const skipMinutes = (minuteCount) =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minuteCount * MINUTE_MS);

afterEach(() => jest.restoreAllMocks());

it('replaces a song with the looping track when a run starts', async () => {
  const { runtime, audioPlayer } = await setUp('piano');
  await playSong(runtime);

  await performFocusAction(runtime, 'start');

  expect(audioPlayer).toMatchObject({
    isPlaying: true,
    source: { title: 'Piano', isLooping: true },
  });
});

it.each([null, 'removed-track'])('leaves a song playing when the track is %s', async (trackId) => {
  const { runtime, audioPlayer } = await setUp(trackId);
  await playSong(runtime);

  await performFocusAction(runtime, 'start');

  expect(audioPlayer).toMatchObject({ isPlaying: true, source: { title: 'Title of song' } });
});

it('stops the music when the run is paused', async () => {
  const { runtime, audioPlayer } = await setUp('piano');
  await performFocusAction(runtime, 'start');

  await performFocusAction(runtime, 'pause');

  expect(audioPlayer.isPlaying).toBe(false);
});

it.each([
  [24, true],
  [25, false],
])('at minute %d without a timer tick, has isPlaying %s', async (minuteCount, expected) => {
  const { runtime, audioPlayer } = await setUp('piano');
  await performFocusAction(runtime, 'start');

  skipMinutes(minuteCount);
  audioPlayer.emitStatus('playing');

  expect(audioPlayer.isPlaying).toBe(expected);
});

it('stops a preview by itself', async () => {
  const { runtime, audioPlayer } = await setUp('piano');
  await playFocusMusic(runtime);
  expect(audioPlayer.isPlaying).toBe(true);

  skipMinutes(1);
  audioPlayer.emitStatus('playing');

  expect(audioPlayer.isPlaying).toBe(false);
});
