import {
  PLAYBACK_STATUS_INTERVAL_MS,
  type AudioPlayer,
  type PlaybackStatus,
} from '../../../src/services/platformServices';
import { readStoredFile } from './fileStore';

// play() rejects with an AbortError when pause() is called before playback has begun.
function ignoreAbortError(error: DOMException): void {
  if (error.name !== 'AbortError') throw error;
}

export async function loadAudio(path: string): Promise<AudioPlayer> {
  const audio = new Audio(URL.createObjectURL(await readStoredFile(path)));
  await new Promise((resolve, reject) => {
    audio.oncanplay = resolve;
    audio.onerror = () => reject(new Error(`Cannot decode the audio at path "${path}"`));
  });

  const listeners = new Set<(status: PlaybackStatus) => void>();
  let isReleased = false;

  function emitStatus(didFinish: boolean): void {
    const status = { positionSeconds: audio.currentTime, isPlaying: !audio.paused, didFinish };
    [...listeners].forEach((listener) => listener(status));
  }

  const statusTimer = setInterval(() => {
    if (!audio.paused) emitStatus(false);
  }, PLAYBACK_STATUS_INTERVAL_MS);
  for (const eventName of ['play', 'pause', 'seeked']) {
    audio.addEventListener(eventName, () => emitStatus(false));
  }
  audio.addEventListener('ended', () => emitStatus(true));

  return {
    durationSeconds: audio.duration,
    play() {
      // A browser rewinds a finished file on play(); a phone stays at the end.
      if (!isReleased && !audio.ended) audio.play().catch(ignoreAbortError);
    },
    pause: () => audio.pause(),
    async seekTo(positionSeconds) {
      if (isReleased) return;
      audio.currentTime = positionSeconds;
      await new Promise((resolve) => audio.addEventListener('seeked', resolve, { once: true }));
    },
    setRate(rate) {
      audio.playbackRate = rate;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    release() {
      isReleased = true;
      listeners.clear();
      clearInterval(statusTimer);
      audio.pause();
      URL.revokeObjectURL(audio.src);
    },
  };
}
