import { zipSync } from 'fflate';
import { MS_PER_DAY, type CalendarDate } from '../../utils/calendar.js';

// The subset of SpreadsheetML (ECMA-376) that a report needs.

export type Cell = string | number | { date: CalendarDate } | null;

export interface Sheet {
  name: string;
  /** In characters. */
  columnWidths: number[];
  rows: Cell[][];
}

/** Spreadsheets store a date as the number of days since this one. */
const SERIAL_DATE_EPOCH_MS = Date.parse('1899-12-30');
const LETTER_COUNT = 26;

const SCHEMA_URL = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMA_URL}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMA_URL}/officeDocument/2006/relationships`;
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

/** Indexes into the `cellXfs` of `buildStyles`. */
const TEXT_STYLE_INDEX = 1;
const DATE_STYLE_INDEX = 2;

/** A file in the archive. `type` names both its relationship and its content type. */
interface Part {
  path: string;
  type: 'worksheet' | 'styles' | 'sharedStrings';
  xml: string;
}

/** XML cannot hold most control characters, so the format writes them as `_xHHHH_`. */
function escapeText(text: string): string {
  return text
    .replaceAll(/(?![\t\n])[\p{Control}\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4})/gu, (character) => {
      return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
    })
    .replaceAll(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** `A` for 0, `Z` for 25, `AA` for 26. */
function getColumnName(index: number): string {
  const prefix = index < LETTER_COUNT ? '' : getColumnName(Math.floor(index / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % LETTER_COUNT));
}

/** Adds a new text to `indexByText`. */
function buildCell(cell: Cell, address: string, indexByText: Map<string, number>): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (typeof cell === 'string') {
    if (!indexByText.has(cell)) indexByText.set(cell, indexByText.size);
    return `<c r="${address}" s="${TEXT_STYLE_INDEX}" t="s"><v>${indexByText.get(cell)}</v></c>`;
  }
  const serialDate = (Date.parse(cell.date) - SERIAL_DATE_EPOCH_MS) / MS_PER_DAY;
  return `<c r="${address}" s="${DATE_STYLE_INDEX}"><v>${serialDate}</v></c>`;
}

function buildWorksheet({ columnWidths, rows }: Sheet, indexByText: Map<string, number>): string {
  let xml = `<worksheet xmlns="${MAIN_NAMESPACE}"><cols>`;
  columnWidths.forEach((width, index) => {
    xml += `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
  });
  xml += '</cols><sheetData>';
  rows.forEach((cells, rowIndex) => {
    xml += `<row r="${rowIndex + 1}">`;
    cells.forEach((cell, columnIndex) => {
      xml += buildCell(cell, `${getColumnName(columnIndex)}${rowIndex + 1}`, indexByText);
    });
    xml += '</row>';
  });
  return `${xml}</sheetData></worksheet>`;
}

function buildSharedStrings(texts: string[]): string {
  const items = texts.map((text) => `<si><t xml:space="preserve">${escapeText(text)}</t></si>`);
  return `<sst xmlns="${MAIN_NAMESPACE}">${items.join('')}</sst>`;
}

/** Built-in format 49 is `@`, which keeps `=1+1` and `007` as text even after a cell is edited. */
function buildStyles(dateFormat: string): string {
  return `<styleSheet xmlns="${MAIN_NAMESPACE}">
    <numFmts count="1"><numFmt numFmtId="164" formatCode="${escapeText(dateFormat)}"/></numFmts>
    <fonts count="1"><font><sz val="12"/><name val="Calibri"/></font></fonts>
    <fills count="2">
      <fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill>
    </fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="3">
      <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
      <xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
      <xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    </cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`;
}

/** The sheets are the first parts, so a sheet's number is also that of its relationship. */
function buildSheetList(sheets: Sheet[]): string {
  const entries = sheets.map(
    ({ name }, index) =>
      `<sheet name="${escapeText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${entries.join('')}</sheets></workbook>`;
}

function buildRelationships(targets: { path: string; type: string }[]): string {
  const entries = targets.map(
    ({ path, type }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMA_URL}/package/2006/relationships">${entries.join('')}</Relationships>`;
}

function buildContentTypes(parts: Part[]): string {
  const overrides = [{ path: 'workbook.xml', type: 'sheet.main' }, ...parts].map(
    ({ path, type }) =>
      `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  return `<Types xmlns="${SCHEMA_URL}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    ${overrides.join('')}
  </Types>`;
}

/** An uncompressed .xlsx file. `dateFormat` is a spreadsheet number format, such as `dd/mm/yyyy`. */
export function writeWorkbook(sheets: Sheet[], dateFormat: string): Buffer {
  const indexByText = new Map<string, number>();
  const sheetParts = sheets.map((sheet, index): Part => ({
    path: `worksheets/sheet${index + 1}.xml`,
    type: 'worksheet',
    xml: buildWorksheet(sheet, indexByText),
  }));
  const texts = [...indexByText.keys()];
  const parts: Part[] = [
    ...sheetParts,
    { path: 'styles.xml', type: 'styles', xml: buildStyles(dateFormat) },
    { path: 'sharedStrings.xml', type: 'sharedStrings', xml: buildSharedStrings(texts) },
  ];

  const xmlByPath = {
    '[Content_Types].xml': buildContentTypes(parts),
    '_rels/.rels': buildRelationships([{ path: 'xl/workbook.xml', type: 'officeDocument' }]),
    'xl/workbook.xml': buildSheetList(sheets),
    'xl/_rels/workbook.xml.rels': buildRelationships(parts),
    ...Object.fromEntries(parts.map(({ path, xml }) => [`xl/${path}`, xml])),
  };
  const bytesByPath = Object.fromEntries(
    Object.entries(xmlByPath).map(([path, xml]) => [path, Buffer.from(XML_DECLARATION + xml)]),
  );
  return Buffer.from(zipSync(bytesByPath, { level: 0 }));
}
