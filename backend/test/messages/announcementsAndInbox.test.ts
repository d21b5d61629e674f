import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  insertClass,
  insertParent,
  insertStudent,
  insertTeacher,
} from '../../dev/fixtures/people.js';
import { collectEvents, startTestServer, waitUntil } from '../support/testServer.js';
import { createMessageRequests } from './messageRequests.js';

const server = await startTestServer();
const {
  createSchoolWithThread,
  sendMessage,
  postAnnouncement,
  markRead,
  listItems,
  getUnreadCounts,
  flushEvents,
} = createMessageRequests(server);

async function createSchoolWithAnnouncement() {
  const school = await server.createSchool();
  const [{ threadId }] = (await postAnnouncement(school.teacher, [school.classId])).body.messages;
  return { ...school, threadId };
}

/** Adds class 6/A with one student, and a teacher of both classes. */
function addSecondClass(school) {
  return server.runIn(school, async (context) => {
    const classId = await insertClass(context, { name: '6/A', grade: 6 });
    const classIds = [school.classId, classId];
    return {
      classIds,
      student: await insertStudent(context, { classId }),
      teacher: await insertTeacher(context, { classIds }),
    };
  });
}

describe('an announcement', () => {
  it('reaches the students, parents and other teachers of each class', async () => {
    const school = await server.createSchool();
    const { classIds, teacher, student } = await addSecondClass(school);
    const recipients = [school.student, school.parent, school.teacher, student];
    const sockets = await Promise.all(recipients.map(server.connectSocket));
    const eventLists = sockets.map((socket) => collectEvents(socket, 'announcement:new'));

    await postAnnouncement(teacher, classIds, 'Yarın gezi var');

    const expectedLists = recipients.map(() => [{ body: 'Yarın gezi var' }]);
    await waitUntil(() => expect(eventLists).toMatchObject(expectedLists));
  });

  it('goes to no class if the author does not teach one of them', async () => {
    const school = await server.createSchool();
    const { classIds } = await addSecondClass(school);

    const response = await postAnnouncement(school.teacher, classIds);

    expect(response.status).toBe(404);
    expect(await listItems(school.student, '/threads')).toEqual([]);
  });

  it('is stored once when retried', async () => {
    const { teacher, parent, classId } = await server.createSchool();
    const clientId = randomUUID();

    await Promise.all([1, 2].map(() => postAnnouncement(teacher, [classId], 'Tatil', clientId)));

    expect(await getUnreadCounts(parent)).toEqual({ messageCount: 1, notificationCount: 1 });
  });

  it('counts once for a parent of twins', async () => {
    const school = await server.createSchool();
    const parent = await server.runIn(school, async (context) => {
      const twin = await insertStudent(context, { classId: school.classId });
      return insertParent(context, { studentIds: [school.student.studentId, twin.studentId] });
    });

    await postAnnouncement(school.teacher, [school.classId]);

    expect(await getUnreadCounts(parent)).toEqual({ messageCount: 1, notificationCount: 1 });
  });

  it('is readable but not unread for a student who joins later', async () => {
    const school = await createSchoolWithAnnouncement();

    const student = await server.runIn(school, (context) =>
      insertStudent(context, { classId: school.classId }),
    );

    expect(await listItems(student, '/threads')).toMatchObject([{ kind: 'group', unreadCount: 0 }]);
  });

  it.each(['student', 'parent'])('accepts no reply from a %s', async (role) => {
    const school = await createSchoolWithAnnouncement();
    const socket = await server.connectSocket(school[role]);
    const payload = { threadId: school.threadId, clientId: randomUUID(), body: 'Tamam' };

    const response = await sendMessage(school[role], school.threadId);
    const { error } = await socket.emitWithAck('message:send', payload);

    expect([response.body.code, error.code]).toEqual(['threadReadOnly', 'threadReadOnly']);
  });

  it('is hidden from another class', async () => {
    const school = await createSchoolWithAnnouncement();
    const { student } = await addSecondClass(school);

    expect((await server.get(student, `/threads/${school.threadId}/messages`)).status).toBe(404);
  });

  it('shows the teacher who has read it', async () => {
    const { teacher, parent, threadId } = await createSchoolWithAnnouncement();

    await markRead(parent, threadId, 1);

    expect(await listItems(teacher, `/threads/${threadId}/readers`)).toMatchObject([
      { displayName: 'Ayşe Demir', studentNames: ['Zeynep Demir'], readSequence: 1 },
      { displayName: 'Zeynep Demir', readSequence: 0 },
    ]);
  });

  it("sends a parent's receipt to the teacher and not to a student", async () => {
    const { teacher, student, parent, threadId } = await createSchoolWithAnnouncement();
    const teacherReceipts = collectEvents(await server.connectSocket(teacher), 'thread:read');
    const studentSocket = await server.connectSocket(student);
    const studentReceipts = collectEvents(studentSocket, 'thread:read');

    await markRead(parent, threadId, 1);

    await waitUntil(() => expect(teacherReceipts).toHaveLength(1));
    await flushEvents(studentSocket);
    expect(studentReceipts).toEqual([]);
  });
});

