import type { Config } from '../src/config.js';
import { startServerProcess, type ServerProcess } from './serverProcess.js';

export const MEMORY_CAP_MEGABYTES = 768;
const HEAP_CAP_MEGABYTES = 256;

/** The production API as a child process. `ulimit -d` also caps buffers, which are outside the heap. */
export function startCappedServerProcess(config: Config): Promise<ServerProcess> {
  return startServerProcess(
    config,
    { PROCESS_ROLE: 'api', NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MEGABYTES}` },
    { commandPrefix: ['sh', '-c', `ulimit -d ${MEMORY_CAP_MEGABYTES * 1024}; exec "$@"`, 'sh'] },
  );
}
