import type { ErrorDefinitions } from './errorDefinitions.js';

export const rosterErrors = {
  rosterFileEmpty: { status: 400, message: 'The file has no content' },
  rosterFileTooLarge: { status: 413, message: 'The file exceeds limit megabytes' },
  rosterUnpackedTooLarge: { status: 413, message: 'The unpacked file exceeds limit megabytes' },
  rosterTooManyStudents: { status: 413, message: 'The file has more than limit students' },
  rosterFileTooComplex: { status: 413, message: 'Parsing exceeded its time or memory limit' },
  rosterFormatUnsupported: { status: 400, message: 'The file is not a workbook, CSV or zip' },
  rosterFileDamaged: { status: 400, message: 'The file is truncated or corrupt' },
  rosterFileEncrypted: { status: 400, message: 'The file is password-protected' },
  rosterQuoteMalformed: { status: 400, message: 'A quotation mark is missing or misplaced' },
  rosterHeaderMissing: { status: 400, message: 'The file has no header row' },
  rosterNumberColumnMissing: { status: 400, message: 'The header has no student number column' },
  rosterNameColumnMissing: { status: 400, message: 'The header has no name column' },
  rosterColumnAmbiguous: { status: 400, message: 'The header has the column value twice' },
  rosterNumberIsRowIndex: { status: 400, message: 'The only number column is a row index' },
  rosterClassMissing: { status: 400, message: 'No student has a readable class' },
  rosterClassIsDate: { status: 400, message: 'The class cell value is a date' },
  rosterClassConflict: {
    status: 400,
    message: "The sheet's name and title name different classes",
  },
  rosterCountMismatch: { status: 400, message: "The footer's count differs from the row count" },
  rosterFooterMissing: { status: 400, message: 'The last block of the report has no footer' },
  rosterNoStudents: { status: 400, message: 'The file has no student in grades 1-12' },
  rosterZipEntryMissing: { status: 400, message: 'The zip has no entry named value' },
  rosterZipColumnMissing: { status: 400, message: 'The entry sheet has no column named value' },
  rosterDeltaUnsupported: { status: 400, message: 'The zip is a delta export, not a bulk export' },
  rosterPreviewOutdated: {
    status: 409,
    message: 'revision is outdated; the preview has been recomputed',
  },
  k12UrlNotAllowed: {
    status: 400,
    message: 'baseUrl and tokenUrl must be HTTPS addresses on a host in K12_ALLOWED_HOSTS',
  },
  k12SecretRequired: {
    status: 400,
    message: 'clientSecret is required for a new baseUrl or tokenUrl',
  },
  k12NotConnected: { status: 409, message: 'The institution has no K12 connection' },
} satisfies ErrorDefinitions;
