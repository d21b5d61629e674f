import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/ChipRow';
import { DateField } from '../../components/DateField';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useProgressGrid } from '../../hooks/useClassProgress';
import { useTermReport } from '../../hooks/useTermReport';
import type { ScreenProps } from '../../navigation/types';
import { listReportPeriods } from '../../services/termReport/reportPeriods';
import { toCalendarDate } from '../../utils/calendarDate';
import { ClassReports } from './TermReport/ClassReports';
import { StudentReportPreview } from './TermReport/StudentReportPreview';

export function TermReportScreen({ route }: ScreenProps<'TermReport'>): ReactElement {
  const { classId, studentId } = route.params;
  const { t } = useTranslation('review');
  const [periods] = useState(() => listReportPeriods(toCalendarDate(new Date())));
  const [range, setRange] = useState(periods[0].range);
  const query = useTermReport(classId, range);
  // Unlike the report, the grid is not reloaded for each range, so the header stays in place.
  const grid = useProgressGrid(classId).data;
  const studentName = grid?.students.find(({ id }) => id === studentId)?.displayName;
  const periodIndex = periods.findIndex(
    (period) =>
      period.range.startDate === range.startDate && period.range.endDate === range.endDate,
  );

  function renderReport(report: Schemas['TermReport']): ReactElement {
    if (report.students.length === 0) {
      return (
        <EmptyState
          illustration="backpack"
          title={t('emptyClass.title')}
          message={t('emptyClass.message')}
        />
      );
    }
    const student = report.students.find(({ id }) => id === studentId);
    return (
      <>
        {student ? (
          <StudentReportPreview report={report} student={student} />
        ) : (
          <ClassReports classId={classId} report={report} />
        )}
        <AppText variant="caption" color="textSecondary" align="center">
          {t('report.privacy')}
        </AppText>
      </>
    );
  }

  const isRangeValid = range.startDate <= range.endDate;
  return (
    <Screen
      title={t('report.title')}
      subtitle={[studentName, grid?.className].filter(Boolean).join(' · ')}
      onRefresh={query.refetch}
    >
      <ChipRow
        options={periods.map(({ name }, index) => ({
          value: index,
          label: t(`report.periods.${name}`),
        }))}
        value={periodIndex}
        onChange={(index) => setRange(periods[index]?.range ?? range)}
      />
      <DateField
        label={t('report.startDate')}
        value={range.startDate}
        onChange={(startDate) => setRange({ ...range, startDate })}
      />
      <DateField
        label={t('report.endDate')}
        value={range.endDate}
        error={isRangeValid ? undefined : t('report.invalidRange')}
        onChange={(endDate) => setRange({ ...range, endDate })}
      />
      {isRangeValid && <QueryState query={query}>{renderReport}</QueryState>}
    </Screen>
  );
}
