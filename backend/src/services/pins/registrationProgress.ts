import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { classes, studentCounts } from '../../db/schema/classes.js';
import { isCurrentStaff } from '../../db/schema/users.js';
import { collateTurkish, requireRow } from '../../db/sqlHelpers.js';
import {
  toOffsetPage,
  toOffsetPageParameters,
  type OffsetPageQuery,
  type Page,
} from '../../utils/paging.js';
import { studentTotals } from '../admin/studentTotals.js';
import { findPins, pinHolderId } from './findPins.js';
import { isPinActive, isPinLocked } from './pinState.js';

const MAX_LISTED_HOLDER_COUNT = 50;

const studentCountsShape = {
  studentCount: z.int(),
  registeredStudentCount: z.int(),
  linkedStudentCount: z.int().describe('Students with at least one registered parent'),
  activePinCount: z.int(),
};

export const registrationSummarySchema = z
  .object({
    ...studentCountsShape,
    staffCount: z.int(),
    registeredStaffCount: z.int(),
    lockedHolderCount: z.int(),
    lockedHolders: z
      .array(
        z.object({ holderId: z.uuid(), displayName: z.string(), className: z.string().nullable() }),
      )
      .describe(`The first ${MAX_LISTED_HOLDER_COUNT} people whose PINs failures have revoked`),
  })
  .meta({ id: 'RegistrationSummary' });

export const classRegistrationSchema = z
  .object({ id: z.uuid(), name: z.string(), ...studentCountsShape })
  .meta({ id: 'ClassRegistration' });

type RegistrationSummary = z.infer<typeof registrationSummarySchema>;
type ClassRegistration = z.infer<typeof classRegistrationSchema>;

const isActiveNow = isPinActive(sql.placeholder('now'));

const summaryCountsQuery = prepareQuery('registrationSummary', (db) =>
  db
    .select({
      studentCount: studentTotals.activeCount,
      registeredStudentCount: studentTotals.registeredCount,
      linkedStudentCount: studentTotals.linkedCount,
      staffCount: sql<number>`(select count(*)::int from users where ${isCurrentStaff})`,
      registeredStaffCount: sql<number>`(
        select count(registered_at)::int from users where ${isCurrentStaff}
      )`,
      activePinCount: sql<number>`(select count(*)::int from registration_pins where ${isActiveNow})`,
      lockedHolderCount: sql<number>`(
        select count(distinct ${pinHolderId})::int from registration_pins where ${isPinLocked()}
      )`,
    })
    .from(studentCounts),
);

const classPageQuery = prepareQuery('classRegistrationPage', (db) => {
  const page = db
    .select({ id: classes.id, name: classes.name, grade: classes.grade })
    .from(classes)
    .orderBy(classes.grade, collateTurkish(classes.name))
    .offset(sql.placeholder('offset'))
    .limit(sql.placeholder('rowLimit'))
    .as('page');
  const roster = sql`(
    select count(*)::int as student_count, count(user_id)::int as registered_count,
      count(*) filter (where parent_count > 0)::int as linked_count, array_agg(id) as student_ids
    from students where class_id = page.id and is_active
  ) roster`;
  return db
    .select({
      id: page.id,
      name: page.name,
      studentCount: sql<number>`roster.student_count`,
      registeredStudentCount: sql<number>`roster.registered_count`,
      linkedStudentCount: sql<number>`roster.linked_count`,
      activePinCount: sql<number>`(
        select count(*)::int from registration_pins
        where student_id = any(roster.student_ids) and ${isActiveNow}
      )`,
    })
    .from(page)
    .crossJoinLateral(roster)
    .orderBy(page.grade, collateTurkish(page.name));
});

export async function getRegistrationSummary(context: TenantContext): Promise<RegistrationSummary> {
  const counts = requireRow(await summaryCountsQuery(context.db).execute({ now: context.now }));
  const lockedPins = counts.lockedHolderCount > 0 ? await findPins(context, isPinLocked()) : [];
  const lockedHolders = [...new Map(lockedPins.map((pin) => [pin.holderId, pin])).values()];
  return { ...counts, lockedHolders: lockedHolders.slice(0, MAX_LISTED_HOLDER_COUNT) };
}

export async function listClassRegistrations(
  { db, now }: TenantContext,
  page: OffsetPageQuery,
): Promise<Page<ClassRegistration>> {
  const rows = await classPageQuery(db).execute({ now, ...toOffsetPageParameters(page) });
  return toOffsetPage(rows, page);
}
