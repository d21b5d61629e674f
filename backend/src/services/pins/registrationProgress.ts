import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { toOffsetPage, type OffsetPageQuery, type Page } from '../../utils/paging.js';
import { findPins, pinHolderId } from './findPins.js';
import { isPinActive, isPinLocked, selectPinState } from './pinState.js';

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

export async function getRegistrationSummary(context: TenantContext): Promise<RegistrationSummary> {
  const { rows } = await context.db.execute<Omit<RegistrationSummary, 'lockedHolders'>>(sql`
    select student_counts.*, staff_counts.*,
      (select count(*)::int from registration_pins where ${isPinActive(context.now)})
        as "activePinCount",
      (select count(distinct ${pinHolderId})::int from registration_pins where ${isPinLocked()})
        as "lockedHolderCount"
    from (
      select count(*)::int as "studentCount",
        count(user_id)::int as "registeredStudentCount",
        count(*) filter (where id in (select student_id from parent_links))::int
          as "linkedStudentCount"
      from students where is_active
    ) student_counts, (
      select count(*)::int as "staffCount", count(registered_at)::int as "registeredStaffCount"
      from users where role in ('teacher', 'admin') and deleted_at is null
    ) staff_counts`);
  const counts = requireRow(rows);

  const lockedPins = counts.lockedHolderCount > 0 ? await findPins(context, isPinLocked()) : [];
  const lockedHolders = [...new Map(lockedPins.map((pin) => [pin.holderId, pin])).values()];
  return { ...counts, lockedHolders: lockedHolders.slice(0, MAX_LISTED_HOLDER_COUNT) };
}

export async function listClassRegistrations(
  { db, now }: TenantContext,
  page: OffsetPageQuery,
): Promise<Page<ClassRegistration>> {
  const { rows } = await db.execute<ClassRegistration>(sql`
    select page.id, page.name, counts.*
    from (
      select id, name, grade from classes
      order by grade, name collate "tr-x-icu" offset ${page.cursor} limit ${page.limit + 1}
    ) page, lateral (
      select count(*)::int as "studentCount",
        count(user_id)::int as "registeredStudentCount",
        count(*) filter (
          where exists (select from parent_links where student_id = students.id)
        )::int as "linkedStudentCount",
        coalesce(sum((
          select count(*) from registration_pins
          where student_id = students.id and ${selectPinState(now)} = 'active'
        )), 0)::int as "activePinCount"
      from students where class_id = page.id and is_active
    ) counts
    order by page.grade, page.name collate "tr-x-icu"`);
  return toOffsetPage(rows, page);
}
