import { getData } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { QueueEntry } from './PersistentQueue';
import type { QueueDefinition } from './QueueRegistry';

export const UNDO_PERIOD_MS = 6000;

interface InClassGradePayload {
  classId: string;
  studentId: string;
  studentName: string;
  planItemId: string;
  planItemTitle: string;
  teacherGrade: number;
}

/** Its `clientId` becomes the id of the recitation. */
export type QueuedGrade = QueueEntry<InClassGradePayload>;

type Grid = Schemas['ProgressGrid'];

function replaceCell(grid: Grid, studentId: string, newCell: Schemas['ProgressGridCell']): Grid {
  const students = grid.students.map((student) => {
    if (student.id !== studentId) return student;
    const cells = student.cells.map((cell) =>
      cell.planItemId === newCell.planItemId ? newCell : cell,
    );
    return { ...student, cells };
  });
  return { ...grid, students };
}

/** Grades of items without an earlier attempt. The API cannot delete one, so sending is delayed. */
export const inClassGradeQueue: QueueDefinition<InClassGradePayload> = {
  name: 'inClassGrades',
  version: 1,
  sendDelayMs: UNDO_PERIOD_MS,
  async sendEntry({ clientId, payload }, { client, queryClient }) {
    const { classId, studentId, planItemId, teacherGrade } = payload;
    const { passed } = await getData(
      client.POST('/in-class-recitations', {
        body: { id: clientId, studentId, planItemId, teacherGrade },
      }),
    );
    // Until the refetch ends, the cell would otherwise look empty and accept a second grade.
    const queryKey = ['get', '/classes/{classId}/progress-grid', { params: { path: { classId } } }];
    const status = passed ? 'passed' : 'failed';
    const cell = { planItemId, status, bestScore: teacherGrade, isAwaitingTeacher: false } as const;
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Grid>(queryKey, (grid) => grid && replaceCell(grid, studentId, cell));
  },
};
