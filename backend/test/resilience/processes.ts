import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { createToneWav } from '../../dev/fixtures/audio.js';
import { startServerProcess } from '../../dev/serverProcess.js';
import { createApiClient, waitUntil, type TestServer } from '../support/testServer.js';

export const RECORDING = createToneWav(10);

/** Runs the production entry point on the test server's database until the test ends. */
export async function startProcess(server: TestServer, environment = {}) {
  const serverProcess = await startServerProcess(server.dependencies.config, environment);
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return { ...serverProcess, ...createApiClient(serverProcess.url, server.createToken) };
}

export function uploadRecording(client, { student, planItemId }, id = randomUUID()) {
  return client.upload(student, '/recitations', { file: RECORDING, fields: { id, planItemId } });
}

export function waitForAnalysis(client, { student }, recitationId) {
  return waitUntil(async () => {
    const { body, status } = await client.get(student, `/recitations/${recitationId}`);
    expect(status).toBe(200);
    expect(body.status).not.toBe('analyzing');
    return body;
  });
}

/** The paths of the school's stored files and of all temporary files. */
export function listFilePaths(server: TestServer, { institutionId }) {
  const { storageDirectory } = server.dependencies.config;
  return readdirSync(storageDirectory, { recursive: true })
    .filter((name) => ['tmp', institutionId].includes(path.dirname(name)))
    .map((name) => path.join(storageDirectory, name));
}

export function waitForBlockedQuery(server: TestServer) {
  const query = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  return waitUntil(async () => expect(await server.queryRows(query)).toHaveLength(1));
}

/** Excludes zombies: they have exited, and only wait for a parent to collect their status. */
export function listRunningProcesses(): { pid: number; parentPid: number }[] {
  const output = execFileSync('ps', ['-A', '-o', 'pid=,ppid=,state='], { encoding: 'utf8' });
  return Array.from(output.matchAll(/(\d+) +(\d+) +[^Z ]/g), ([, pid, parentPid]) => ({
    pid: Number(pid),
    parentPid: Number(parentPid),
  }));
}
