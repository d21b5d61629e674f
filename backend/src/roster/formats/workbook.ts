import { read, type CellObject, type Range, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { MAX_SHEET_ROW_COUNT } from '../limits.js';
import { RosterFileError } from '../rosterFileError.js';
import { hasContent, normalizeCell, type Table, type TableRow } from '../table.js';

function parseWorkbook(content: Uint8Array | string): WorkBook {
  try {
    return read(content, {
      type: typeof content === 'string' ? 'string' : 'array',
      dense: true,
      // Keeps class "5-1" of an HTML table from becoming a date.
      raw: true,
      cellDates: true,
      cellFormula: false,
      cellHTML: false,
      sheetRows: MAX_SHEET_ROW_COUNT,
    });
  } catch (error) {
    const isEncrypted = error instanceof Error && /password|encrypt/i.test(error.message);
    throw new RosterFileError(isEncrypted ? 'rosterFileEncrypted' : 'rosterFileDamaged');
  }
}

function formatCell(cell: CellObject | undefined): string {
  if (cell?.v === undefined || cell.t === 'e') return '';
  if (cell.v instanceof Date) return cell.v.toLocaleDateString('tr-TR', { timeZone: 'UTC' });
  // A format such as 0000 shows leading zeros that belong to the student number.
  if (cell.t === 'n' && cell.w?.startsWith('0') && Number(cell.w) === cell.v) return cell.w;
  return normalizeCell(String(cell.v));
}

/** Repeats a vertically merged cell, such as a class beside its students, on each of its rows. */
function fillMergedCells(cellsByRowIndex: Map<number, string[]>, merges: Range[]): void {
  for (const { s: start, e: end } of merges) {
    const text = cellsByRowIndex.get(start.r)?.[start.c];
    if (!text) continue;
    const lastRowIndex = Math.min(end.r, MAX_SHEET_ROW_COUNT);
    for (let rowIndex = start.r + 1; rowIndex <= lastRowIndex; rowIndex++) {
      const cells = cellsByRowIndex.get(rowIndex);
      if (!cells) continue;
      while (cells.length < start.c) cells.push('');
      cells[start.c] = text;
    }
  }
}

function readSheetRows(sheet: WorkSheet): TableRow[] {
  const cellsByRowIndex = new Map<number, string[]>();
  // `forEach` passes over the holes that blank rows leave in the array.
  sheet['!data']?.forEach((sheetCells, rowIndex) => {
    const cells = Array.from(sheetCells, formatCell);
    if (hasContent(cells)) cellsByRowIndex.set(rowIndex, cells);
  });
  fillMergedCells(cellsByRowIndex, sheet['!merges'] ?? []);
  return Array.from(cellsByRowIndex, ([rowIndex, cells]) => ({ rowNumber: rowIndex + 1, cells }));
}

/** Reads a binary workbook, or the HTML or XML text that web systems save under an .xls name. */
export function readWorkbookTables(content: Uint8Array | string): Table[] {
  const workbook = parseWorkbook(content);
  return workbook.SheetNames.map((name, sheetIndex) => {
    const sheet = workbook.Sheets[name];
    // SheetJS omits a sheet that it cannot parse instead of throwing.
    if (!sheet) throw new RosterFileError('rosterFileDamaged');
    return {
      name: normalizeCell(name),
      isHidden: Boolean(workbook.Workbook?.Sheets?.[sheetIndex]?.Hidden),
      rows: readSheetRows(sheet),
    };
  });
}
