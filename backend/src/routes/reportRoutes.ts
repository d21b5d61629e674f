import { defineDownloadRoute, defineRoute } from '../http/route.js';
import { getTermReport } from '../services/reports/termReport.js';
import { reportRangeSchema, termReportSchema } from '../services/reports/termReportSchema.js';
import {
  createTermSpreadsheet,
  spreadsheetQuerySchema,
} from '../services/reports/termSpreadsheet.js';
import { classParams } from './pathParams.js';

export const reportRoutes = [
  defineRoute({
    method: 'get',
    path: '/classes/{classId}/term-report',
    operationId: 'getTermReport',
    summary: "Get each student's results and activity for a date range",
    roles: ['teacher'],
    params: classParams,
    query: reportRangeSchema,
    response: termReportSchema,
    handle: (context, { params, query }) => getTermReport(context, params.classId, query),
  }),
  defineDownloadRoute({
    method: 'get',
    path: '/classes/{classId}/term-report/spreadsheet',
    operationId: 'downloadTermSpreadsheet',
    summary: "Download a class's term report as an .xlsx file",
    roles: ['teacher'],
    params: classParams,
    query: spreadsheetQuerySchema,
    handle: (context, { params, query }) => createTermSpreadsheet(context, params.classId, query),
  }),
];
