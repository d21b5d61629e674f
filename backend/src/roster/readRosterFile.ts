import { fork } from 'node:child_process';
import { resolveWorkerScript } from '../utils/workerScript.js';
import { BYTES_PER_MEGABYTE, MAX_ROSTER_FILE_BYTES } from './limits.js';
import type { Roster } from './roster.js';
import { RosterFileError } from './rosterFileError.js';
import type { RosterWorkerResult } from './rosterWorker.js';

const WORKER_TIMEOUT_MS = 60_000;
const WORKER_HEAP_MEGABYTES = 1024;

/** Settles when the previous file is done. One worker at a time bounds the memory in use. */
let queueTail: Promise<unknown> = Promise.resolve();

function runWorker(bytes: Uint8Array): Promise<Roster> {
  const { scriptPath, execArgv } = resolveWorkerScript(import.meta.dirname, 'rosterWorker');
  return new Promise((resolve, reject) => {
    const worker = fork(scriptPath, {
      execArgv: [...execArgv, `--max-old-space-size=${WORKER_HEAP_MEGABYTES}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      timeout: WORKER_TIMEOUT_MS,
    });
    worker.once('message', (result: RosterWorkerResult) => {
      if ('roster' in result) resolve(result.roster);
      else reject(new RosterFileError(result.code, result.details));
      worker.disconnect();
    });
    worker.on('error', reject);
    // Both the timeout and an exhausted heap end the worker with a signal.
    worker.once('exit', (exitCode, signal) => {
      reject(
        signal
          ? new RosterFileError('rosterFileTooComplex')
          : new Error(`The roster worker exited with code ${exitCode}`),
      );
    });
    worker.send(bytes);
  });
}

/**
 * Reads an .xls, .xlsx, CSV or OneRoster zip file. Parsing runs in a child process with a time and
 * a memory limit, so that a large or crafted workbook can neither block nor crash the server.
 * @throws RosterFileError
 */
export async function readRosterFile(bytes: Uint8Array): Promise<Roster> {
  if (bytes.length > MAX_ROSTER_FILE_BYTES) {
    throw new RosterFileError('rosterFileTooLarge', {
      limit: MAX_ROSTER_FILE_BYTES / BYTES_PER_MEGABYTE,
    });
  }
  const result = queueTail.then(() => runWorker(bytes));
  queueTail = Promise.allSettled([result]).then(() => undefined);
  return result;
}
