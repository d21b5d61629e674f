import { availableParallelism } from 'node:os';
import workerpool from 'workerpool';
import { resolveWorkerScript } from '../utils/workerScript.js';
import type { AnalysisRequest, AnalysisResult, Analyzer } from './analyzer.js';

/** Each worker holds its own copy of the runtime and the model, so memory limits the count. */
const MAX_DEFAULT_CONCURRENCY = 4;

/**
 * Runs analyses in a pool of warm, low-priority child processes. A worker that crashes or whose
 * analysis is aborted is replaced, and only its own analysis rejects.
 */
export function createAnalyzer(options: { concurrency?: number } = {}): Analyzer {
  const { scriptPath, execArgv } = resolveWorkerScript(import.meta.dirname, 'analysisWorker');
  const pool = workerpool.pool(scriptPath, {
    workerType: 'process',
    minWorkers: 'max',
    maxWorkers: options.concurrency ?? Math.min(availableParallelism(), MAX_DEFAULT_CONCURRENCY),
    forkOpts: { execArgv },
  });

  return {
    async analyze(request, signal) {
      signal.throwIfAborted();
      const task = pool.exec<(request: AnalysisRequest) => AnalysisResult>('analyze', [request]);
      return new Promise<AnalysisResult>((resolve, reject) => {
        const abortTask = (): void => {
          reject(signal.reason as Error);
          task.cancel();
        };
        signal.addEventListener('abort', abortTask, { once: true });
        task.then(resolve, reject).finally(() => signal.removeEventListener('abort', abortTask));
      });
    },
    async close() {
      await pool.terminate(true);
    },
  };
}
