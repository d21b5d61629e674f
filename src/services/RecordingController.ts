import { MAX_RECORDING_SECONDS, MIN_RECORDING_SECONDS } from '../api/sharedLimits';
import type {
  PlatformServices,
  Recording,
  RecordingProgress,
  RecordingSession,
} from './platformServices';
import { createStore, type ReadonlyStore } from './store';

/** Covers a late progress report and encoder padding. */
const AUTO_STOP_MARGIN_SECONDS = 2;

export const AUTO_STOP_SECONDS = MAX_RECORDING_SECONDS - AUTO_STOP_MARGIN_SECONDS;

/** An interruption gives `truncated` if it left a usable recording, and otherwise `interrupted`. */
export type RecorderProblem = 'permissionDenied' | 'interrupted' | 'truncated' | 'deviceError';

export interface FinishedRecording extends Recording {
  levels: readonly number[];
  isTruncated: boolean;
}

/** Keeps a finished recording beyond the lifetime of the controller. */
export interface DraftStorage {
  /** The recording that the controller starts with. */
  draft: FinishedRecording | null;
  /** Moves the file, and resolves to the recording at its new path. */
  saveDraft: (recording: FinishedRecording) => Promise<FinishedRecording>;
  removeDraft: () => Promise<void>;
}

export interface RecorderState {
  status: 'idle' | 'starting' | 'recording' | 'stopping' | 'recorded';
  /** Why the last attempt produced no recording, or an incomplete one. */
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
    private readonly draftStorage?: DraftStorage,
  ) {
    if (draftStorage?.draft) this.setRecording(draftStorage.draft);
  }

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
        onInterrupted: () => void this.finishSession({ isTruncated: true }),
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
    await this.finishSession({ isTruncated: false });
  };

  /** Deletes the running or finished recording. */
  readonly discard = (): void => {
    const { recording } = this.store.getState();
    if (recording) void this.platform.files.delete(recording.path);
    void this.draftStorage?.removeDraft();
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

  private async finishSession({ isTruncated }: { isTruncated: boolean }): Promise<void> {
    const { session } = this;
    if (!session) return;
    this.session = null;
    this.updateState({ status: 'stopping' });
    const { levels } = this.store.getState();
    try {
      const recording = { ...(await session.stop()), levels, isTruncated };
      const isTooShort = recording.durationSeconds < MIN_RECORDING_SECONDS;
      if (isTooShort && isTruncated) {
        await this.platform.files.delete(recording.path);
        return this.reset('interrupted');
      }
      this.setRecording(isTooShort ? recording : await this.trySaveDraft(recording));
      this.platform.triggerHaptic('impact');
    } catch {
      this.reset(isTruncated ? 'interrupted' : 'deviceError');
    }
  }

  /** A recording that cannot be saved as a draft remains usable at its temporary path. */
  private async trySaveDraft(recording: FinishedRecording): Promise<FinishedRecording> {
    return (await this.draftStorage?.saveDraft(recording).catch(() => null)) ?? recording;
  }

  private setRecording({ path, durationSeconds, levels, isTruncated }: FinishedRecording): void {
    this.store.setState({
      status: 'recorded',
      problem: isTruncated ? 'truncated' : null,
      durationSeconds,
      levels,
      recording: { path, durationSeconds },
    });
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
