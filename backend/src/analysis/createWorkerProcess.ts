import childProcess, { type ChildProcess } from 'node:child_process';
import { addAbortListener, once } from 'node:events';
import { resolveWorkerScript } from '../utils/workerScript.js';
import type { AnalysisResult, Analyzer } from './analyzer.js';

interface PendingRequest {
  resolve(result: AnalysisResult): void;
  reject(error: unknown): void;
}

/**
 * An analyzer for one request at a time, backed by one child process. After a crash or an abort,
 * the next request starts a new process.
 */
export function createWorkerProcess(): Analyzer {
  let pendingRequest: PendingRequest | undefined;
  let currentChild: ChildProcess | undefined = startChild();

  function stopChild(child: ChildProcess, reason: unknown): void {
    if (child !== currentChild) return;
    currentChild = undefined;
    child.kill('SIGKILL');
    pendingRequest?.reject(reason);
  }

  function startChild(): ChildProcess {
    const { scriptPath, execArgv } = resolveWorkerScript(import.meta.dirname, 'analysisWorker');
    const child = childProcess.fork(scriptPath, { execArgv });
    child.on('message', (result: AnalysisResult) => {
      if (child === currentChild) pendingRequest?.resolve(result);
    });
    child.on('error', (error) => stopChild(child, error));
    child.on('exit', (code, signal) => {
      stopChild(child, new Error(`Analysis worker exited with ${signal ?? `code ${code}`}`));
    });
    return child;
  }

  return {
    async analyze(request, signal) {
      signal.throwIfAborted();
      const child = (currentChild ??= startChild());
      const abortListener = addAbortListener(signal, () => stopChild(child, signal.reason));
      return new Promise<AnalysisResult>((resolve, reject) => {
        pendingRequest = { resolve, reject };
        child.send(request);
      }).finally(() => abortListener[Symbol.dispose]());
    },
    async close() {
      if (!currentChild) return;
      const exit = once(currentChild, 'exit');
      stopChild(currentChild, new Error('Analyzer is closed'));
      await exit;
    },
  };
}
