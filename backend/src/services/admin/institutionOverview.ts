import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { studentCounts } from '../../db/schema/classes.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { k12ConnectionJson, k12ConnectionSchema } from '../k12/k12Status.js';
import { adminClassJson, adminClassSchema, type AdminClass } from './readClasses.js';
import { staffMemberJson, staffMemberSchema, type StaffMember } from './readStaff.js';
import { studentTotals } from './studentTotals.js';

const LISTED_CLASS_COUNT = 5;
const LISTED_TEACHER_COUNT = 3;

export const institutionOverviewSchema = z
  .object({
    students: z.object({ activeCount: z.int(), registeredCount: z.int() }),
    classCount: z.int(),
    unassignedClassCount: z.int().describe('Classes that have active students but no teacher'),
    teacherCount: z.int(),
    classes: z.array(adminClassSchema).describe(`The first ${LISTED_CLASS_COUNT}`),
    teachers: z.array(staffMemberSchema).describe(`The first ${LISTED_TEACHER_COUNT}`),
    k12Connection: z.union([k12ConnectionSchema, z.null()]),
  })
  .meta({ id: 'InstitutionOverview' });

type InstitutionOverview = z.infer<typeof institutionOverviewSchema>;

const isTeacher = sql`role = 'teacher' and deleted_at is null`;

const overviewQuery = prepareQuery('institutionOverview', (db) =>
  db
    .select({
      students: {
        activeCount: studentTotals.activeCount,
        registeredCount: studentTotals.registeredCount,
      },
      unassignedClassCount: sql<number>`(
        select count(*)::integer from classes
        where id not in (select class_id from class_teachers)
          and (select count(*) from students where class_id = classes.id and is_active) > 0
      )`,
      classCount: sql<number>`(select count(*)::integer from classes)`,
      teacherCount: sql<number>`(select count(*)::integer from users where ${isTeacher})`,
      classes: sql<AdminClass[]>`array(
        select ${adminClassJson} from classes
        order by classes.grade, classes.name collate "tr-x-icu" limit ${LISTED_CLASS_COUNT}
      )`,
      teachers: sql<StaffMember[]>`array(
        select ${staffMemberJson} from users where ${isTeacher}
        order by display_name collate "tr-x-icu", users.id limit ${LISTED_TEACHER_COUNT}
      )`,
      k12Connection: k12ConnectionJson,
    })
    .from(studentCounts),
);

export async function getInstitutionOverview({ db }: TenantContext): Promise<InstitutionOverview> {
  return requireRow(await overviewQuery(db).execute());
}
