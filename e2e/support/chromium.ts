import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium reads only the last --disable-features argument, so this list replaces Playwright's.
const DISABLED_FEATURES = [
  // These interfere with automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  // These contact remote services.
  'AimEnabled',
  'AutofillServerCommunication',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'Translate',
  // These start renderer processes for every context, at about a second of CPU time.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

const ARGUMENTS = [
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-sync',
  '--no-pings',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
  '--disable-gpu',
  '--use-fake-device-for-media-stream',
  // A phone app plays audio without a preceding tap.
  '--autoplay-policy=no-user-gesture-required',
];

function findExecutable(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

/** The microphone plays the WAV file `microphonePath` once per recording, or beeps without one. */
export function createLaunchOptions(microphonePath?: string): LaunchOptions {
  const microphoneArguments = microphonePath
    ? [`--use-file-for-fake-audio-capture=${path.resolve(microphonePath)}%noloop`]
    : [];
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findExecutable(),
    args: [...ARGUMENTS, ...microphoneArguments],
  };
}
