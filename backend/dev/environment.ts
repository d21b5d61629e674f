import { fileURLToPath } from 'node:url';
import { DEV_DATABASE_URL } from './databases.js';

/** The process's environment over development defaults. Production has no default secrets. */
export const devEnvironment: NodeJS.ProcessEnv = {
  DATABASE_URL: DEV_DATABASE_URL,
  STORAGE_DIRECTORY: fileURLToPath(new URL('../data', import.meta.url)),
  TOKEN_SECRET: 'development-only-token-secret-0000',
  PIN_SECRET: 'development-only-pin-secret-000000',
  ENCRYPTION_SECRET: 'development-only-encryption-secret',
  LOG_LEVEL: 'error',
  ...process.env,
};
