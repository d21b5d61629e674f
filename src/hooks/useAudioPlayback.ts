import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState, useSyncExternalStore } from 'react';

import { ApiError } from '../api/ApiError';
import type { RemoteFile } from '../api/FileTransfers';
import type { Schemas } from '../api/types';
import { useIsAppLocked } from '../context/AppLockContext';
import { usePlatform } from '../context/PlatformContext';
import type { AudioPlayer } from '../services/platformServices';
import { RangePlayer } from '../services/playback/RangePlayer';
import { findWordIndexAt } from '../services/playback/wordTimings';
import { useDownloadedFile } from './useDownloadedFile';
import { useStore } from './useStore';
import { useWakeLock } from './useWakeLock';

/** `positionMs` is a store, so that only the components that show it render on every update. */
export interface AudioPlayback extends Pick<
  RangePlayer,
  'positionMs' | 'play' | 'pause' | 'seekTo' | 'playRange'
> {
  isLoading: boolean;
  isReady: boolean;
  isPlaying: boolean;
  /** Why the file could not be downloaded or decoded. */
  error: ApiError | null;
  /** 0 until `isReady`. */
  durationMs: number;
  rate: number;
  setRate: (rate: number) => void;
  retryLoading: () => void;
}

interface LoadResult {
  audio?: AudioPlayer;
  error?: ApiError;
}

/**
 * Plays a local path, or a server file after downloading it. The rate is kept when `source`
 * changes, and playback pauses when the screen loses focus or the app locks.
 */
export function useAudioPlayback(source: RemoteFile | string | null): AudioPlayback {
  const { loadAudio } = usePlatform();
  // The context is undefined in a sheet, where `useNavigation` has no screen to report on.
  const navigation = useContext(NavigationContext);
  const download = useDownloadedFile(typeof source === 'string' ? null : source);
  const path = typeof source === 'string' ? source : download.data;
  const [player] = useState(() => new RangePlayer());
  const [{ audio, error: loadError }, setLoadResult] = useState<LoadResult>({});
  const [retryCount, setRetryCount] = useState(0);
  const [rate, setRate] = useState(1);
  const isAppLocked = useIsAppLocked();
  const isPlaying = useStore(player.isPlaying);
  useWakeLock(isPlaying);

  useEffect(() => {
    if (path === undefined) return;
    let isCancelled = false;
    loadAudio(path).then(
      (loadedAudio) => {
        if (isCancelled) return loadedAudio.release();
        player.setAudio(loadedAudio);
        setLoadResult({ audio: loadedAudio });
      },
      (cause: unknown) => {
        const error = new ApiError('audioCorrupt', `Cannot play path "${path}"`, { cause });
        if (!isCancelled) setLoadResult({ error });
      },
    );
    return () => {
      isCancelled = true;
      player.setAudio(null);
      setLoadResult({});
    };
  }, [loadAudio, path, player, retryCount]);

  useEffect(() => {
    audio?.setRate(rate);
  }, [audio, rate]);

  useEffect(() => navigation?.addListener('blur', player.pause), [navigation, player]);

  useEffect(() => {
    if (isAppLocked) player.pause();
  }, [isAppLocked, player]);

  function retryLoading(): void {
    if (path === undefined) void download.refetch();
    else setRetryCount(retryCount + 1);
  }

  const error = path === undefined ? download.error : (loadError ?? null);
  return {
    isLoading: source !== null && !audio && !error,
    isReady: audio !== undefined,
    isPlaying,
    error,
    durationMs: (audio?.durationSeconds ?? 0) * 1000,
    positionMs: player.positionMs,
    rate,
    setRate,
    retryLoading,
    play: player.play,
    pause: player.pause,
    seekTo: player.seekTo,
    playRange: player.playRange,
  };
}

/** The word that is being played, or null while paused and between words. */
export function useActiveWordIndex(
  { positionMs, isPlaying }: AudioPlayback,
  wordTimings: readonly Schemas['WordTiming'][] = [],
): number | null {
  return useSyncExternalStore(positionMs.subscribe, () =>
    isPlaying ? findWordIndexAt(wordTimings, positionMs.getState()) : null,
  );
}
