import { randomUUID } from 'node:crypto';
import { rmSync, utimesSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createConversation } from '../../dev/fixtures/messages.js';
import { lockStudents } from '../../src/services/access/studentAccess.js';
import { deleteOrphanFiles } from '../../src/services/files/storedFiles.js';
import { expireOverdueAnalyses } from '../../src/services/recitations/analyzeRecitation.js';
import { startTestServer, waitUntil } from '../support/testServer.js';
import {
  listFilePaths,
  listRunningProcesses,
  RECORDING,
  startProcess,
  uploadRecording,
  waitForAnalysis,
} from './processes.js';

// Only the child processes run jobs.
const server = await startTestServer({ config: { processRole: 'api' } });

/** Sends half of an upload, and calls `interrupt` once the server has begun to write the file. */
async function interruptUpload({ url, school, id }, interrupt) {
  const form = new FormData();
  form.set('id', id);
  form.set('planItemId', school.planItemId);
  form.set('file', new Blob([RECORDING]), 'recording.wav');
  const encodedForm = new Response(form);
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const fileCount = listFilePaths(server, school).length;

  const upload = request(`${url}/recitations`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${school.student.accessToken}`,
      'Content-Type': encodedForm.headers.get('Content-Type'),
      'Content-Length': body.length,
    },
  });
  const connectionReset = new Promise((resolve) => upload.on('error', resolve));
  upload.write(body.subarray(0, body.length / 2));
  await waitUntil(() => expect(listFilePaths(server, school)).toHaveLength(fileCount + 1));
  await Promise.all([interrupt(upload), connectionReset]);
}

async function killServerDuringUpload(school, id) {
  const { url, stop } = await startProcess(server, { PROCESS_ROLE: 'api' });
  await interruptUpload({ url, school, id }, () => stop('SIGKILL'));
}

async function listRecitationIds({ student }) {
  return (await server.get(student, '/recitations')).body.items.map((item) => item.id);
}

describe('a server killed during an upload', () => {
  it('stores the retried recording once', async () => {
    const school = await server.createSchool();
    const id = randomUUID();
    await killServerDuringUpload(school, id);

    await uploadRecording(server, school, id);

    expect(await listRecitationIds(school)).toEqual([id]);
  });

  it('leaves a partial file that the sweep deletes, while a stored recording stays', async () => {
    const school = await server.createSchool();
    const { body: stored } = await uploadRecording(server, school);
    await killServerDuringUpload(school, randomUUID());
    for (const filePath of listFilePaths(server, school)) utimesSync(filePath, 0, 0);

    await deleteOrphanFiles(server.dependencies, school.institutionId);

    expect(listFilePaths(server, school)).toEqual([expect.stringContaining(stored.audioFile.id)]);
  });
});

describe('an upload that the client aborts', () => {
  it('leaves no temporary file', async () => {
    const school = await server.createSchool();
    const filePathsBefore = listFilePaths(server, school);

    await interruptUpload({ url: server.url, school, id: randomUUID() }, (upload) =>
      upload.destroy(),
    );

    await waitUntil(() => expect(listFilePaths(server, school)).toEqual(filePathsBefore));
  });
});

describe('a worker killed during an analysis', () => {
  const isJobOfRecitation = `payload->'payload'->>'recitationId' = $1`;

  /** The student's lock keeps the worker from storing its result before it is killed. */
  function killWorkerDuringAnalysis(school, recitationId) {
    return server.runIn(school, async (context) => {
      await lockStudents(context, [school.student.studentId]);
      const worker = await startProcess(server, { PROCESS_ROLE: 'worker' });
      const query = `select from graphile_worker._private_jobs
                     where ${isJobOfRecitation} and locked_at is not null`;
      await waitUntil(async () =>
        expect(await server.queryRows(query, [recitationId])).toHaveLength(1),
      );
      await worker.stop('SIGKILL');
    });
  }

  it("leaves the recitation to the deadline job, which sends it to the teacher's queue", async () => {
    const school = await server.createSchool();
    const { id } = (await uploadRecording(server, school)).body;
    await killWorkerDuringAnalysis(school, id);

    await server.queryRows(
      `update graphile_worker._private_jobs set run_at = run_at - interval '60 seconds'
       where ${isJobOfRecitation}`,
      [id],
    );
    await startProcess(server, { PROCESS_ROLE: 'worker' });

    expect(await waitForAnalysis(server, school, id)).toMatchObject({
      failureReason: 'timeout',
      isPendingReview: true,
    });
  });

  it('leaves no analyzer process', async () => {
    const school = await server.createSchool();
    const worker = await startProcess(server, { PROCESS_ROLE: 'worker' });
    await waitForAnalysis(server, school, (await uploadRecording(server, school)).body.id);
    const childPids = listRunningProcesses()
      .filter(({ parentPid }) => parentPid === worker.pid)
      .map(({ pid }) => pid);
    await uploadRecording(server, school);

    await worker.stop('SIGKILL');

    expect(childPids).not.toEqual([]);
    await waitUntil(() =>
      expect(listRunningProcesses().filter(({ pid }) => childPids.includes(pid))).toEqual([]),
    );
  });

  it('is covered by the scheduled sweep when the deadline job is lost too', async () => {
    const school = await server.createSchool();
    const { id } = (await uploadRecording(server, school)).body;

    server.clock.advanceBy(61_000);
    await expireOverdueAnalyses(server.dependencies, school.institutionId);

    expect((await waitForAnalysis(server, school, id)).failureReason).toBe('timeout');
  });
});

describe('dropped database connections', () => {
  function dropConnections() {
    return server.queryRows(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'child'`);
  }

  /** Drops every connection while `send` runs, and retries as the phone's queues do. */
  async function sendAcrossOutage(send) {
    await Promise.all([send(), dropConnections()]);
    await waitUntil(async () => expect((await send()).status).toBe(200));
  }

  it('lose and duplicate no recording or grade, and analysis resumes', async () => {
    const school = await server.createSchool();
    const serverProcess = await startProcess(server, { PGAPPNAME: 'child' });
    const id = randomUUID();

    await sendAcrossOutage(() => uploadRecording(serverProcess, school, id));
    await waitForAnalysis(serverProcess, school, id);
    await sendAcrossOutage(() =>
      serverProcess.patch(school.teacher, `/recitations/${id}/grade`, { teacherGrade: 90 }),
    );

    const query = 'select points from students where id = $1';
    expect(await listRecitationIds(school)).toEqual([id]);
    expect(await server.queryRows(query, [school.student.studentId])).toEqual([{ points: 25 }]);
  });

  it('lose no acknowledged message and duplicate no retried one', async () => {
    const { teacher, student } = await server.createSchool();
    const conversation = { teacher, familyMember: student, studentId: student.studentId };
    const threadId = await createConversation(server.dependencies, conversation);
    const messagesPath = `/threads/${threadId}/messages`;
    const serverProcess = await startProcess(server, { PGAPPNAME: 'child', PROCESS_ROLE: 'api' });
    const socket = await serverProcess.connectSocket(student);
    const retriedMessage = { clientId: randomUUID(), body: 'retried' };

    await socket.emitWithAck('message:send', {
      threadId,
      clientId: randomUUID(),
      body: 'acknowledged',
    });
    await sendAcrossOutage(() => serverProcess.post(student, messagesPath, retriedMessage));

    const { items } = (await server.get(teacher, messagesPath)).body;
    expect(items.map((message) => message.body)).toEqual(['acknowledged', 'retried']);
  });
});

describe('a failed storage write', () => {
  it('answers with a retryable error and stores nothing', async () => {
    const school = await server.createSchool();
    const serverProcess = await startProcess(server, { PROCESS_ROLE: 'api' });
    const filePathsBefore = listFilePaths(server, school);
    // A file where the institution's directory belongs makes every write fail.
    const blockerPath = path.join(
      server.dependencies.config.storageDirectory,
      school.institutionId,
    );
    writeFileSync(blockerPath, '');

    const response = await uploadRecording(serverProcess, school);
    rmSync(blockerPath);

    expect(response.status).toBe(500);
    expect(await listRecitationIds(school)).toEqual([]);
    expect(listFilePaths(server, school)).toEqual(filePathsBefore);
  });
});
