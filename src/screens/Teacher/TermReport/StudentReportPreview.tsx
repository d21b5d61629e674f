import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatTile } from '../../../components/StatTile';
import { useShareReportPdf } from '../../../hooks/useTermReport';
import { RESULT_TONES } from '../../../services/termReport/reportStyles';

interface StudentReportPreviewProps {
  report: Schemas['TermReport'];
  student: Schemas['StudentTermReport'];
}

export function StudentReportPreview({ report, student }: StudentReportPreviewProps): ReactElement {
  const { t } = useTranslation('review');
  const sharePdf = useShareReportPdf(report);

  return (
    <>
      <Row>
        <StatTile
          tone="green"
          value={`${student.passedItemCount}/${student.items.length}`}
          label={t('report.document.passedItemCount')}
        />
        <StatTile value={student.averageGrade ?? '–'} label={t('report.document.averageGrade')} />
        <StatTile
          tone="violet"
          value={student.earnedPoints}
          label={t('report.document.earnedPoints')}
        />
      </Row>
      <Button
        icon="share-outline"
        label={t('report.sharePdf')}
        busy={sharePdf.isPending}
        onPress={() => sharePdf.mutate(student)}
      />
      {student.items.length > 0 && (
        <>
          <SectionHeader title={t('report.document.items')} />
          <ListGroup>
            {student.items.map(({ planItemId, title, result, score }) => (
              <ListRow
                key={planItemId}
                leading={<IconTile tone={RESULT_TONES[result]} text={String(score ?? '–')} />}
                title={title}
                subtitle={t(`report.results.${result}`)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
