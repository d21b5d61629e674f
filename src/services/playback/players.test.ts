import { createFakePlatform } from '../../../test/createFakePlatform';
import { LoopRunner } from './LoopRunner';
import { getPauseDurationMs } from './loopSteps';
import { RangePlayer } from './RangePlayer';

const range = { startMs: 2000, endMs: 4000 };
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function createPlayer() {
  const audio = await createFakePlatform().loadAudio('audio.mp3');
  const player = new RangePlayer();
  player.setAudio(audio);
  return { audio, player };
}

beforeEach(() => jest.useFakeTimers());

describe('RangePlayer', () => {
  async function startRange() {
    const { audio, player } = await createPlayer();
    const didFinish = player.playRange(range);
    await flushPromises();
    return { audio, player, didFinish };
  }

  it('pauses at the end of the range', async () => {
    const { audio, didFinish } = await startRange();

    audio.emitStatus({ positionSeconds: 4.02 });

    expect(await didFinish).toBe(true);
    expect(audio.pause).toHaveBeenCalled();
  });

  it('reports a pause by the system as unfinished', async () => {
    const { audio, didFinish } = await startRange();

    audio.emitStatus({ positionSeconds: 3, isPlaying: false });

    expect(await didFinish).toBe(false);
  });

  it('pauses when another player starts', async () => {
    const { player } = await startRange();

    (await createPlayer()).player.play();

    expect(player.isPlaying.getState()).toBe(false);
  });

  it('stays silent if it is paused during the seek', async () => {
    const { audio, player } = await createPlayer();

    player.play();
    player.pause();
    await flushPromises();

    expect(audio.play).not.toHaveBeenCalled();
  });

  it('restarts a file that has played to its end', async () => {
    const { audio, player } = await createPlayer();
    player.seekTo(10_000);

    player.play();

    expect(audio.seekTo).toHaveBeenLastCalledWith(0);
  });
});

describe('LoopRunner', () => {
  async function playLoopTo(positionSeconds: number) {
    const { audio, player } = await createPlayer();
    const runner = new LoopRunner(player);
    runner.start({ segments: [range], repeatCount: 2, hasPauses: true });
    await flushPromises();
    audio.emitStatus({ positionSeconds });
    await flushPromises();
    return { audio, runner };
  }

  it('starts the next repetition only after the pause', async () => {
    const { audio } = await playLoopTo(4);

    await jest.advanceTimersByTimeAsync(getPauseDurationMs(range, 1) - 1);
    expect(audio.play).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(audio.play).toHaveBeenCalledTimes(2);
  });

  it('stays silent if it is suspended during the pause', async () => {
    const { audio, runner } = await playLoopTo(4);

    runner.suspend();
    await jest.runAllTimersAsync();

    expect(audio.play).toHaveBeenCalledTimes(1);
  });

  it('resumes a segment where it was suspended', async () => {
    const { audio, runner } = await playLoopTo(3);

    runner.suspend();
    runner.resume();

    expect(audio.seekTo).toHaveBeenLastCalledWith(3);
  });
});
