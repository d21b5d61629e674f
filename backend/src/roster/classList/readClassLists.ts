import type { RosterEntry } from '../assembleRoster.js';
import { parseClassTitle } from '../className.js';
import type { SkippedRow } from '../roster.js';
import { RosterFileError } from '../rosterFileError.js';
import type { Table, TableRow } from '../table.js';
import { classifyRows, isNumberedStudent, type ClassifiedRow } from './classifyRows.js';
import { createMissingHeaderError } from './header.js';
import {
  assertFooterCounts,
  assertNumbersAreNotRowIndexes,
  assertTitleMatchesSheet,
} from './sheetChecks.js';
import { readStudentRow, type ClassTitle } from './studentRow.js';

function parseSheetTitle({ name }: Table): ClassTitle | null {
  const parts = name && parseClassTitle(name);
  return parts ? { text: name, parts } : null;
}

/** Finds what makes the cells of a student row unsafe to read by the header's columns. */
function findLayoutProblem(
  table: Table,
  row: TableRow,
  headerRow: TableRow,
): SkippedRow['reason'] | null {
  if (row.rowNumber < headerRow.rowNumber) return 'aboveHeader';
  // An unquoted delimiter within a CSV value shifts every later cell.
  const isCsv = table.name === null;
  return isCsv && row.cells.slice(headerRow.cells.length).some(Boolean) ? 'extraCells' : null;
}

/** A title's class ends at any row that may be an unrecognized title. */
function readSheet(table: Table, rows: ClassifiedRow[]): RosterEntry[] {
  const sheetTitle = parseSheetTitle(table);
  assertFooterCounts(rows, table.name);
  assertNumbersAreNotRowIndexes(rows, table.name);
  if (sheetTitle) assertTitleMatchesSheet(rows, sheetTitle);

  const entries: RosterEntry[] = [];
  let title = sheetTitle;
  let hasStudentsUnderTitle = false;
  for (const [index, row] of rows.entries()) {
    if (row.kind === 'student') {
      const location = { sheet: table.name, row: row.rowNumber };
      const reason = findLayoutProblem(table, row, row.header.row);
      entries.push(
        reason
          ? { reason, ...location, displayName: null, value: row.cells.filter(Boolean).join(' ') }
          : readStudentRow(row.fields, title, location),
      );
      hasStudentsUnderTitle = true;
      if (!isNumberedStudent(row) && rows[index + 1]?.kind === 'header') title = null;
    } else if (row.kind === 'title') {
      // "5. Sınıf" right after "5/A" adds nothing to it.
      const { grade, section } = row.title.parts;
      if (hasStudentsUnderTitle || section || grade !== title?.parts.grade) title = row.title;
      hasStudentsUnderTitle = false;
    } else if (row.kind !== 'header' && hasStudentsUnderTitle) {
      title = null;
    }
  }
  return entries;
}

/** Reads every visible sheet that has a header, and reports each other non-empty sheet. */
export function readClassLists(tables: Table[]): RosterEntry[] {
  const sheets = tables
    .filter((table) => table.rows.length > 0)
    .map((table) => ({ table, rows: table.isHidden ? null : classifyRows(table) }));
  if (sheets.length === 0) throw new RosterFileError('rosterFileEmpty');
  if (sheets.every(({ rows }) => rows === null)) {
    throw createMissingHeaderError(tables.filter((table) => !table.isHidden));
  }

  return sheets.flatMap(({ table, rows }): RosterEntry[] =>
    rows
      ? readSheet(table, rows)
      : [
          {
            reason: 'unreadSheet',
            sheet: table.name,
            row: null,
            displayName: null,
            value: table.name,
          },
        ],
  );
}
