import { describe, expect, it } from 'vitest';
import { insertStudent } from '../../dev/fixtures/people.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function signIn({ institutionCode, username, password }) {
  return server.post(null, '/auth/login', { institutionCode, username, password });
}

async function failSignIn(person, attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await signIn({ ...person, password: 'incorrect' });
  }
}

describe('POST /auth/login', () => {
  it('returns the user with their role and institution', async () => {
    const { student, institutionCode } = await server.createSchool();

    const response = await signIn(student);

    expect(response.body.user).toMatchObject({
      role: 'student',
      studentId: student.studentId,
      institution: { code: institutionCode, timeZone: 'Europe/Istanbul' },
    });
  });

  it.each(['İrem', 'irem', 'IREM', 'ırem '])('matches the username İrem as "%s"', async (typed) => {
    const school = await server.createSchool();
    const student = await server.runIn(school, (context) =>
      insertStudent(context, { classId: school.classId, username: 'İrem' }),
    );

    const response = await signIn({ ...student, username: typed });

    expect(response.body.user.id).toBe(student.userId);
  });

  it('accepts the institution code in lower case', async () => {
    const { teacher, institutionCode } = await server.createSchool();

    const response = await signIn({ ...teacher, institutionCode: institutionCode.toLowerCase() });

    expect(response.status).toBe(200);
  });

  it.each(['institutionCode', 'username', 'password'])('refuses a wrong %s', async (field) => {
    const { teacher } = await server.createSchool();

    const response = await signIn({ ...teacher, [field]: 'incorrect' });

    expect(response.body.code).toBe('invalidCredentials');
  });

  it('refuses a deactivated student', async () => {
    const { student } = await server.createSchool();
    await server.queryRows('update students set is_active = false where id = $1', [
      student.studentId,
    ]);

    expect((await signIn(student)).body.code).toBe('invalidCredentials');
  });

  it('limits an account after 10 failures', async () => {
    const { student } = await server.createSchool();
    await failSignIn(student, 10);

    const response = await signIn(student);

    expect(response.body).toMatchObject({
      code: 'rateLimited',
      details: { retryAfterMinutes: 15 },
    });
  });

  it('does not limit another account on the same IP address', async () => {
    const { student, parent } = await server.createSchool();
    await failSignIn(student, 11);

    expect((await signIn(parent)).status).toBe(200);
  });

  it('refuses a NUL character as an invalid request', async () => {
    const { student } = await server.createSchool();

    expect((await signIn({ ...student, username: 'a\0b' })).body.code).toBe('invalidRequest');
  });
});
