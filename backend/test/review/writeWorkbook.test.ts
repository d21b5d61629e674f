import { read } from '@e965/xlsx';
import { expect, it } from 'vitest';
import { writeWorkbook, type Cell } from '../../src/services/reports/writeWorkbook.js';

function readBackRow(cells: Cell[]) {
  const sheet = { name: 'A & B', columnWidths: [10], rows: [cells] };
  return read(writeWorkbook([sheet], 'dd\\.mm\\.yyyy')).Sheets['A & B'];
}

it.each([' two\nlines\tand a tab ', 'a\u0001b\rc', '_x0041_', '"<&>" &amp;', 'سُبْحَانَكَ 🌙'])(
  'keeps the text %j',
  (text) => {
    expect(readBackRow([text]).A1.v).toBe(text);
  },
);

it('continues after column Z with AA', () => {
  const sheet = readBackRow(Array.from({ length: 53 }, (_, index) => index));

  expect([sheet.Z1.v, sheet.AA1.v, sheet.BA1.v]).toEqual([25, 26, 52]);
});

it('leaves a null cell empty without shifting the next one', () => {
  const sheet = readBackRow([null, 0]);

  expect([sheet.A1, sheet.B1.v]).toEqual([undefined, 0]);
});

it('stores a date as a formatted number', () => {
  expect(readBackRow([{ date: '2026-10-15' }]).A1).toMatchObject({ v: 46310, w: '15.10.2026' });
});
