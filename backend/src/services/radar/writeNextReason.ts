import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Dependencies } from '../../context.js';
import { radarAlerts } from '../../db/schema/radar.js';
import { runInInstitution } from '../../db/transaction.js';
import { lockRoster } from '../roster/lockRoster.js';
import { flaggedStudents, hasFlaggedStudents } from './currentFlags.js';
import { emitRadarChange } from './notifyTeachers.js';

/** Writes the reason of one alert that lacks it. Returns false if there is no such alert. */
export async function writeNextReason(
  dependencies: Dependencies,
  institutionId: string,
): Promise<boolean> {
  const { id, classId, type } = radarAlerts;
  const [alert] = await runInInstitution(dependencies, institutionId, ({ db }) =>
    db
      .select({ id, classId, type, students: flaggedStudents })
      .from(radarAlerts)
      .where(and(isNull(radarAlerts.reason), hasFlaggedStudents))
      .limit(1),
  );
  if (!alert) return false;

  // No transaction is open here, because a language model can take a minute.
  const evidence = alert.students.map((student) => student.evidence);
  const reason = await dependencies.radarReasonGenerator.generateReason({
    type: alert.type,
    evidence,
  });

  await runInInstitution(dependencies, institutionId, async (context) => {
    // The reason must not keep the figures of a student whose account was deleted meanwhile.
    await lockRoster(context);
    const hasSameStudents = sql`json_array_length(${flaggedStudents}) = ${evidence.length}`;
    await context.db
      .update(radarAlerts)
      .set({ reason, reasonStudentCount: evidence.length })
      .where(and(eq(id, alert.id), isNull(radarAlerts.reason), hasSameStudents));
    await emitRadarChange(context, [alert.classId]);
  });
  return true;
}
