import { createRequire } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/**
 * Locates the entry module of a child process and the Node options that load it: compiled
 * JavaScript in the build, TypeScript through tsx when the server runs from source.
 */
export function resolveWorkerScript(
  directory: string,
  moduleName: string,
): { scriptPath: string; execArgv: string[] } {
  const extension = path.extname(import.meta.filename);
  const scriptPath = path.join(directory, moduleName + extension);
  if (extension !== '.ts') return { scriptPath, execArgv: [] };
  const tsxUrl = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
  return { scriptPath, execArgv: ['--import', tsxUrl] };
}
