import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertAdmin, insertTeacher, type Person } from '../../dev/fixtures/people.js';
import type { School } from '../../dev/fixtures/school.js';
import { PASSWORD_ATTEMPT_LIMIT } from '../../src/services/sessions/passwords.js';
import { runConcurrently } from '../accounts/pinHelpers.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const NEW_PASSWORD = 'yeni şifrem 42';

const getProfile = async (person: Person) => (await server.get(person, '/me/profile')).body;

const setCategory = (person: Person, category: string, isEnabled: boolean) =>
  server.patch(person, '/me/notification-settings', { category, isEnabled });

const changePassword = (person: Person, fields = {}) =>
  server.put(person, '/me/password', {
    currentPassword: person.password,
    newPassword: NEW_PASSWORD,
    ...fields,
  });

const signIn = ({ institutionCode, username }: Person, password: string) =>
  server.post(null, '/auth/login', { institutionCode, username, password });

const createDeposit = ({ teacher, student }: School) =>
  server.post(teacher, '/deposits', {
    id: randomUUID(),
    studentIds: [student.studentId],
    virtue: 'kindness',
    points: 5,
  });

describe('profile', () => {
  it.each([
    ['student', { classNames: ['5/A'], childNames: [], isLastAdmin: false }],
    ['teacher', { classNames: ['5/A'], childNames: [], isLastAdmin: false }],
    ['parent', { classNames: [], childNames: ['Zeynep Demir'], isLastAdmin: false }],
    ['admin', { classNames: [], childNames: [], isLastAdmin: true }],
  ])('describes a %s', async (role, expected) => {
    const school = await server.createSchool();

    expect(await getProfile(school[role])).toMatchObject(expected);
  });

  it('does not report one of two admins as the last', async () => {
    const school = await server.createSchool();
    await server.runIn(school, insertAdmin);

    expect((await getProfile(school.admin)).isLastAdmin).toBe(false);
  });

  it("changes a parent's name", async () => {
    const { parent } = await server.createSchool();

    const { body } = await server.put(parent, '/me/display-name', { displayName: ' Ayşe Kaya ' });

    expect(body.displayName).toBe('Ayşe Kaya');
  });

  it("refuses to change a name that comes from the school's records", async () => {
    const { student } = await server.createSchool();

    const response = await server.put(student, '/me/display-name', { displayName: 'Müdür' });

    expect(response.status).toBe(403);
  });

  it('applies the saved language to notifications', async () => {
    const school = await server.createSchool();
    await server.put(school.student, '/me/language', { language: 'en' });

    await createDeposit(school);

    expect(server.pushGateway.listMessagesTo(school.student.userId)).toMatchObject([
      { title: 'Your piggy bank is growing' },
    ]);
  });
});

describe('notification settings', () => {
  it('sends a category only while it is enabled', async () => {
    const school = await server.createSchool();

    for (const isEnabled of [false, true]) {
      await setCategory(school.student, 'deposit', isEnabled);
      await createDeposit(school);
    }

    expect(server.pushGateway.listMessagesTo(school.student.userId)).toHaveLength(1);
  });

  it('keeps concurrent changes to two categories', async () => {
    const { teacher } = await server.createSchool();

    await Promise.all([
      setCategory(teacher, 'message', false),
      setCategory(teacher, 'radar', false),
    ]);

    expect((await getProfile(teacher)).notificationSettings).toEqual([
      { category: 'message', isEnabled: false },
      { category: 'announcement', isEnabled: true },
      { category: 'radar', isEnabled: false },
    ]);
  });

  it("lets a teacher turn off a colleague's announcements", async () => {
    const school = await server.createSchool();
    const classIds = [school.classId];
    const colleague = await server.runIn(school, (context) => insertTeacher(context, { classIds }));
    await setCategory(school.teacher, 'announcement', false);

    await server.post(colleague, '/announcements', {
      clientId: randomUUID(),
      body: 'Gezi',
      classIds,
    });

    expect(server.pushGateway.listMessagesTo(school.parent.userId)).toHaveLength(1);
    expect(server.pushGateway.listMessagesTo(school.teacher.userId)).toEqual([]);
  });

  it('refuses a category that the role does not receive', async () => {
    const { student } = await server.createSchool();

    expect((await setCategory(student, 'radar', false)).status).toBe(403);
  });
});

describe('changing the password', () => {
  it('replaces the old password', async () => {
    const { student } = await server.createSchool();

    await changePassword(student);

    expect((await signIn(student, student.password)).status).toBe(400);
    expect((await signIn(student, NEW_PASSWORD)).status).toBe(200);
  });

  it("ends every session but the caller's", async () => {
    const { student } = await server.createSchool();
    const { refreshToken } = (await signIn(student, student.password)).body;

    await changePassword(student);

    expect((await server.post(null, '/auth/refresh', { refreshToken })).status).toBe(401);
    expect((await server.get(student, '/me/profile')).status).toBe(200);
  });

  it('voids an outstanding reset PIN', async () => {
    const { teacher, student, institutionCode } = await server.createSchool();
    const { pin, username } = (await server.post(teacher, `/users/${student.userId}/reset-pins`))
      .body;

    await changePassword(student);

    const reset = { institutionCode, username, pin, password: 'başka bir şifre' };
    expect((await server.post(null, '/auth/reset-password', reset)).body.code).toBe(
      'wrongResetPin',
    );
  });

  it.each([
    ['wrongPassword', { currentPassword: 'incorrect' }],
    ['invalidRequest', { newPassword: '1234567' }],
  ])('changes nothing when refused with %s', async (code, fields) => {
    const { student } = await server.createSchool();

    expect((await changePassword(student, fields)).body.code).toBe(code);
    expect((await signIn(student, student.password)).status).toBe(200);
  });

  it('refuses even the correct password past the attempt limit', async () => {
    const { student } = await server.createSchool();
    await runConcurrently(PASSWORD_ATTEMPT_LIMIT.points, () =>
      changePassword(student, { currentPassword: 'incorrect' }),
    );

    expect((await changePassword(student)).body.code).toBe('rateLimited');
  });
});
