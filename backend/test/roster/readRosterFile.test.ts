import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readRosterFile } from '../../src/roster/readRosterFile.js';
import { RosterFileError } from '../../src/roster/rosterFileError.js';
import { FLAT_ROWS, createCsv } from './fixtures.js';

async function runCommand(bytes: Uint8Array) {
  const directory = await mkdtemp(path.join(tmpdir(), 'rahle-roster-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, 'liste.csv'), bytes);
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'cli/readRoster.ts', 'liste.csv'],
    {
      cwd: path.join(import.meta.dirname, '../..'),
      env: { ...process.env, INIT_CWD: directory },
    },
  );
}

describe('readRosterFile', () => {
  it("rethrows the child process's cause with its details", async () => {
    await expect(readRosterFile(Buffer.from('Adı;Soyadı\nAli;Can\n'))).rejects.toEqual(
      new RosterFileError('rosterNumberColumnMissing', { sheet: null, row: 1 }),
    );
  });

  it('reads a file that is queued behind a refused one', async () => {
    const results = await Promise.allSettled([
      readRosterFile(Buffer.alloc(0)),
      readRosterFile(createCsv(FLAT_ROWS)),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });
});

describe('read-roster command', () => {
  it('prints one JSON line per student of a file relative to INIT_CWD', async () => {
    const { stdout } = await runCommand(createCsv(FLAT_ROWS));

    expect(stdout).toBe(
      '{"className":"5/A","grade":5,"studentNumber":"103","displayName":"ÇAĞRI IŞIK"}\n' +
        '{"className":"6/B","grade":6,"studentNumber":"105","displayName":"ŞEYMA İNCE"}\n',
    );
  });

  it('exits with code 1 and names the cause for a malformed file', async () => {
    await expect(runCommand(Buffer.from('1;2;3\n'))).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining('rosterHeaderMissing'),
    });
  });
});
