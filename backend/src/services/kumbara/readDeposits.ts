import { and, desc, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { buildJsonObject, selectJson } from '../../db/jsonSelect.js';
import { students } from '../../db/schema/classes.js';
import { characterDeposits, virtueEnum } from '../../db/schema/journey.js';
import { userNameUnlessDeleted, users } from '../../db/schema/users.js';
import {
  isBeforeCursor,
  timePageQuerySchema,
  toTimePage,
  toTimePageParameters,
  type Page,
} from '../../utils/paging.js';
import { requireStudentAccess } from '../access/studentAccess.js';

export const virtueSchema = z.enum(virtueEnum.enumValues).meta({ id: 'Virtue' });

export const depositSchema = z
  .object({
    id: z.uuid(),
    teacherId: z.uuid(),
    /** Null after the teacher's account is deleted. */
    teacherName: z.string().nullable(),
    virtue: virtueSchema,
    points: z.int(),
    note: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Deposit' });

export const kumbaraSchema = z
  .object({ total: z.int(), virtues: z.array(z.object({ virtue: virtueSchema, points: z.int() })) })
  .meta({ id: 'Kumbara' });

export const depositPageQuerySchema = timePageQuerySchema.extend({
  virtue: virtueSchema.optional(),
});

type Deposit = z.infer<typeof depositSchema>;
type Kumbara = z.infer<typeof kumbaraSchema>;
type DepositPageQuery = z.infer<typeof depositPageQuerySchema>;

/** Needs the teacher's row of `users` joined. */
export const depositColumns = {
  id: characterDeposits.id,
  teacherId: characterDeposits.teacherId,
  teacherName: userNameUnlessDeleted,
  virtue: characterDeposits.virtue,
  points: characterDeposits.points,
  note: characterDeposits.note,
  createdAt: characterDeposits.createdAt,
};

/** A condition on `characterDeposits`: the deposit counts for `studentId`. */
export function isCountedDeposit(studentId: SQLWrapper): SQL {
  return sql`(${characterDeposits.studentId} = ${studentId} and ${characterDeposits.voidedAt} is null)`;
}

const pointSum = sql<number>`coalesce(sum(${characterDeposits.points}), 0)::int`;

/** For a row of `students`. */
export function selectKumbaraTotal(): SQL<number> {
  return sql`(select ${pointSum} from ${characterDeposits} where ${isCountedDeposit(students.id)})`;
}

/** For a row of `students`. */
export function selectLatestDeposit(): SQL<Deposit | null> {
  return selectJson(sql`
    select ${buildJsonObject(depositColumns)}
    from ${characterDeposits} join ${users} on ${users.id} = ${characterDeposits.teacherId}
    where ${isCountedDeposit(students.id)}
    order by ${characterDeposits.createdAt} desc limit 1
  `);
}

const virtueTotalsQuery = prepareQuery('virtueTotals', (db) =>
  db
    .select({ virtue: characterDeposits.virtue, points: pointSum })
    .from(characterDeposits)
    .where(isCountedDeposit(sql.placeholder('studentId')))
    .groupBy(characterDeposits.virtue),
);

/** The total of each of the six virtues. */
export async function getKumbara(context: CallerContext, studentId: string): Promise<Kumbara> {
  await requireStudentAccess(context, studentId);
  const rows = await virtueTotalsQuery(context.db).execute({ studentId });
  return {
    total: rows.reduce((total, row) => total + row.points, 0),
    virtues: virtueEnum.enumValues.map(
      (virtue) => rows.find((row) => row.virtue === virtue) ?? { virtue, points: 0 },
    ),
  };
}

const depositPageQuery = prepareQuery('depositPage', (db) =>
  db
    .select(depositColumns)
    .from(characterDeposits)
    .innerJoin(users, eq(users.id, characterDeposits.teacherId))
    .where(
      and(
        isCountedDeposit(sql.placeholder('studentId')),
        sql`(${characterDeposits.virtue} = ${sql.placeholder('virtue')}) is not false`,
        isBeforeCursor(characterDeposits),
      ),
    )
    .orderBy(desc(characterDeposits.createdAt), desc(characterDeposits.id))
    .limit(sql.placeholder('rowLimit')),
);

export async function listDeposits(
  context: CallerContext,
  studentId: string,
  query: DepositPageQuery,
): Promise<Page<Deposit>> {
  await requireStudentAccess(context, studentId);
  const rows = await depositPageQuery(context.db).execute({
    studentId,
    virtue: query.virtue ?? null,
    ...toTimePageParameters(query),
  });
  return toTimePage(rows, query);
}
