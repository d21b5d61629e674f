import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { classes, students } from '../../db/schema/classes.js';
import { registrationPins } from '../../db/schema/pins.js';
import { isCurrentStaff, users, type Role } from '../../db/schema/users.js';
import { collateTurkish, isAnyId, requireRow } from '../../db/sqlHelpers.js';
import {
  toOffsetPage,
  toOffsetPageParameters,
  type OffsetPageQuery,
  type Page,
} from '../../utils/paging.js';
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

type Person = Omit<PinHolder, 'pins'>;

function preparePinQuery(holderColumn: 'studentId' | 'userId') {
  return prepareQuery(`pinsBy:${holderColumn}`, (db) =>
    db
      .select({
        holderId: pinHolderId,
        id: registrationPins.id,
        role: registrationPins.role,
        state: selectPinState(sql.placeholder('now')),
        expiresAt: registrationPins.expiresAt,
        usedAt: registrationPins.usedAt,
      })
      .from(registrationPins)
      .where(isAnyId(registrationPins[holderColumn], sql.placeholder('holderIds')))
      .orderBy(registrationPins.role, registrationPins.createdAt, registrationPins.id),
  );
}

function prepareStudentQuery(name: string, condition?: SQL) {
  return prepareQuery(name, (db) =>
    db
      .select({
        id: students.id,
        role: sql<Role>`'student'`,
        displayName: students.displayName,
        className: classes.name,
        isRegistered: sql<boolean>`${students.userId} is not null`,
        parentCount: students.parentCount,
      })
      .from(students)
      .innerJoin(classes, eq(classes.id, students.classId))
      .where(and(students.isActive, condition))
      .orderBy(
        classes.grade,
        collateTurkish(classes.name),
        collateTurkish(students.displayName),
        students.id,
      )
      .offset(sql.placeholder('offset'))
      .limit(sql.placeholder('rowLimit')),
  );
}

function prepareStaffQuery(name: string, condition?: SQL) {
  return prepareQuery(name, (db) =>
    db
      .select({
        id: users.id,
        role: users.role,
        displayName: users.displayName,
        className: sql<null>`null`,
        isRegistered: sql<boolean>`${users.registeredAt} is not null`,
        parentCount: sql<number>`0`,
      })
      .from(users)
      .where(and(isCurrentStaff, condition))
      .orderBy(collateTurkish(users.displayName), users.id)
      .offset(sql.placeholder('offset'))
      .limit(sql.placeholder('rowLimit')),
  );
}

const studentPinsQuery = preparePinQuery('studentId');
const staffPinsQuery = preparePinQuery('userId');
const allStudentsQuery = prepareStudentQuery('allStudentHolders');
const classStudentsQuery = prepareStudentQuery(
  'classHolders',
  eq(students.classId, sql.placeholder('classId')),
);
const studentQuery = prepareStudentQuery(
  'studentHolder',
  eq(students.id, sql.placeholder('studentId')),
);
const allStaffQuery = prepareStaffQuery('allStaffHolders');
const staffMemberQuery = prepareStaffQuery('staffHolder', eq(users.id, sql.placeholder('userId')));

/** One page and the row that follows it, or without `page` every row. */
function toRangeParameters(page?: OffsetPageQuery): { offset: number; rowLimit: number | null } {
  return page ? toOffsetPageParameters(page) : { offset: 0, rowLimit: null };
}

async function attachPins(
  { db, now }: TenantContext,
  people: Person[],
  pinQuery: ReturnType<typeof preparePinQuery>,
): Promise<PinHolder[]> {
  const holderById = new Map<string, PinHolder>(
    people.map((person) => [person.id, { ...person, pins: [] }]),
  );
  const pins = await pinQuery(db).execute({ holderIds: [...holderById.keys()], now });
  for (const { holderId, ...pin } of pins) holderById.get(holderId)?.pins.push(pin);
  return [...holderById.values()];
}

/** Every active student, in print order. */
export async function listStudentHolders(context: TenantContext): Promise<PinHolder[]> {
  const people = await allStudentsQuery(context.db).execute(toRangeParameters());
  return attachPins(context, people, studentPinsQuery);
}

/** Teachers and admins by name. */
export async function listStaffHolders(
  context: TenantContext,
  page?: OffsetPageQuery,
): Promise<PinHolder[]> {
  const people = await allStaffQuery(context.db).execute(toRangeParameters(page));
  return attachPins(context, people, staffPinsQuery);
}

export async function listClassHolders(
  context: TenantContext,
  classId: string,
  page?: OffsetPageQuery,
): Promise<PinHolder[]> {
  const people = await classStudentsQuery(context.db).execute({
    classId,
    ...toRangeParameters(page),
  });
  if (people.length === 0) {
    requireRow(await context.db.select().from(classes).where(eq(classes.id, classId)));
  }
  return attachPins(context, people, studentPinsQuery);
}

/** The students of `classId`, or without it the staff. */
export async function listPinHolders(
  context: TenantContext,
  { classId, ...page }: OffsetPageQuery & { classId?: string },
): Promise<Page<PinHolder>> {
  const holders = classId
    ? await listClassHolders(context, classId, page)
    : await listStaffHolders(context, page);
  return toOffsetPage(holders, page);
}

export async function getPinHolder(context: TenantContext, target: PinTarget): Promise<PinHolder> {
  const [personQuery, pinQuery] =
    'studentId' in target ? [studentQuery, studentPinsQuery] : [staffMemberQuery, staffPinsQuery];
  const people = await personQuery(context.db).execute({ ...target, ...toRangeParameters() });
  return requireRow(await attachPins(context, people, pinQuery));
}
