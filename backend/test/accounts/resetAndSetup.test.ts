import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { devEnvironment } from '../../dev/environment.js';
import { insertTeacher } from '../../dev/fixtures/people.js';
import { createSetupCode } from '../../src/services/accounts/createInstitution.js';
import { issueOperatorResetPin } from '../../src/services/accounts/issueResetPin.js';
import { revokeUnusedPins } from '../../src/services/pins/revokePins.js';
import { MS_PER_DAY } from '../../src/utils/calendar.js';
import { startTestServer } from '../support/testServer.js';
import { countOutcomes, getWrongPin, runConcurrently } from './pinHelpers.js';

const server = await startTestServer();

const NEW_PASSWORD = 'yeni şifrem';

function requestResetPin(issuer, user) {
  return server.post(issuer, `/users/${user.userId}/reset-pins`);
}

function resetPassword({ institutionCode, username }, pin: string, password = NEW_PASSWORD) {
  return server.post(null, '/auth/reset-password', { institutionCode, username, pin, password });
}

function signIn({ institutionCode, username }, password: string) {
  return server.post(null, '/auth/login', { institutionCode, username, password });
}

async function createStudentWithResetPin() {
  const school = await server.createSchool();
  const { body } = await requestResetPin(school.teacher, school.student);
  return { ...school, pin: body.pin };
}

function createInstitution(setupCode: string, username = 'mehmet') {
  const account = { displayName: 'Mehmet Aksoy', username, password: NEW_PASSWORD };
  return server.post(null, '/auth/create-institution', {
    setupCode,
    institutionName: 'Çınar Okulu',
    ...account,
  });
}

async function runCommand(scriptPath: string, ...values: string[]) {
  const { databaseUrl, storageDirectory } = server.dependencies.config;
  const env = { ...devEnvironment, DATABASE_URL: databaseUrl, STORAGE_DIRECTORY: storageDirectory };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', scriptPath, ...values],
    { env },
  );
  return stdout.trim();
}

describe('issuing a reset PIN', () => {
  it.each(['student', 'parent', 'teacher', 'admin'])(
    'is open to an admin for a %s',
    async (role) => {
      const school = await server.createSchool();

      const response = await requestResetPin(school.admin, school[role]);

      expect(response.body.username).toBe(school[role].username);
    },
  );

  it.each(['parent', 'teacher', 'admin'])('is closed to a teacher for a %s', async (role) => {
    const school = await server.createSchool();

    expect((await requestResetPin(school.teacher, school[role])).body.code).toBe('notFound');
  });

  it("is closed to another class's teacher", async () => {
    const school = await server.createSchool();
    const teacher = await server.runIn(school, (context) =>
      insertTeacher(context, { classIds: [] }),
    );

    expect((await requestResetPin(teacher, school.student)).body.code).toBe('notFound');
  });

  it('shows the user who issued it', async () => {
    const { student } = await createStudentWithResetPin();

    expect((await server.get(student, '/me/password-resets')).body.items).toMatchObject([
      { issuer: { displayName: 'Ahmet Yıldız', role: 'teacher' }, usedAt: null },
    ]);
  });

  it('shows no issuer for the operator', async () => {
    const { admin } = await server.createSchool();
    await server.runIn(admin, (context) => issueOperatorResetPin(context, admin.username));

    expect((await server.get(admin, '/me/password-resets')).body.items).toMatchObject([
      { issuer: null },
    ]);
  });
});

