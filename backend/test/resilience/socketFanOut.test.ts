import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createConversation } from '../../dev/fixtures/messages.js';
import { createSession } from '../../src/services/sessions/sessions.js';
import { collectEvents, connectSocket, startTestServer, waitUntil } from '../support/testServer.js';
import { startProcess, uploadRecording, waitForAnalysis } from './processes.js';

// Only the child processes run jobs.
const server = await startTestServer({ config: { processRole: 'api' } });

const CHILD_LISTENER = `pg_stat_activity
  where datname = current_database() and application_name = 'child'
    and state = 'idle' and query like 'LISTEN "socket.io%'`;

function waitForListener() {
  return waitUntil(async () =>
    expect(await server.queryRows(`select from ${CHILD_LISTENER}`)).toHaveLength(1),
  );
}

/** Ends the connection on which the child process receives other processes' socket events. */
async function dropListener() {
  await waitForListener();
  await server.queryRows(`select pg_terminate_backend(pid, 10000) from ${CHILD_LISTENER}`);
}

it('sends nothing to a session that was revoked while its process was not listening', async () => {
  const school = await server.createSchool();
  const { teacher, student } = school;
  const conversation = { teacher, familyMember: student, studentId: student.studentId };
  const threadId = await createConversation(server.dependencies, conversation);
  const validSession = await server.runIn(school, (context) =>
    createSession(context, student.userId),
  );
  const child = await startProcess(server, { PGAPPNAME: 'child', PROCESS_ROLE: 'api' });
  const revokedSocket = await child.connectSocket(student);
  const revokedEvents = collectEvents(revokedSocket, 'message:new');
  const validEvents = collectEvents(
    await connectSocket(child.url, validSession.accessToken),
    'message:new',
  );
  await dropListener();
  await server.post(null, '/auth/logout', { refreshToken: student.refreshToken });
  await waitForListener();

  const message = { clientId: randomUUID(), body: 'Selam' };
  await server.post(teacher, `/threads/${threadId}/messages`, message);

  await waitUntil(() => expect(validEvents).toHaveLength(1));
  // The reply or the disconnection follows any event that was sent to this socket.
  await revokedSocket
    .timeout(30_000)
    .emitWithAck('thread:read', {})
    .catch(() => null);
  expect(revokedEvents).toEqual([]);
});

it('keeps running jobs after the listening connection has dropped five times', async () => {
  const school = await server.createSchool();
  const child = await startProcess(server, { PGAPPNAME: 'child' });
  for (let dropCount = 0; dropCount < 5; dropCount++) await dropListener();
  await waitForListener();

  const { body } = await uploadRecording(child, school);

  expect((await waitForAnalysis(child, school, body.id)).failureReason).not.toBe('timeout');
});