describe('notifications of messages and announcements', () => {
  it('share one inbox row per direct thread', async () => {
    const { teacher, parent, threadId } = await createSchoolWithThread();

    await sendMessage(parent, threadId);
    await sendMessage(parent, threadId);

    expect(await listItems(teacher, '/notifications')).toMatchObject([
      { title: 'Ayşe Demir', body: '2 yeni mesaj gönderdi.', target: { type: 'thread', threadId } },
    ]);
  });

  it('never hold the body', async () => {
    const { teacher, parent, classId, threadId } = await createSchoolWithThread();

    await sendMessage(teacher, threadId, 'gizli');
    await postAnnouncement(teacher, [classId], 'gizli');

    const pushMessages = server.pushGateway.listMessagesTo(parent.userId);
    expect(pushMessages).toHaveLength(2);
    expect(JSON.stringify(pushMessages)).not.toContain('gizli');
  });

  it("follow the recipient's language and toggles", async () => {
    const { teacher, parent, classId, threadId } = await createSchoolWithThread();
    const statement = `update users set language = 'en', muted_categories = '{message}' where id = $1`;
    await server.queryRows(statement, [parent.userId]);

    await sendMessage(teacher, threadId);
    await postAnnouncement(teacher, [classId]);

    expect(await listItems(parent, '/notifications')).toMatchObject([
      { title: 'Announcement · 5/A' },
    ]);
  });

  it('become read with their thread only', async () => {
    const { teacher, parent, classId, threadId } = await createSchoolWithThread();
    await sendMessage(teacher, threadId);
    await postAnnouncement(teacher, [classId]);

    await markRead(parent, threadId, 1);

    expect((await getUnreadCounts(parent)).notificationCount).toBe(1);
  });

  it('become unread again with the next message', async () => {
    const { teacher, parent, threadId } = await createSchoolWithThread();
    await sendMessage(teacher, threadId);
    await markRead(parent, threadId, 1);

    await sendMessage(teacher, threadId);

    expect(await listItems(parent, '/notifications')).toMatchObject([{ readAt: null }]);
  });
});

describe('the inbox', () => {
  it('pages from the newest notification to the oldest', async () => {
    const { teacher, parent, classId, threadId } = await createSchoolWithThread();
    await sendMessage(teacher, threadId);
    await postAnnouncement(teacher, [classId]);

    const { items, nextCursor } = (await server.get(parent, '/notifications?limit=1')).body;
    const nextItems = await listItems(parent, `/notifications?cursor=${nextCursor}`);

    expect([items, nextItems]).toMatchObject([
      [{ category: 'announcement' }],
      [{ category: 'message' }],
    ]);
  });

  it('marks one notification as read', async () => {
    const { teacher, parent, classId } = await createSchoolWithAnnouncement();
    await postAnnouncement(teacher, [classId]);
    const [{ id }] = await listItems(parent, '/notifications');

    await server.put(parent, `/notifications/${id}/read`);

    expect((await getUnreadCounts(parent)).notificationCount).toBe(1);
  });

  it("refuses to mark another user's notification", async () => {
    const { student, parent } = await createSchoolWithAnnouncement();
    const [{ id }] = await listItems(parent, '/notifications');

    expect((await server.put(student, `/notifications/${id}/read`)).status).toBe(404);
  });

  it("marks all of the caller's notifications and nobody else's", async () => {
    const { student, parent } = await createSchoolWithAnnouncement();

    await server.put(parent, '/notifications/read');

    expect((await getUnreadCounts(parent)).notificationCount).toBe(0);
    expect((await getUnreadCounts(student)).notificationCount).toBe(1);
  });
});

it("stores a registered device's token with its session", async () => {
  const { admin } = await server.createSchool();

  await server.put(admin, '/notifications/device', { token: 'device-1' });

  const query = 'select device_token from sessions where id = $1';
  expect(await server.queryRows(query, [admin.sessionId])).toEqual([{ device_token: 'device-1' }]);
});
