import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createConversation } from '../../dev/fixtures/messages.js';
import { insertStudent, insertTeacher } from '../../dev/fixtures/people.js';
import { fixClockAt } from '../../dev/fixtures/timeTravel.js';
import { signAccessToken } from '../../src/services/sessions/accessTokens.js';
import { collectEvents, startTestServer, waitUntil } from '../support/testServer.js';
import { ChatClient } from './ChatClient.js';
import { startProcess } from './processes.js';

const server = await startTestServer({ config: { processRole: 'api' } });

const SENDER_COUNT = 20;
const BODIES = Array.from({ length: 50 }, (_, index) => `Mesaj ${index + 1}`);
const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const REMAINING_LIFETIME_MS = 5000;
const TEST_TIMEOUT_MS = 240_000;

const startApiProcess = (port = 0) =>
  startProcess(server, { PROCESS_ROLE: 'api', PORT: String(port) });

function createExpiringToken(person) {
  const issuedAt = new Date(Date.now() - ACCESS_TOKEN_LIFETIME_MS + REMAINING_LIFETIME_MS);
  return signAccessToken(fixClockAt(server.dependencies, issuedAt), person);
}

async function createThread(school) {
  const { classId } = school;
  const { student, teacher } = await server.runIn(school, async (context) => ({
    student: await insertStudent(context, { classId }),
    teacher: await insertTeacher(context, { classIds: [classId] }),
  }));
  const options = { teacher, familyMember: student, studentId: student.studentId };
  return { student, teacher, threadId: await createConversation(server.dependencies, options) };
}

/** Half of the senders use each process, and each recipient uses the other one. */
async function connectClientPairs(processes) {
  const school = await server.createSchool();
  const threads = await Promise.all(
    Array.from({ length: SENDER_COUNT }, () => createThread(school)),
  );
  return threads.map(({ student, teacher, threadId }, index) => ({
    threadId,
    sender: new ChatClient(processes[index % 2].url, student, threadId, createExpiringToken),
    recipient: new ChatClient(
      processes[1 - (index % 2)].url,
      teacher,
      threadId,
      createExpiringToken,
    ),
  }));
}

it(
  'delivers 1,000 messages once and in order across two processes, a restart and a token expiry',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const processes = await Promise.all([startApiProcess(), startApiProcess()]);
    const pairs = await connectClientPairs(processes);
    let sentCount = 0;

    async function sendMessages(sender, bodies) {
      for (const body of bodies) {
        await sender.sendMessage(body);
        sentCount += 1;
        if (sentCount === 300) {
          await processes[0].stop('SIGKILL');
          await startApiProcess(processes[0].port);
        }
      }
    }
    await Promise.all(
      pairs.map(async ({ sender, recipient }) => {
        await sendMessages(sender, BODIES.slice(0, 40));
        await waitUntil(() => expect([sender.expiryCount, recipient.expiryCount]).not.toContain(0));
        await sendMessages(sender, BODIES.slice(40));
      }),
    );

    for (const { recipient } of pairs) {
      await waitUntil(() => expect(recipient.receivedBodies).toEqual(BODIES));
    }
    const query = 'select count(*)::int from messages where thread_id = any($1)';
    const threadIds = pairs.map(({ threadId }) => threadId);
    expect(await server.queryRows(query, [threadIds])).toEqual([{ count: 1000 }]);
  },
);

it("delivers a message larger than PostgreSQL's NOTIFY limit to another process", async () => {
  const { student, teacher, threadId } = await createThread(await server.createSchool());
  const events = collectEvents(await server.connectSocket(teacher), 'message:new');
  const otherProcess = await startApiProcess();
  const content = { clientId: randomUUID(), body: 'ğ'.repeat(4000) };

  const { body: message } = await otherProcess.post(
    student,
    `/threads/${threadId}/messages`,
    content,
  );

  await waitUntil(() => expect(events).toEqual([message]));
});
