import { foldText } from '../../utils/foldText.js';
import { RosterFileError } from '../rosterFileError.js';
import type { Table, TableRow } from '../table.js';

/** Each pattern matches a whole label as `foldLabel` returns it. */
const COLUMN_PATTERNS = {
  rowIndex: /^(?:sno|sn|sira|sirano|siranu|siranumarasi)$/,
  studentNumber:
    /^(?:(?:ogr|ogrenci|ogrencinin)(?:okul)?|okul|student)(?:no|nosu|nu|numara|numarasi|number)$|^numara(?:si)?$/,
  /** "No" names the student number in some lists and the row index in others. */
  bareNumber: /^n[ou]$/,
  fullName:
    /^(?:ogr|ogrenci|ogrencinin)?(?:adi?(?:ve)?soyadi?|(?:isim|ismi)(?:ve)?soy(?:isim|ismi)|soyadi?adi?)$|^(?:ogrenci|fullname|studentname|displayname)$/,
  givenName: /^(?:ogr|ogrenci|ogrencinin)?(?:adi?|isim|ismi)$|^(?:first|given)?name$/,
  middleName: /^(?:ikinci|2)(?:adi?|isim|ismi)$|^middlename$/,
  familyName: /^(?:ogr|ogrenci|ogrencinin)?soy(?:adi?|isim|ismi)$|^(?:last|family|sur)name$/,
  grade: /^(?:sinif)?(?:duzeyi?|seviye(?:si)?)$|^grade$/,
  className: /^(?:ogrenci|ogrencinin)?sinifi?(?:adi|(?:ve)?sube(?:si)?)?$|^class(?:name)?$/,
  section: /^(?:ogrenci|ogrencinin)?sube(?:si|adi)?$|^section$/,
};

export type ColumnName = keyof typeof COLUMN_PATTERNS;
type ColumnIndexes = Partial<Record<ColumnName, number>>;

export interface Header {
  row: TableRow;
  indexes: ColumnIndexes;
}

const COLUMN_NAMES = Object.keys(COLUMN_PATTERNS) as ColumnName[];
const MAX_LABEL_LENGTH = 60;

/** Reduces "Öğrenci No. (zorunlu)" to "ogrencino". */
export function foldLabel(text: string): string {
  return foldText(text.slice(0, MAX_LABEL_LENGTH)).replace(/\(.*\)|[^a-z\d]/g, '');
}

function identifyColumn(cell: string): ColumnName | undefined {
  if (cell === '') return undefined;
  const label = foldLabel(cell);
  return COLUMN_NAMES.find((name) => COLUMN_PATTERNS[name].test(label));
}

function findColumns(row: TableRow): { indexes: ColumnIndexes; repeatedLabel?: string } {
  const indexes: ColumnIndexes = {};
  let repeatedLabel: string | undefined;
  for (const [index, cell] of row.cells.entries()) {
    const name = identifyColumn(cell);
    if (!name) continue;
    if (name in indexes && name !== 'rowIndex') repeatedLabel ??= cell;
    indexes[name] = index;
  }
  return { indexes, repeatedLabel };
}

function hasNumberColumn(indexes: ColumnIndexes): boolean {
  return 'studentNumber' in indexes || 'bareNumber' in indexes;
}

function hasNameColumn(indexes: ColumnIndexes): boolean {
  return 'fullName' in indexes || 'givenName' in indexes;
}

/** Returns the columns of `row` if it names both a number column and a name column. */
export function parseHeader(row: TableRow, sheet: string | null): Header | null {
  const { indexes, repeatedLabel } = findColumns(row);
  if (!hasNumberColumn(indexes) || !hasNameColumn(indexes)) return null;
  if (repeatedLabel) {
    throw new RosterFileError('rosterColumnAmbiguous', {
      sheet,
      row: row.rowNumber,
      value: repeatedLabel,
    });
  }
  return { row, indexes };
}

/** Names the missing column of a file in which no row is a complete header. */
export function createMissingHeaderError(tables: Table[]): RosterFileError {
  for (const table of tables) {
    for (const row of table.rows) {
      const { indexes } = findColumns(row);
      const details = { sheet: table.name, row: row.rowNumber };
      if (hasNameColumn(indexes)) return new RosterFileError('rosterNumberColumnMissing', details);
      if (hasNumberColumn(indexes)) return new RosterFileError('rosterNameColumnMissing', details);
    }
  }
  return new RosterFileError('rosterHeaderMissing');
}
