import { createAudioPlayer, type AudioPlayer as NativePlayer } from 'expo-audio';

import { PLAYBACK_STATUS_INTERVAL_MS, type AudioPlayer } from '../platformServices';
import { getStoredFile } from './fileStore';

function waitUntilLoaded(player: NativePlayer, path: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
      if (error) reject(new Error(`Cannot load the audio at path "${path}": ${error}`));
      else if (isLoaded) resolve();
    });
    if (player.isLoaded) resolve();
  });
}

export async function loadAudio(path: string): Promise<AudioPlayer> {
  // Set to null on release, because any call to a released native object throws.
  let player: NativePlayer | null = createAudioPlayer(
    { uri: getStoredFile(path).uri },
    // Without keepAudioSessionActive, pausing deactivates the iOS session under a new recording.
    { updateInterval: PLAYBACK_STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );

  function release(): void {
    player?.removeAllListeners('playbackStatusUpdate');
    player?.remove();
    player?.release();
    player = null;
  }

  try {
    await waitUntilLoaded(player, path);
  } catch (error) {
    release();
    throw error;
  }

  return {
    durationSeconds: player.duration,
    play: () => player?.play(),
    pause: () => player?.pause(),
    async seekTo(positionSeconds) {
      // The default iOS tolerance is unlimited, which is too coarse to start at a word.
      await player?.seekTo(positionSeconds, 0, 0);
    },
    // 'medium' selects the iOS time-domain pitch algorithm, which is the one suited to voice.
    setRate: (rate) => player?.setPlaybackRate(rate, 'medium'),
    subscribe(listener) {
      const subscription = player?.addListener('playbackStatusUpdate', (status) =>
        listener({
          positionSeconds: status.currentTime,
          isPlaying: status.playing,
          didFinish: status.didJustFinish,
        }),
      );
      return () => subscription?.remove();
    },
    release,
  };
}
