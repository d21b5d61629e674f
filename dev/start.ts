// Runs Expo and the development server: for a phone by default, for a browser with --preview.
import concurrently, { type Command } from 'concurrently';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { findLanAddress } from './findLanAddress';

const POLL_INTERVAL_MS = 500;
const REQUEST_TIMEOUT_MS = 2000;

const { preview: isPreview } = parseArgs({ options: { preview: { type: 'boolean' } } }).values;
const apiPort = process.env.PORT ?? '4000';
const expoPort = process.env.EXPO_PORT ?? (isPreview ? '8082' : '8081');

const runningCommands: Command[] = [];
let isStopping = false;

function stopAllCommands(exitCode: number): void {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  runningCommands.forEach((command) => command.kill('SIGTERM'));
}

function startCommand(command: string, env: Record<string, string>): void {
  // Raw mode hands over the terminal, which Expo needs for its QR code and key commands.
  const { commands, result } = concurrently([{ command, env }], { raw: true });
  runningCommands.push(...commands);
  result.then(
    () => stopAllCommands(0),
    () => stopAllCommands(1),
  );
}

function fetchLocal(port: string, path: string): Promise<Response | null> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  return fetch(`http://localhost:${port}${path}`, { signal }).catch(() => null);
}

function startExpoForPhone(): void {
  const host =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    findLanAddress(networkInterfaces()) ??
    'localhost';
  const apiUrl = `http://${host}:${apiPort}`;
  console.log(
    `Phones connect to ${apiUrl}. Set REACT_NATIVE_PACKAGER_HOSTNAME to change the host.`,
  );
  startCommand(`expo start --port ${expoPort}`, {
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  });
}

function startExpoForBrowser(): void {
  startCommand(`expo start --web --localhost --port ${expoPort} dev/preview`, {
    EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}`,
  });
}

async function main(): Promise<void> {
  const reusesServer = isPreview && (await fetchLocal(apiPort, '/health'))?.ok;
  if (reusesServer) {
    console.log(`Using the server that is already running on port ${apiPort}.`);
    startExpoForBrowser();
    return;
  }

  if (!existsSync('backend/node_modules')) {
    console.error('The server\'s packages are not installed. Run "npm ci --prefix backend" first.');
    process.exit(1);
  }

  if (isPreview) startExpoForBrowser();
  else startExpoForPhone();

  // The server starts second, so that Expo's banner does not scroll the demo logins out of view.
  while (!isStopping && (await fetchLocal(expoPort, '/status')) === null) {
    await delay(POLL_INTERVAL_MS);
  }
  if (!isStopping) startCommand('npm run --silent dev --prefix backend', { PORT: apiPort });
}

void main();
