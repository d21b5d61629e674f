import { parseRosterFile } from './parseRosterFile.js';
import type { Roster } from './roster.js';
import { RosterFileError } from './rosterFileError.js';

export type RosterWorkerResult = { roster: Roster } | Pick<RosterFileError, 'code' | 'details'>;

async function parseToResult(bytes: Uint8Array): Promise<RosterWorkerResult> {
  try {
    return { roster: await parseRosterFile(bytes) };
  } catch (error) {
    if (error instanceof RosterFileError) return { code: error.code, details: error.details };
    throw error;
  }
}

process.on('message', (bytes: Uint8Array) => {
  void parseToResult(bytes).then((result) => process.send?.(result));
});
