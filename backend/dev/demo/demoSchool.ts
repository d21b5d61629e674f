import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/context.js';
import { runInInstitution } from '../../src/db/transaction.js';
import { insertInstitution } from '../../src/services/institutions/insertInstitution.js';
import { findInstitutionId } from '../../src/services/institutions/institutionLookup.js';
import {
  FIXTURE_PASSWORD,
  insertAdmin,
  insertClass,
  insertParent,
  insertStudent,
  insertTeacher,
} from '../fixtures/people.js';

const DEMO_INSTITUTION_CODE = 'K7M2QX';

export async function seedDemoSchoolOnce(dependencies: Dependencies): Promise<void> {
  if (await findInstitutionId(dependencies, DEMO_INSTITUTION_CODE)) return;
  await runInInstitution(dependencies, randomUUID(), async (context) => {
    await insertInstitution(context, { name: 'Örnek Ortaokulu', code: DEMO_INSTITUTION_CODE });
    const classId = await insertClass(context, { name: '5/A', grade: 5 });
    const { studentId } = await insertStudent(context, { classId, username: 'zeynep' });
    await insertParent(context, { studentIds: [studentId], username: 'ayse' });
    await insertTeacher(context, { classIds: [classId], username: 'ahmet' });
    await insertAdmin(context, { username: 'mehmet' });
  });
}

export function formatDemoLogins(): string {
  return `Demo school ${DEMO_INSTITUTION_CODE}, password ${FIXTURE_PASSWORD}: student zeynep, parent ayse, teacher ahmet, admin mehmet`;
}
