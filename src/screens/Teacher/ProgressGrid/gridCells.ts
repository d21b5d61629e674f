import type { Schemas } from '../../../api/types';

export type Grid = Schemas['ProgressGrid'];
export type GridStudent = Grid['students'][number];
export type GridCell = Schemas['ProgressGridCell'];

export interface GridSelection {
  student: GridStudent;
  item: Grid['items'][number];
  cell: GridCell;
}

export function getCellKey(studentId: string, planItemId: string): string {
  return `${studentId}.${planItemId}`;
}

export function hasAttempts({ status }: GridCell): boolean {
  return status !== 'notStarted' && status !== 'practicing';
}
