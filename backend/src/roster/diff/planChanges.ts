import type { RosterStudent } from '../roster.js';
import { mergeStudentPair, type RosterDiff } from './diffRoster.js';
import type { ClassPair, StudentPair } from './storedRoster.js';

/** Selects rows of a paged list without naming each of them. */
interface RowSelection {
  isSelectedByDefault: boolean;
  toggledRowIndexes: number[];
}

/** An absent selection selects nothing. */
export interface ImportDecisions {
  /** The pairs that are one student. Each other pair adds a student. */
  conflict?: RowSelection;
  namesake?: RowSelection;
  /** The students to deactivate. */
  missing?: RowSelection;
}

export interface RosterChanges {
  classes: ClassPair[];
  addedStudents: RosterStudent[];
  /** An updated student is active afterwards. */
  updatedStudents: (RosterStudent & { id: string })[];
  deactivatedStudentIds: string[];
}

function selectRows<Row>(rows: Row[], selection: RowSelection | undefined): Row[] {
  if (!selection) return [];
  const toggledIndexes = new Set(selection.toggledRowIndexes);
  return rows.filter((_row, index) => toggledIndexes.has(index) !== selection.isSelectedByDefault);
}

function toUpdatedStudent(pair: StudentPair): RosterChanges['updatedStudents'][number] {
  return { ...mergeStudentPair(pair), id: pair.stored.id };
}

/** The changes that need no decision. A K12 sync applies these and leaves the rest to the admin. */
export function planUnattendedChanges(diff: RosterDiff): RosterChanges {
  return {
    classes: diff.classes,
    addedStudents: diff.new,
    updatedStudents: [...diff.moved, ...diff.changed].map(toUpdatedStudent),
    deactivatedStudentIds: [],
  };
}

/** All changes of a preview that the admin has confirmed with `decisions`. */
export function planConfirmedChanges(diff: RosterDiff, decisions: ImportDecisions): RosterChanges {
  const confirmedPairs = [
    ...selectRows(diff.conflict, decisions.conflict),
    ...selectRows(diff.namesake, decisions.namesake),
  ];
  const confirmedIds = new Set(confirmedPairs.map(({ stored }) => stored.id));
  const distinctStudents = [...diff.conflict, ...diff.namesake]
    .filter(({ stored }) => !confirmedIds.has(stored.id))
    .map(({ incoming }) => incoming);

  return {
    classes: diff.classes,
    addedStudents: [...diff.new, ...distinctStudents],
    updatedStudents: [...diff.moved, ...diff.changed, ...diff.returning, ...confirmedPairs].map(
      toUpdatedStudent,
    ),
    deactivatedStudentIds: selectRows(diff.missing, decisions.missing)
      .map(({ id }) => id)
      .filter((id) => !confirmedIds.has(id)),
  };
}
