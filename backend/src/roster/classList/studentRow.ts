import type { RosterEntry } from '../assembleRoster.js';
import {
  formatClassName,
  isDateText,
  parseClassCell,
  parseSectionCell,
  type ClassParts,
} from '../className.js';
import type { SkippedRow } from '../roster.js';
import { RosterFileError } from '../rosterFileError.js';
import type { TableRow } from '../table.js';
import type { ColumnName, Header } from './header.js';

/** A row's cells by column. A column that the header lacks is undefined, a blank cell is ''. */
export type RowFields = Partial<Record<ColumnName, string>>;

/** A title row or sheet name that names the class of the rows below it. */
export interface ClassTitle {
  text: string;
  parts: ClassParts;
}

/** "103", "0103", "2026/103", "A-103", but not a class such as "5/A" */
const STUDENT_NUMBER =
  /^(?!\d{1,2}[-/]?\p{L}$)(?=.{1,32}$)(?=.*\d)[\p{L}\d]+(?:[-/_][\p{L}\d]+)*$/u;
/** '103 and ="103", which keep a number as text in Excel */
const TEXT_GUARD = /^(?:'|=")([^"]*)"?$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}(?:[., ']\d{3})+$/;
const ZERO_FRACTION = /[.,]00?$/;

export function readFields(row: TableRow, header: Header): RowFields {
  return Object.fromEntries(
    Object.entries(header.indexes).map(([name, index]) => [name, row.cells[index] ?? '']),
  );
}

/** Returns the number cell without the formatting that a spreadsheet adds to an integer. */
export function getNumberText(fields: RowFields): string {
  const text = (fields.studentNumber ?? fields.bareNumber ?? '')
    .replace(TEXT_GUARD, '$1')
    .replace(ZERO_FRACTION, '');
  return GROUPED_THOUSANDS.test(text) ? text.replace(/\D/g, '') : text;
}

export function getDisplayName({ fullName, givenName, middleName, familyName }: RowFields): string {
  return fullName || [givenName, middleName, familyName].filter(Boolean).join(' ');
}

export function hasNumberAndName(fields: RowFields): boolean {
  return STUDENT_NUMBER.test(getNumberText(fields)) && /\p{L}/u.test(getDisplayName(fields));
}

/** Tells an incomplete student, which is reported, from a label such as "Sınıf Öğretmeni:". */
export function hasNumberOrName(fields: RowFields): boolean {
  return /^\d+$/.test(getNumberText(fields)) || /^\p{L}[^\d:]*$/u.test(getDisplayName(fields));
}

/** Combines the class columns. Returns null if one is unreadable or contradicts another. */
function parseClassColumns({ grade, className, section }: RowFields): ClassParts | null {
  const cellParts = [
    grade ? parseClassCell(grade) : {},
    className ? (parseClassCell(className) ?? (grade ? parseSectionCell(className) : null)) : {},
    section ? parseSectionCell(section) : {},
  ];
  const combined: ClassParts = {};
  for (const parts of cellParts) {
    if (!parts) return null;
    combined.grade ??= parts.grade;
    combined.section ??= parts.section;
    combined.qualifier ??= parts.qualifier;
    if (parts.grade !== undefined && parts.grade !== combined.grade) return null;
    if (parts.section !== undefined && parts.section !== combined.section) return null;
  }
  return combined;
}

/** The title supplies only what the list has no column for, so a blank cell is never guessed. */
function completeFromTitle(
  parts: ClassParts,
  fields: RowFields,
  title: ClassTitle | null,
): ClassParts {
  const hasGradeColumn = fields.grade !== undefined || fields.className !== undefined;
  const grade = parts.grade ?? (hasGradeColumn ? undefined : title?.parts.grade);
  if (parts.section !== undefined || fields.section !== undefined || grade !== title?.parts.grade) {
    return { ...parts, grade };
  }
  return { ...title?.parts, grade };
}

/** @throws RosterFileError if the class is a date, whose day and month cannot be told apart. */
export function readStudentRow(
  fields: RowFields,
  title: ClassTitle | null,
  location: Pick<SkippedRow, 'sheet' | 'row'>,
): RosterEntry {
  const studentNumber = getNumberText(fields);
  const displayName = getDisplayName(fields);
  const skipRow = (reason: SkippedRow['reason'], value: string | null): SkippedRow => ({
    reason,
    ...location,
    displayName,
    value,
  });

  if (studentNumber === '') return skipRow('missingStudentNumber', null);
  if (!STUDENT_NUMBER.test(studentNumber)) return skipRow('invalidStudentNumber', studentNumber);
  if (!fields.fullName && (!fields.givenName || fields.familyName === ''))
    return skipRow('missingName', studentNumber);

  const classCells = [fields.grade ?? '', fields.className ?? '', fields.section ?? ''].filter(
    Boolean,
  );
  const dateCell = classCells.find(isDateText);
  if (dateCell) throw new RosterFileError('rosterClassIsDate', { ...location, value: dateCell });

  const classText = classCells.join(' ');
  const columnParts = parseClassColumns(fields);
  if (!columnParts) return skipRow('invalidClass', classText);
  const { grade, section, qualifier = null } = completeFromTitle(columnParts, fields, title);
  if (grade === 0) return skipRow('unsupportedGrade', classText);
  if (grade === undefined || (section === undefined && fields.section === ''))
    return skipRow('missingClass', classText);

  const rosterClass = {
    name: formatClassName(grade, section),
    grade,
    qualifier,
    k12ExternalId: null,
  };
  return { ...location, rosterClass, studentNumber, displayName, k12ExternalId: null };
}
