import { describe, expect, it } from 'vitest';
import { MAX_ROSTER_FILE_BYTES, MAX_UNPACKED_BYTES } from '../../src/roster/limits.js';
import { parseRosterFile } from '../../src/roster/parseRosterFile.js';
import { readRosterFile } from '../../src/roster/readRosterFile.js';
import {
  FLAT_ROWS,
  FLAT_STUDENTS,
  HEADER,
  createCsv,
  createWorkbook,
  createZip,
  formatCsv,
  readStudents,
} from './fixtures.js';

function encodeWindows1254(text: string): Uint8Array {
  const codePage = new TextDecoder('windows-1254').decode(
    Uint8Array.from({ length: 256 }, (_, byte) => byte),
  );
  return Uint8Array.from(text, (character) => codePage.indexOf(character));
}

function createZipWithDeclaredSize(content: string, declaredSize: number): Buffer {
  const uncompressedSizeOffset = 24;
  const zip = createZip({ 'xl/workbook.xml': content });
  zip.writeUInt32LE(declaredSize, zip.lastIndexOf('PK\x01\x02') + uncompressedSizeOffset);
  return zip;
}

function createLargeCsv(studentCount: number): Buffer {
  const rows = Array.from({ length: studentCount }, (_, index) => [index + 1, 'Ali Can', '5/A']);
  return createCsv([HEADER, ...rows]);
}

describe('file formats', () => {
  it.each(['xlsx', 'xls', 'ods', 'html'] as const)(
    'reads a workbook saved as %s',
    async (bookType) => {
      expect(await readStudents(createWorkbook({ Sayfa1: FLAT_ROWS }, bookType))).toEqual(
        FLAT_STUDENTS,
      );
    },
  );

  it.each([';', ',', '\t'])('reads a CSV delimited by %j below a title', async (delimiter) => {
    const csv = createCsv([['Örnek Okulu, 2026'], [], ...FLAT_ROWS], delimiter);

    expect(await readStudents(csv)).toEqual(FLAT_STUDENTS);
  });

  it.each([
    ['Windows-1254', encodeWindows1254],
    ['UTF-8 with a byte-order mark', (text: string) => Buffer.from(`\uFEFF${text}`)],
    ['UTF-16 LE', (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['UTF-16 BE', (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
    ['decomposed UTF-8', (text: string) => Buffer.from(text.normalize('NFD'))],
  ])('reads a CSV in %s', async (_, encodeText) => {
    expect(await readStudents(encodeText(formatCsv(FLAT_ROWS)))).toEqual(FLAT_STUDENTS);
  });

  it('names the row of a quote that never closes', async () => {
    const csv = createCsv([...FLAT_ROWS, [106, '"Ali Can', '5/A'], [107, 'Ece Su', '5/A']]);

    await expect(parseRosterFile(csv)).rejects.toMatchObject({
      code: 'rosterQuoteMalformed',
      details: { row: 4 },
    });
  });

  it.each([
    ['an empty file', 'rosterFileEmpty', Buffer.alloc(0)],
    ['blank rows', 'rosterFileEmpty', Buffer.from(';;\r\n;;\r\n')],
    ['a PDF', 'rosterFormatUnsupported', Buffer.from('%PDF-1.7\n')],
    ['a PNG', 'rosterFormatUnsupported', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['a Word document', 'rosterFormatUnsupported', createZip({ 'word/document.xml': '<a/>' })],
    [
      'a truncated .xlsx',
      'rosterFileDamaged',
      createWorkbook({ Sayfa1: FLAT_ROWS }).subarray(0, 2000),
    ],
    [
      'a truncated .xls',
      'rosterFileDamaged',
      createWorkbook({ Sayfa1: FLAT_ROWS }, 'xls').subarray(0, 2000),
    ],
  ])('refuses %s with %s', async (_, code, bytes) => {
    await expect(parseRosterFile(bytes)).rejects.toMatchObject({ code });
  });
});

describe('limits', () => {
  it('refuses a file over 20 MB', async () => {
    await expect(readRosterFile(Buffer.alloc(MAX_ROSTER_FILE_BYTES + 1))).rejects.toMatchObject({
      code: 'rosterFileTooLarge',
      details: { limit: 20 },
    });
  });

  it('refuses an archive that declares over 200 MB', async () => {
    const zip = createZipWithDeclaredSize('<workbook/>', MAX_UNPACKED_BYTES + 1);

    await expect(parseRosterFile(zip)).rejects.toMatchObject({
      code: 'rosterUnpackedTooLarge',
      details: { limit: 200 },
    });
  });

  it('refuses an entry that inflates past its declared size', async () => {
    const zip = createZipWithDeclaredSize(' '.repeat(1_000_000), 100);

    await expect(parseRosterFile(zip)).rejects.toMatchObject({ code: 'rosterFileDamaged' });
  });

  it('reads 20,000 students', async () => {
    expect(await readStudents(createLargeCsv(20_000))).toHaveLength(20_000);
  });

  it('refuses 20,001 students', async () => {
    await expect(parseRosterFile(createLargeCsv(20_001))).rejects.toMatchObject({
      code: 'rosterTooManyStudents',
      details: { limit: 20_000 },
    });
  });
});
