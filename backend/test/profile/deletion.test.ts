import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { insertAdmin, insertParent, type Person } from '../../dev/fixtures/people.js';
import { insertPin } from '../../dev/fixtures/pins.js';
import { verifyAccessToken } from '../../src/services/sessions/accessTokens.js';
import { countOutcomes, createPinHelpers } from '../accounts/pinHelpers.js';
import { getReferenceAudio, uploadReferenceAudio } from '../referenceAudio/support.js';
import { startTestServer, waitUntil } from '../support/testServer.js';
import { createFilledSchool } from './createFilledSchool.js';

const server = await startTestServer();
const { createStudentSlip, register } = createPinHelpers(server);

const deleteAccount = (person: Person, password = person.password) =>
  server.post(person, '/me/deletion', { password });

const listStoredFiles = ({ institutionId }) =>
  readdir(path.join(server.dependencies.config.storageDirectory, institutionId));

async function registerPerson(slip, { username = 'irem', password = 'correct horse' } = {}) {
  const { body } = await register(slip, { username, password });
  return { ...verifyAccessToken(server.dependencies, body.accessToken), password };
}

describe('any account', () => {
  it('stays after a wrong password', async () => {
    const { student } = await server.createSchool();

    const response = await deleteAccount(student, 'incorrect');

    expect(response.body.code).toBe('wrongPassword');
    expect((await server.get(student, '/showcase')).status).toBe(200);
  });

  it('loses its tokens and its socket', async () => {
    const { parent } = await server.createSchool();
    const socket = await server.connectSocket(parent);

    await deleteAccount(parent);

    expect((await server.get(parent, '/me/profile')).status).toBe(401);
    await waitUntil(() => expect(socket.connected).toBe(false));
  });

  it('cannot sign in again', async () => {
    const { teacher } = await server.createSchool();
    const { institutionCode, username, password } = teacher;
    await deleteAccount(teacher);

    const { body } = await server.post(null, '/auth/login', {
      institutionCode,
      username,
      password,
    });

    expect(body.code).toBe('invalidCredentials');
  });
});

describe('a student', () => {
  it("leaves no recording on disk, and the teacher's file in place", async () => {
    const school = await createFilledSchool(server);
    const { file } = await getReferenceAudio(server, school);
    expect(await listStoredFiles(school)).toHaveLength(2);

    await deleteAccount(school.student);

    expect(await listStoredFiles(school)).toEqual([`${file.id}.${file.extension}`]);
  });

  it('can register again under the same username, from zero', async () => {
    const school = await createFilledSchool(server);
    const { studentId, institutionCode, username } = school.student;
    await deleteAccount(school.student);
    const pin = await server.runIn(school, (context) =>
      insertPin(context, { type: 'student', studentId }),
    );

    const student = await registerPerson({ institutionCode, pin }, { username });

    const readRoute = (routePath: string) => school.callApi(student, 'get', routePath);
    const statuses = (await readRoute('/plan')).entries.map((entry) => entry.status);
    expect(new Set(statuses)).toEqual(new Set(['notStarted']));
    expect(await readRoute(`/students/${studentId}/rank`)).toMatchObject({
      progress: { points: 0 },
    });
    expect((await readRoute('/threads')).items).toMatchObject([{ kind: 'group' }]);
  });

  it('leaves a classmate on their shared radar card', async () => {
    const school = await createFilledSchool(server);

    await deleteAccount(school.student);

    expect(await school.listAlerts('moodDecline', 'handled')).toMatchObject([
      { students: [{ studentId: school.mentor.studentId }] },
    ]);
  });

  it('leaves no notification from before they registered', async () => {
    const school = await server.createSchool();
    const slip = await createStudentSlip(school);
    const { studentId } = slip;
    const parent = await server.runIn(school, (context) =>
      insertParent(context, { studentIds: [studentId] }),
    );
    const listNotifications = () =>
      server.queryRows('select title from notifications where user_id = $1', [parent.userId]);
    await server.post(school.teacher, '/deposits', {
      id: randomUUID(),
      studentIds: [studentId],
      virtue: 'kindness',
      points: 5,
    });
    await server.post(school.teacher, '/in-class-recitations', {
      id: randomUUID(),
      studentId,
      planItemId: school.planItemId,
      teacherGrade: 90,
    });
    expect(await listNotifications()).toHaveLength(2);

    await deleteAccount(await registerPerson(slip));

    expect(await listNotifications()).toEqual([]);
  });
});

it("keeps a child's points after their parent is deleted", async () => {
  const { student, parent } = await createFilledSchool(server);
  const getRank = async () =>
    (await server.get(student, `/students/${student.studentId}/rank`)).body;
  const rank = await getRank();

  await deleteAccount(parent);

  expect(await getRank()).toEqual(rank);
});

describe('a teacher', () => {
  it('leaves their grades without a name', async () => {
    const { teacher, student } = await createFilledSchool(server);
    const [{ id }] = (await server.get(student, '/recitations')).body.items;

    await deleteAccount(teacher);

    const { body } = await server.get(student, `/recitations/${id}`);
    expect(body).toMatchObject({ teacherGrade: 100, passed: true, teacherName: null });
  });

  it('leaves uploaded reference audio on disk, but not their own voice', async () => {
    const school = await server.createSchool();
    const otherItem = { ...school, planItemId: school.planItemIds[0] };
    await uploadReferenceAudio(server, school, { fields: { origin: 'microphone' } });
    await uploadReferenceAudio(server, otherItem, { fields: { origin: 'file' } });
    expect(await listStoredFiles(school)).toHaveLength(2);

    await deleteAccount(school.teacher);

    const { file } = await getReferenceAudio(server, otherItem);
    expect(await listStoredFiles(school)).toEqual([`${file.id}.${file.extension}`]);
  });
});

describe('an admin', () => {
  it('is refused as the last one', async () => {
    const { admin } = await server.createSchool();

    expect((await deleteAccount(admin)).body.code).toBe('lastAdmin');
  });

  it('remains when the last two delete their accounts concurrently', async () => {
    const school = await server.createSchool();
    const secondAdmin = await server.runIn(school, insertAdmin);

    const responses = await Promise.all([deleteAccount(school.admin), deleteAccount(secondAdmin)]);

    expect(countOutcomes(responses)).toEqual({ ok: 1, lastAdmin: 1 });
  });
});
