import { addAbortListener } from 'node:events';
import { availableParallelism } from 'node:os';
import type { AnalysisRequest, AnalysisResult, Analyzer } from './analyzer.js';
import { createWorkerProcess } from './createWorkerProcess.js';

/** Each worker holds its own copy of the runtime and the model, so memory limits the count. */
const MAX_DEFAULT_CONCURRENCY = 4;

interface Task {
  request: AnalysisRequest;
  signal: AbortSignal;
  resolve: (result: AnalysisResult) => void;
  reject: (error: unknown) => void;
}

/**
 * Runs analyses in a pool of warm, low-priority child processes, in order of arrival. When a
 * worker crashes or its analysis is aborted, only that analysis rejects.
 */
export function createAnalyzer(options: { concurrency?: number } = {}): Analyzer {
  const { concurrency = Math.min(availableParallelism(), MAX_DEFAULT_CONCURRENCY) } = options;
  const workers = Array.from({ length: concurrency }, createWorkerProcess);
  const idleWorkers = [...workers];
  const queue: Task[] = [];
  let isClosed = false;

  function dispatchTask(): void {
    if (queue.length === 0 || idleWorkers.length === 0) return;
    const { request, signal, resolve, reject } = queue.shift()!;
    const worker = idleWorkers.pop()!;
    void worker
      .analyze(request, signal)
      .finally(() => {
        idleWorkers.push(worker);
        dispatchTask();
      })
      .then(resolve, reject);
  }

  return {
    async analyze(request, signal) {
      if (isClosed) throw new Error('Analyzer is closed');
      let abortListener: Disposable | undefined;
      return new Promise<AnalysisResult>((resolve, reject) => {
        // A queued task rejects at once, and the worker that later receives it skips it.
        abortListener = addAbortListener(signal, () => reject(signal.reason as Error));
        queue.push({ request, signal, resolve, reject });
        dispatchTask();
      }).finally(() => abortListener?.[Symbol.dispose]());
    },
    async close() {
      isClosed = true;
      for (const task of queue.splice(0)) task.reject(new Error('Analyzer is closed'));
      await Promise.all(workers.map((worker) => worker.close()));
    },
  };
}
