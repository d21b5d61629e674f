import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { devEnvironment } from './environment.js';

// Runs an operator command with the database, storage and secrets of `npm run dev`.

const [scriptName, ...scriptArguments] = process.argv.slice(2);
if (!scriptName) {
  console.error('Usage: npm run dev-command --prefix backend -- SCRIPT [ARGUMENT...]');
  process.exit(2);
}

const backendDirectory = fileURLToPath(new URL('..', import.meta.url));
const { status, error } = spawnSync(
  'npm',
  ['run', '--silent', '--prefix', backendDirectory, scriptName, '--', ...scriptArguments],
  // Starting in the caller's directory keeps relative path arguments valid.
  { cwd: process.env.INIT_CWD, env: devEnvironment, stdio: 'inherit' },
);
if (error) throw error;
process.exit(status ?? 1);
