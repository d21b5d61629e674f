import { randomUUID } from 'node:crypto';
import { createDeposits } from '../../src/services/classroom/deposits.js';
import { recordCoStudy } from '../../src/services/coStudies/recordCoStudy.js';
import { inspectRecording } from '../../src/services/files/inspectAudio.js';
import { logMood } from '../../src/services/moods/logMood.js';
import { getStudentPlan } from '../../src/services/plans/studentPlan.js';
import { recordPracticeSession } from '../../src/services/progress/recordPracticeSession.js';
import { analyzeRecitation } from '../../src/services/recitations/analyzeRecitation.js';
import { gradeRecitation } from '../../src/services/recitations/gradeRecitation.js';
import { submitRecitation } from '../../src/services/recitations/submitRecitation.js';
import { writeTemporaryFile } from '../fixtures/audio.js';
import type { StudentPerson } from '../fixtures/people.js';
import type { DemoDay } from './demoDay.js';
import type { DemoPeople } from './demoPeople.js';
import type { DemoRecordings } from './demoRecordings.js';
import { drawFraction, drawItem } from './draw.js';

/** The student of the printed login is active every day. The others give the radar its cards. */
const FEATURED_USERNAME = 'zeynep';
const SAD_USERNAME = 'eymen';
const INACTIVE_USERNAMES = ['irem', 'oguz'];
/** Recitations of the last days stay in the review queue. */
const UNGRADED_DAY_COUNT = 4;

const GRADE_BY_RECORDING = {
  complete: { grades: [85, 90, 95, 100], comment: 'Çok güzel okudun, aferin.' },
  wordMissed: { grades: [75, 80], comment: 'Güzel. Sondaki kelimeye dikkat edelim.' },
  verseMissed: { grades: [50, 60], comment: 'Son kısmı birkaç kez dinleyip yeniden gönder.' },
} as const;

const DEPOSITS = [
  { virtue: 'kindness', points: 5, note: 'Yeni arkadaşına yardım etti.' },
  { virtue: 'honesty', points: 10, note: 'Bulduğu parayı öğretmenine getirdi.' },
  { virtue: 'respect', points: 3, note: 'Arkadaşını sözünü kesmeden dinledi.' },
  { virtue: 'diligence', points: 5, note: 'Hafta boyunca ödevlerini aksatmadı.' },
  { virtue: 'generosity', points: 7, note: 'Beslenmesini arkadaşıyla paylaştı.' },
  { virtue: 'patience', points: 4, note: 'Sırasını sabırla bekledi.' },
] as const;

interface StudentDay {
  day: DemoDay;
  student: StudentPerson;
  people: DemoPeople;
  recordingsByItemId: Map<string, DemoRecordings>;
}

function getSeed({ student, day }: StudentDay, topic: string): string {
  return `${student.username} ${day.daysAgo} ${topic}`;
}

async function writeRecitation(
  studentDay: StudentDay,
  planItemId: string,
  hour: number,
): Promise<void> {
  const { day, student, people, recordingsByItemId } = studentDay;
  const kind = drawItem(getSeed(studentDay, 'recording'), [
    'complete',
    'complete',
    'wordMissed',
    'verseMissed',
  ] as const);
  const audio = recordingsByItemId.get(planItemId)?.[kind];
  if (!audio) throw new Error(`planItemId ${planItemId} has no synthetic audio`);

  const dependencies = day.getDependenciesAt(hour);
  const recording = await inspectRecording(await writeTemporaryFile(dependencies, audio));
  const { id } = await day.runAt(hour, student, (context) =>
    submitRecitation(context, { id: randomUUID(), planItemId }, recording),
  );
  await analyzeRecitation(dependencies, student.institutionId, { recitationId: id });
  if (day.daysAgo <= UNGRADED_DAY_COUNT) return;

  const { grades, comment } = GRADE_BY_RECORDING[kind];
  const teacherGrade = drawItem(getSeed(studentDay, 'grade'), grades);
  await day.runAt(hour + 1.5, people.teacher, (context) =>
    gradeRecitation(context, id, { teacherGrade, teacherComment: comment }),
  );
}

async function writeMood(studentDay: StudentDay): Promise<void> {
  const { day, student } = studentDay;
  const isSad = student.username === SAD_USERNAME && day.daysAgo <= 3;
  const mood = drawItem(
    getSeed(studentDay, 'mood'),
    isSad ? (['sad', 'upset'] as const) : (['great', 'great', 'good', 'good', 'okay'] as const),
  );
  const note = isSad && day.daysAgo === 3 ? 'En yakın arkadaşım başka okula gitti.' : null;
  await day.runAt(8, student, (context) => logMood(context, { mood, note }));
}

/** Writes what one student, their teacher and their parent did on one day. */
export async function writeStudentDay(studentDay: StudentDay): Promise<void> {
  const { day, student, people } = studentDay;
  const { studentId, username } = student;
  const drawEvent = (topic: string, probability: number): boolean =>
    drawFraction(getSeed(studentDay, topic)) < probability;

  if (INACTIVE_USERNAMES.includes(username) && day.daysAgo <= 9) return;
  const isAlwaysActive =
    username === FEATURED_USERNAME || (username === SAD_USERNAME && day.daysAgo <= 5);
  if (!isAlwaysActive && !drawEvent('activity', 0.5)) return;

  await writeMood(studentDay);
  if (drawEvent('deposit', 0.17)) {
    const deposit = drawItem(getSeed(studentDay, 'virtue'), DEPOSITS);
    await day.runAt(11, people.teacher, (context) =>
      createDeposits(context, { ...deposit, id: randomUUID(), studentIds: [studentId] }),
    );
  }

  const hour = 17 + 3 * drawFraction(getSeed(studentDay, 'hour'));
  const { entries } = await day.runAt(hour, student, (context) =>
    getStudentPlan(context, studentId),
  );
  // The class starts a new item every eleven days.
  const startedEntries = entries.slice(0, 5 - Math.ceil(day.daysAgo / 11));
  const entry =
    startedEntries.find(({ status }) => status !== 'passed') ??
    startedEntries.find(({ isReviewDue }) => isReviewDue);
  const planItemId = (entry ?? entries[startedEntries.length] ?? entries[0])?.planItemId;
  if (!planItemId) throw new Error(`studentId ${studentId} has an empty plan`);

  const minutes = drawItem(getSeed(studentDay, 'minutes'), [5, 8, 10, 15, 20]);
  await day.runAt(hour, student, (context) =>
    recordPracticeSession(context, {
      id: randomUUID(),
      planItemId,
      startedAt: context.now.toISOString(),
      durationSec: minutes * 60,
    }),
  );
  const parent = people.parentByStudentId.get(studentId);
  if (parent && drawEvent('coStudy', 0.2)) {
    await day.runAt(hour + 0.3, parent, (context) =>
      recordCoStudy(context, { id: randomUUID(), studentId, planItemId, minutes }),
    );
  }
  if (entry && drawEvent('recitation', 0.3))
    await writeRecitation(studentDay, planItemId, hour + 0.4);
}
