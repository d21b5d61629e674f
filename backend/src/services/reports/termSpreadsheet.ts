import { z } from 'zod';
import type { CallerContext } from '../../context.js';
import { languageEnum } from '../../db/schema/users.js';
import type { Download } from '../../storage/fileStorage.js';
import { SPREADSHEET_LABELS, type SpreadsheetLabels } from './spreadsheetLabels.js';
import { getTermReport } from './termReport.js';
import { reportRangeSchema, type ReportItem, type StudentReport } from './termReportSchema.js';
import { writeWorkbook, type Cell, type Sheet } from './writeWorkbook.js';

const MIN_COLUMN_WIDTH = 10;

export const spreadsheetQuerySchema = reportRangeSchema.safeExtend({
  /** Defaults to the language of the caller's account. */
  language: z.enum(languageEnum.enumValues).optional(),
});

type StudentIdentity = Pick<StudentReport, 'studentNumber' | 'displayName'>;

interface Column<Row> {
  header: string;
  /** In characters. Defaults to the width of `header`. */
  width?: number;
  getCell: (row: Row) => Cell;
}

function buildSheet<Row>(name: string, title: string, columns: Column<Row>[], rows: Row[]): Sheet {
  return {
    name,
    columnWidths: columns.map(
      ({ header, width }) => width ?? Math.max(header.length + 2, MIN_COLUMN_WIDTH),
    ),
    rows: [
      [title],
      [],
      columns.map((column) => column.header),
      ...rows.map((row) => columns.map((column) => column.getCell(row))),
    ],
  };
}

function listStudentColumns(labels: SpreadsheetLabels): Column<StudentIdentity>[] {
  return [
    { header: labels.studentNumber, getCell: (row) => row.studentNumber },
    { header: labels.studentName, width: 30, getCell: (row) => row.displayName },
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
    { header: labels.item, width: 24, getCell: (row) => row.title },
    { header: labels.result, width: 18, getCell: (row) => labels.results[row.result] },
    { header: labels.score, getCell: (row) => row.score },
    { header: labels.date, width: 12, getCell: ({ date }) => (date === null ? null : { date }) },
    { header: labels.recitationCount, getCell: (row) => row.attemptCount },
    { header: labels.teacherComment, width: 60, getCell: (row) => row.teacherComment },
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
  const dates = labels.titleDateFormat.formatRange(new Date(startDate), new Date(endDate));
  const title = `${labels.title} · ${className} · ${dates}`;

  const studentColumns = listStudentColumns(labels);
  const summarySheet = buildSheet<StudentReport>(
    labels.summarySheet,
    title,
    [...studentColumns, ...listGradeColumns(students), ...listTotalColumns(labels)],
    students,
  );
  const itemSheet = buildSheet<StudentIdentity & ReportItem>(
    labels.itemSheet,
    title,
    [...studentColumns, ...listItemColumns(labels)],
    students.flatMap(({ studentNumber, displayName, items }) =>
      items.map((item) => ({ studentNumber, displayName, ...item })),
    ),
  );

  const bytes = writeWorkbook([summarySheet, itemSheet], labels.cellDateFormat);
  return { fileName: `term-report-${startDate}-${endDate}.xlsx`, bytes };
}
