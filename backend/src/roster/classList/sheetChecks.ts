import { RosterFileError } from '../rosterFileError.js';
import { isNumberedStudent, type ClassifiedRow } from './classifyRows.js';
import { getNumberText, type ClassTitle } from './studentRow.js';

/** A footer counts its own block or the whole sheet. Once a block has one, the last needs one. */
export function assertFooterCounts(rows: ClassifiedRow[], sheet: string | null): void {
  let blockCount = 0;
  let sheetCount = 0;
  for (const row of rows) {
    if (isNumberedStudent(row)) {
      blockCount++;
      sheetCount++;
    } else if (row.kind === 'footer' && sheetCount > 0) {
      const expected = row.studentCount;
      const isGrandTotal = blockCount === 0 && expected === sheetCount;
      if (expected !== blockCount && !isGrandTotal) {
        throw new RosterFileError('rosterCountMismatch', {
          sheet,
          row: row.rowNumber,
          expected,
          actual: blockCount,
        });
      }
      blockCount = 0;
    }
  }

  const lastFooterIndex = rows.findLastIndex((row) => row.kind === 'footer');
  const uncountedRow = rows.slice(lastFooterIndex + 1).findLast(isNumberedStudent);
  if (uncountedRow && blockCount < sheetCount) {
    throw new RosterFileError('rosterFooterMissing', { sheet, row: uncountedRow.rowNumber });
  }
}

/** Refuses a lone "No" column that counts 1, 2, 3: next year it would match other students. */
export function assertNumbersAreNotRowIndexes(rows: ClassifiedRow[], sheet: string | null): void {
  const [firstRow, ...nextRows] = rows.filter((row) => row.kind === 'student').slice(0, 3);
  if (!firstRow) return;
  const { indexes, row: headerRow } = firstRow.header;
  if ('studentNumber' in indexes || 'rowIndex' in indexes) return;
  if (
    [firstRow, ...nextRows].every((row, index) => Number(getNumberText(row.fields)) === index + 1)
  ) {
    throw new RosterFileError('rosterNumberIsRowIndex', { sheet, row: headerRow.rowNumber });
  }
}

/** Refuses sheet "5-B" titled "5/A", which copying a sheet leaves behind. */
export function assertTitleMatchesSheet(rows: ClassifiedRow[], sheetTitle: ClassTitle): void {
  const [titleRow, ...otherTitleRows] = rows.filter((row) => row.kind === 'title');
  if (!titleRow || otherTitleRows.length > 0) return;
  const { grade, section } = titleRow.title.parts;
  const expected = sheetTitle.parts;
  if (grade !== expected.grade || (section && expected.section && section !== expected.section)) {
    throw new RosterFileError('rosterClassConflict', {
      sheet: sheetTitle.text,
      row: titleRow.rowNumber,
      value: titleRow.title.text,
    });
  }
}
