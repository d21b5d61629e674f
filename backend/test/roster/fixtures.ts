import { utils, write, type BookType, type WorkBook } from '@e965/xlsx';
import { zipSync } from 'fflate';
import { parseRosterFile } from '../../src/roster/parseRosterFile.js';

export type Rows = (string | number | Date)[][];

export const HEADER = ['Öğrenci No', 'Adı Soyadı', 'Sınıfı'];

export const FLAT_ROWS: Rows = [HEADER, [103, 'ÇAĞRI IŞIK', '5/A'], [105, 'ŞEYMA İNCE', '6/B']];
export const FLAT_STUDENTS = ['5/A 103 ÇAĞRI IŞIK', '6/B 105 ŞEYMA İNCE'];

export function formatCsv(rows: Rows, delimiter = ';'): string {
  return rows.map((cells) => `${cells.join(delimiter)}\r\n`).join('');
}

export function createCsv(rows: Rows, delimiter = ';'): Buffer {
  return Buffer.from(formatCsv(rows, delimiter));
}

export function buildWorkbook(sheets: Record<string, Rows>): WorkBook {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  return workbook;
}

export function writeWorkbook(workbook: WorkBook, bookType: BookType = 'xlsx'): Buffer {
  return write(workbook, { type: 'buffer', bookType, compression: true });
}

export function createWorkbook(sheets: Record<string, Rows>, bookType?: BookType): Buffer {
  return writeWorkbook(buildWorkbook(sheets), bookType);
}

export function createZip(files: Record<string, string>): Buffer {
  const entries = Object.entries(files).map(([name, text]) => [name, Buffer.from(text)]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

/** One class of e-Okul's class list report. */
export function createEOkulBlock(
  classTitle: string,
  students: [studentNumber: number, givenName: string, familyName: string][],
  footerCount = students.length,
): Rows {
  return [
    [`T.C.\nKONYA VALİLİĞİ\nMeram / 15 Temmuz Okulu Müdürlüğü\n${classTitle} Sınıf Listesi `],
    ['Sınıf Öğretmeni: ', '', '', '', 'Sınıf Başkanı:'],
    ['S.No', 'Öğrenci No', '', 'Adı', 'Soyadı', 'Cinsiyeti'],
    ...students.map(([studentNumber, ...names], index) => [
      index + 1,
      studentNumber,
      '',
      ...names,
      'Kız',
    ]),
    ['Kız Öğrenci Sayısı :', footerCount, '', 'Toplam Öğrenci Sayısı    :', '', footerCount],
  ];
}

/** Returns each student as "5/A 103 ÇAĞRI IŞIK". */
export async function readStudents(bytes: Uint8Array): Promise<string[]> {
  const { students } = await parseRosterFile(bytes);
  return students.map(
    ({ className, studentNumber, displayName }) => `${className} ${studentNumber} ${displayName}`,
  );
}

export async function readSkipReasons(bytes: Uint8Array): Promise<string[]> {
  const { skippedRows } = await parseRosterFile(bytes);
  return skippedRows.map(({ reason }) => reason);
}
