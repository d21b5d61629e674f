import { and, eq, isNull } from 'drizzle-orm';
import type { Dependencies, TenantContext } from '../../src/context.js';
import { students } from '../../src/db/schema/classes.js';
import { runInInstitution } from '../../src/db/transaction.js';
import { revokeUnusedPins } from '../../src/services/pins/revokePins.js';
import { FIXTURE_PASSWORD } from '../fixtures/people.js';
import { insertPin } from '../fixtures/pins.js';
import { DEMO_INSTITUTION_CODE } from './seedDemoSchool.js';

/** Only hashes of PINs are stored, so each start issues new ones for an unregistered student. */
async function issueDemoPins(context: TenantContext): Promise<string> {
  const [student] = await context.db
    .select({ studentId: students.id, displayName: students.displayName })
    .from(students)
    .where(and(isNull(students.userId), eq(students.isActive, true)))
    .orderBy(students.studentNumber)
    .limit(1);
  if (!student) return 'every student has registered';

  const { studentId, displayName } = student;
  await revokeUnusedPins(context, { studentIds: [studentId] });
  const studentPin = await insertPin(context, { type: 'student', studentId });
  const parentPin = await insertPin(context, { type: 'parent', studentId });
  return `${studentPin} (student ${displayName}), ${parentPin} (parent)`;
}

export async function printDemoLogins(
  dependencies: Dependencies,
  institutionId: string,
): Promise<void> {
  const pins = await runInInstitution(dependencies, institutionId, issueDemoPins);
  console.log(`
  School code        ${DEMO_INSTITUTION_CODE}
  Usernames          zeynep (student), ayse (parent), ahmet (teacher), mehmet (admin)
  Password           ${FIXTURE_PASSWORD}
  Registration PINs  ${pins}
`);
}
