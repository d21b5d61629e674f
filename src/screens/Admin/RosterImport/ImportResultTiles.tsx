import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Row } from '../../../components/Row';
import { StatTile } from '../../../components/StatTile';
import { useFormatters } from '../../../utils/useFormatters';

export function ImportResultTiles({
  result,
}: {
  result: Schemas['RosterImportResult'];
}): ReactElement {
  const { t } = useTranslation('roster');
  const { formatNumber } = useFormatters();
  return (
    <Row>
      <StatTile
        tone="green"
        value={formatNumber(result.addedStudentCount)}
        label={t('counts.addedStudents')}
      />
      <StatTile
        tone="blue"
        value={formatNumber(result.updatedStudentCount)}
        label={t('counts.updated')}
      />
      <StatTile
        tone="violet"
        value={formatNumber(result.addedClassCount)}
        label={t('counts.addedClasses')}
      />
    </Row>
  );
}
