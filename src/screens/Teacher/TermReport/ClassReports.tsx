import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useTheme } from '../../../context/ThemeContext';
import { useShareReportPdf, useShareSpreadsheet } from '../../../hooks/useTermReport';

function ShareRow({ busy, ...rowProps }: ListRowProps & { busy: boolean }): ReactElement {
  const { colors } = useTheme();
  const indicator = busy ? (
    <ActivityIndicator aria-hidden color={colors.accent} />
  ) : (
    <Icon name="share-outline" size={22} color="accent" />
  );
  return <ListRow {...rowProps} trailing={indicator} />;
}

interface ClassReportsProps {
  classId: string;
  report: Schemas['TermReport'];
}

/** The class's two files, and one row per student that shares their PDF. */
export function ClassReports({ classId, report }: ClassReportsProps): ReactElement {
  const { t } = useTranslation('review');
  const sharePdf = useShareReportPdf(report);
  const shareSpreadsheet = useShareSpreadsheet(classId, report);
  const isSharing = sharePdf.isPending || shareSpreadsheet.isPending;

  function describeStudent({
    passedItemCount,
    items,
    averageGrade,
  }: Schemas['StudentTermReport']): string {
    const passedItems = t('report.passedItems', { passed: passedItemCount, total: items.length });
    return averageGrade === null
      ? passedItems
      : `${passedItems} · ${t('report.average', { grade: averageGrade })}`;
  }

  return (
    <>
      <SectionHeader title={t('report.wholeClass')} />
      <ListGroup>
        <ShareRow
          icon="grid"
          tone="green"
          title={t('report.spreadsheet')}
          subtitle={t('report.spreadsheetHint')}
          busy={shareSpreadsheet.isPending}
          disabled={isSharing}
          onPress={() => shareSpreadsheet.mutate()}
        />
        <ShareRow
          icon="documents"
          title={t('report.allReports')}
          subtitle={t('report.allReportsHint')}
          busy={sharePdf.isPending && sharePdf.variables === null}
          disabled={isSharing}
          onPress={() => sharePdf.mutate(null)}
        />
      </ListGroup>
      <SectionHeader title={t('report.students')} />
      <ListGroup>
        {report.students.map((student) => (
          <ShareRow
            key={student.id}
            leading={<Avatar name={student.displayName} />}
            title={student.displayName}
            subtitle={describeStudent(student)}
            accessibilityLabel={`${t('report.shareStudent', { name: student.displayName })}, ${describeStudent(student)}`}
            busy={sharePdf.isPending && sharePdf.variables?.id === student.id}
            disabled={isSharing}
            onPress={() => sharePdf.mutate(student)}
          />
        ))}
      </ListGroup>
    </>
  );
}
