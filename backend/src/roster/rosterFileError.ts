export const ROSTER_FILE_ERROR_CODES = [
  'rosterFileEmpty',
  'rosterFileTooLarge',
  'rosterUnpackedTooLarge',
  'rosterTooManyStudents',
  'rosterFileTooComplex',
  'rosterFormatUnsupported',
  'rosterFileDamaged',
  'rosterFileEncrypted',
  'rosterQuoteMalformed',
  'rosterHeaderMissing',
  'rosterNumberColumnMissing',
  'rosterNameColumnMissing',
  'rosterColumnAmbiguous',
  'rosterNumberIsRowIndex',
  'rosterClassMissing',
  'rosterClassIsDate',
  'rosterClassConflict',
  'rosterCountMismatch',
  'rosterFooterMissing',
  'rosterNoStudents',
  'rosterZipEntryMissing',
  'rosterZipColumnMissing',
  'rosterDeltaUnsupported',
] as const;

export type RosterFileErrorCode = (typeof ROSTER_FILE_ERROR_CODES)[number];

/** docs/rosters.md lists the details that each code carries. */
export type RosterFileErrorDetails = {
  sheet?: string | null;
  row?: number | null;
  value?: string | null;
  limit?: number;
  expected?: number;
  actual?: number;
};

export class RosterFileError extends Error {
  override readonly name = 'RosterFileError';

  constructor(
    readonly code: RosterFileErrorCode,
    readonly details: RosterFileErrorDetails = {},
  ) {
    super(`${code} ${JSON.stringify(details)}`);
  }
}
