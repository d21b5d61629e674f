export interface RosterClass {
  /** Unique within a roster, and canonical where it is a grade and a section: `5/A`. */
  name: string;
  grade: number;
  /** OneRoster's `sourcedId`. Null in a spreadsheet. */
  k12ExternalId: string | null;
}

/** Has a `studentNumber`, a `k12ExternalId` or both. */
export interface RosterStudent {
  /** The `name` of one of the roster's classes. */
  className: string;
  grade: number;
  /** Unique within a school level (grades 1–4, 5–8, 9–12), since a campus numbers each separately. */
  studentNumber: string | null;
  displayName: string;
  /** OneRoster's `sourcedId`, unique within a roster. Null in a spreadsheet. */
  k12ExternalId: string | null;
}

export const SKIP_REASONS = [
  'missingName',
  'invalidName',
  'missingStudentNumber',
  'invalidStudentNumber',
  'duplicateStudentNumber',
  'duplicateRow',
  'missingClass',
  'invalidClass',
  'multipleClasses',
  'unsupportedGrade',
  'inactive',
  'aboveHeader',
  'extraCells',
  'unreadSheet',
] as const;

export interface SkippedRow {
  reason: (typeof SKIP_REASONS)[number];
  /** The sheet of a workbook, or the file in a zip. Null for a CSV file and a K12 sync. */
  sheet: string | null;
  /** Counts from 1, as a spreadsheet shows it. Null for a K12 sync. */
  row: number | null;
  displayName: string | null;
  /** The cell that `reason` refers to. */
  value: string | null;
}

/** A school's classes and students, as read from a file or a K12 system. */
export interface Roster {
  classes: RosterClass[];
  students: RosterStudent[];
  skippedRows: SkippedRow[];
}
