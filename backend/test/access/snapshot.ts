import { readdirSync } from 'node:fs';
import pg from 'pg';
import { afterAll } from 'vitest';
import type { TestServer } from '../support/testServer.js';

export const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

/** One line per table row, queued job and stored or temporary file. */
type Snapshot = string[];

function subtractLines(lines: Snapshot, excludedLines: Snapshot): string[] {
  const excluded = new Set(excludedLines);
  return lines.filter((line) => !excluded.has(line));
}

export function filterLinesByIds(lines: string[], ids: string[]): string[] {
  return lines.filter((line) => ids.some((id) => line.includes(id)));
}

/** The ids in `text` of rows that reference one of `ownerIds`. */
export function findOwnedRowIds(text: string, snapshot: Snapshot, ownerIds: string[]): string[] {
  const rowIds = filterLinesByIds(snapshot, ownerIds).map((line) => UUID_PATTERN.exec(line)[0]);
  return rowIds.filter((id) => text.includes(id));
}

/** Await it at the top of a test file, after `startTestServer`. */
export async function createChangeRecorder(server: TestServer) {
  const { databaseUrl, storageDirectory } = server.dependencies.config;
  const client = new pg.Client(databaseUrl);
  await client.connect();
  afterAll(() => client.end());

  const tables = await client.query(`select tablename from pg_tables where schemaname = 'public'`);
  const rowQuery = [...tables.rows.map((row) => row.tablename), 'graphile_worker._private_jobs']
    .map((table) => `select '${table} ' || stored_row::text as line from ${table} stored_row`)
    .join(' union all ');

  async function takeSnapshot(): Promise<Snapshot> {
    const { rows } = await client.query({ name: 'snapshot', text: rowQuery });
    const files = readdirSync(storageDirectory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => `file ${entry.name} in ${entry.parentPath}`);
    return [...rows.map((row) => row.line), ...files];
  }

  /** `changedLines` holds every line that `work` removed or added. */
  return async function recordChanges<Result>(work: () => Promise<Result>) {
    const before = await takeSnapshot();
    const result = await work();
    const after = await takeSnapshot();
    const changedLines = [...subtractLines(before, after), ...subtractLines(after, before)];
    return { result, snapshot: before, changedLines };
  };
}
