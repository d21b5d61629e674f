import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertClass } from '../../dev/fixtures/people.js';
import { createRecitation } from '../../dev/fixtures/recitations.js';
import { collectEvents, startTestServer, waitUntil } from '../support/testServer.js';

const server = await startTestServer();
let school;
let studentPath;
let recitationsPath;

beforeEach(async () => {
  school = await server.createSchool();
  studentPath = `/admin/students/${school.student.studentId}`;
  recitationsPath = `/recitations?studentId=${school.student.studentId}`;
});

const createClass = (name) =>
  server.runIn(school, (context) => insertClass(context, { name, grade: parseInt(name) }));
const updateStudent = (changes) => server.patch(school.admin, studentPath, changes);
const signInStudent = () => server.post(null, '/auth/login', school.student);

function createStudent(displayName, fields = {}) {
  return server.post(school.admin, '/admin/students', {
    id: randomUUID(),
    displayName,
    studentNumber: null,
    classId: school.classId,
    ...fields,
  });
}

async function listNames(query = '') {
  const { body } = await server.get(school.admin, `/admin/students?${query}`);
  return body.items.map(({ displayName }) => displayName);
}

describe('listing', () => {
  beforeEach(async () => {
    for (const name of ['İrem IŞIK', 'Çağrı Er', 'Işıl Ak', 'Cem Er']) await createStudent(name);
  });

  it('pages in Turkish order', async () => {
    expect([await listNames('limit=3'), await listNames('limit=3&cursor=3')]).toEqual([
      ['Cem Er', 'Çağrı Er', 'Işıl Ak'],
      ['İrem IŞIK', 'Zeynep Demir'],
    ]);
  });

  it('finds IŞIK by "isik"', async () => {
    expect(await listNames('search=isik')).toEqual(['İrem IŞIK']);
  });

  it('finds a student by number', async () => {
    expect(await listNames('search=101')).toEqual(['Zeynep Demir']);
  });

  it.each([
    ['a part of a word', 'agri', ['Çağrı Er']],
    ['a text across two words', 'em er', ['Cem Er']],
    ['a text too short for the trigram index', 'er', ['Cem Er', 'Çağrı Er']],
    ['% as plain text', 'c%r', []],
    ['_ as plain text', 'c_m', []],
    ['a backslash as plain text', 'cem\\', []],
  ])('searches for %s', async (_description, search, expectedNames) => {
    expect(await listNames(`search=${encodeURIComponent(search)}`)).toEqual(expectedNames);
  });

  it('pages search results in Turkish order', async () => {
    expect([
      await listNames('search=isi&limit=1'),
      await listNames('search=isi&limit=1&cursor=1'),
    ]).toEqual([['Işıl Ak'], ['İrem IŞIK']]);
  });

  it('searches active and inactive students separately', async () => {
    await updateStudent({ isActive: false });

    expect([
      await listNames('search=demir'),
      await listNames('search=demir&status=inactive'),
    ]).toEqual([[], ['Zeynep Demir']]);
  });

  it('filters by class', async () => {
    const classId = await createClass('6/A');
    await createStudent('Ali Kaya', { classId });

    expect(await listNames(`classId=${classId}`)).toEqual(['Ali Kaya']);
  });
});

describe('editing', () => {
  it('adds one student for a retried request', async () => {
    const { id } = (await createStudent('Ali Kaya', { studentNumber: '7' })).body;

    await createStudent('Ali Kaya', { id, studentNumber: '7' });

    expect(await listNames()).toEqual(['Ali Kaya', 'Zeynep Demir']);
  });

  it('refuses a number in use at the same school level, and stores nothing', async () => {
    const { body } = await createStudent('Ali Kaya', {
      studentNumber: '101',
      classId: await createClass('8/A'),
    });

    expect(body).toMatchObject({
      code: 'studentNumberTaken',
      details: { displayName: 'Zeynep Demir' },
    });
    expect(await listNames()).toEqual(['Zeynep Demir']);
  });

  it('accepts a number in use at another school level', async () => {
    const response = await createStudent('Ali Kaya', {
      studentNumber: '101',
      classId: await createClass('9/A'),
    });

    expect(response.status).toBe(200);
  });

  it("renames the student's account too", async () => {
    await updateStudent({ displayName: 'Zeynep Nur Demir' });

    expect((await signInStudent()).body.user.displayName).toBe('Zeynep Nur Demir');
  });

  it("moves a student out of the former teacher's sight, with their recitations", async () => {
    await createRecitation(server, school);

    await updateStudent({ classId: await createClass('5/B') });

    expect((await server.get(school.teacher, recitationsPath)).status).toBe(404);
    expect((await server.get(school.parent, recitationsPath)).body.items).toHaveLength(1);
  });

  it("refuses a move to another institution's class", async () => {
    const { classId } = await server.createSchool();

    expect((await updateStudent({ classId })).status).toBe(404);
  });
});

describe('deactivating', () => {
  it("disconnects the student's socket and prevents sign-in", async () => {
    const socket = await server.connectSocket(school.student);

    await updateStudent({ isActive: false });

    await waitUntil(() => expect(socket.connected).toBe(false));
    expect((await signInStudent()).ok).toBe(false);
  });

  it('moves the student to the inactive list', async () => {
    await updateStudent({ isActive: false });

    expect([await listNames(), await listNames('status=inactive')]).toEqual([[], ['Zeynep Demir']]);
  });

  it('can be undone with account and progress intact', async () => {
    await createRecitation(server, school);
    await updateStudent({ isActive: false });

    await updateStudent({ isActive: true });

    expect((await signInStudent()).status).toBe(200);
    expect((await server.get(school.parent, recitationsPath)).body.items).toHaveLength(1);
  });
});

describe('unlinking a parent', () => {
  const unlinkParent = () =>
    server.delete(school.admin, `${studentPath}/parents/${school.parent.userId}`);

  it('ends their access at once', async () => {
    await unlinkParent();

    expect((await server.get(school.parent, recitationsPath)).status).toBe(404);
  });

  it('emits data:changed to them', async () => {
    const events = collectEvents(await server.connectSocket(school.parent), 'data:changed');

    await unlinkParent();

    await waitUntil(() => expect(events).toHaveLength(1));
  });
});

it('shows an admin roster data only', async () => {
  const { student, parent } = school;

  expect((await server.get(school.admin, studentPath)).body).toEqual({
    id: student.studentId,
    displayName: 'Zeynep Demir',
    studentNumber: '101',
    classId: school.classId,
    className: '5/A',
    isActive: true,
    userId: student.userId,
    username: student.username,
    k12ExternalId: null,
    parents: [{ id: parent.userId, displayName: 'Ayşe Demir', username: parent.username }],
  });
});
