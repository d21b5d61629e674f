import path from 'node:path';
import type { RosterEntry } from '../assembleRoster.js';
import { decodeText, forEachCsvRow } from '../formats/csv.js';
import type { ZipEntries } from '../formats/zip.js';
import { RosterFileError } from '../rosterFileError.js';
import {
  CLASS_FIELDS,
  ENROLLMENT_FIELDS,
  USER_FIELDS,
  hasStudentRole,
  isActiveRecord,
  mapOneRoster,
  type OneRosterRecord,
} from './mapOneRoster.js';

const OPTIONAL_FIELDS = new Set([
  'status',
  'enabledUser',
  'middleName',
  'identifier',
  'grades',
  'endDate',
]);

/** Accepts the file in any directory, since people zip the directory that holds the set. */
function findEntry(entries: ZipEntries, fileName: string): Buffer | undefined {
  const matches = [...entries].filter(
    ([entryPath]) => path.posix.basename(entryPath).toLowerCase() === fileName,
  );
  if (matches.length > 1) throw new RosterFileError('rosterFormatUnsupported');
  return matches[0]?.[1];
}

function findColumnIndexes(
  headerCells: string[],
  fields: readonly string[],
  fileName: string,
): [field: string, index: number][] {
  const labels = headerCells.map((cell) => cell.toLowerCase());
  return fields.map((field) => {
    const index = labels.indexOf(field.toLowerCase());
    if (index === -1 && !OPTIONAL_FIELDS.has(field)) {
      throw new RosterFileError('rosterZipColumnMissing', { sheet: fileName, value: field });
    }
    return [field, index];
  });
}

function readRecords<const Fields extends readonly string[]>(
  entries: ZipEntries,
  fileName: string,
  fields: Fields,
): OneRosterRecord<Fields>[] {
  const content = findEntry(entries, fileName);
  if (!content?.length) throw new RosterFileError('rosterZipEntryMissing', { value: fileName });

  const records: OneRosterRecord<Fields>[] = [];
  let columnIndexes: [field: string, index: number][] | undefined;
  let columnCount = 0;
  forEachCsvRow(decodeText(content), fileName, ({ rowNumber, cells }) => {
    if (!columnIndexes) {
      columnIndexes = findColumnIndexes(cells, fields, fileName);
      columnCount = cells.length;
      return;
    }
    // An unquoted comma within a value shifts every later cell.
    if (cells.length > columnCount) {
      throw new RosterFileError('rosterQuoteMalformed', { sheet: fileName, row: rowNumber });
    }
    const values = Object.fromEntries(
      columnIndexes.map(([field, index]) => [field, cells[index] ?? '']),
    );
    records.push({ ...values, sheet: fileName, row: rowNumber } as OneRosterRecord<Fields>);
  });
  return records;
}

/** A delta holds only changes, so every student outside it would appear to have left. */
function assertBulkExport(entries: ZipEntries): void {
  if (!findEntry(entries, 'manifest.csv')) return;
  const isDelta = readRecords(entries, 'manifest.csv', ['propertyName', 'value']).some(
    ({ propertyName, value }) =>
      /^file\.(?:users|roles|classes|enrollments)$/.test(propertyName) &&
      value.toLowerCase() === 'delta',
  );
  if (isDelta) throw new RosterFileError('rosterDeltaUnsupported');
}

/** OneRoster 1.1 has the role in users.csv; 1.2 moves it to roles.csv. */
function readStudents(entries: ZipEntries): OneRosterRecord<typeof USER_FIELDS>[] {
  if (!findEntry(entries, 'roles.csv')) {
    return readRecords(entries, 'users.csv', [...USER_FIELDS, 'role']).filter(hasStudentRole);
  }
  const studentIds = new Set(
    readRecords(entries, 'roles.csv', ['userSourcedId', 'role', 'status'])
      .filter((record) => hasStudentRole(record) && isActiveRecord(record))
      .map((record) => record.userSourcedId),
  );
  return readRecords(entries, 'users.csv', USER_FIELDS).filter((user) =>
    studentIds.has(user.sourcedId),
  );
}

export function isOneRosterZip(entries: ZipEntries): boolean {
  return ['manifest.csv', 'users.csv', 'enrollments.csv'].some((fileName) =>
    findEntry(entries, fileName),
  );
}

export function readOneRosterZip(entries: ZipEntries): RosterEntry[] {
  assertBulkExport(entries);
  return mapOneRoster({
    students: readStudents(entries),
    classes: readRecords(entries, 'classes.csv', CLASS_FIELDS),
    enrollments: readRecords(entries, 'enrollments.csv', ENROLLMENT_FIELDS),
  });
}
