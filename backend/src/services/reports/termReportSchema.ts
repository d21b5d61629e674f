import { z } from 'zod';
import { virtueEnum } from '../../db/schema/journey.js';

const MIN_DATE = '2000-01-01';
const MAX_DATE = '2099-12-31';

const reportDateSchema = z.iso
  .date()
  .refine(
    (date) => date >= MIN_DATE && date <= MAX_DATE,
    `The date must be between ${MIN_DATE} and ${MAX_DATE}`,
  );

/** Both days are included, in the institution's time zone. */
export const reportRangeSchema = z
  .object({ startDate: reportDateSchema, endDate: reportDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, 'startDate must not be after endDate');

const reportItemSchema = z
  .object({
    planItemId: z.uuid(),
    title: z.string(),
    /** As of the last day of the range. The next three fields are those of the deciding attempt. */
    result: z.enum(['passed', 'assistantPassed', 'repeat', 'ungraded', 'notRecited']),
    /** The teacher's grade, or the assistant's score if `result` is `assistantPassed`. */
    score: z.int().nullable(),
    date: z.iso.date().nullable(),
    teacherComment: z.string().nullable(),
    /** Within the range. */
    attemptCount: z.int(),
  })
  .meta({ id: 'TermReportItem' });

const studentReportSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string(),
    studentNumber: z.string().nullable(),
    /** The class's plan, and any other item that the student recited within the range. */
    items: z.array(reportItemSchema),
    passedItemCount: z.int(),
    /** The rounded mean of the teacher's grades in `items`. */
    averageGrade: z.int().nullable(),
    recitationCount: z.int(),
    practiceMinutes: z.int(),
    coStudyMinutes: z.int(),
    /** Without mood points: a report holds nothing that is derived from a mood. */
    earnedPoints: z.int(),
    virtues: z.array(z.object({ virtue: z.enum(virtueEnum.enumValues), points: z.int() })),
  })
  .meta({ id: 'StudentTermReport' });

export const termReportSchema = z
  .object({
    className: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    students: z.array(studentReportSchema),
  })
  .meta({ id: 'TermReport' });

export type ReportRange = z.infer<typeof reportRangeSchema>;
export type ReportItem = z.infer<typeof reportItemSchema>;
export type StudentReport = z.infer<typeof studentReportSchema>;
export type TermReport = z.infer<typeof termReportSchema>;
