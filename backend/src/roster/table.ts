export interface TableRow {
  /** Counts from 1, blank rows included. */
  rowNumber: number;
  cells: string[];
}

/** A sheet or a CSV file as normalized text, without its blank rows. */
export interface Table {
  name: string | null;
  isHidden: boolean;
  rows: TableRow[];
}

/** Composes Turkish letters, removes invisible characters and collapses whitespace. */
export function normalizeCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\p{Format}/gu, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim();
}

export function hasContent(cells: string[]): boolean {
  return cells.some((cell) => cell !== '');
}
