import { beforeEach, describe, expect, it } from 'vitest';
import { insertClass, insertStudent, insertTeacher } from '../../dev/fixtures/people.js';
import { runRadar } from '../../src/services/radar/runRadar.js';
import { startTestServer, waitUntil } from '../support/testServer.js';
import { createRadarFixture, toDate, toInstant } from './radarFixtures.js';

const LOW_MOODS = { 15: 'upset', 17: 'upset', 19: 'upset' };
const GENERATED_REASON = { source: 'languageModel', text: { tr: 'Gerekçe', en: 'Reason' } };

const server = await startTestServer({
  adapters: { radarReasonGenerator: { generateReason: () => Promise.resolve(GENERATED_REASON) } },
});
let school;

beforeEach(async () => {
  school = await createRadarFixture(server);
  await school.logMoods(LOW_MOODS);
});

async function addFlaggedClassmate() {
  const options = { classId: school.classId, displayName: 'Çağan Eymen Koç' };
  const classmate = await server.runIn(school, (context) => insertStudent(context, options));
  await school.logMoods(LOW_MOODS, classmate.studentId);
  return classmate;
}

function createOtherClass() {
  return server.runIn(school, async (context) => {
    const classId = await insertClass(context, { name: '5/B', grade: 5 });
    return { classId, teacher: await insertTeacher(context, { classIds: [classId] }) };
  });
}

function moveStudent(classId) {
  const query = 'update students set class_id = $1 where id = $2';
  return server.queryRows(query, [classId, school.student.studentId]);
}

function waitForGeneratedReason() {
  return waitUntil(async () => {
    const [alert] = await school.listAlerts('moodDecline');
    expect(alert.reason.source).toBe('languageModel');
    return alert.reason;
  });
}

describe('a radar run', () => {
  it("lists a class's flagged students on one dated card, in Turkish order", async () => {
    await addFlaggedClassmate();
    await school.runRadar();

    expect(await school.listAlerts('moodDecline')).toMatchObject([
      {
        date: toDate(20),
        students: [{ displayName: 'Çağan Eymen Koç' }, { displayName: 'Zeynep Demir' }],
      },
    ]);
  });

  it('raises one alert when two workers run at once', async () => {
    await Promise.all([school.runRadar(), school.runRadar()]);

    expect(await school.listAlerts('moodDecline')).toHaveLength(1);
  });

  it('happens once a day', async () => {
    await school.runRadar();
    await addFlaggedClassmate();
    await school.runRadar(toInstant(20, '23:59'));

    expect(await school.listAlerts('moodDecline')).toHaveLength(1);
  });

  it("waits for midnight in the institution's time zone", async () => {
    const query = "update institutions set time_zone = 'Europe/Berlin' where id = $1";
    await server.queryRows(query, [school.institutionId]);
    await school.runRadar();

    expect(await school.listAlerts('moodDecline')).toEqual([]);
  });

  it('keeps a student in one open alert per type despite new evidence', async () => {
    await school.runRadar();
    await school.logMoods({ 20: 'sad' });
    await school.runRadar(toInstant(21));

    expect(await school.listAlerts('moodDecline')).toHaveLength(1);
  });

  it('catches up on a night missed during downtime', async () => {
    await school.runRadar(toInstant(19, '00:05'));
    await school.runRadar(toInstant(25, '14:00'));

    expect(await school.listAlerts('moodDecline')).toMatchObject([{ date: toDate(25) }]);
  });

  it('is due again after it was interrupted before its commit', async () => {
    server.clock.setTime(toInstant(20, '00:05'));
    const interruptedRun = server.runIn(school, async (context) => {
      await runRadar(context);
      throw new Error('Worker terminated');
    });
    await expect(interruptedRun).rejects.toThrow('Worker terminated');

    await school.runRadar(toInstant(20, '00:20'));

    expect(await school.listAlerts('moodDecline')).toHaveLength(1);
  });

  it('notifies the teacher once, without a name or a mood', async () => {
    await school.runRadar();
    await school.runRadar(toInstant(21));

    expect(server.pushGateway.listMessagesTo(school.teacher.userId)).toMatchObject([
      {
        title: 'Radar · 5/A',
        body: 'İlginizi bekleyen 1 yeni uyarı var.',
        target: { type: 'radar', classId: school.classId },
      },
    ]);
  });

  it('shows its date and the open alert count on the class card', async () => {
    await school.runRadar();

    const { body } = await server.get(school.teacher, '/teacher/home');

    expect(body.classes).toMatchObject([{ openAlertCount: 1, radarDate: toDate(20) }]);
  });

  it('has the reason written by the generator job', async () => {
    await school.runRadar();

    expect(await waitForGeneratedReason()).toEqual(GENERATED_REASON);
  });
});

describe('marking an alert handled', () => {
  beforeEach(() => school.runRadar());

  it("moves it to the handled list with the teacher's name", async () => {
    await school.handleAllAlerts();

    expect(await school.listAlerts('moodDecline')).toEqual([]);
    expect(await school.listAlerts('moodDecline', 'handled')).toMatchObject([
      { handledByName: 'Ahmet Yıldız' },
    ]);
  });

  it('is refused to a teacher of another class', async () => {
    const [alert] = await school.listAlerts('moodDecline');
    const { teacher } = await createOtherClass();

    expect((await server.put(teacher, `/radar/${alert.id}/handled`)).status).toBe(404);
  });
});

describe('a student who leaves the class', () => {
  it('drops off the card and out of its reason at once', async () => {
    await addFlaggedClassmate();
    await school.runRadar();
    await waitForGeneratedReason();

    await moveStudent((await createOtherClass()).classId);

    const [alert] = await school.listAlerts('moodDecline');
    expect(alert.students).toHaveLength(1);
    expect(alert.reason.text.en).toMatch(/^Çağan Eymen felt sad or upset on 3 /);
  });

  it('by deactivation leaves no open alert on the class card', async () => {
    await school.runRadar();
    await server.queryRows('update students set is_active = false where id = $1', [
      school.student.studentId,
    ]);

    const { body } = await server.get(school.teacher, '/teacher/home');

    expect(body.classes[0].openAlertCount).toBe(0);
  });

  it("is flagged for the new class's teacher the next night", async () => {
    await school.runRadar();
    const { classId, teacher } = await createOtherClass();
    await moveStudent(classId);

    await school.runRadar(toInstant(21));

    expect((await server.get(teacher, '/radar')).body.items).toMatchObject([{ classId }]);
  });
});
