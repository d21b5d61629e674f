import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { prepareQuery } from '../../db/database.js';
import { students } from '../../db/schema/classes.js';
import { planItems } from '../../db/schema/plans.js';
import { collateTurkish } from '../../db/sqlHelpers.js';
import { requireTaughtClass } from '../access/classAccess.js';
import { isAssignedToClass, progressStatusSchema } from '../plans/studentPlan.js';

const cellSchema = z
  .object({
    planItemId: z.uuid(),
    status: progressStatusSchema,
    bestScore: z.int().nullable(),
    isAwaitingTeacher: z.boolean(),
  })
  .meta({ id: 'ProgressGridCell' });

export const progressGridSchema = z
  .object({
    className: z.string(),
    passingGrade: z.int(),
    items: z.array(z.object({ id: z.uuid(), title: z.string() })),
    students: z.array(
      z.object({
        id: z.uuid(),
        displayName: z.string(),
        /** One per entry of `items`, in the same order. */
        cells: z.array(cellSchema),
      }),
    ),
  })
  .meta({ id: 'ProgressGrid' });

type Cell = z.infer<typeof cellSchema>;

const itemsQuery = prepareQuery('progressGridItems', (db) =>
  db
    .select({ id: planItems.id, title: planItems.title })
    .from(planItems)
    .where(isAssignedToClass(sql.placeholder('classId'), sql.placeholder('grade')))
    .orderBy(planItems.sortOrder),
);

const studentsQuery = prepareQuery('progressGridStudents', (db) =>
  db
    .select({
      id: students.id,
      displayName: students.displayName,
      startedCells: sql<Cell[]>`array_to_json(array(
        select json_build_object(
          'planItemId', plan_item_id, 'status', status, 'bestScore', best_score,
          'isAwaitingTeacher', pending_since is not null
        )
        from plan_progress where student_id = students.id
      ))`,
    })
    .from(students)
    .where(and(eq(students.classId, sql.placeholder('classId')), students.isActive))
    .orderBy(collateTurkish(students.displayName), students.id),
);

function getCell(startedCells: Cell[], planItemId: string): Cell {
  const startedCell = startedCells.find((cell) => cell.planItemId === planItemId);
  return (
    startedCell ?? { planItemId, status: 'notStarted', bestScore: null, isAwaitingTeacher: false }
  );
}

export async function getProgressGrid(
  context: CallerContext,
  classId: string,
): Promise<z.infer<typeof progressGridSchema>> {
  const { name, grade, passingGrade } = await requireTaughtClass(context, classId);
  const items = await itemsQuery(context.db).execute({ classId, grade });
  const rows = await studentsQuery(context.db).execute({ classId });
  return {
    className: name,
    passingGrade,
    items,
    students: rows.map(({ startedCells, ...student }) => ({
      ...student,
      cells: items.map((item) => getCell(startedCells, item.id)),
    })),
  };
}
