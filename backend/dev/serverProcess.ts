import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { Config } from '../src/config.js';
import { devEnvironment } from './environment.js';

const BACKEND_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export interface ServerProcess {
  url: string;
  port: number;
  pid: number;
  /** Sends the signal (SIGTERM by default) and waits for the process to exit. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

interface LaunchOptions {
  /** An entry point that logs "Server started" as src/main.ts does. */
  entryPath?: string;
  /** A command that executes Node, such as `taskset` with its arguments. */
  commandPrefix?: string[];
}

/** Starts the production entry point as a child process on an existing database and storage. */
export async function startServerProcess(
  { databaseUrl, storageDirectory }: Pick<Config, 'databaseUrl' | 'storageDirectory'>,
  environment: NodeJS.ProcessEnv = {},
  { entryPath = 'src/main.ts', commandPrefix = [] }: LaunchOptions = {},
): Promise<ServerProcess> {
  const [command, ...commandArguments] = [...commandPrefix, process.execPath];
  const child = spawn(command, [...commandArguments, '--import', 'tsx', entryPath], {
    cwd: BACKEND_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...devEnvironment,
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...environment,
    },
  });
  const exited = once(child, 'exit');

  const { port, pid } = await new Promise<{ port: number; pid: number }>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"Server started"')) {
        resolve(JSON.parse(line) as { port: number; pid: number });
      }
    });
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    port,
    pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
