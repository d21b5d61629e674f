import type {
  PlatformServices,
  Recording,
  RecordingProgress,
  RecordingSession,
} from './platformServices';
import { createStore, type ReadonlyStore } from './store';

export const MIN_RECORDING_SECONDS = 3;
/** The server accepts 300 s. The margin covers a late progress report and encoder padding. */
export const AUTO_STOP_SECONDS = 298;

export type RecorderProblem = 'permissionDenied' | 'interrupted' | 'deviceError';

export interface RecorderState {
  status: 'idle' | 'starting' | 'recording' | 'stopping' | 'recorded';
  /** Why the last attempt produced no recording. */
  problem: RecorderProblem | null;
  durationSeconds: number;
  /** One input level from 0 to 1 per progress report. */
  levels: readonly number[];
  /** Set while `status` is `recorded`. */
  recording: Recording | null;
}

const IDLE_STATE: RecorderState = {
  status: 'idle',
  problem: null,
  durationSeconds: 0,
  levels: [],
  recording: null,
};

/** The state machine around the platform's recorder. Failures are reported as `problem`. */
export class RecordingController {
  private readonly store = createStore(IDLE_STATE);
  readonly state: ReadonlyStore<RecorderState> = this.store;
  private session: RecordingSession | null = null;

  constructor(
    private readonly platform: Pick<PlatformServices, 'recorder' | 'files' | 'triggerHaptic'>,
  ) {}

  /** Asks for the microphone permission if needed, and replaces a finished recording. */
  readonly start = async (): Promise<void> => {
    if (!this.hasStatus('idle') && !this.hasStatus('recorded')) return;
    const { recorder, triggerHaptic } = this.platform;
    this.discard();
    this.updateState({ status: 'starting' });
    triggerHaptic('impact');
    try {
      const isGranted =
        (await recorder.getPermission()) === 'granted' ||
        (await recorder.requestPermission()) === 'granted';
      if (!isGranted) return this.reset('permissionDenied');
      const session = await recorder.start({
        onProgress: (progress) => this.handleProgress(progress),
        onInterrupted: () => this.reset('interrupted'),
      });
      if (!this.hasStatus('starting')) return await session.cancel();
      this.session = session;
      this.updateState({ status: 'recording' });
    } catch {
      this.reset('deviceError');
    }
  };

  readonly stop = async (): Promise<void> => {
    if (this.hasStatus('starting')) return this.cancel();
    const { session } = this;
    if (!session) return;
    this.session = null;
    this.updateState({ status: 'stopping' });
    try {
      const recording = await session.stop();
      this.updateState({
        status: 'recorded',
        recording,
        durationSeconds: recording.durationSeconds,
      });
      this.platform.triggerHaptic('impact');
    } catch {
      this.reset('deviceError');
    }
  };

  /** Deletes the running or finished recording. */
  readonly discard = (): void => {
    const { recording } = this.store.getState();
    if (recording) void this.platform.files.delete(recording.path);
    this.cancel();
  };

  /** Ends a running recording without saving it. The file of a finished one is kept. */
  cancel(): void {
    void this.session?.cancel();
    this.reset(null);
  }

  /** Clears `permissionDenied` once the user has granted the permission in the system settings. */
  async recheckPermission(): Promise<void> {
    if (this.store.getState().problem !== 'permissionDenied') return;
    const permission = await this.platform.recorder.getPermission();
    if (permission === 'granted') this.updateState({ problem: null });
  }

  private handleProgress({ durationSeconds, level }: RecordingProgress): void {
    this.updateState({ durationSeconds, levels: [...this.store.getState().levels, level] });
    if (durationSeconds >= AUTO_STOP_SECONDS) void this.stop();
  }

  private hasStatus(status: RecorderState['status']): boolean {
    return this.store.getState().status === status;
  }

  private reset(problem: RecorderProblem | null): void {
    this.session = null;
    this.store.setState({ ...IDLE_STATE, problem });
  }

  private updateState(changes: Partial<RecorderState>): void {
    this.store.setState({ ...this.store.getState(), ...changes });
  }
}
