import { randomUUID } from 'node:crypto';
import { insertStudent } from '../../dev/fixtures/people.js';
import { registrationPins } from '../../src/db/schema/pins.js';
import { parseRosterFile } from '../../src/roster/parseRosterFile.js';
import { previewRosterFile } from '../../src/services/roster/previewRosterFile.js';
import { createPinHelpers } from '../accounts/pinHelpers.js';
import { createRadarFixture, toDate, toInstant } from '../radar/radarFixtures.js';
import { uploadReferenceAudio } from '../referenceAudio/support.js';
import type { TestServer } from '../support/testServer.js';

/** Texts about the student, which the student's deletion must remove. */
export const STUDENT_TEXTS = {
  moodNote: 'Kardeşimle kavga ettik',
  goalTitle: 'Her akşam on dakika çalışmak',
  teacherComment: 'Sesin çok güzel, aferin',
  depositNote: 'Yeni arkadaşına yardım etti',
};

type Fixture = Awaited<ReturnType<typeof createFixture>>;

async function createFixture(server: TestServer) {
  const school = await createRadarFixture(server);
  server.clock.setTime(toInstant(20));
  const addClassmate = (displayName: string) =>
    server.runIn(school, (context) =>
      insertStudent(context, { classId: school.classId, displayName }),
    );

  async function callApi(person, method: string, path: string, body?: object) {
    const response = await server[method](person, path, body);
    if (!response.ok) throw new Error(`${method} ${path} failed: ${response.text}`);
    return response.body;
  }

  return {
    ...school,
    server,
    callApi,
    mentor: await addClassmate('Ali Kaya'),
    mentee: await addClassmate('İrem Işık'),
  };
}

async function fillStudentTables({ callApi, student, teacher, parent, ...school }: Fixture) {
  const { studentId } = student;
  const { classId, planItemId } = school;
  const challengeId = randomUUID();
  await callApi(teacher, 'post', '/challenges', {
    id: challengeId,
    classId,
    studentIds: [studentId],
    title: 'Ezber haftası',
    metric: 'recitations',
    target: 1,
    startDate: toDate(20),
    endDate: toDate(26),
  });
  await callApi(student, 'post', `/challenges/${challengeId}/join`);

  const recitationId = await school.reciteAt(toInstant(20), 90);
  await callApi(teacher, 'patch', `/recitations/${recitationId}/grade`, {
    teacherGrade: 100,
    teacherComment: STUDENT_TEXTS.teacherComment,
  });
  await callApi(student, 'post', '/practice-sessions', {
    id: randomUUID(),
    planItemId,
    startedAt: toInstant(20, '11:00'),
    durationSec: 600,
  });
  await callApi(student, 'post', '/moods', { mood: 'sad', note: STUDENT_TEXTS.moodNote });
  await callApi(student, 'post', '/goals', { id: randomUUID(), title: STUDENT_TEXTS.goalTitle });
  await callApi(teacher, 'post', '/deposits', {
    id: randomUUID(),
    studentIds: [studentId],
    virtue: 'kindness',
    points: 5,
    note: STUDENT_TEXTS.depositNote,
  });
  await callApi(parent, 'post', '/costudy', {
    id: randomUUID(),
    studentId,
    planItemId,
    minutes: 20,
  });
  await callApi(teacher, 'put', `/students/${studentId}/mentor`, {
    mentorStudentId: school.mentor.studentId,
  });
  await callApi(teacher, 'put', `/students/${school.mentee.studentId}/mentor`, {
    mentorStudentId: studentId,
  });

  const { pendingCelebrations } = await callApi(student, 'get', '/showcase');
  await callApi(student, 'post', '/celebrations', { rewardKey: pendingCelebrations[0].rewardKey });
}

async function fillRadarTables({ mentor, logMoods, runRadar, handleAllAlerts }: Fixture) {
  const moodByDay = { 17: 'sad', 18: 'sad', 19: 'upset' };
  await logMoods(moodByDay);
  await logMoods(moodByDay, mentor.studentId);
  await runRadar();
  await handleAllAlerts();
}

async function fillMessageTables({ callApi, student, teacher, parent, classId }: Fixture) {
  for (const familyMember of [student, parent]) {
    const { threadId } = await callApi(familyMember, 'post', '/threads', {
      userId: teacher.userId,
      studentId: student.studentId,
    });
    for (const sender of [teacher, familyMember]) {
      await callApi(sender, 'post', `/threads/${threadId}/messages`, {
        clientId: randomUUID(),
        body: 'Hayırlı günler',
      });
    }
  }
  await callApi(teacher, 'post', '/announcements', {
    clientId: randomUUID(),
    classIds: [classId],
    body: 'Yarın ders yok',
  });
}

async function fillTeacherTables(fixture: Fixture) {
  const { server, callApi, teacher, classId, planItemId, planItemIds } = fixture;
  const materialPath = `/materials/${randomUUID()}`;
  await uploadReferenceAudio(server, fixture, { fields: { origin: 'microphone' } });
  await callApi(teacher, 'put', materialPath, {
    category: 'tajweed',
    title: 'Med harfleri',
    body: 'Elif, vav ve ya',
  });
  await callApi(teacher, 'put', `/plan-items/${planItemId}${materialPath}`, { isAttached: true });
  await callApi(teacher, 'patch', `/classes/${classId}/plan-items/${planItemIds.at(-1)}`, {
    isEnabled: false,
  });
}

async function fillAccountTables(fixture: Fixture) {
  const { server, callApi, admin, teacher, student, parent } = fixture;
  const { createStaffSlip, register, addFailures } = createPinHelpers(server);
  await register(await createStaffSlip(fixture, 'admin'));
  await addFailures(fixture, 1);
  await callApi(teacher, 'post', `/users/${student.userId}/reset-pins`);

  for (const { userId, role } of [admin, teacher, student, parent]) {
    await callApi(admin, 'post', `/users/${userId}/reset-pins`);
    const holder =
      role === 'student' || role === 'parent' ? { studentId: student.studentId } : { userId };
    await server.runIn(fixture, ({ db, now }) =>
      db.insert(registrationPins).values({
        ...holder,
        role,
        pinHash: randomUUID(),
        nameHash: randomUUID(),
        createdAt: now,
        expiresAt: now,
        usedAt: now,
        usedByUserId: userId,
      }),
    );
  }
}

async function fillRosterTables({ server, callApi, admin, student }: Fixture) {
  const csv = `Öğrenci No;Adı Soyadı;Sınıf\n101;${student.displayName};6/A\n`;
  const roster = await parseRosterFile(Buffer.from(csv));
  await server.runAs(admin, (context) => previewRosterFile(context, roster));
  await callApi(admin, 'put', '/k12/connection', {
    baseUrl: 'https://k12.example',
    tokenUrl: 'https://k12.example/token',
    clientId: 'rahle',
    clientSecret: 'secret',
  });
}

/** A school with a second admin, whose student, parent, teacher and admin have used every feature. */
export async function createFilledSchool(server: TestServer) {
  const fixture = await createFixture(server);
  await fillRadarTables(fixture);
  await fillStudentTables(fixture);
  await fillMessageTables(fixture);
  await fillTeacherTables(fixture);
  await fillAccountTables(fixture);
  await fillRosterTables(fixture);
  return fixture;
}
