import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createDeviceAudioPlayer } from './deviceAudioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const SOURCE = { uri: 'file:///song.mp3', title: 'Title', artist: 'Tarih', isLooping: true };

let nativePlayer, player;

beforeEach(() => {
  jest.resetAllMocks();
  nativePlayer = {
    addListener: jest.fn(),
    replace: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    clearLockScreenControls: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
  player = createDeviceAudioPlayer();
  player.load(SOURCE);
});

it('shows the source on the lock screen', () => {
  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Title', artist: 'Tarih' },
    { showSeekBackward: true, showSeekForward: true },
  );
});

it('loads a second source into the same native player', () => {
  player.load({ ...SOURCE, uri: 'file:///next.mp3' });

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(nativePlayer.replace).toHaveBeenLastCalledWith({ uri: 'file:///next.mp3' });
});

it('only updates the lock-screen text for a second source', () => {
  player.load({ ...SOURCE, title: 'Next' });

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(nativePlayer.updateLockScreenMetadata).toHaveBeenCalledWith({
    title: 'Next',
    artist: 'Tarih',
  });
});

it('restores the lock-screen controls for a source loaded after a stop', () => {
  player.stop();

  player.load(SOURCE);

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(2);
});

it('plays in an exclusive background session', async () => {
  await player.play();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

it('does not play when it is paused while the audio mode is being set', async () => {
  const playRequest = player.play();

  player.pause();
  await playRequest;

  expect(nativePlayer.play).not.toHaveBeenCalled();
});

it('removes the lock-screen controls when it stops', () => {
  player.stop();

  expect(nativePlayer.clearLockScreenControls).toHaveBeenCalledTimes(1);
});

it('seeks in seconds without tolerance', async () => {
  await player.seekTo(8889);

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(8.889, 0, 0);
});

it.each([
  [{ playing: true }, 'playing'],
  [{ isBuffering: true }, 'buffering'],
  [{ didJustFinish: true }, 'finished'],
  [{ error: 'Source error', isBuffering: true }, 'failed'],
  [{}, 'paused'],
])('reports the native status %j as %s', (nativeStatus, state) => {
  const listener = jest.fn();
  player.setStatusListener(listener);
  const [, emitStatus] = nativePlayer.addListener.mock.calls[0];

  emitStatus({ currentTime: 1.5, playing: false, error: null, ...nativeStatus });

  expect(listener).toHaveBeenCalledWith({ state, positionMs: 1500 });
});
