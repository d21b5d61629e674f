export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_ROSTER_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_STUDENT_COUNT = 20_000;

/** The size of an .xls sheet: room for the largest roster with its titles, headers and footers. */
export const MAX_SHEET_ROW_COUNT = 65_536;

export const MAX_NAME_LENGTH = 100;
export const MAX_CLASS_NAME_LENGTH = 60;
/** For a student number and for OneRoster's `sourcedId`. */
export const MAX_ID_LENGTH = 255;
