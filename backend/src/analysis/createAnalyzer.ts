import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import workerpool from 'workerpool';
import type { AnalysisRequest, AnalysisResult, Analyzer } from './analyzer.js';

/** Each worker holds its own copy of the runtime and the model, so memory limits the count. */
const MAX_DEFAULT_CONCURRENCY = 4;

const moduleExtension = path.extname(import.meta.filename);
const workerPath = path.join(import.meta.dirname, `analysisWorker${moduleExtension}`);
const workerExecArgv =
  moduleExtension === '.ts'
    ? ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href]
    : [];

/**
 * Runs analyses in a pool of warm, low-priority child processes. A worker that crashes or whose
 * analysis is aborted is replaced, and only its own analysis rejects.
 */
export function createAnalyzer(options: { concurrency?: number } = {}): Analyzer {
  const pool = workerpool.pool(workerPath, {
    workerType: 'process',
    minWorkers: 'max',
    maxWorkers: options.concurrency ?? Math.min(availableParallelism(), MAX_DEFAULT_CONCURRENCY),
    forkOpts: { execArgv: workerExecArgv },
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
