import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { TenantContext } from '../../context.js';
import { classes } from '../../db/schema/classes.js';
import { isAnyId } from '../../db/sqlHelpers.js';
import type { RosterChanges } from '../../roster/diff/planChanges.js';
import type { ClassPair } from '../../roster/diff/storedRoster.js';
import type { RosterStudent } from '../../roster/roster.js';
import { listClassFollowerIds, listStudentFollowerIds } from '../access/audiences.js';
import { lockStudents } from '../access/studentAccess.js';
import type { ImportResult } from './importSchemas.js';
import { publishRosterChange } from './publishRosterChange.js';
import {
  activateStudents,
  deactivateStudents,
  insertStudentRecords,
  updateStudentRecords,
  type StudentRecord,
} from './writeStudents.js';

/** Returns the ids of the written classes. */
async function writeClasses({ db }: TenantContext, pairs: ClassPair[]): Promise<string[]> {
  const ids = pairs.map(({ stored }) => stored?.id ?? randomUUID());
  const names = sql.param(pairs.map(({ incoming }) => incoming.name));
  const grades = sql.param(pairs.map(({ incoming }) => incoming.grade));
  const externalIds = sql.param(pairs.map(({ incoming }) => incoming.k12ExternalId));

  // Uniqueness is checked row by row, so names and external ids are released before they are reused.
  await db
    .update(classes)
    .set({ name: sql`${classes.id}::text` })
    .where(isAnyId(classes.id, ids));
  await db
    .update(classes)
    .set({ k12ExternalId: null })
    .where(sql`${classes.k12ExternalId} = any(${externalIds}::text[])`);
  await db.execute(sql`
    insert into classes (id, name, grade, k12_external_id)
    select * from unnest(
      ${sql.param(ids)}::uuid[], ${names}::text[], ${grades}::integer[], ${externalIds}::text[]
    )
    on conflict (id) do update
    set name = excluded.name, grade = excluded.grade, k12_external_id = excluded.k12_external_id`);
  return ids;
}

async function readClassIdsByName({ db }: TenantContext): Promise<Map<string, string>> {
  const rows = await db.select({ id: classes.id, name: classes.name }).from(classes);
  return new Map(rows.map(({ id, name }) => [name, id]));
}

/** Runs the same number of statements for any roster size. Requires `lockRoster`. */
export async function writeRosterChanges(
  context: TenantContext,
  changes: RosterChanges,
): Promise<ImportResult> {
  const updatedIds = changes.updatedStudents.map(({ id }) => id);
  const affectedIds = [...updatedIds, ...changes.deactivatedStudentIds];
  await lockStudents(context, affectedIds);
  const previousFollowerIds = await listStudentFollowerIds(context, affectedIds);

  const writtenClassIds = await writeClasses(context, changes.classes);
  const classIdsByName = await readClassIdsByName(context);
  function toRecord(student: RosterStudent, id: string): StudentRecord {
    const classId = classIdsByName.get(student.className);
    if (!classId) throw new Error(`The roster has no class for className "${student.className}"`);
    return { ...student, id, classId };
  }
  const addedRecords = changes.addedStudents.map((student) => toRecord(student, randomUUID()));
  const updatedRecords = changes.updatedStudents.map((student) => toRecord(student, student.id));

  await updateStudentRecords(context, updatedRecords);
  await activateStudents(context, updatedIds);
  await deactivateStudents(context, changes.deactivatedStudentIds);
  await insertStudentRecords(context, addedRecords);

  const classIds = new Set([
    ...writtenClassIds,
    ...[...addedRecords, ...updatedRecords].map(({ classId }) => classId),
  ]);
  const followerIds = await listClassFollowerIds(context, [...classIds]);
  await publishRosterChange(context, [...previousFollowerIds, ...followerIds]);

  return {
    addedClassCount: changes.classes.filter(({ stored }) => !stored).length,
    addedStudentCount: addedRecords.length,
    updatedStudentCount: updatedRecords.length,
    deactivatedStudentCount: changes.deactivatedStudentIds.length,
  };
}
