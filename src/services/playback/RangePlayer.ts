import { clampNumber } from '../../utils/numbers';
import type { AudioPlayer, PlaybackStatus } from '../platformServices';
import { createStore, type ReadonlyStore } from '../store';

export interface TimeRange {
  startMs: number;
  endMs: number;
}

interface PlaybackRequest {
  range: TimeRange;
  /** Status updates describe the previous request until the seek completes. */
  phase: 'seeking' | 'starting' | 'playing';
  resolve: (didFinish: boolean) => void;
}

/** A player can stop this far before the duration that it declares. */
const END_TOLERANCE_MS = 100;

/** Plays time ranges of one file. Starting one instance pauses any other. */
export class RangePlayer {
  private static activePlayer: RangePlayer | null = null;

  private readonly positionStore = createStore(0);
  private readonly isPlayingStore = createStore(false);
  readonly positionMs: ReadonlyStore<number> = this.positionStore;
  readonly isPlaying: ReadonlyStore<boolean> = this.isPlayingStore;
  private audio: AudioPlayer | null = null;
  private request: PlaybackRequest | null = null;

  /** Takes ownership of `audio` and releases the previous one. */
  setAudio(audio: AudioPlayer | null): void {
    this.pause();
    this.audio?.release();
    this.audio = audio;
    this.positionStore.setState(0);
    audio?.subscribe((status) => this.handleStatus(status));
  }

  /** Resolves to true at the end of `range`, and to false if playback is paused or replaced. */
  readonly playRange = (range: TimeRange): Promise<boolean> => {
    const { audio } = this;
    if (!audio) return Promise.resolve(false);
    RangePlayer.activePlayer?.pause();
    RangePlayer.activePlayer = this;

    return new Promise((resolve) => {
      const endMs = Math.min(range.endMs, this.durationMs);
      const startMs = clampNumber(range.startMs, 0, endMs);
      const request: PlaybackRequest = { range: { startMs, endMs }, phase: 'seeking', resolve };
      this.request = request;
      this.positionStore.setState(startMs);
      if (startMs === endMs) return this.endRequest(true);

      this.isPlayingStore.setState(true);
      void this.seekAndPlay(audio, request);
    });
  };

  /** Plays to the end of the file, from the start if the position is already at the end. */
  readonly play = (): void => {
    const positionMs = this.positionStore.getState();
    const isAtEnd = positionMs >= this.durationMs - END_TOLERANCE_MS;
    void this.playRange({ startMs: isAtEnd ? 0 : positionMs, endMs: this.durationMs });
  };

  readonly pause = (): void => this.endRequest(false);

  readonly seekTo = (positionMs: number): void => {
    if (this.request) void this.playRange({ startMs: positionMs, endMs: this.durationMs });
    else this.positionStore.setState(clampNumber(positionMs, 0, this.durationMs));
  };

  private get durationMs(): number {
    return (this.audio?.durationSeconds ?? 0) * 1000;
  }

  private async seekAndPlay(audio: AudioPlayer, request: PlaybackRequest): Promise<void> {
    try {
      await audio.seekTo(request.range.startMs / 1000);
      if (this.request !== request) return;
      request.phase = 'starting';
      audio.play();
    } catch {
      // The system refuses playback during a phone call.
      if (this.request === request) this.endRequest(false);
    }
  }

  private handleStatus({ positionSeconds, isPlaying, didFinish }: PlaybackStatus): void {
    const { request } = this;
    // expo-audio resumes playback by itself when the app returns to the foreground.
    if (!request && isPlaying) this.audio?.pause();
    if (!request || request.phase === 'seeking') return;
    if (isPlaying) request.phase = 'playing';

    const { startMs, endMs } = request.range;
    const positionMs = positionSeconds * 1000;
    const hasStopped = request.phase === 'playing' && !isPlaying;
    const isAtEnd = didFinish || positionMs >= endMs - (hasStopped ? END_TOLERANCE_MS : 0);
    this.positionStore.setState(isAtEnd ? endMs : Math.max(positionMs, startMs));
    if (isAtEnd || hasStopped) this.endRequest(isAtEnd);
  }

  private endRequest(didFinish: boolean): void {
    const { request } = this;
    if (!request) return;
    this.request = null;
    RangePlayer.activePlayer = null;
    this.audio?.pause();
    this.isPlayingStore.setState(false);
    request.resolve(didFinish);
  }
}
