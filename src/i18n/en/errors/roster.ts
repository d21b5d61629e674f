import type { rosterErrors as turkish } from '../../tr/errors/roster';

export const rosterErrors: typeof turkish = {
  rosterFileEmpty: 'The file is empty. Save the list again and choose it.',
  rosterFileTooLarge:
    'The file exceeds {{limit}} MB. Divide the list by grade and import each part.',
  rosterUnpackedTooLarge:
    'Unpacked, the file exceeds {{limit}} MB. Copy only the student list to a new file.',
  rosterTooManyStudents:
    'A file can hold at most {{limit, number}} students. Divide the list by grade.',
  rosterFileTooComplex: 'The file is too complex to read. Copy the list to a new workbook.',
  rosterFormatUnsupported:
    'This kind of file cannot be read. Save the list as Excel or CSV, not as a PDF or picture.',
  rosterFileDamaged: 'The file is damaged or incomplete. Export the list again.',
  rosterFileEncrypted: 'The file is password-protected. Save it without a password.',
  rosterQuoteMalformed:
    'A quotation mark is missing or misplaced. Correct the row, or save the file as Excel.',
  rosterHeaderMissing:
    'No header was found. Write Öğrenci No, Adı Soyadı and Sınıfı in the first row.',
  rosterNumberColumnMissing: 'No student number column was found. Add one named “Öğrenci No”.',
  rosterNameColumnMissing:
    'No name column was found. Add “Adı Soyadı”, or both “Adı” and “Soyadı”.',
  rosterColumnAmbiguous:
    'The column “{{value}}” appears twice. Put side-by-side lists below each other, or delete the extra column.',
  rosterNumberIsRowIndex:
    'The “No” column looks like a row count. Name the student number column “Öğrenci No”.',
  rosterClassMissing:
    'No student has a readable class. Add a “Sınıfı” column with values like 5/A, or include homeroom classes in a OneRoster package.',
  rosterClassIsDate:
    'Excel turned a class into a date (“{{value}}”). Format the column as text and retype it like 5/A.',
  rosterClassConflict:
    "The sheet's name and its title (“{{value}}”) name different classes. Correct the wrong one.",
  rosterCountMismatch:
    'The footer says {{expected}} students, but there are {{actual}} rows. Export the report from e-Okul again.',
  rosterFooterMissing:
    'The last class has no footer, so the report is incomplete. Export it from e-Okul again.',
  rosterNoStudents:
    'The file has no student of grades 1–12 with a number and a name. Check that it is the right file.',
  rosterZipEntryMissing:
    'The package lacks {{value}}. Export the complete OneRoster package again.',
  rosterZipColumnMissing:
    '{{sheet}} lacks the column {{value}}. Export the package as OneRoster 1.1 or 1.2.',
  rosterDeltaUnsupported: 'This package holds only changes. Export the full list (bulk).',
  rosterPreviewOutdated:
    "The school's records changed meanwhile, so nothing was imported. Check the updated preview.",
  k12UrlNotAllowed:
    'This address is not allowed. Check both addresses, or ask whoever runs your Rahle server to allow them.',
  k12SecretRequired: 'An address has changed, so enter the secret again.',
  k12NotConnected: 'No K12 system is connected. Enter the connection details first.',
};
