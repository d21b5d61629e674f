import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createConversation } from '../../dev/fixtures/messages.js';
import { insertStudent } from '../../dev/fixtures/people.js';
import { collectEvents, startTestServer, waitUntil } from '../support/testServer.js';
import { createMessageRequests } from './messageRequests.js';

const server = await startTestServer();
const {
  createSchoolWithThread,
  sendMessage,
  postAnnouncement,
  markRead,
  getThread,
  listItems,
  getUnreadCounts,
} = createMessageRequests(server);

function sendConcurrently(sender, threadIds, messageCount) {
  return Promise.all(
    Array.from({ length: messageCount }, (_, index) =>
      sendMessage(sender, threadIds[index % threadIds.length]),
    ),
  );
}

async function createStudentThread(school, displayName, messages = []) {
  const { teacher, classId } = school;
  const student = await server.runIn(school, (context) =>
    insertStudent(context, { classId, displayName }),
  );
  const options = { teacher, familyMember: student, studentId: student.studentId, messages };
  return createConversation(server.dependencies, options);
}

describe('sending', () => {
  it('delivers the acknowledged message to the recipient', async () => {
    const { teacher, parent, threadId } = await createSchoolWithThread();
    const events = collectEvents(await server.connectSocket(teacher), 'message:new');
    const socket = await server.connectSocket(parent);

    const payload = { threadId, clientId: randomUUID(), body: 'Merhaba' };
    const { result } = await socket.emitWithAck('message:send', payload);

    expect(result).toMatchObject({ ...payload, sequence: 1, senderId: parent.userId });
    await waitUntil(() => expect(events).toEqual([result]));
  });

  it('opens the same thread from either side', async () => {
    const { teacher, parent, student, threadId } = await createSchoolWithThread();

    const recipient = { userId: teacher.userId, studentId: student.studentId };
    const response = await server.post(parent, '/threads', recipient);

    expect(response.body).toEqual({ threadId });
  });

  it('stores concurrent retries of one clientId once', async () => {
    const { teacher, parent, threadId } = await createSchoolWithThread();
    const clientId = randomUUID();

    const responses = await Promise.all(
      [1, 2, 3].map(() => sendMessage(parent, threadId, 'Merhaba', clientId)),
    );

    expect(responses.map(({ body }) => body.sequence)).toEqual([1, 1, 1]);
    expect(server.pushGateway.listMessagesTo(teacher.userId)).toHaveLength(1);
  });

  it('refuses a clientId that the sender has used in another thread', async () => {
    const school = await createSchoolWithThread();
    const otherThreadId = await createStudentThread(school, 'Ali');
    const { clientId } = (await sendMessage(school.teacher, school.threadId)).body;

    const response = await sendMessage(school.teacher, otherThreadId, 'Merhaba', clientId);

    expect(response.body.code).toBe('idAlreadyUsed');
  });

  it('refuses a retry with another body', async () => {
    const { parent, threadId } = await createSchoolWithThread();
    const { clientId } = (await sendMessage(parent, threadId, 'Evet')).body;

    const response = await sendMessage(parent, threadId, 'Hayır', clientId);

    expect(response.body.code).toBe('idAlreadyUsed');
  });

  it('numbers concurrent messages of both members without gaps', async () => {
    const { teacher, parent, threadId } = await createSchoolWithThread();

    await Promise.all([teacher, parent].map((sender) => sendConcurrently(sender, [threadId], 4)));

    const messages = await listItems(parent, `/threads/${threadId}/messages`);
    expect(messages.map(({ sequence }) => sequence)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });
});

describe('limits', () => {
  it('accepts 4,000 characters', async () => {
    const { parent, threadId } = await createSchoolWithThread();

    expect((await sendMessage(parent, threadId, 'ğ'.repeat(4000))).status).toBe(200);
  });

  it('refuses 4,001 characters and names the limit', async () => {
    const { parent, threadId } = await createSchoolWithThread();

    const response = await sendMessage(parent, threadId, 'ğ'.repeat(4001));

    expect(response.body).toMatchObject({ code: 'messageTooLong', details: { limit: 4000 } });
  });

  it.each([' \n', 'a\0b'])('refuses the body %j and uses up no sequence', async (body) => {
    const { parent, threadId } = await createSchoolWithThread();

    expect((await sendMessage(parent, threadId, body)).status).toBe(400);
    expect((await sendMessage(parent, threadId)).body.sequence).toBe(1);
  });

  it('accepts exactly 60 of 70 concurrent messages to several threads', async () => {
    const school = await server.createSchool();
    const threadIds = await Promise.all(
      ['Ali', 'Can', 'Ece', 'Efe', 'Nur'].map((name) => createStudentThread(school, name)),
    );

    const responses = await sendConcurrently(school.teacher, threadIds, 70);

    const refusals = responses.filter(({ status }) => status !== 200).map(({ body }) => body);
    const expectedRefusal = { code: 'rateLimited', details: { maxMessagesPerMinute: 60 } };
    expect(refusals).toMatchObject(Array(10).fill(expectedRefusal));
  });

  describe('at the rate limit', async () => {
    const { teacher, classId, threadId } = await createSchoolWithThread();
    const [firstResponse] = await sendConcurrently(teacher, [threadId], 60);
    const { clientId, createdAt } = firstResponse.body;

    it('refuses an announcement', async () => {
      server.clock.setTime(createdAt);

      expect((await postAnnouncement(teacher, [classId])).status).toBe(429);
    });

    it('still acknowledges a retry', async () => {
      server.clock.setTime(createdAt);

      expect((await sendMessage(teacher, threadId, 'Merhaba', clientId)).status).toBe(200);
    });

    it('accepts a message a minute later', async () => {
      server.clock.advanceBy(60_000);

      expect((await sendMessage(teacher, threadId)).status).toBe(200);
    });
  });
});

describe('history', async () => {
  const { parent, threadId } = await createSchoolWithThread();
  await sendConcurrently(parent, [threadId], 5);

  it.each([
    ['', [4, 5], true],
    ['before=4', [2, 3], true],
    ['before=2', [1], false],
    ['after=0', [1, 2], true],
    ['after=3', [4, 5], false],
    ['after=5', [], false],
    ['after=1&before=3', [2], false],
  ])('answers "limit=2&%s" with sequences %j', async (query, sequences, hasMore) => {
    const { body } = await server.get(parent, `/threads/${threadId}/messages?limit=2&${query}`);

    expect(body).toMatchObject({ items: sequences.map((sequence) => ({ sequence })), hasMore });
  });
});

describe('read positions', () => {
  it("count the counterpart's later messages as unread", async () => {
    const { teacher, parent, threadId } = await createSchoolWithThread();
    await sendConcurrently(parent, [threadId], 3);
    await sendMessage(teacher, threadId);

    await markRead(teacher, threadId, 1);

    expect((await getUnreadCounts(teacher)).messageCount).toBe(2);
  });

  it('reach the sender as thread:read', async () => {
    const { teacher, parent, threadId } = await createSchoolWithThread();
    const receipts = collectEvents(await server.connectSocket(parent), 'thread:read');
    const socket = await server.connectSocket(teacher);
    await sendMessage(parent, threadId);

    await socket.emitWithAck('thread:read', { threadId, sequence: 1 });

    const expectedReceipt = { threadId, userId: teacher.userId, sequence: 1 };
    await waitUntil(() => expect(receipts).toEqual([expectedReceipt]));
  });

  it('never decrease', async () => {
    const { teacher, parent, threadId } = await createSchoolWithThread();
    await sendConcurrently(parent, [threadId], 2);
    await markRead(teacher, threadId, 2);

    await markRead(teacher, threadId, 1);

    expect(await getThread(teacher, threadId)).toMatchObject({ readSequence: 2, unreadCount: 0 });
  });

  it('never exceed the last sequence', async () => {
    const { teacher, parent, threadId } = await createSchoolWithThread();
    await sendMessage(parent, threadId);

    await markRead(teacher, threadId, 99);

    expect((await getThread(parent, threadId)).counterpartReadSequence).toBe(1);
  });
});

describe("a teacher's lists", async () => {
  const school = await createSchoolWithThread();
  const { teacher, parent, classId, threadId } = school;
  await createStudentThread(school, 'Çağla Öztürk');
  await createStudentThread(school, 'İREM IŞIK', [
    { sender: 'teacher', body: 'Aferin', minutesAgo: 5 },
  ]);
  await postAnnouncement(teacher, [classId]);
  await sendMessage(parent, threadId);

  const getTitle = (thread) => thread.counterpart?.displayName ?? thread.className;

  it.each([
    ['', ['Ayşe Demir', '5/A', 'İREM IŞIK']],
    ['filter=unread', ['Ayşe Demir']],
    ['filter=announcements', ['5/A']],
    ['search=isik', ['İREM IŞIK']],
    ['search=zeynep', ['Ayşe Demir']],
  ])('answer "/threads?%s" with %j', async (query, expectedTitles) => {
    const threads = await listItems(teacher, `/threads?${query}`);

    expect(threads.map(getTitle)).toEqual(expectedTitles);
  });

  it('continue the threads from a cursor', async () => {
    const { nextCursor } = (await server.get(teacher, '/threads?limit=2')).body;

    const threads = await listItems(teacher, `/threads?cursor=${nextCursor}`);

    expect(threads.map(getTitle)).toEqual(['İREM IŞIK']);
  });

  it("name the child in a parent's thread", async () => {
    const [thread] = await listItems(teacher, '/threads');

    expect(thread).toMatchObject({ studentName: 'Zeynep Demir', className: '5/A' });
  });

  it.each([
    ['', ['Çağla Öztürk', 'İREM IŞIK', 'Zeynep Demir', 'Ayşe Demir']],
    ['zeynep', ['Zeynep Demir', 'Ayşe Demir']],
    ['ayse', ['Ayşe Demir']],
  ])('answer the recipient search "%s" with %j', async (search, expectedNames) => {
    const recipients = await listItems(teacher, `/message-recipients?search=${search}`);

    expect(recipients.map(({ displayName }) => displayName)).toEqual(expectedNames);
  });
});
