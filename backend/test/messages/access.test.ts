import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createConversation } from '../../dev/fixtures/messages.js';
import {
  insertClass,
  insertParent,
  insertStudent,
  insertTeacher,
} from '../../dev/fixtures/people.js';
import { closeUserAccount } from '../../src/services/admin/closeUserAccount.js';
import { collectEvents, startTestServer, waitUntil } from '../support/testServer.js';
import { createMessageRequests } from './messageRequests.js';

const server = await startTestServer();
const requests = createMessageRequests(server);
const { createSchoolWithThread, sendMessage, postAnnouncement, getThread, listItems } = requests;

/** Two families in 5/A, one in 6/A, and a second institution. */
async function createPopulation() {
  const school = await server.createSchool();
  const foreignSchool = await server.createSchool();
  const { admin, teacher, student, parent, classId } = school;
  return server.runIn(school, async (context) => {
    const otherClassId = await insertClass(context, { name: '6/A', grade: 6 });
    const classmate = await insertStudent(context, { classId });
    const otherStudent = await insertStudent(context, { classId: otherClassId });
    return {
      ...{ admin, teacher, student, parent, classmate, otherStudent },
      secondParent: await insertParent(context, { studentIds: [student.studentId] }),
      classmateParent: await insertParent(context, { studentIds: [classmate.studentId] }),
      otherTeacher: await insertTeacher(context, { classIds: [otherClassId] }),
      otherCoTeacher: await insertTeacher(context, { classIds: [otherClassId] }),
      foreignTeacher: foreignSchool.teacher,
      foreignStudent: foreignSchool.student,
      foreignParent: foreignSchool.parent,
    };
  });
}

describe('every pair of users', async () => {
  const people = await createPopulation();
  const names = Object.keys(people);
  const studentNames = names.filter((name) => people[name].role === 'student');
  /** Teacher, family member, student. */
  const allowedThreads = [
    ['teacher', 'student', 'student'],
    ['teacher', 'parent', 'student'],
    ['teacher', 'secondParent', 'student'],
    ['teacher', 'classmate', 'classmate'],
    ['teacher', 'classmateParent', 'classmate'],
    ['otherTeacher', 'otherStudent', 'otherStudent'],
    ['otherCoTeacher', 'otherStudent', 'otherStudent'],
    ['foreignTeacher', 'foreignStudent', 'foreignStudent'],
    ['foreignTeacher', 'foreignParent', 'foreignStudent'],
  ];
  const threadIds = await Promise.all(
    allowedThreads.map(([teacher, familyMember, student]) =>
      createConversation(server.dependencies, {
        teacher: people[teacher],
        familyMember: people[familyMember],
        studentId: people[student].studentId,
      }),
    ),
  );

  const toRecipient = (name, studentName) => ({
    userId: people[name].userId,
    studentId: people[studentName].studentId,
  });
  const listAllowedRecipients = (name) =>
    allowedThreads
      .filter((thread) => thread.slice(0, 2).includes(name))
      .map(([teacher, member, student]) =>
        toRecipient(name === teacher ? member : teacher, student),
      );
  const listOthersThreadIds = (name) =>
    threadIds.filter((_, index) => !allowedThreads[index].slice(0, 2).includes(name));

  it.each(names)('lets %s open threads with the allowed recipients only', async (name) => {
    const candidates = names.flatMap((recipientName) =>
      studentNames.map((studentName) => toRecipient(recipientName, studentName)),
    );

    const responses = await Promise.all(
      candidates.map((candidate) => server.post(people[name], '/threads', candidate)),
    );

    const accepted = candidates.filter((_, index) => ![403, 404].includes(responses[index].status));
    expect(new Set(accepted)).toEqual(new Set(listAllowedRecipients(name)));
  });

  it.each(names.filter((name) => name !== 'admin'))(
    'offers %s the allowed recipients only',
    async (name) => {
      const recipients = await listItems(people[name], '/message-recipients');

      const offered = recipients.map(({ userId, studentId }) => ({ userId, studentId }));
      expect(new Set(offered)).toEqual(new Set(listAllowedRecipients(name)));
    },
  );

  it.each(names)("refuses %s in other users' threads, over HTTP and socket", async (name) => {
    const person = people[name];
    const socket = await server.connectSocket(person);
    const errorCodes = new Set();

    for (const threadId of listOthersThreadIds(name)) {
      const payload = { threadId, clientId: randomUUID(), body: 'Merhaba', sequence: 1 };
      errorCodes
        .add((await sendMessage(person, threadId)).body.code)
        .add((await requests.markRead(person, threadId, 1)).body.code)
        .add((await getThread(person, threadId)).code)
        .add((await server.get(person, `/threads/${threadId}/messages`)).body.code)
        .add((await socket.emitWithAck('message:send', payload)).error?.code)
        .add((await socket.emitWithAck('thread:read', payload)).error?.code);
    }

    expect([...errorCodes]).toEqual([name === 'admin' ? 'forbidden' : 'notFound']);
  });

  it("delivers a message to no socket but its two members'", async () => {
    const sockets = await Promise.all(names.map((name) => server.connectSocket(people[name])));
    const eventLists = sockets.map((socket) => collectEvents(socket, 'message:new'));
    const listReceivers = () => names.filter((_, index) => eventLists[index].length > 0);

    await sendMessage(people.parent, threadIds[1]);

    await waitUntil(() => expect(listReceivers()).toContain('teacher'));
    await Promise.all(sockets.map(requests.flushEvents));
    expect(listReceivers()).toEqual(['teacher', 'parent']);
  });
});

