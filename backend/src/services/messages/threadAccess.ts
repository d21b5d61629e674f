import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { students } from '../../db/schema/classes.js';
import { threads } from '../../db/schema/messages.js';
import { requireRow } from '../../db/sqlHelpers.js';
import { isTaughtBy } from '../access/classAccess.js';
import { isStudentVisibleTo } from '../access/studentAccess.js';

// The fragments below belong in a prepared query that has the caller in its `userId` placeholder.
const userId = sql.placeholder('userId');

/** A condition on `students`: the user is that active student or their parent. */
export const isOwnStudent = sql`(${students.isActive} and ${students.id} = any(array(
  select id from students where user_id = ${userId}
  union all select student_id from parent_links where parent_user_id = ${userId}
)))`;

/** The left join that `isThreadReadable` and `canSendToThread` need. */
export const isThreadStudent: SQL = eq(students.id, threads.studentId);

/** Access is derived from the current roster, so it ends with an unlink or a class change. */
export const isThreadReadable = sql`(
  ${threads.classId} = any(array(
    select class_id from class_teachers where teacher_id = ${userId}
    union all select class_id from students where ${isOwnStudent}
  ))
  or (
    (${threads.teacherId} = ${userId} or ${threads.familyUserId} = ${userId})
    and (${threads.studentId} is null or ${isStudentVisibleTo(userId)})
  )
)`;

/** The other member of a direct thread; null in a group thread. */
export const counterpartId = sql<string | null>`case ${threads.teacherId}
  when ${userId} then ${threads.familyUserId} else ${threads.teacherId}
end`;

/** For a readable thread: the user teaches its class, or the counterpart still has access too. */
export const canSendToThread = sql<boolean>`case ${threads.kind}
  when 'group' then ${isTaughtBy(threads.classId, userId)}
  else exists (
    select from users
    where users.id = ${counterpartId} and deleted_at is null and ${isStudentVisibleTo(sql`users.id`)}
  )
end`;

interface ThreadAccess {
  id: string;
  lastSequence: number;
  counterpartId: string | null;
  canSend: boolean;
  /** The teachers of a group thread's class. */
  classTeacherIds: string[];
}

const hasThreadId = eq(threads.id, sql.placeholder('threadId'));

const threadLockQuery = prepareQuery('threadLock', (db) =>
  db.select({ id: threads.id }).from(threads).where(hasThreadId).for('no key update'),
);

const threadAccessQuery = prepareQuery('threadAccess', (db) =>
  db
    .select({
      id: threads.id,
      lastSequence: threads.lastSequence,
      counterpartId,
      canSend: canSendToThread,
      classTeacherIds: sql<string[]>`array(
        select teacher_id from class_teachers where class_id = ${threads.classId}
      )`,
    })
    .from(threads)
    .leftJoin(students, isThreadStudent)
    .where(and(hasThreadId, isThreadReadable)),
);

export async function requireThreadAccess(
  { db, caller }: CallerContext,
  threadId: string,
): Promise<ThreadAccess> {
  return requireRow(await threadAccessQuery(db).execute({ threadId, userId: caller.userId }));
}

/** Serializes the thread's sends and reads, and checks access under the lock. */
export async function lockAccessibleThread(
  context: CallerContext,
  threadId: string,
): Promise<ThreadAccess> {
  await threadLockQuery(context.db).execute({ threadId });
  return requireThreadAccess(context, threadId);
}
