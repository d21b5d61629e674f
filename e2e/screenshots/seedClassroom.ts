import type { Person, RunDevAction, School } from '../support/fixtures';

interface StudentHistory {
  /** One mood a day, ending yesterday. */
  moods?: string[];
  recitations?: [daysAgo: number, planItemIndex: number, score: number][];
}

const HISTORY_BY_NAME: Record<string, StudentHistory> = {
  'Zeynep Demir': {
    moods: ['great', 'good', 'sad', 'okay', 'sad', 'upset'],
    recitations: [
      [16, 0, 92],
      [15, 1, 88],
      [3, 2, 85],
      [1, 3, 64],
    ],
  },
  'Elif Şahin': {
    recitations: [
      [17, 0, 95],
      [16, 1, 90],
      [15, 2, 91],
      [4, 3, 94],
      [3, 4, 89],
      [2, 5, 96],
    ],
  },
  'Muhammed Mustafa Karaosmanoğlu': {
    recitations: [
      [15, 0, 80],
      [3, 1, 48],
      [2, 1, 57],
    ],
  },
  'Eymen Koç': {
    recitations: [
      [10, 0, 96],
      [4, 1, 74],
      [2, 2, 71],
    ],
  },
  'İrem Işık': { recitations: [[9, 0, 78]] },
  'Oğuz Ünal': {},
};

const CHALLENGES = [
  { title: 'İki haftada 3 ezber', metric: 'itemsPassed', target: 3, daysAgo: 6, durationDays: 14 },
  { title: 'Okuma şenliği', metric: 'recitations', target: 2, daysAgo: 20, durationDays: 7 },
  {
    title: 'Ara tatilde her gün on dakika tekrar',
    metric: 'practiceMinutes',
    target: 120,
    daysAgo: -5,
    durationDays: 14,
    participants: [],
  },
];

/** Gives 5/A three weeks of history that meets every radar rule. Returns a teacher of three classes. */
export async function seedClassroom(school: School, runDevAction: RunDevAction): Promise<Person> {
  const { institutionId, classId, planItemIds } = school;
  const classIds = [classId];
  for (const [name, grade] of [
    ['5/B', 5],
    ['6/A', 6],
  ]) {
    classIds.push(await runDevAction('insertClass', { institutionId, name, grade }));
  }
  for (const [index, displayName] of [
    'Çağla Öztürk',
    'Yusuf Arslan',
    'Ömer Faruk Güneş',
  ].entries()) {
    await runDevAction('insertRosterStudent', {
      institutionId,
      classId: classIds[index],
      displayName,
    });
  }
  const teacher = await runDevAction<Person>('insertTeacher', { institutionId, classIds });

  const participants: Person[] = [];
  for (const [displayName, { moods = [], recitations = [] }] of Object.entries(HISTORY_BY_NAME)) {
    const student =
      displayName === school.student.displayName
        ? school.student
        : await runDevAction<Person>('insertStudentDaysAgo', {
            institutionId,
            classId,
            displayName,
            daysAgo: 21,
          });
    participants.push(student);
    for (const [index, mood] of moods.entries()) {
      await runDevAction('logMoodDaysAgo', { student, mood, daysAgo: moods.length - index });
    }
    for (const [daysAgo, planItemIndex, score] of recitations) {
      const planItemId = planItemIds[planItemIndex];
      await runDevAction('createRecitationDaysAgo', {
        student,
        daysAgo,
        planItemId,
        analysis: { score },
      });
    }
  }

  for (const challenge of CHALLENGES) {
    await runDevAction('startChallengeDaysAgo', { teacher, classId, participants, ...challenge });
  }
  for (const name of ['finalizeEndedChallenges', 'runRadar']) {
    await runDevAction('runScheduledJob', { institutionId, name });
  }
  return teacher;
}
