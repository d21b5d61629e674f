import { zipSync } from 'fflate';
import { assembleRoster, type RosterEntry } from './assembleRoster.js';
import { readClassLists } from './classList/readClassLists.js';
import { decodeText, forEachCsvRow } from './formats/csv.js';
import { readWorkbookTables } from './formats/workbook.js';
import { readZipEntries } from './formats/zip.js';
import { MAX_SHEET_ROW_COUNT, MAX_STUDENT_COUNT } from './limits.js';
import { isOneRosterZip, readOneRosterZip } from './oneRoster/readOneRosterZip.js';
import type { Roster } from './roster.js';
import { RosterFileError } from './rosterFileError.js';
import type { Table, TableRow } from './table.js';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const PDF_SIGNATURE = [0x25, 0x50, 0x44, 0x46];
/** The main part of an .xlsx, an .xlsb and an .ods file. */
const WORKBOOK_ENTRY_PATHS = ['xl/workbook.xml', 'xl/workbook.bin', 'content.xml'];

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function createStudentLimitError(): RosterFileError {
  return new RosterFileError('rosterTooManyStudents', { limit: MAX_STUDENT_COUNT });
}

async function readArchive(bytes: Uint8Array): Promise<RosterEntry[]> {
  const entries = await readZipEntries(bytes);
  if (isOneRosterZip(entries)) return readOneRosterZip(entries);
  if (!WORKBOOK_ENTRY_PATHS.some((entryPath) => entries.has(entryPath))) {
    throw new RosterFileError('rosterFormatUnsupported');
  }
  // SheetJS inflates without a bound, so it receives the checked entries uncompressed.
  return readClassLists(readWorkbookTables(zipSync(Object.fromEntries(entries), { level: 0 })));
}

function readTextTables(text: string): Table[] {
  if (text.trimStart().startsWith('<')) return readWorkbookTables(text);
  const rows: TableRow[] = [];
  forEachCsvRow(text, null, (row) => {
    if (rows.length === MAX_SHEET_ROW_COUNT) throw createStudentLimitError();
    rows.push(row);
  });
  return [{ name: null, isHidden: false, rows }];
}

async function readEntries(bytes: Uint8Array): Promise<RosterEntry[]> {
  if (bytes.length === 0) throw new RosterFileError('rosterFileEmpty');
  if (hasSignature(bytes, PDF_SIGNATURE)) throw new RosterFileError('rosterFormatUnsupported');
  if (hasSignature(bytes, ZIP_SIGNATURE)) return readArchive(bytes);
  if (hasSignature(bytes, XLS_SIGNATURE)) return readClassLists(readWorkbookTables(bytes));
  return readClassLists(readTextTables(decodeText(bytes)));
}

/**
 * Reads a roster on the calling thread, judging the format by content. The server calls
 * `readRosterFile` instead.
 * @throws RosterFileError
 */
export async function parseRosterFile(bytes: Uint8Array): Promise<Roster> {
  const entries = await readEntries(bytes);
  if (entries.length > MAX_STUDENT_COUNT) throw createStudentLimitError();

  const roster = assembleRoster(entries);
  if (roster.students.length > 0) return roster;
  const isClassMissing = roster.skippedRows.some(
    ({ reason }) => reason === 'missingClass' || reason === 'invalidClass',
  );
  throw new RosterFileError(isClassMissing ? 'rosterClassMissing' : 'rosterNoStudents');
}
