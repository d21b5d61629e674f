import { utils, write, type CellObject, type WorkSheet } from '@e965/xlsx';
import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { languageEnum } from '../../db/schema/users.js';
import type { Download } from '../../storage/fileStorage.js';
import { MS_PER_DAY, type CalendarDate } from '../../utils/calendar.js';
import { SPREADSHEET_LABELS, type SpreadsheetLabels } from './spreadsheetLabels.js';
import { getTermReport } from './termReport.js';
import { reportRangeSchema, type ReportItem, type StudentReport } from './termReportSchema.js';

/** Spreadsheets store a date as the number of days since this one. */
const SERIAL_DATE_EPOCH = '1899-12-30';
const MIN_COLUMN_WIDTH = 10;

export const spreadsheetQuerySchema = reportRangeSchema.safeExtend({
  /** Defaults to the language of the caller's account. */
  language: z.enum(languageEnum.enumValues).optional(),
});

type Cell = CellObject | number | null;

interface Column<Row> {
  header: string;
  /** In characters. Defaults to the width of `header`. */
  width?: number;
  getCell: (row: Row) => Cell;
}

/** The `@` format keeps `=1+1` and `007` as text even after the cell is edited. */
function createTextCell(text: string | null): Cell {
  return text === null ? null : { t: 's', v: text, z: '@' };
}

function createDateCell(date: CalendarDate | null, format: string): Cell {
  if (date === null) return null;
  return { t: 'n', v: (Date.parse(date) - Date.parse(SERIAL_DATE_EPOCH)) / MS_PER_DAY, z: format };
}

function buildSheet<Row>(title: string, columns: Column<Row>[], rows: Row[]): WorkSheet {
  const sheet = utils.aoa_to_sheet([
    [createTextCell(title)],
    [],
    columns.map((column) => createTextCell(column.header)),
    ...rows.map((row) => columns.map((column) => column.getCell(row))),
  ]);
  sheet['!cols'] = columns.map(({ header, width }) => ({
    wch: width ?? Math.max(header.length + 2, MIN_COLUMN_WIDTH),
  }));
  return sheet;
}

function listStudentColumns(labels: SpreadsheetLabels): Column<StudentReport>[] {
  return [
    { header: labels.studentNumber, getCell: (row) => createTextCell(row.studentNumber) },
    { header: labels.studentName, width: 30, getCell: (row) => createTextCell(row.displayName) },
  ];
}

/** One column per item. It holds only teachers' grades, so that it can be copied to a grade book. */
function listGradeColumns(students: StudentReport[]): Column<StudentReport>[] {
  const allItems = students.flatMap((student) => student.items);
  const titleByItemId = new Map(allItems.map((item) => [item.planItemId, item.title]));
  return [...titleByItemId].map(([planItemId, title]) => ({
    header: title,
    getCell: ({ items }) =>
      items.find((item) => item.planItemId === planItemId && item.result !== 'assistantPassed')
        ?.score ?? null,
  }));
}

function listTotalColumns(labels: SpreadsheetLabels): Column<StudentReport>[] {
  return [
    { header: labels.averageGrade, getCell: (row) => row.averageGrade },
    { header: labels.passedItemCount, getCell: (row) => row.passedItemCount },
    { header: labels.recitationCount, getCell: (row) => row.recitationCount },
    { header: labels.practiceMinutes, getCell: (row) => row.practiceMinutes },
    { header: labels.coStudyMinutes, getCell: (row) => row.coStudyMinutes },
    {
      header: labels.kumbaraPoints,
      getCell: (row) => row.virtues.reduce((sum, { points }) => sum + points, 0),
    },
    { header: labels.earnedPoints, getCell: (row) => row.earnedPoints },
  ];
}

function listItemColumns(labels: SpreadsheetLabels): Column<ReportItem>[] {
  return [
    { header: labels.item, width: 24, getCell: (row) => createTextCell(row.title) },
    {
      header: labels.result,
      width: 18,
      getCell: (row) => createTextCell(labels.results[row.result]),
    },
    { header: labels.score, getCell: (row) => row.score },
    {
      header: labels.date,
      width: 12,
      getCell: (row) => createDateCell(row.date, labels.dateFormat),
    },
    { header: labels.recitationCount, getCell: (row) => row.attemptCount },
    {
      header: labels.teacherComment,
      width: 60,
      getCell: (row) => createTextCell(row.teacherComment),
    },
  ];
}

/** A workbook with one row per student, and a second sheet with one row per student and item. */
export async function createTermSpreadsheet(
  context: CallerContext,
  classId: string,
  { language = context.caller.language, ...range }: z.infer<typeof spreadsheetQuerySchema>,
): Promise<Download> {
  const { className, startDate, endDate, students } = await getTermReport(context, classId, range);
  const labels = SPREADSHEET_LABELS[language];
  const dateFormat = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' });
  const dates = dateFormat.formatRange(new Date(startDate), new Date(endDate));
  const title = `${labels.title} · ${className} · ${dates}`;

  const studentColumns = listStudentColumns(labels);
  const summarySheet = buildSheet(
    title,
    [...studentColumns, ...listGradeColumns(students), ...listTotalColumns(labels)],
    students,
  );
  const itemSheet = buildSheet<StudentReport & ReportItem>(
    title,
    [...studentColumns, ...listItemColumns(labels)],
    students.flatMap((student) => student.items.map((item) => ({ ...student, ...item }))),
  );

  const workbook = utils.book_new();
  utils.book_append_sheet(workbook, summarySheet, labels.summarySheet);
  utils.book_append_sheet(workbook, itemSheet, labels.itemSheet);
  const bytes = write(workbook, { type: 'buffer', bookType: 'xlsx', bookSST: true }) as Buffer;
  return { fileName: `term-report-${startDate}-${endDate}.xlsx`, bytes };
}
