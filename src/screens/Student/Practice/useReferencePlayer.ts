import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import type { Schemas } from '../../../api/types';
import {
  useActiveWordIndex,
  useAudioPlayback,
  type AudioPlayback,
} from '../../../hooks/useAudioPlayback';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { getReferenceAudioSource } from '../../../hooks/usePlan';
import { useStore } from '../../../hooks/useStore';
import { useWakeLock } from '../../../hooks/useWakeLock';
import { LoopRunner, type LoopRun } from '../../../services/playback/LoopRunner';
import { buildLoop, type LoopSettings } from '../../../services/playback/loopSteps';
import { findVerseIndexAt, listVerseTimeRanges } from '../../../services/playback/wordTimings';
import { clampNumber } from '../../../utils/numbers';

const SKIP_WITHOUT_TIMINGS_MS = 5000;
const DEFAULT_LOOP_SETTINGS: LoopSettings = {
  firstVerseIndex: 0,
  lastVerseIndex: 0,
  repeatCount: 3,
  pauseMode: 'afterRange',
};

export interface ReferencePlayer {
  /** Its `play`, `pause`, `seekTo` and `isPlaying` apply to the loop while that is on. */
  playback: AudioPlayback;
  /** Without word timings, only the whole recording can be played and looped. */
  hasTimings: boolean;
  activeVerseIndex: number | null;
  activeWordIndex: number | null;
  isLoopOn: boolean;
  /** While the loop is off, the range is the active verse. */
  loopSettings: LoopSettings;
  loopRun: LoopRun | null;
  startLoop: (settings: LoopSettings) => void;
  turnLoopOff: () => void;
  loopVerse: (verseIndex: number) => void;
  /** Plays one verse, or moves the loop to it while that is on. */
  playVerse: (verseIndex: number) => void;
  skip: (direction: -1 | 1) => void;
}

function selectVerse(settings: LoopSettings, verseIndex: number): LoopSettings {
  return { ...settings, firstVerseIndex: verseIndex, lastVerseIndex: verseIndex };
}

/** Plays an item's reference audio whole, by verse or in a loop, and tracks the text being read. */
export function useReferencePlayer(item: Schemas['PlanItemDetail']): ReferencePlayer {
  const { verses } = item.passage;
  const wordTimings = item.referenceAudio?.wordTimings;
  const audio = useAudioPlayback(getReferenceAudioSource(item));
  const verseRanges = useMemo(
    () => listVerseTimeRanges(wordTimings ?? [], verses),
    [wordTimings, verses],
  );
  const hasTimings = verseRanges.length > 0;
  const [runner] = useState(() => new LoopRunner(audio));
  const loopRun = useStore(runner.run);
  const [isLoopOn, setIsLoopOn] = useState(false);
  const [settings, setSettings] = useState(DEFAULT_LOOP_SETTINGS);
  const isScreenActive = useIsScreenActive();
  const activeWordIndex = useActiveWordIndex(audio, wordTimings);
  const activeVerseIndex = useSyncExternalStore(audio.positionMs.subscribe, () =>
    findVerseIndexAt(verseRanges, audio.positionMs.getState()),
  );

  useEffect(() => {
    runner.rate = audio.rate;
  }, [runner, audio.rate]);

  useEffect(() => (isScreenActive ? () => runner.suspend() : undefined), [runner, isScreenActive]);

  // A running loop holds time ranges of the recording that a teacher has just replaced.
  useEffect(() => () => runner.stop(), [runner, verseRanges]);

  function startLoop(nextSettings: LoopSettings): void {
    const ranges = hasTimings ? verseRanges : [{ startMs: 0, endMs: audio.durationMs }];
    setSettings(nextSettings);
    setIsLoopOn(true);
    runner.start(buildLoop(hasTimings ? nextSettings : selectVerse(nextSettings, 0), ranges));
  }

  function turnLoopOff(): void {
    setIsLoopOn(false);
    runner.stop();
  }

  function loopVerse(verseIndex: number): void {
    startLoop(selectVerse(settings, verseIndex));
  }

  function playVerse(verseIndex: number, endMs?: number): void {
    const range = verseRanges[verseIndex];
    if (isLoopOn) loopVerse(verseIndex);
    else if (range) void audio.playRange({ ...range, endMs: endMs ?? range.endMs });
  }

  function play(): void {
    if (loopRun) runner.resume();
    else if (isLoopOn) startLoop(settings);
    else audio.play();
  }

  function seekTo(positionMs: number): void {
    if (loopRun) runner.resume(positionMs);
    else audio.seekTo(positionMs);
  }

  function skip(direction: -1 | 1): void {
    if (hasTimings) {
      const verseIndex = clampNumber((activeVerseIndex ?? -1) + direction, 0, verses.length - 1);
      playVerse(verseIndex, audio.durationMs);
    } else {
      seekTo(audio.positionMs.getState() + direction * SKIP_WITHOUT_TIMINGS_MS);
    }
  }

  const isPlaying = audio.isPlaying || loopRun?.isSuspended === false;
  // Unlike the audio itself, this also covers the pauses of a loop.
  useWakeLock(isPlaying);

  return {
    playback: { ...audio, isPlaying, play, seekTo, pause: () => runner.suspend() },
    hasTimings,
    activeVerseIndex,
    activeWordIndex,
    isLoopOn,
    loopSettings: isLoopOn ? settings : selectVerse(settings, activeVerseIndex ?? 0),
    loopRun,
    startLoop,
    turnLoopOff,
    loopVerse,
    playVerse,
    skip,
  };
}
