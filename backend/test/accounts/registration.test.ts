import { describe, expect, it } from 'vitest';
import { insertPin, insertUnregisteredStudents } from '../../dev/fixtures/pins.js';
import { startTestServer } from '../support/testServer.js';
import { countOutcomes, createPinHelpers, getWrongPin, runConcurrently } from './pinHelpers.js';

const server = await startTestServer();
const { checkPin, register, createStudentSlip, createStaffSlip, listStudentPins } =
  createPinHelpers(server);

describe('POST /auth/register', () => {
  it('binds a student to their roster row and its name', async () => {
    const slip = await createStudentSlip(await server.createSchool());

    const response = await register(slip, { displayName: 'Batman' });

    expect(response.body.user).toMatchObject({
      role: 'student',
      studentId: slip.studentId,
      displayName: 'İrem Işık',
    });
  });

  it('marks the PIN as used', async () => {
    const school = await server.createSchool();
    const slip = await createStudentSlip(school);

    await register(slip);

    expect(await listStudentPins(school, slip.studentId)).toMatchObject([{ state: 'used' }]);
  });

  it('stores the credentials and the language', async () => {
    const slip = await createStudentSlip(await server.createSchool());
    const credentials = { username: 'İrem', password: 'gizli şifre' };
    await register(slip, { ...credentials, language: 'en' });

    const response = await server.post(null, '/auth/login', { ...slip, ...credentials });

    expect(response.body.user).toMatchObject({ username: 'İrem', language: 'en' });
  });

  it("gives a parent access to the PIN's child", async () => {
    const school = await server.createSchool();
    const slip = await createStudentSlip(school, { type: 'parent' });

    const { body } = await register(slip, { displayName: 'Hatice Işık' });

    const links = await server.queryRows(
      'select student_id from parent_links where parent_user_id = $1',
      [body.user.id],
    );
    expect(links).toEqual([{ student_id: slip.studentId }]);
  });

  it('requires a name of a parent', async () => {
    const slip = await createStudentSlip(await server.createSchool(), { type: 'parent' });

    expect((await register(slip)).body.code).toBe('displayNameRequired');
  });

  it.each(['teacher', 'admin'] as const)('registers the %s that an admin added', async (role) => {
    const slip = await createStaffSlip(await server.createSchool(), role);

    expect((await register(slip)).body.user).toMatchObject({ id: slip.userId, role });
  });

  it.each(['teacher', 'admin'] as const)('notifies admins of a used %s PIN', async (role) => {
    const school = await server.createSchool();

    await register(await createStaffSlip(school, role));

    expect(server.pushGateway.listMessagesTo(school.admin.userId)).toMatchObject([
      { category: 'security', body: 'Fatma Şahin adına bir hesap açıldı.' },
    ]);
  });

  it('accepts a PIN on its 14th day', async () => {
    const slip = await createStudentSlip(await server.createSchool(), { ageDays: 13.9 });

    expect((await register(slip)).status).toBe(200);
  });

  it('answers "PIN expired" after 14 days', async () => {
    const slip = await createStudentSlip(await server.createSchool(), { ageDays: 14 });

    expect((await register(slip)).body.message).toBe('PIN expired');
  });

  it('answers "PIN used" to a second person', async () => {
    const slip = await createStudentSlip(await server.createSchool());
    await register(slip);

    expect((await register(slip)).body.message).toBe('PIN used');
  });

  it('answers "wrong PIN" to the PIN of another institution', async () => {
    const slip = await createStudentSlip(await server.createSchool());
    const { institutionCode } = await server.createSchool();

    expect((await register({ ...slip, institutionCode })).body.message).toBe('wrong PIN');
  });

  it('refuses the PIN of a deactivated student', async () => {
    const slip = await createStudentSlip(await server.createSchool());
    await server.queryRows('update students set is_active = false where id = $1', [slip.studentId]);

    expect((await register(slip)).body.code).toBe('wrongPin');
  });

  it('treats case and Turkish letter variants of a username as taken', async () => {
    const school = await server.createSchool();
    await register(await createStudentSlip(school), { username: 'İrem' });

    const response = await register(await createStudentSlip(school), { username: 'IREM' });

    expect(response.body.code).toBe('usernameTaken');
  });

  it('keeps the PIN valid after a taken username', async () => {
    const school = await server.createSchool();
    const slip = await createStudentSlip(school);
    await register(slip, { username: school.teacher.username });

    expect((await register(slip)).status).toBe(200);
  });

  it('keeps the PIN valid after a password of 7 characters', async () => {
    const slip = await createStudentSlip(await server.createSchool());
    await register(slip, { password: '1234567' });

    expect((await register(slip)).status).toBe(200);
  });

  it('creates one account when several people race for a PIN', async () => {
    const slip = await createStudentSlip(await server.createSchool(), { type: 'parent' });

    const responses = await runConcurrently(6, () => register(slip, { displayName: 'Veli' }));

    expect(countOutcomes(responses)).toEqual({ ok: 1, pinUsed: 5 });
  });

  it('lets a whole class in at once, each child after a typo', async () => {
    const school = await server.createSchool();
    const { classId, institutionCode } = school;
    const displayNames = Array.from({ length: 30 }, (_, index) => `Öğrenci ${index}`);
    await server.runIn(school, (context) =>
      insertUnregisteredStudents(context, { classId, displayNames }),
    );
    const { body } = await server.post(school.admin, '/pins/batches', {
      scope: { type: 'class', classId },
      parentsPerStudent: 0,
    });

    const responses = await runConcurrently(30, async (index) => {
      const { pin } = body.slips[index];
      await checkPin({ institutionCode, pin: getWrongPin(pin) });
      return register({ institutionCode, pin });
    });

    expect(countOutcomes(responses)).toEqual({ ok: 30 });
  });
});

