import type { Schemas } from '../../../api/types';

export type RowSelection = Schemas['RosterRowSelection'];

/** The sections whose rows the admin selects: pairs that are one student, students to deactivate. */
export type DecisionSection = 'conflict' | 'namesake' | 'missing';

export type ImportDecisions = Record<DecisionSection, RowSelection>;

export function isDecisionSection(
  section: Schemas['RosterPreviewSection'],
): section is DecisionSection {
  return section === 'conflict' || section === 'namesake' || section === 'missing';
}

export function createRowSelection(isSelectedByDefault: boolean): RowSelection {
  return { isSelectedByDefault, toggledRowIndexes: [] };
}

export function isRowSelected(selection: RowSelection, rowIndex: number): boolean {
  return selection.toggledRowIndexes.includes(rowIndex) !== selection.isSelectedByDefault;
}

export function setRowSelected(
  selection: RowSelection,
  rowIndex: number,
  isSelected: boolean,
): RowSelection {
  const otherIndexes = selection.toggledRowIndexes.filter((index) => index !== rowIndex);
  const isToggled = isSelected !== selection.isSelectedByDefault;
  return {
    ...selection,
    toggledRowIndexes: isToggled ? [...otherIndexes, rowIndex] : otherIndexes,
  };
}

export function countSelectedRows(
  { isSelectedByDefault, toggledRowIndexes }: RowSelection,
  rowCount: number,
): number {
  return isSelectedByDefault ? rowCount - toggledRowIndexes.length : toggledRowIndexes.length;
}
