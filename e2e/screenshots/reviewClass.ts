import type { CallApi, RunDevAction, School } from '../support/fixtures';
import { SAMPLE_WAVEFORM, submitIhlasAudio } from '../support/ihlasAudio';
import { buildMissedWords, createRecord, insertClassmate } from '../support/schoolData';

/** `grades` are in-class grades by item index. `score` and `missed` describe a pending İhlâs. */
const CLASSMATES = [
  {
    name: 'Muhammed Mustafa Karahisarlıoğlu',
    grades: { 0: 95, 2: 50 },
    score: 58,
    missed: [7, 9, 13],
  },
  { name: 'Elif Şahin', grades: { 0: 100, 2: 100, 3: 95, 4: 90 }, score: 90, missed: [13] },
  { name: 'Eymen Koç', grades: { 0: 50 }, score: null, missed: [] },
  { name: 'İrem Işık', grades: { 0: 85, 2: 95 }, score: 79, missed: [9, 13] },
  { name: 'Oğuz Ünal', grades: { 0: 70 }, score: 65, missed: [5, 9, 13] },
  { name: 'Asel Çelik', grades: { 0: 100, 2: 85, 3: 85 }, score: 100, missed: [] },
  { name: 'Yusuf Aydın', grades: {}, score: 90, missed: [5] },
];

/** Fills `school`'s class with pending recitations, grades and a term's activity. */
export async function populateReviewClass(
  school: School,
  runDevAction: RunDevAction,
  callApi: CallApi,
): Promise<void> {
  const { planItemId, planItemIds, teacher, parent, student } = school;
  const { studentId } = student;

  await runDevAction('createRecitationDaysAgo', {
    student,
    planItemId,
    daysAgo: 4,
    analysis: { score: 62 },
  });
  await submitIhlasAudio(runDevAction, school, {
    score: 84,
    errors: [...buildMissedWords([13]), { type: 'tajweed', wordIndex: 11, note: 'shortGunne' }],
    strengths: ['tempoEven'],
    waveform: SAMPLE_WAVEFORM,
  });

  for (const [index, { name, grades, score, missed }] of CLASSMATES.entries()) {
    const classmate = await insertClassmate(runDevAction, school, name);
    const analysis =
      score === null
        ? { failureReason: 'noSpeech' }
        : { score, errors: buildMissedWords(missed), waveform: SAMPLE_WAVEFORM };
    await runDevAction('createRecitationDaysAgo', {
      student: classmate,
      planItemId,
      daysAgo: Math.max(0, 3 - index),
      analysis,
    });
    for (const [itemIndex, teacherGrade] of Object.entries(grades)) {
      await createRecord(callApi, teacher, '/in-class-recitations', {
        studentId: classmate.studentId,
        planItemId: planItemIds[Number(itemIndex)],
        teacherGrade,
      });
    }
  }

  for (const [itemIndex, teacherGrade, teacherComment] of [
    [0, 92, 'Çok güzel okudun, aferin.'],
    [2, 100, null],
    [3, 60, 'Üçüncü ayeti birlikte tekrar edelim; medleri biraz daha uzun tutmaya çalış.'],
  ] as const) {
    await createRecord(callApi, teacher, '/in-class-recitations', {
      studentId,
      planItemId: planItemIds[itemIndex],
      teacherGrade,
      teacherComment,
    });
  }
  for (const [virtue, points] of Object.entries({
    kindness: 10,
    honesty: 5,
    diligence: 8,
    patience: 3,
  })) {
    await createRecord(callApi, teacher, '/deposits', { studentIds: [studentId], virtue, points });
  }
  await createRecord(callApi, parent, '/costudy', { studentId, planItemId, minutes: 45 });
  const startedAt = new Date(Date.now() - 3 * 3_600_000).toISOString();
  await createRecord(callApi, student, '/practice-sessions', {
    planItemId: planItemIds[4],
    startedAt,
    durationSec: 8280,
  });
}
