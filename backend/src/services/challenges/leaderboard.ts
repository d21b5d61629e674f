import { medalEnum } from '../../db/schema/challenges.js';

const MAX_ROWS_SHOWN_TO_STUDENTS = 10;

type Medal = (typeof medalEnum.enumValues)[number];

interface Standing {
  value: number;
  position: number;
}

/** Sorts by `value`, highest first. Ties share a position and skip the next: 1, 1, 3. */
export function rankEntries<Entry extends { value: number }>(
  entries: Entry[],
): (Entry & Standing)[] {
  const sortedEntries = entries.toSorted((left, right) => right.value - left.value);
  return sortedEntries.map((entry) => ({
    ...entry,
    position: sortedEntries.findIndex(({ value }) => value === entry.value) + 1,
  }));
}

export function getMedal({ value, position }: Standing): Medal | null {
  return value > 0 ? (medalEnum.enumValues[position - 1] ?? null) : null;
}

/**
 * The rows that the student `ownStudentId` sees: their own, and the top half up to ten. A row
 * tied for the last position is never shown to a classmate.
 */
export function filterRowsForStudent<Row extends Standing & { studentId: string }>(
  rows: Row[],
  ownStudentId: string,
): Row[] {
  const topRowCount = Math.min(Math.ceil(rows.length / 2), MAX_ROWS_SHOWN_TO_STUDENTS);
  const lastPosition = rows.at(-1)?.position;
  return rows.filter(
    (row, index) =>
      row.studentId === ownStudentId || (index < topRowCount && row.position !== lastPosition),
  );
}
