import { utils } from '@e965/xlsx';
import { describe, expect, it } from 'vitest';
import { parseRosterFile } from '../../src/roster/parseRosterFile.js';
import {
  FLAT_ROWS,
  FLAT_STUDENTS,
  HEADER,
  buildWorkbook,
  createCsv,
  createWorkbook,
  readSkipReasons,
  readStudents,
  writeWorkbook,
} from './fixtures.js';

describe('columns', () => {
  it.each([
    ['Sınıf Düzeyi;Şube;Okul No;Ad;Soyad', '5;A;103;Ali;Can'],
    ['SOYADI;ADI;ŞUBESİ;SINIFI;NUMARASI', 'Can;Ali;A Şubesi;5. Sınıf;103'],
    [
      'S.No;T.C. Kimlik No;Öğr. No;Ad-Soyad;Veli Adı Soyadı;Sınıf/Şube',
      '1;10000000146;103;Ali Can;Ece Can;5A',
    ],
    ['No;Ogrenci No;Ogrencinin Adi Soyadi;Sinif', '1;103;Ali Can;5-a'],
    ['Sıra;No;İsim;Sınıf;Şube', '1;103;Ali Can;5;5/A'],
  ])('reads the header %s', async (header, row) => {
    expect(await readStudents(Buffer.from(`${header}\n${row}\n`))).toEqual(['5/A 103 Ali Can']);
  });

  it.each([
    ['rosterHeaderMissing', '103;Ali Can;5/A'],
    ['rosterNumberColumnMissing', 'S.No;Adı Soyadı;Sınıfı\n1;Ali Can;5/A'],
    ['rosterNameColumnMissing', 'Okul No;Veli Adı;Sınıfı\n103;Ece Can;5/A'],
    ['rosterClassMissing', 'Okul No;Adı Soyadı\n103;Ali Can'],
    ['rosterNoStudents', 'Okul No;Adı Soyadı;Sınıfı'],
    ['rosterColumnAmbiguous', 'Okul No;Adı Soyadı;Okul No;Adı Soyadı\n103;Ali Can;104;Ece Su'],
    ['rosterNumberIsRowIndex', 'No;Adı Soyadı;Sınıfı\n1;Ali Can;5/A\n2;Ece Su;5/A'],
  ])('refuses with %s', async (code, text) => {
    await expect(parseRosterFile(Buffer.from(text))).rejects.toMatchObject({ code });
  });
});

describe('class cells', () => {
  it.each([
    ['5-A', '5/A'],
    ['5A', '5/A'],
    ['05 / a', '5/A'],
    ['5. Sınıf / A Şubesi', '5/A'],
    ['5.sinif A', '5/A'],
    ['5/A Sınıfı', '5/A'],
    ['5-1', '5/1'],
    ['5. Sınıf', '5'],
    ['10/ı', '10/I'],
    ['10/i', '10/İ'],
    ['11 Fen-B', '11/FEN-B'],
  ])('reads %s as %s', async (cell, className) => {
    expect(await readStudents(createCsv([HEADER, [7, 'Ali Can', cell]]))).toEqual([
      `${className} 7 Ali Can`,
    ]);
  });

  it.each(['5.Oca', '05-Jan', '05.01.2027', '5:00 AM', new Date(2027, 0, 5)])(
    'refuses a class that Excel turned into the date %s',
    async (cell) => {
      const workbook = createWorkbook({ Sayfa1: [...FLAT_ROWS, [7, 'Ali Can', cell]] });

      await expect(parseRosterFile(workbook)).rejects.toMatchObject({
        code: 'rosterClassIsDate',
        details: { row: 4 },
      });
    },
  );

  it('applies a merged class cell to each of its rows', async () => {
    const workbook = buildWorkbook({ Sayfa1: [HEADER, [7, 'Ali Can', '5/A'], [8, 'Ece Su']] });
    workbook.Sheets.Sayfa1!['!merges'] = [utils.decode_range('C2:C3')];

    expect(await readStudents(writeWorkbook(workbook))).toEqual(['5/A 7 Ali Can', '5/A 8 Ece Su']);
  });
});

describe('student numbers', () => {
  it.each([
    ['0103', '0103'],
    ['103,00', '103'],
    ['1.234', '1234'],
    ["'103", '103'],
    ['="0103"', '0103'],
  ])('reads %s as %s', async (cell, studentNumber) => {
    expect(await readStudents(createCsv([HEADER, [cell, 'Ali Can', '5/A']]))).toEqual([
      `5/A ${studentNumber} Ali Can`,
    ]);
  });

  it('keeps one of two identical rows', async () => {
    expect(await readStudents(createCsv([...FLAT_ROWS, FLAT_ROWS[1]!]))).toEqual(FLAT_STUDENTS);
  });

  it('skips both students who share a number in one school level', async () => {
    expect(await readSkipReasons(createCsv([...FLAT_ROWS, [103, 'Ali Can', '8/A']]))).toEqual([
      'duplicateStudentNumber',
      'duplicateStudentNumber',
    ]);
  });

  it('lets a middle and a high school student share a number', async () => {
    expect(await readStudents(createCsv([...FLAT_ROWS, [103, 'Ali Can', '9/A']]))).toEqual([
      ...FLAT_STUDENTS,
      '9/A 103 Ali Can',
    ]);
  });
});

describe('skipped rows', () => {
  it.each([
    [';Ali Can;5/A', 'missingStudentNumber'],
    ['1,23E+10;Ali Can;5/A', 'invalidStudentNumber'],
    ['7;;5/A', 'missingName'],
    ['7;?EYMA I?IK;5/A', 'invalidName'],
    ['7;Ali Ca', 'missingClass'],
    ['7;Ali Can;Mezun', 'invalidClass'],
    ['7;Ali Can;13/A', 'unsupportedGrade'],
    ['7;Ali Can;Anasınıfı A', 'unsupportedGrade'],
    ['7;Ali Can;5 Yaş', 'unsupportedGrade'],
    ['7;Can; Ali;5/A', 'extraCells'],
  ])('reports the row %s as %s', async (line, reason) => {
    const { skippedRows } = await parseRosterFile(createCsv([...FLAT_ROWS, [], [line]]));

    expect(skippedRows).toMatchObject([{ reason, row: 5 }]);
  });

  it('reports a student whom sorting moved above the header', async () => {
    expect(await readSkipReasons(createCsv([[7, 'Ada Can', '5/A'], ...FLAT_ROWS]))).toEqual([
      'aboveHeader',
    ]);
  });

  it('reports class columns that contradict each other', async () => {
    const csv = Buffer.from('Okul No;Ad Soyad;Sınıf;Şube\n7;Ali Can;5;A\n8;Ece Su;5;6/A\n');

    expect(await readSkipReasons(csv)).toEqual(['invalidClass']);
  });

  it('does not report a total row', async () => {
    expect(await readSkipReasons(createCsv([...FLAT_ROWS, ['', 'Toplam', 2]]))).toEqual([]);
  });

  it('does not take a surname for a total row', async () => {
    const csv = Buffer.from('Soyadı;Adı;Okul No;Sınıfı\nToplamacı;Ali;7;5/A\n');

    expect(await readStudents(csv)).toEqual(['5/A 7 Ali Toplamacı']);
  });
});
