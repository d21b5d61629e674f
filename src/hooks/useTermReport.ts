import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/types';
import { usePlatform } from '../context/PlatformContext';
import { usePreferences } from '../context/PreferencesContext';
import { useCurrentUser, useUserServices } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { buildTermReportHtml } from '../services/termReport/buildTermReportHtml';
import type { ReportRange } from '../services/termReport/reportPeriods';
import { useApi, type ApiQuery } from './useApi';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

type TermReport = Schemas['TermReport'];

export function useTermReport(classId: string, range: ReportRange): ApiQuery<TermReport> {
  return useApi().useQuery(
    'get',
    '/classes/{classId}/term-report',
    { params: { path: { classId }, query: range } },
    // A cached report could be exported before its refetch completes.
    { enabled: range.startDate <= range.endDate, gcTime: 0, meta: { persist: false } },
  );
}

/** Prints and shares one student's report, or the whole class's for a null `student`. */
export function useShareReportPdf(
  report: TermReport,
): UseMutationResult<void, Error, Schemas['StudentTermReport'] | null> {
  const { t } = useTranslation('review');
  const { printToPdf, shareFile } = usePlatform();
  const { displayName, institution } = useCurrentUser();
  const { language } = usePreferences();
  const toast = useToast();

  return useMutation({
    meta: { invalidate: false },
    onError: (error) => toast.showError(error),
    async mutationFn(student) {
      const html = buildTermReportHtml({
        report: student ? { ...report, students: [student] } : report,
        institutionName: institution.name,
        teacherName: displayName,
        language,
      });
      const title = `${t('report.title')} - ${student?.displayName ?? report.className}`;
      const path = await printToPdf({ html, fileName: `${title}.pdf` });
      await shareFile({ path, mimeType: 'application/pdf', dialogTitle: title });
    },
  });
}

export function useShareSpreadsheet(
  classId: string,
  { className, startDate, endDate }: TermReport,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('review');
  const { shareFile } = usePlatform();
  const { transfers } = useUserServices();
  const { language } = usePreferences();
  const toast = useToast();

  return useMutation({
    meta: { invalidate: false },
    onError: (error) => toast.showError(error),
    async mutationFn() {
      const title = `${t('report.title')} - ${className}`;
      const query = `startDate=${startDate}&endDate=${endDate}&language=${language}`;
      const path = await transfers.downloadExport(
        `/classes/${classId}/term-report/spreadsheet?${query}`,
        `${title}.xlsx`,
      );
      await shareFile({ path, mimeType: XLSX_MIME_TYPE, dialogTitle: title });
    },
  });
}
