import { foldText } from '../../utils/foldText.js';
import { parseClassTitle } from '../className.js';
import type { Table, TableRow } from '../table.js';
import { foldLabel, parseHeader, type Header } from './header.js';
import {
  getDisplayName,
  getNumberText,
  hasNumberAndName,
  hasNumberOrName,
  readFields,
  type ClassTitle,
  type RowFields,
} from './studentRow.js';

type RowContent =
  | { kind: 'header'; header: Header }
  | { kind: 'title'; title: ClassTitle }
  | { kind: 'student'; header: Header; fields: RowFields }
  | { kind: 'footer'; studentCount: number }
  | { kind: 'text' };

export type ClassifiedRow = TableRow & RowContent;

const MAX_TITLE_LENGTH = 500;
const FOOTER_COUNT = /toplamogrencisayisi:?(\d+)/;
const TOTAL_LABEL =
  /^(?:genel|ara)?(?:toplam|total)(?:ogrenci)?\d*$|ogrencisayisi|^(?:sinif)?mevcu(?:t|du)\d*$/;

function isTotalLabel(cell: string): boolean {
  return TOTAL_LABEL.test(foldLabel(cell));
}

function classifyRow(row: TableRow, header: Header, sheet: string | null): RowContent {
  const fields = readFields(row, header);
  if (hasNumberAndName(fields) && !isTotalLabel(getDisplayName(fields))) {
    return { kind: 'student', header, fields };
  }

  const nextHeader = parseHeader(row, sheet);
  if (nextHeader) return { kind: 'header', header: nextHeader };

  const filledCells = row.cells.filter(Boolean);
  const text = filledCells.join(' ').slice(0, MAX_TITLE_LENGTH);
  const footerMatch = FOOTER_COUNT.exec(foldText(text));
  if (footerMatch) return { kind: 'footer', studentCount: Number(footerMatch[1]) };
  if (filledCells.some(isTotalLabel)) return { kind: 'text' };

  const isIncompleteStudent = row.rowNumber > header.row.rowNumber && hasNumberOrName(fields);
  // The class cell of an incomplete student is no title, but a class in its number cell is.
  const titleText = isIncompleteStudent && filledCells.length > 1 ? getNumberText(fields) : text;
  const parts = parseClassTitle(titleText);
  if (parts) return { kind: 'title', title: { text, parts } };
  return isIncompleteStudent ? { kind: 'student', header, fields } : { kind: 'text' };
}

/** False for a row with only a name, which may also be a signature or an unrecognized title. */
export function isNumberedStudent(row: ClassifiedRow): boolean {
  return (
    row.kind === 'student' && /\d/.test(getNumberText(row.fields) + (row.fields.rowIndex ?? ''))
  );
}

function findFirstHeader(table: Table): Header | null {
  for (const row of table.rows) {
    const header = parseHeader(row, table.name);
    if (header) return header;
  }
  return null;
}

/** Gives each row its role, under the nearest header above it. Null if `table` has no header. */
export function classifyRows(table: Table): ClassifiedRow[] | null {
  const firstHeader = findFirstHeader(table);
  if (!firstHeader) return null;

  let header = firstHeader;
  return table.rows.map((row) => {
    const content = classifyRow(row, header, table.name);
    if (content.kind === 'header') header = content.header;
    return { ...row, ...content };
  });
}