describe('an unlinked parent', () => {
  it('receives nothing more on an open socket', async () => {
    const school = await createSchoolWithThread();
    const socket = await server.connectSocket(school.parent);
    const eventNames = [];
    socket.onAny((eventName) => eventNames.push(eventName));
    await requests.unlinkParent(school);
    await waitUntil(() => expect(eventNames).toEqual(['data:changed']));

    await sendMessage(school.teacher, school.threadId);
    await postAnnouncement(school.teacher, [school.classId]);
    await requests.markRead(school.teacher, school.threadId, 1);

    await requests.flushEvents(socket);
    expect(eventNames).toEqual(['data:changed', 'marker']);
  });

  it('cannot send on an open socket', async () => {
    const school = await createSchoolWithThread();
    const socket = await server.connectSocket(school.parent);
    await requests.unlinkParent(school);

    const payload = { threadId: school.threadId, clientId: randomUUID(), body: 'Merhaba' };
    const { error } = await socket.emitWithAck('message:send', payload);

    expect(error.code).toBe('notFound');
  });

  it('loses the threads and their unread count', async () => {
    const school = await createSchoolWithThread();
    await sendMessage(school.teacher, school.threadId);
    await postAnnouncement(school.teacher, [school.classId]);

    await requests.unlinkParent(school);

    expect(await listItems(school.parent, '/threads')).toEqual([]);
    expect((await requests.getUnreadCounts(school.parent)).messageCount).toBe(0);
  });

  it('leaves the teacher a thread that accepts no message', async () => {
    const school = await createSchoolWithThread();
    await requests.unlinkParent(school);

    const response = await sendMessage(school.teacher, school.threadId);

    expect(response.body.code).toBe('recipientUnavailable');
    expect((await getThread(school.teacher, school.threadId)).canSend).toBe(false);
  });
});

describe('a teacher removed from the class', () => {
  it('loses the thread, which stays read-only for the student', async () => {
    const { admin, teacher, student, classId, threadId } = await createSchoolWithThread('student');

    await server.patch(admin, `/admin/classes/${classId}`, { teacherIds: [] });

    expect((await getThread(teacher, threadId)).code).toBe('notFound');
    expect((await getThread(student, threadId)).canSend).toBe(false);
  });
});

describe('a deleted account', () => {
  it('leaves its messages without its name or its student', async () => {
    const school = await createSchoolWithThread('student');
    await sendMessage(school.student, school.threadId, 'Ödevimi bitirdim');

    await server.runIn(school, (context) => closeUserAccount(context, school.student.userId));

    expect(await getThread(school.teacher, school.threadId)).toMatchObject({
      counterpart: { displayName: null },
      studentName: null,
      canSend: false,
      lastMessage: { preview: 'Ödevimi bitirdim' },
    });
  });

  it('leaves no notification that names it', async () => {
    const school = await createSchoolWithThread();
    await sendMessage(school.parent, school.threadId);

    await server.runIn(school, (context) => closeUserAccount(context, school.parent.userId));

    expect(await listItems(school.teacher, '/notifications')).toEqual([]);
  });

  it('is the nameless author of its announcements', async () => {
    const school = await server.createSchool();
    const [{ threadId }] = (await postAnnouncement(school.teacher, [school.classId])).body.messages;

    await server.runIn(school, (context) => closeUserAccount(context, school.teacher.userId));

    const { authors } = await getThread(school.parent, threadId);
    expect(authors).toMatchObject([{ displayName: null }]);
  });
});
