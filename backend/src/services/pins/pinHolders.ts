import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { classes, students } from '../../db/schema/classes.js';
import { registrationPins } from '../../db/schema/pins.js';
import { users, type Role } from '../../db/schema/users.js';
import { collateTurkish, isAnyId, requireRow } from '../../db/sqlHelpers.js';
import { toOffsetPage, type OffsetPageQuery, type Page } from '../../utils/paging.js';
import { roleSchema } from '../sessions/currentUser.js';
import { pinHolderId } from './findPins.js';
import { pinStateSchema, selectPinState } from './pinState.js';

const pinRecordSchema = z
  .object({
    id: z.uuid(),
    role: roleSchema,
    state: pinStateSchema,
    expiresAt: z.date(),
    usedAt: z.date().nullable(),
  })
  .meta({ id: 'PinRecord' });

/** A student, who also holds their parents' PINs, or a staff user. */
export const pinHolderSchema = z
  .object({
    id: z.uuid(),
    role: roleSchema,
    displayName: z.string(),
    className: z.string().nullable(),
    isRegistered: z.boolean(),
    parentCount: z.int(),
    pins: z.array(pinRecordSchema),
  })
  .meta({ id: 'PinHolder' });

export type PinHolder = z.infer<typeof pinHolderSchema>;
type PinTarget = { studentId: string } | { userId: string };

async function attachPins(
  { db, now }: TenantContext,
  people: Omit<PinHolder, 'pins'>[],
  holderColumn: 'studentId' | 'userId',
): Promise<PinHolder[]> {
  const holderById = new Map<string, PinHolder>(
    people.map((person) => [person.id, { ...person, pins: [] }]),
  );
  const pins = await db
    .select({
      holderId: pinHolderId,
      id: registrationPins.id,
      role: registrationPins.role,
      state: selectPinState(now),
      expiresAt: registrationPins.expiresAt,
      usedAt: registrationPins.usedAt,
    })
    .from(registrationPins)
    .where(isAnyId(registrationPins[holderColumn], [...holderById.keys()]))
    .orderBy(registrationPins.role, registrationPins.createdAt, registrationPins.id);
  for (const { holderId, ...pin } of pins) holderById.get(holderId)?.pins.push(pin);
  return [...holderById.values()];
}

/** Active students in print order. With `page`, one page and the row that follows it. */
export async function listStudentHolders(
  context: TenantContext,
  condition?: SQL,
  page?: OffsetPageQuery,
): Promise<PinHolder[]> {
  const query = context.db
    .select({
      id: students.id,
      role: sql<Role>`'student'`,
      displayName: students.displayName,
      className: classes.name,
      isRegistered: sql<boolean>`${students.userId} is not null`,
      parentCount: sql<number>`(select count(*)::int from parent_links where student_id = students.id)`,
    })
    .from(students)
    .innerJoin(classes, eq(classes.id, students.classId))
    .where(and(eq(students.isActive, true), condition))
    .orderBy(
      classes.grade,
      collateTurkish(classes.name),
      collateTurkish(students.displayName),
      students.id,
    );
  const people = await (page ? query.offset(page.cursor).limit(page.limit + 1) : query);
  return attachPins(context, people, 'studentId');
}

/** Teachers and admins by name. With `page`, one page and the row that follows it. */
export async function listStaffHolders(
  context: TenantContext,
  condition?: SQL,
  page?: OffsetPageQuery,
): Promise<PinHolder[]> {
  const query = context.db
    .select({
      id: users.id,
      role: users.role,
      displayName: users.displayName,
      isRegistered: sql<boolean>`${users.registeredAt} is not null`,
    })
    .from(users)
    .where(and(inArray(users.role, ['teacher', 'admin']), isNull(users.deletedAt), condition))
    .orderBy(collateTurkish(users.displayName), users.id);
  const rows = await (page ? query.offset(page.cursor).limit(page.limit + 1) : query);
  const people = rows.map((row) => ({ ...row, className: null, parentCount: 0 }));
  return attachPins(context, people, 'userId');
}

export async function listClassHolders(
  context: TenantContext,
  classId: string,
  page?: OffsetPageQuery,
): Promise<PinHolder[]> {
  const holders = await listStudentHolders(context, eq(students.classId, classId), page);
  if (holders.length === 0) {
    requireRow(await context.db.select().from(classes).where(eq(classes.id, classId)));
  }
  return holders;
}

/** The students of `classId`, or without it the staff. */
export async function listPinHolders(
  context: TenantContext,
  { classId, ...page }: OffsetPageQuery & { classId?: string },
): Promise<Page<PinHolder>> {
  const holders = classId
    ? await listClassHolders(context, classId, page)
    : await listStaffHolders(context, undefined, page);
  return toOffsetPage(holders, page);
}

export async function getPinHolder(context: TenantContext, target: PinTarget): Promise<PinHolder> {
  return requireRow(
    'studentId' in target
      ? await listStudentHolders(context, eq(students.id, target.studentId))
      : await listStaffHolders(context, eq(users.id, target.userId)),
  );
}
