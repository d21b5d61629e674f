import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { classes, students } from '../../db/schema/classes.js';
import { mentorships } from '../../db/schema/journey.js';
import { planItems } from '../../db/schema/plans.js';
import { planProgress } from '../../db/schema/recitations.js';
import { collateTurkish } from '../../db/sqlHelpers.js';
import { isAssignedToClass } from '../plans/studentPlan.js';

const partnerSchema = z
  .object({ studentId: z.uuid(), displayName: z.string(), className: z.string() })
  .meta({ id: 'MentorshipPartner' });

const menteeSchema = z
  .object({ ...partnerSchema.shape, currentPlanItemTitles: z.array(z.string()) })
  .meta({ id: 'Mentee' });

export const mentorshipSchema = z
  .object({ mentor: z.union([partnerSchema, z.null()]), mentees: z.array(partnerSchema) })
  .meta({ id: 'Mentorship' });

/** As the student sees it: a mentor also sees the items that each mentee has yet to pass. */
export const ownMentorshipSchema = z
  .object({ ...mentorshipSchema.shape, mentees: z.array(menteeSchema) })
  .meta({ id: 'OwnMentorship' });

const studentId = sql.placeholder('studentId');
const isPartnerMentor = sql<boolean>`${mentorships.menteeStudentId} = ${studentId}`;
const partnerId = sql`(case when ${isPartnerMentor}
  then ${mentorships.mentorStudentId} else ${mentorships.menteeStudentId} end)`;

const partnersQuery = prepareQuery('mentorshipPartners', (db) =>
  db
    .select({
      isMentor: isPartnerMentor,
      partner: {
        studentId: students.id,
        displayName: students.displayName,
        className: classes.name,
      },
      currentPlanItemTitles: sql<string[]>`array(
        select ${planItems.title} from ${planItems}
        where ${isAssignedToClass(classes.id, classes.grade)} and not exists (
          select from ${planProgress}
          where ${planProgress.studentId} = ${students.id}
            and ${planProgress.planItemId} = ${planItems.id}
            and ${planProgress.status} = 'passed'
        )
        order by ${planItems.sortOrder}
      )`,
    })
    .from(mentorships)
    .innerJoin(students, and(eq(students.id, partnerId), students.isActive))
    .innerJoin(classes, eq(classes.id, students.classId))
    .where(sql`${isPartnerMentor} or ${mentorships.mentorStudentId} = ${studentId}`)
    .orderBy(collateTurkish(students.displayName)),
);

/** It checks no access. */
export async function loadMentorship(
  { db }: TenantContext,
  id: string,
): Promise<z.infer<typeof ownMentorshipSchema>> {
  const rows = await partnersQuery(db).execute({ studentId: id });
  return {
    mentor: rows.find((row) => row.isMentor)?.partner ?? null,
    mentees: rows
      .filter((row) => !row.isMentor)
      .map(({ partner, currentPlanItemTitles }) => ({ ...partner, currentPlanItemTitles })),
  };
}
