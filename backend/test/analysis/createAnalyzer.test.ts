import childProcess, { type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createAnalyzer } from '../../src/analysis/createAnalyzer.js';
import { getFixturePath, getSurahText } from './support.js';

const REQUEST = { audioPath: getFixturePath('ihlas.m4a'), text: getSurahText(112) };

function startAnalyzer() {
  const fork = vi.spyOn(childProcess, 'fork');
  const analyzer = createAnalyzer({ concurrency: 1 });
  const worker = fork.mock.results[0]!.value as ChildProcess;
  fork.mockRestore();
  onTestFinished(() => analyzer.close());
  const analyze = (signal = new AbortController().signal) => analyzer.analyze(REQUEST, signal);
  return { analyzer, worker, analyze };
}

describe('createAnalyzer', () => {
  it('returns the result of a worker process', async () => {
    const result = await startAnalyzer().analyze();
    expect(result.score).toBeGreaterThanOrEqual(90);
    expect(Math.max(...result.waveform)).toBe(1);
  });

  it('rejects an aborted analysis with the reason and serves the next', async () => {
    const { analyze } = startAnalyzer();
    const controller = new AbortController();
    const aborted = analyze(controller.signal);
    controller.abort(new Error('Deadline passed'));
    await expect(aborted).rejects.toThrow('Deadline passed');
    expect((await analyze()).failureReason).toBeNull();
  });

  it('rejects the analysis of a crashed worker and serves the queued one', async () => {
    const { analyze, worker } = startAnalyzer();
    const [crashed, queued] = [analyze(), analyze()];
    worker.kill('SIGKILL');
    await expect(crashed).rejects.toThrow();
    expect((await queued).failureReason).toBeNull();
  });

  it('ends a worker that is still starting when it closes', async () => {
    const { analyzer, worker } = startAnalyzer();
    await Promise.all([once(worker, 'exit'), analyzer.close()]);
    expect(worker.exitCode ?? worker.signalCode).not.toBeNull();
  });
});