describe('a repeated registration', () => {
  it('signs in to the account whose reply was lost', async () => {
    const slip = await createStudentSlip(await server.createSchool());
    const first = await register(slip, { username: 'irem' });

    const retry = await register(slip, { username: 'irem' });

    expect(retry.body.user.id).toBe(first.body.user.id);
  });

  it('signs in while the first request is still running', async () => {
    const slip = await createStudentSlip(await server.createSchool());

    const responses = await runConcurrently(2, () => register(slip, { username: 'irem' }));

    expect(countOutcomes(responses)).toEqual({ ok: 2 });
  });

  it('is refused with another password', async () => {
    const slip = await createStudentSlip(await server.createSchool());
    await register(slip, { username: 'irem' });

    const retry = await register(slip, { username: 'irem', password: 'another password' });

    expect(retry.body.code).toBe('pinUsed');
  });

  it("is refused with another account's credentials", async () => {
    const school = await server.createSchool();
    const slip = await createStudentSlip(school);
    await register(slip);
    const { username, password } = school.parent;

    expect((await register(slip, { username, password })).body.code).toBe('pinUsed');
  });
});

describe('POST /me/children', () => {
  const addChild = (school, pin: string) =>
    server.post(school.parent, '/me/children', { pin, deviceId: 'phone' });

  it('gives the parent access to the second child', async () => {
    const school = await server.createSchool();
    const { pin, studentId } = await createStudentSlip(school, { type: 'parent' });

    await addChild(school, pin);

    expect((await server.get(school.parent, `/plan?studentId=${studentId}`)).status).toBe(200);
  });

  it('repeats its answer to a retry', async () => {
    const school = await server.createSchool();
    const { pin, studentId } = await createStudentSlip(school, { type: 'parent' });
    await addChild(school, pin);

    expect((await addChild(school, pin)).body).toEqual({ studentId, displayName: 'İrem Işık' });
  });

  it('does not restore a link that an admin removed', async () => {
    const school = await server.createSchool();
    const { pin, studentId } = await createStudentSlip(school, { type: 'parent' });
    await addChild(school, pin);
    await server.queryRows('delete from parent_links where student_id = $1', [studentId]);

    expect((await addChild(school, pin)).body.code).toBe('pinUsed');
  });

  it("refuses the child's own PIN", async () => {
    const school = await server.createSchool();
    const { pin } = await createStudentSlip(school);

    expect((await addChild(school, pin)).body.code).toBe('parentPinRequired');
  });

  it("leaves a linked child's PIN to the other parent", async () => {
    const school = await server.createSchool();
    const { studentId } = school.student;
    const pin = await server.runIn(school, (context) =>
      insertPin(context, { type: 'parent', studentId }),
    );

    expect((await addChild(school, pin)).body.code).toBe('childAlreadyLinked');
    expect(await listStudentPins(school, studentId)).toMatchObject([{ state: 'active' }]);
  });

  it('counts its failures toward the device lock', async () => {
    const school = await server.createSchool();
    const slip = await createStudentSlip(school, { type: 'parent' });

    await runConcurrently(5, () => addChild(school, getWrongPin(slip.pin)));

    expect((await checkPin(slip, { deviceId: 'phone' })).body.code).toBe('deviceLocked');
  });
});
