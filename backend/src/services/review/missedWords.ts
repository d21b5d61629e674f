import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { students } from '../../db/schema/classes.js';
import { collateTurkish } from '../../db/sqlHelpers.js';
import { requireTaughtClass } from '../access/classAccess.js';
import { passageSchema } from '../plans/passage.js';
import { getPlanItemDetail } from '../plans/planItemDetail.js';

const RECENT_ATTEMPT_COUNT = 3;
/** An attempt that misses a larger share of the words is another passage, or was abandoned. */
const MAX_MISSED_SHARE = 0.5;
const MAX_LISTED_WORD_COUNT = 10;

const missedWordSchema = z
  .object({ wordIndex: z.int(), text: z.string(), studentNames: z.array(z.string()) })
  .meta({ id: 'MissedWord' });

export const missedWordsSchema = z
  .object({
    passage: passageSchema,
    /** The students with at least one counted attempt. */
    studentCount: z.int(),
    /** Ordered by the number of students, then by position in the text. */
    words: z.array(missedWordSchema),
  })
  .meta({ id: 'MissedWords' });

const recentAttempts = sql`(
  select missed_indexes
  from recitations, jsonb_path_query_array(
    ai_feedback, '$.errors[*] ? (@.type == "missedWord").wordIndex'
  ) missed_indexes
  where student_id = students.id
    and plan_item_id = ${sql.placeholder('planItemId')}
    and ai_score is not null
    and jsonb_array_length(missed_indexes) <= ${sql.placeholder('maxMissedCount')}
  order by attempt_number desc
  limit ${RECENT_ATTEMPT_COUNT}
) attempt`;

const missesByStudentQuery = prepareQuery('missedWordsByStudent', (db) =>
  db
    .select({
      displayName: students.displayName,
      missedIndexesByAttempt: sql<number[][]>`jsonb_agg(attempt.missed_indexes)`,
    })
    .from(students)
    .crossJoinLateral(recentAttempts)
    .where(and(eq(students.classId, sql.placeholder('classId')), students.isActive))
    .groupBy(students.id)
    .orderBy(collateTurkish(students.displayName)),
);

/** A student counts once for a word, however many of their recent attempts miss it. */
export async function getMissedWords(
  context: CallerContext,
  { classId, planItemId }: { classId: string; planItemId: string },
): Promise<z.infer<typeof missedWordsSchema>> {
  await requireTaughtClass(context, classId);
  const { passage } = await getPlanItemDetail(context, planItemId);
  const wordTokens = passage.verses
    .flatMap((verse) => verse.tokens)
    .filter((token) => token.wordIndex !== null);
  const rows = await missesByStudentQuery(context.db).execute({
    classId,
    planItemId,
    maxMissedCount: Math.floor(wordTokens.length * MAX_MISSED_SHARE),
  });

  const words = wordTokens
    .map(({ text }, wordIndex) => ({
      wordIndex,
      text,
      studentNames: rows
        .filter((row) => row.missedIndexesByAttempt.some((indexes) => indexes.includes(wordIndex)))
        .map((row) => row.displayName),
    }))
    .filter((word) => word.studentNames.length > 0)
    .sort((first, second) => second.studentNames.length - first.studentNames.length)
    .slice(0, MAX_LISTED_WORD_COUNT);
  return { passage, studentCount: rows.length, words };
}
