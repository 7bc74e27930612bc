import { onlineManager } from '@tanstack/react-query';

import { buildSubject } from '@testing/factories';
import { buildSong, createMediaTestRuntime } from '@testing/media';

import { loadSongs } from './songList';

async function playSongAt(index) {
  const { runtime, audioPlayer } = await createMediaTestRuntime({
    subjects: [buildSubject()],
    songs: ['a', 'b', 'c'].map(buildSong),
  });
  const songs = await runtime.database.read(loadSongs);
  const queue = runtime.songQueueStore.getState();
  queue.playSong(songs[index], songs);
  return { runtime, audioPlayer, queue, songs };
}

afterEach(() => onlineManager.setOnline(true));

it('plays the next song when one finishes', async () => {
  const { audioPlayer } = await playSongAt(0);

  audioPlayer.emitStatus('finished');

  expect(audioPlayer).toMatchObject({ isPlaying: true, source: { title: 'Title of b' } });
});

it('pauses at the start of the last song when it finishes', async () => {
  const { audioPlayer } = await playSongAt(2);

  audioPlayer.emitStatus('finished', 90_000);

  expect(audioPlayer).toMatchObject({ isPlaying: false, positionMs: 0 });
});

it('returns to the first song when all songs repeat', async () => {
  const { audioPlayer, queue } = await playSongAt(2);
  queue.cycleRepeatMode();

  audioPlayer.emitStatus('finished');

  expect(audioPlayer.source.title).toBe('Title of a');
});

it('loops the player when one song repeats', async () => {
  const { audioPlayer, queue } = await playSongAt(0);

  queue.cycleRepeatMode();
  queue.cycleRepeatMode();

  expect(audioPlayer.source.isLooping).toBe(true);
});

it('goes to the previous song in the first seconds of a song', async () => {
  const { audioPlayer, queue } = await playSongAt(1);

  queue.playPrevious();

  expect(audioPlayer.source.title).toBe('Title of a');
});

it('restarts the song on "previous" later in it', async () => {
  const { audioPlayer, queue } = await playSongAt(1);
  audioPlayer.emitStatus('playing', 20_000);

  queue.playPrevious();

  expect(audioPlayer).toMatchObject({ positionMs: 0, source: { title: 'Title of b' } });
});

it('keeps the position when the current song is chosen again', async () => {
  const { audioPlayer, queue, songs } = await playSongAt(0);
  audioPlayer.emitStatus('playing', 20_000);

  queue.playSong(songs[0], songs);

  expect(audioPlayer.positionMs).toBe(20_000);
});

it('skips songs that are not downloaded while offline', async () => {
  const { runtime, audioPlayer, queue } = await playSongAt(0);
  await runtime.downloadStore.getState().downloadFiles(['/media/c.mp3']);
  onlineManager.setOnline(false);

  queue.playNext();

  expect(audioPlayer.source.uri).toBe('file:///c.mp3');
});
