import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  filterRowsForStudent,
  getMedal,
  rankEntries,
} from '../../src/services/challenges/leaderboard.js';

const rankValues = (values) =>
  rankEntries(values.map((value, index) => ({ studentId: String(index), value })));

it.each([
  [
    [9, 7, 5, 3],
    ['gold', 'silver', 'bronze', null],
  ],
  [
    [9, 9, 5, 3],
    ['gold', 'gold', 'bronze', null],
  ],
  [
    [9, 7, 5, 5],
    ['gold', 'silver', 'bronze', 'bronze'],
  ],
  [
    [4, 0, 0],
    ['gold', null, null],
  ],
])('gives the values %j the medals %j', (values, expectedMedals) => {
  expect(rankValues(values).map(getMedal)).toEqual(expectedMedals);
});

it('shows a student ten rows at most besides their own', () => {
  const rows = rankValues(Array.from({ length: 30 }, (_, index) => 30 - index));

  const positions = filterRowsForStudent(rows, '24').map((row) => row.position);

  expect(positions).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 25]);
});

it('never shows a student a classmate who has the lowest value', () => {
  const property = fc.property(fc.array(fc.nat(5), { minLength: 1, maxLength: 40 }), (values) => {
    const classmateRows = filterRowsForStudent(rankValues(values), 'spectator');

    expect(classmateRows.map((row) => row.value)).not.toContain(Math.min(...values));
  });
  fc.assert(property, { seed: 1 });
});
