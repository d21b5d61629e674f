import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { buildJsonObject, selectJsonArray } from '../../db/jsonSelect.js';
import { students } from '../../db/schema/classes.js';
import { coStudies } from '../../db/schema/coStudies.js';
import { characterDeposits } from '../../db/schema/journey.js';
import { planItems } from '../../db/schema/plans.js';
import { recitations } from '../../db/schema/recitations.js';
import { users } from '../../db/schema/users.js';
import { requireRow } from '../../db/sqlHelpers.js';
import {
  isBeforeCursor,
  toTimePage,
  toTimePageParameters,
  type Page,
  type TimePageQuery,
} from '../../utils/paging.js';
import { requireStudentAccess } from '../access/studentAccess.js';
import { awardSchema, awardsTable } from '../awards/readAwards.js';
import { coStudyColumns, coStudySchema, isCountedCoStudy } from '../coStudies/readCoStudies.js';
import { depositColumns, depositSchema, isCountedDeposit } from '../kumbara/readDeposits.js';
import {
  recitationSummaryColumns,
  recitationSummarySchema,
} from '../recitations/readRecitations.js';

const eventShape = { id: z.uuid(), createdAt: z.date() };

export const timelineEventSchema = z
  .discriminatedUnion('type', [
    z.object({ ...eventShape, type: z.literal('recitation'), subject: recitationSummarySchema }),
    z.object({ ...eventShape, type: z.literal('deposit'), subject: depositSchema }),
    z.object({ ...eventShape, type: z.literal('coStudy'), subject: coStudySchema }),
    z.object({ ...eventShape, type: z.literal('award'), subject: awardSchema }),
  ])
  .meta({ id: 'TimelineEvent' });

type TimelineEvent = z.infer<typeof timelineEventSchema>;

interface EventSource {
  type: TimelineEvent['type'];
  id: SQLWrapper;
  createdAt: SQLWrapper;
  subject: SQL;
  tables: SQL;
  condition: SQL;
}

const EVENT_SOURCES: EventSource[] = [
  {
    type: 'recitation',
    id: recitations.id,
    // A grade moves its recitation to the top, however long ago that was sent.
    createdAt: sql`coalesce(${recitations.gradedAt}, ${recitations.createdAt})`,
    subject: buildJsonObject(recitationSummaryColumns),
    tables: sql`${recitations} join ${planItems} on ${planItems.id} = ${recitations.planItemId}`,
    condition: eq(recitations.studentId, students.id),
  },
  {
    type: 'deposit',
    id: characterDeposits.id,
    createdAt: characterDeposits.createdAt,
    subject: buildJsonObject(depositColumns),
    tables: sql`${characterDeposits} join ${users} on ${users.id} = ${characterDeposits.teacherId}`,
    condition: isCountedDeposit(students.id),
  },
  {
    type: 'coStudy',
    id: coStudies.id,
    createdAt: coStudies.createdAt,
    subject: buildJsonObject(coStudyColumns),
    tables: sql`${coStudies}
      join ${users} on ${users.id} = ${coStudies.parentUserId}
      join ${planItems} on ${planItems.id} = ${coStudies.planItemId}`,
    condition: isCountedCoStudy(students.id),
  },
  {
    type: 'award',
    id: sql`awards.id`,
    createdAt: sql`awards.awarded_at`,
    subject: sql`awards.award`,
    tables: awardsTable,
    condition: sql`true`,
  },
];

/** The newest events of a row of `students`, among those whose keys meet `isInPage`. */
export function selectTimelineEvents(
  rowLimit: SQLWrapper,
  isInPage?: typeof isBeforeCursor,
): SQL<TimelineEvent[]> {
  const sourcePages = EVENT_SOURCES.map(
    ({ type, id, createdAt, subject, tables, condition }) => sql`(
      select '${sql.raw(type)}' as type, ${id} as id, ${createdAt} as "createdAt", ${subject} as subject
      from ${tables} where ${and(condition, isInPage?.({ createdAt, id }))}
      order by ${createdAt} desc, ${id} desc limit ${rowLimit}
    )`,
  );
  return selectJsonArray(sql`
    select to_json(events) from (${sql.join(sourcePages, sql` union all `)}) events
    order by events."createdAt" desc, events.id desc limit ${rowLimit}
  `);
}

const timelineQuery = prepareQuery('timeline', (db) =>
  db
    .select({ events: selectTimelineEvents(sql.placeholder('rowLimit'), isBeforeCursor) })
    .from(students)
    .where(eq(students.id, sql.placeholder('studentId'))),
);

export async function listTimelineEvents(
  context: CallerContext,
  studentId: string,
  query: TimePageQuery,
): Promise<Page<TimelineEvent>> {
  await requireStudentAccess(context, studentId);
  const parameters = { studentId, ...toTimePageParameters(query) };
  const { events } = requireRow(await timelineQuery(context.db).execute(parameters));
  return toTimePage(events, query);
}
