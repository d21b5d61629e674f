import { createStore, type ReadonlyStore } from '../store';
import { FIRST_STEP, getNextStep, getPauseDurationMs, type Loop, type LoopStep } from './loopSteps';
import type { RangePlayer } from './RangePlayer';

export interface LoopRun {
  loop: Loop;
  step: LoopStep;
  isSuspended: boolean;
}

/** Executes the steps of a loop on a player. */
export class LoopRunner {
  private readonly store = createStore<LoopRun | null>(null);
  /** Null before the first step and after the last. */
  readonly run: ReadonlyStore<LoopRun | null> = this.store;
  /** The playback rate, which sets the length of pauses. */
  rate = 1;
  private pauseTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly player: Pick<RangePlayer, 'playRange' | 'pause' | 'positionMs'>) {}

  start(loop: Loop): void {
    void this.executeStep(loop, FIRST_STEP);
  }

  /** Continues the current step from `positionMs`, which is limited to the step's segment. */
  resume(positionMs = this.player.positionMs.getState()): void {
    const run = this.store.getState();
    if (run) void this.executeStep(run.loop, run.step, positionMs);
  }

  /** Pauses the player and keeps the current step for `resume`. */
  suspend(): void {
    const run = this.store.getState();
    this.setRun(run && { ...run, isSuspended: true });
    this.player.pause();
  }

  stop(): void {
    this.setRun(null);
    this.player.pause();
  }

  private async executeStep(loop: Loop, step: LoopStep | null, positionMs = 0): Promise<void> {
    const segment = step && loop.segments[step.segmentIndex];
    if (!segment) return this.setRun(null);
    const run = { loop, step, isSuspended: false };
    const advance = () => void this.executeStep(loop, getNextStep(loop, step));
    this.setRun(run);

    if (step.type === 'pause') {
      this.pauseTimer = setTimeout(advance, getPauseDurationMs(segment, this.rate));
      return;
    }
    const startMs = Math.max(segment.startMs, positionMs);
    const didFinish = await this.player.playRange({ ...segment, startMs });
    if (this.store.getState() !== run) return;
    if (didFinish) advance();
    else this.suspend();
  }

  private setRun(run: LoopRun | null): void {
    clearTimeout(this.pauseTimer);
    this.store.setState(run);
  }
}
