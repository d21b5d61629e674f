import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { devEnvironment } from '../../dev/environment.js';
import { readConfig } from '../../src/config.js';
import { lockStudents } from '../../src/services/access/studentAccess.js';
import { startTestServer, waitUntil } from '../support/testServer.js';
import { RECORDING, startProcess, uploadRecording, waitForBlockedQuery } from './processes.js';

const server = await startTestServer({ config: { processRole: 'api' } });
const runCommand = promisify(execFile);

describe('configuration', () => {
  it.each(['TOKEN_SECRET', 'PIN_SECRET', 'ENCRYPTION_SECRET', 'DATABASE_URL', 'STORAGE_DIRECTORY'])(
    'is refused without %s',
    (name) => {
      expect(() => readConfig({ ...devEnvironment, [name]: undefined })).toThrow(name);
    },
  );
});

describe('SIGTERM', () => {
  it('lets a request in progress finish', async () => {
    const school = await server.createSchool();
    const serverProcess = await startProcess(server, { PROCESS_ROLE: 'api' });

    const { upload } = await server.runIn(school, async (context) => {
      await lockStudents(context, [school.student.studentId]);
      const upload = uploadRecording(serverProcess, school);
      await waitForBlockedQuery(server);
      void serverProcess.stop('SIGTERM');
      await waitUntil(() => expect(serverProcess.get(null, '/health')).rejects.toThrow());
      return { upload };
    });

    expect((await upload).status).toBe(200);
  });
});

describe('the backup described in docs/deployment.md', () => {
  async function restoreBackupIntoNewServer() {
    const { databaseUrl, storageDirectory } = server.dependencies.config;
    const backupDirectory = await mkdtemp(path.join(tmpdir(), 'rahle-backup-'));
    const dumpPath = path.join(backupDirectory, 'rahle.dump');
    const restored = {
      DATABASE_URL: await createTemporaryDatabase(),
      STORAGE_DIRECTORY: path.join(backupDirectory, 'files'),
    };
    onTestFinished(async () => {
      await dropDatabase(restored.DATABASE_URL);
      await rm(backupDirectory, { recursive: true });
    });

    await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]);
    await cp(storageDirectory, restored.STORAGE_DIRECTORY, { recursive: true });
    await runCommand('pg_restore', [
      '--exit-on-error',
      `--dbname=${restored.DATABASE_URL}`,
      dumpPath,
    ]);
    return startProcess(server, restored);
  }

  it('restores into an empty database with its recordings playable', async () => {
    const school = await server.createSchool();
    const { id } = (await uploadRecording(server, school)).body;

    const restoredServer = await restoreBackupIntoNewServer();

    const audio = await restoredServer.download(school.parent, `/recitations/${id}/audio`);
    expect(audio.body.equals(RECORDING)).toBe(true);
  });
});
