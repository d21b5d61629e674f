import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseRosterFile } from '../../src/roster/parseRosterFile.js';
import { RosterFileError } from '../../src/roster/rosterFileError.js';
import {
  FLAT_ROWS,
  HEADER,
  createCsv,
  createWorkbook,
  readStudents,
  type Rows,
} from './fixtures.js';

const PROPERTY_OPTIONS = { seed: 1254, numRuns: 60 };

const wordArbitrary = fc.string({
  unit: fc.constantFrom(...'abcçğıiöşüÂÇĞIİÖŞÜ'),
  minLength: 2,
  maxLength: 8,
});
const studentArbitrary = fc.record({
  studentNumber: fc.integer({ min: 1, max: 99_999 }),
  name: fc.array(wordArbitrary, { minLength: 2, maxLength: 3 }).map((words) => words.join(' ')),
  grade: fc.integer({ min: 1, max: 12 }),
  section: fc.constantFrom(...'ABÇIİŞ'),
  separator: fc.constantFrom('/', '-', '', ' ', ' - ', '. Sınıf '),
});
const writerArbitrary = fc.constantFrom(
  (rows: Rows) => createCsv(rows, ';'),
  (rows: Rows) => createCsv(rows, ','),
  (rows: Rows) => createWorkbook({ Sayfa1: rows }, 'xlsx'),
  (rows: Rows) => createWorkbook({ Sayfa1: rows }, 'xls'),
);

/** Returns null if the file is refused with a cause. Any other error fails the test. */
async function countReportedRows(bytes: Uint8Array): Promise<number | null> {
  try {
    const { students, skippedRows } = await parseRosterFile(bytes);
    return students.length + skippedRows.length;
  } catch (error) {
    if (error instanceof RosterFileError) return null;
    throw error;
  }
}

describe('parseRosterFile', () => {
  it('returns the same students in any format, column order and class notation', async () => {
    const studentsArbitrary = fc.uniqueArray(studentArbitrary, {
      minLength: 1,
      selector: (student) => student.studentNumber,
    });
    const columnOrderArbitrary = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });

    await fc.assert(
      fc.asyncProperty(
        studentsArbitrary,
        columnOrderArbitrary,
        writerArbitrary,
        async (students, columnOrder, writeRows) => {
          const rows = [
            [...HEADER, 'S.No'],
            ...students.map(({ studentNumber, name, grade, separator, section }, index) => [
              studentNumber,
              name,
              grade + separator + section,
              index + 1,
            ]),
          ].map((cells) => columnOrder.map((columnIndex) => cells[columnIndex]!));

          expect(await readStudents(writeRows(rows))).toEqual(
            students.map(
              ({ studentNumber, name, grade, section }) =>
                `${grade}/${section} ${studentNumber} ${name}`,
            ),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('never drops a numbered row silently, whatever its other cells hold', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(fc.nat(), fc.string(), fc.string())), async (rows) => {
        const rowCount = await countReportedRows(
          createWorkbook({ Sayfa1: [...FLAT_ROWS, ...rows] }),
        );

        expect(rowCount).toBeOneOf([null, rows.length + 2]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each(['xls', 'xlsx', 'html'] as const)(
    'never returns a part of a truncated %s file',
    async (bookType) => {
      const rows = Array.from({ length: 200 }, (_, index) => [index + 100, 'Ali Can', '5/A']);
      const workbook = createWorkbook({ Sayfa1: [HEADER, ...rows] }, bookType);

      await fc.assert(
        fc.asyncProperty(
          fc.nat(workbook.length),
          fc.constantFrom(1, 512),
          async (length, alignment) => {
            const rowCount = await countReportedRows(
              workbook.subarray(0, length - (length % alignment)),
            );

            expect(rowCount).toBeOneOf([null, rows.length]);
          },
        ),
        PROPERTY_OPTIONS,
      );
    },
  );

  it('refuses random bytes with a cause', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 200, size: 'max' }), async (bytes) => {
        expect(await countReportedRows(bytes)).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });
});
