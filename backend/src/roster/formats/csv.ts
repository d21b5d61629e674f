import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { RosterFileError } from '../rosterFileError.js';
import { hasContent, normalizeCell, type TableRow } from '../table.js';

const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_SAMPLE_LENGTH = 16_384;

/** Decodes the encodings that Turkish Excel writes. */
export function decodeText(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ['utf-8', 'utf-8-sig', 'utf-16', 'windows-1254'],
    noMatchEncoding: 'windows-1254',
    maxBytes: bytes.length,
  });
  if (!encoding) throw new RosterFileError('rosterFormatUnsupported');
  // iconv-lite removes a byte-order mark by itself and has no label for it.
  return iconv.decode(Buffer.from(bytes), encoding.replace(/-sig$/i, ''));
}

/**
 * Returns the delimiter that occurs on the most lines. Papa Parse's own guess reads ten lines and
 * expects equal field counts, which title rows above the header defeat.
 */
function findDelimiter(text: string): string | undefined {
  const lines = text.slice(0, DELIMITER_SAMPLE_LENGTH).split(/[\r\n]+/);
  const lineCounts = DELIMITERS.map(
    (delimiter) => lines.filter((line) => line.includes(delimiter)).length,
  );
  return DELIMITERS[lineCounts.indexOf(Math.max(...lineCounts))];
}

/** Calls `onRow` for each non-blank row, so that the caller keeps only what it needs. */
export function forEachCsvRow(
  text: string,
  fileName: string | null,
  onRow: (row: TableRow) => void,
): void {
  let rowNumber = 0;
  // A file that two programs appended to mixes line endings, and Papa Parse accepts only one.
  Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter: findDelimiter(text),
    step: ({ data, errors }) => {
      rowNumber++;
      if (errors.length > 0) {
        throw new RosterFileError('rosterQuoteMalformed', { sheet: fileName, row: rowNumber });
      }
      const cells = data.map(normalizeCell);
      if (hasContent(cells)) onRow({ rowNumber, cells });
    },
  });
}
