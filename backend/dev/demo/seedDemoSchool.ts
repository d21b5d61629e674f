import { randomUUID } from 'node:crypto';
import { createAnalyzer } from '../../src/analysis/createAnalyzer.js';
import type { Config } from '../../src/config.js';
import { connectDependencies } from '../../src/connect.js';
import type { Dependencies } from '../../src/context.js';
import { institutions } from '../../src/db/schema/institutions.js';
import { runAsCaller, runInInstitution } from '../../src/db/transaction.js';
import { runRadarJob } from '../../src/jobs/radarJobs.js';
import { createProductionAdapters } from '../../src/productionAdapters.js';
import { finalizeEndedChallenges } from '../../src/services/challenges/finalizeChallenges.js';
import { insertInstitution } from '../../src/services/institutions/insertInstitution.js';
import { findInstitutionId } from '../../src/services/institutions/institutionLookup.js';
import { acknowledgeAllCelebrations } from '../fixtures/journey.js';
import { attachSyntheticAudio } from '../fixtures/referenceAudio.js';
import { createDemoDay } from './demoDay.js';
import { insertDemoPeople } from './demoPeople.js';
import { createDemoRecordings, memoizeAnalyzer } from './demoRecordings.js';
import { SCHOOL_EVENT_BY_DAYS_AGO } from './schoolEvents.js';
import { writeStudentDay } from './studentHistory.js';

export const DEMO_INSTITUTION_CODE = 'K7M2QX';
const HISTORY_DAY_COUNT = 42;

/** Creates a school and six weeks of history through the real services. Returns its id. */
export async function seedDemoSchool(dependencies: Dependencies): Promise<string> {
  const institutionId = randomUUID();
  const firstDay = createDemoDay(dependencies, HISTORY_DAY_COUNT + 1).getDependenciesAt(9);
  const people = await runInInstitution(firstDay, institutionId, async (context) => {
    await insertInstitution(context, { name: 'Örnek Okulları' });
    await attachSyntheticAudio(context);
    return insertDemoPeople(context);
  });
  const students = people.classes.flatMap((schoolClass) => schoolClass.students);
  const recordingsByItemId = await runInInstitution(
    dependencies,
    institutionId,
    createDemoRecordings,
  );

  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 1; daysAgo--) {
    const day = createDemoDay(dependencies, daysAgo);
    await finalizeEndedChallenges(day.getDependenciesAt(0), institutionId);
    await SCHOOL_EVENT_BY_DAYS_AGO[daysAgo]?.(day, people);
    await Promise.all(
      students.map((student) => writeStudentDay({ day, student, people, recordingsByItemId })),
    );
  }
  await runRadarJob.run(dependencies, institutionId);
  for (const student of students)
    await runAsCaller(dependencies, student, acknowledgeAllCelebrations);

  // The code is set last, so that an interrupted seeding is not mistaken for a finished one.
  await runInInstitution(dependencies, institutionId, ({ db }) =>
    db.update(institutions).set({ code: DEMO_INSTITUTION_CODE }),
  );
  return institutionId;
}

/** Call it before the worker starts, which would take the backdated analyses for overdue ones. */
export async function seedDemoSchoolOnce(config: Config): Promise<string> {
  const connection = await connectDependencies(
    createProductionAdapters({ ...config, processRole: 'api' }),
  );
  try {
    const existingId = await findInstitutionId(connection.dependencies, DEMO_INSTITUTION_CODE);
    if (existingId) return existingId;

    console.log('Seeding the demo school with six weeks of history. This happens once.');
    const analyzer = memoizeAnalyzer(createAnalyzer({ concurrency: 2 }));
    return await seedDemoSchool({ ...connection.dependencies, analyzer }).finally(() =>
      analyzer.close(),
    );
  } finally {
    await connection.close();
  }
}
