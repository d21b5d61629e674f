import { describe, expect, it } from 'vitest';
import { parseRosterFile } from '../../src/roster/parseRosterFile.js';
import {
  FLAT_ROWS,
  buildWorkbook,
  createCsv,
  createEOkulBlock,
  createWorkbook,
  readSkipReasons,
  readStudents,
  writeWorkbook,
  type Rows,
} from './fixtures.js';

const HEADER_WITHOUT_CLASS = ['Okul No', 'Adı Soyadı'];

describe('e-Okul report', () => {
  const firstBlock = createEOkulBlock('AMP -  9. Sınıf / A Şubesi (ALANI YOK)', [[7, 'ECE', 'SU']]);
  const createReport = (secondBlock: Rows) =>
    createWorkbook({ Sayfa1: [...firstBlock, ...secondBlock, ['', 'OOG01001R020']] }, 'xls');

  it("takes each block's class from its title", async () => {
    const report = createReport(createEOkulBlock('10. Sınıf / İ Şubesi', [[8, 'İREM', 'IŞIK']]));

    expect(await readStudents(report)).toEqual(['9/A 7 ECE SU', '10/İ 8 İREM IŞIK']);
  });

  it('keeps the same section of two programs apart', async () => {
    const report = createReport(
      createEOkulBlock('ATP - 9. Sınıf / A Şubesi', [[8, 'İREM', 'IŞIK']]),
    );

    expect(await readStudents(report)).toEqual(['9/A (AMP) 7 ECE SU', '9/A (ATP) 8 İREM IŞIK']);
  });

  it('reports a preparatory block as skipped', async () => {
    const report = createReport(
      createEOkulBlock('AL - Hazırlık Sınıfı / A Şubesi', [[8, 'İREM', 'IŞIK']]),
    );

    expect(await readSkipReasons(report)).toEqual(['unsupportedGrade']);
  });

  it('refuses a block with fewer students than its footer counts', async () => {
    const report = createReport(createEOkulBlock('9. Sınıf / B Şubesi', [[8, 'İREM', 'IŞIK']], 2));

    await expect(parseRosterFile(report)).rejects.toMatchObject({
      code: 'rosterCountMismatch',
      details: { row: 10, expected: 2, actual: 1 },
    });
  });

  it('refuses a report that ends before its last footer', async () => {
    const report = createReport(
      createEOkulBlock('9. Sınıf / B Şubesi', [[8, 'İREM', 'IŞIK']]).slice(0, -1),
    );

    await expect(parseRosterFile(report)).rejects.toMatchObject({ code: 'rosterFooterMissing' });
  });

  it('accepts a grand total below the last footer', async () => {
    const secondBlock = createEOkulBlock('9. Sınıf / B Şubesi', [[8, 'İREM', 'IŞIK']]);

    expect(
      await readStudents(createReport([...secondBlock, ['Toplam Öğrenci Sayısı: 2']])),
    ).toHaveLength(2);
  });
});

describe('title rows', () => {
  const firstClass = [['2026-2027 5/A Sınıfı Listesi'], HEADER_WITHOUT_CLASS, [7, 'Ece Su']];

  it.each(['5-B', '5B SINIFI', 'Sınıf:;5/B', '5/B;Ayşe Öğretmen'])(
    'starts a new class at the row %s',
    async (line) => {
      expect(await readStudents(createCsv([...firstClass, [line], [8, 'Ali Can']]))).toEqual([
        '5/A 7 Ece Su',
        '5/B 8 Ali Can',
      ]);
    },
  );

  it.each(['Hafızlık Grubu', ';Hafızlık Grubu'])(
    'does not extend a class past the unrecognized title %s',
    async (line) => {
      const csv = createCsv([...firstClass, [line], HEADER_WITHOUT_CLASS, [8, 'Ali Can']]);

      expect(await readStudents(csv)).toEqual(['5/A 7 Ece Su']);
    },
  );

  it('continues a class past a header that repeats on a new page', async () => {
    expect(
      await readStudents(createCsv([...firstClass, HEADER_WITHOUT_CLASS, [8, 'Ali Can']])),
    ).toEqual(['5/A 7 Ece Su', '5/A 8 Ali Can']);
  });
});

describe('sheets', () => {
  it('takes the class from the name of each sheet', async () => {
    const workbook = createWorkbook({
      '5-A': [HEADER_WITHOUT_CLASS, [7, 'Ece Su']],
      '6B': [HEADER_WITHOUT_CLASS, [8, 'Ali Can']],
    });

    expect(await readStudents(workbook)).toEqual(['5/A 7 Ece Su', '6/B 8 Ali Can']);
  });

  it("combines a sheet's grade with a section column", async () => {
    const workbook = createWorkbook({
      '5. Sınıflar': [
        [...HEADER_WITHOUT_CLASS, 'Şube'],
        [7, 'Ece Su', 'C'],
      ],
    });

    expect(await readStudents(workbook)).toEqual(['5/C 7 Ece Su']);
  });

  it('refuses a sheet whose title names another class', async () => {
    const workbook = createWorkbook({
      '5-B': [['5/A Sınıf Listesi'], HEADER_WITHOUT_CLASS, [7, 'Ece Su']],
    });

    await expect(parseRosterFile(workbook)).rejects.toMatchObject({ code: 'rosterClassConflict' });
  });

  it('reports a sheet without a header', async () => {
    const workbook = createWorkbook({ Notlar: [['Eylül listesi']], Liste: FLAT_ROWS });

    expect(await readSkipReasons(workbook)).toEqual(['unreadSheet']);
  });

  it('reports a hidden sheet instead of reading it', async () => {
    const workbook = buildWorkbook({ Liste: FLAT_ROWS, Eski: FLAT_ROWS });
    workbook.Workbook = { Sheets: [{ Hidden: 0 }, { Hidden: 1 }] };

    expect(await readSkipReasons(writeWorkbook(workbook))).toEqual(['unreadSheet']);
  });
});