describe('POST /auth/reset-password', () => {
  it('replaces the password', async () => {
    const { student, pin } = await createStudentWithResetPin();

    await resetPassword(student, pin);

    expect((await signIn(student, student.password)).status).toBe(400);
    expect((await signIn(student, NEW_PASSWORD)).status).toBe(200);
  });

  it('signs the user out everywhere', async () => {
    const { student, pin } = await createStudentWithResetPin();

    await resetPassword(student, pin);

    expect((await server.get(student, '/me/password-resets')).status).toBe(401);
  });

  it('lifts the limit on sign-in attempts', async () => {
    const { student, pin } = await createStudentWithResetPin();
    await runConcurrently(10, () => signIn(student, 'forgotten'));

    await resetPassword(student, pin);

    expect((await signIn(student, NEW_PASSWORD)).status).toBe(200);
  });

  it('refuses the PIN for another username', async () => {
    const { admin, parent, pin } = await createStudentWithResetPin();
    await requestResetPin(admin, parent);

    expect((await resetPassword(parent, pin)).body.code).toBe('wrongResetPin');
  });

  it.each([
    [4, undefined],
    [5, 'resetPinVoid'],
  ])('after %i concurrent wrong tries has the error code %s', async (tryCount, expectedCode) => {
    const { student, pin } = await createStudentWithResetPin();
    await runConcurrently(tryCount, () => resetPassword(student, getWrongPin(pin)));

    expect((await resetPassword(student, pin)).body.code).toBe(expectedCode);
  });

  it('refuses the PIN after 24 hours', async () => {
    const { student, pin } = await createStudentWithResetPin();
    server.clock.advanceBy(MS_PER_DAY);

    expect((await resetPassword(student, pin)).body.code).toBe('resetPinVoid');
  });

  it('refuses a PIN that a newer one replaced', async () => {
    const { teacher, student, pin } = await createStudentWithResetPin();
    await requestResetPin(teacher, student);

    expect((await resetPassword(student, pin)).body.code).toBe('wrongResetPin');
  });

  it('is void once its teacher is removed from the class', async () => {
    const { admin, teacher, student, pin } = await createStudentWithResetPin();

    await server.patch(admin, `/admin/staff/${teacher.userId}`, { classIds: [] });

    expect((await resetPassword(student, pin)).body.code).toBe('resetPinVoid');
  });

  it('refuses a PIN whose issuer has been removed', async () => {
    const { teacher, student, pin } = await createStudentWithResetPin();
    await server.runIn(teacher, (context) =>
      revokeUnusedPins(context, { userIds: [teacher.userId] }),
    );

    expect((await resetPassword(student, pin)).body.code).toBe('wrongResetPin');
  });

  it('sets a password only once', async () => {
    const { student, pin } = await createStudentWithResetPin();
    await resetPassword(student, pin);

    expect((await resetPassword(student, pin, 'başka bir şifre')).body.code).toBe('resetPinVoid');
  });

  it('signs in on a retry after a lost reply', async () => {
    const { student, pin } = await createStudentWithResetPin();
    await resetPassword(student, pin);

    expect((await resetPassword(student, pin)).body.user.id).toBe(student.userId);
  });

  it('accepts the PIN that create-admin-reset-pin prints', async () => {
    const { admin, institutionCode } = await server.createSchool();

    const pin = await runCommand('cli/createAdminResetPin.ts', institutionCode, admin.username);

    expect((await resetPassword(admin, pin)).status).toBe(200);
  });
});

describe('POST /auth/create-institution', () => {
  it('creates an admin and an institution with the code that create-setup-code prints', async () => {
    const response = await createInstitution(await runCommand('cli/createSetupCode.ts'));

    expect(response.body.user).toMatchObject({
      role: 'admin',
      institution: { name: 'Çınar Okulu' },
    });
  });

  it('ignores case and hyphens in the code', async () => {
    const { setupCode } = await createSetupCode(server.dependencies);

    expect((await createInstitution(setupCode.toLowerCase().replaceAll('-', ' '))).status).toBe(
      200,
    );
  });

  it('uses a code once when two people race for it', async () => {
    const { setupCode } = await createSetupCode(server.dependencies);

    const responses = await runConcurrently(2, (index) =>
      createInstitution(setupCode, `admin${index}`),
    );

    expect(countOutcomes(responses)).toEqual({ ok: 1, setupCodeUsed: 1 });
  });

  it('signs in on a retry after a lost reply', async () => {
    const { setupCode } = await createSetupCode(server.dependencies);
    const first = await createInstitution(setupCode);

    expect((await createInstitution(setupCode)).body.user.id).toBe(first.body.user.id);
  });

  it('refuses an unknown code', async () => {
    expect((await createInstitution('AAAA-AAAA-AAAA')).body.code).toBe('invalidSetupCode');
  });

  it('refuses a code after 14 days', async () => {
    const { setupCode } = await createSetupCode(server.dependencies);
    server.clock.advanceBy(14 * MS_PER_DAY);

    expect((await createInstitution(setupCode)).body.code).toBe('invalidSetupCode');
  });
});
