import { onlineManager } from '@tanstack/react-query';

import { createMediaTestRuntime } from '@testing/media';

const TRACK = {
  kind: 'song',
  id: 'song',
  mediaUrl: '/media/song.mp3',
  title: 'Title',
  artist: 'Artist',
  isLooping: false,
};
const STREAM_URL = 'http://127.0.0.1:8000/media/song.mp3';

let runtime, audioPlayer, downloadFile;
const getPlayback = () => runtime.playbackStore.getState();

beforeEach(async () => {
  ({ runtime, audioPlayer, downloadFile } = await createMediaTestRuntime());
  onlineManager.setOnline(true);
});

it('plays a downloaded track from its file while offline', async () => {
  await runtime.downloadStore.getState().downloadFiles([TRACK.mediaUrl]);
  onlineManager.setOnline(false);

  getPlayback().playTrack(TRACK);

  expect(audioPlayer).toMatchObject({ isPlaying: true, source: { uri: 'file:///song.mp3' } });
});

it('streams a track whose download is incomplete', () => {
  downloadFile.mockReturnValue(new Promise(() => {}));
  void runtime.downloadStore.getState().downloadFiles([TRACK.mediaUrl]);

  getPlayback().playTrack(TRACK);

  expect(audioPlayer.source.uri).toBe(STREAM_URL);
});

it('fails without loading a track that is not downloaded while offline', () => {
  onlineManager.setOnline(false);

  getPlayback().playTrack(TRACK);

  expect([getPlayback().status, audioPlayer.source]).toEqual(['failed', null]);
});

it('loads a failed track again on resume', () => {
  getPlayback().playTrack(TRACK);
  audioPlayer.emitStatus('failed');

  getPlayback().resume();

  expect(audioPlayer).toMatchObject({ isPlaying: true, source: { uri: STREAM_URL } });
});

it.each([
  [['paused', 'buffering'], 'loading'],
  [['buffering', 'playing'], 'playing'],
  [['playing', 'paused'], 'paused'],
  [['playing', 'buffering'], 'loading'],
  [['playing', 'paused', 'buffering'], 'paused'],
  [['failed', 'paused'], 'failed'],
])('after the player reports %j has status %s', (states, expected) => {
  getPlayback().playTrack(TRACK);

  states.forEach((state) => audioPlayer.emitStatus(state));

  expect(getPlayback().status).toBe(expected);
});
