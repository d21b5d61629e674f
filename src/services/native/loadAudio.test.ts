import { createAudioPlayer } from 'expo-audio';
import { Paths } from 'expo-file-system';

import { loadAudio } from './loadAudio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

function mockNativePlayer({ isLoaded = true } = {}) {
  const listeners: ((status: object) => void)[] = [];
  const nativePlayer = {
    isLoaded,
    duration: 0,
    emitStatus: (status: object) => listeners.forEach((listener) => listener(status)),
    addListener: (_eventName: string, listener: () => void) => listeners.push(listener),
    removeAllListeners: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    setPlaybackRate: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  (createAudioPlayer as jest.Mock).mockReturnValue(nativePlayer);
  return nativePlayer;
}

it('plays the local file and keeps the audio session active for a later recording', async () => {
  mockNativePlayer();

  await loadAudio('users/1/reference.mp3');

  expect(createAudioPlayer).toHaveBeenCalledWith(
    { uri: `${Paths.document.uri}users/1/reference.mp3` },
    expect.objectContaining({ keepAudioSessionActive: true }),
  );
});

it('resolves with the duration once the file has loaded', async () => {
  const nativePlayer = mockNativePlayer({ isLoaded: false });
  const player = loadAudio('reference.mp3');

  nativePlayer.duration = 12;
  nativePlayer.emitStatus({ isLoaded: true });

  expect(await player).toMatchObject({ durationSeconds: 12 });
});

it('rejects and releases the player when the file cannot be decoded', async () => {
  const nativePlayer = mockNativePlayer({ isLoaded: false });
  const player = loadAudio('reference.mp3');

  nativePlayer.emitStatus({ error: 'Unsupported format' });

  await expect(player).rejects.toThrow('Unsupported format');
  expect(nativePlayer.release).toHaveBeenCalled();
});

it('seeks with zero tolerance', async () => {
  const nativePlayer = mockNativePlayer();

  await (await loadAudio('reference.mp3')).seekTo(1.25);

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(1.25, 0, 0);
});

it('corrects the pitch when the rate changes', async () => {
  const nativePlayer = mockNativePlayer();

  (await loadAudio('reference.mp3')).setRate(0.75);

  expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(0.75, 'medium');
});

it('reports the end of the file', async () => {
  const nativePlayer = mockNativePlayer();
  const listener = jest.fn();
  (await loadAudio('reference.mp3')).subscribe(listener);

  nativePlayer.emitStatus({ currentTime: 12, playing: false, didJustFinish: true });

  expect(listener).toHaveBeenCalledWith({ positionSeconds: 12, isPlaying: false, didFinish: true });
});

it('makes no native call after release', async () => {
  const nativePlayer = mockNativePlayer();
  const player = await loadAudio('reference.mp3');

  player.release();
  player.pause();

  expect(nativePlayer.pause).not.toHaveBeenCalled();
});
