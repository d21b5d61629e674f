import { utils, write, type CellObject } from '@e965/xlsx';
import { MS_PER_DAY, type CalendarDate } from '../../utils/calendar.js';

export type Cell = string | number | { date: CalendarDate } | null;

export interface Sheet {
  name: string;
  /** In characters. */
  columnWidths: number[];
  rows: Cell[][];
}

/** Spreadsheets store a date as the number of days since this one. */
const SERIAL_DATE_EPOCH_MS = Date.parse('1899-12-30');

/** The file format reads `_x0041_` as `A`, unless the first underscore is itself such a code. */
function escapeCharacterCodes(text: string): string {
  return text.replaceAll(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
}

function convertCell(cell: Cell, dateFormat: string): CellObject | number | null {
  if (cell === null || typeof cell === 'number') return cell;
  // The `@` format keeps `=1+1` and `007` as text even after the cell is edited.
  if (typeof cell === 'string') return { t: 's', v: escapeCharacterCodes(cell), z: '@' };
  return { t: 'n', v: (Date.parse(cell.date) - SERIAL_DATE_EPOCH_MS) / MS_PER_DAY, z: dateFormat };
}

/** Returns an .xlsx file. `dateFormat` is a spreadsheet number format, such as `dd/mm/yyyy`. */
export function writeWorkbook(sheets: Sheet[], dateFormat: string): Buffer {
  const workbook = utils.book_new();
  for (const { name, columnWidths, rows } of sheets) {
    const cells = rows.map((row) => row.map((cell) => convertCell(cell, dateFormat)));
    const worksheet = utils.aoa_to_sheet(cells, { dense: true });
    worksheet['!cols'] = columnWidths.map((width) => ({ wch: width }));
    utils.book_append_sheet(workbook, worksheet, name);
  }
  return write(workbook, { type: 'buffer', bookType: 'xlsx', bookSST: true }) as Buffer;
}
