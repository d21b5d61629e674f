import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Row } from '../../../components/Row';
import { StatTile } from '../../../components/StatTile';
import { useFormatters } from '../../../utils/useFormatters';

export function PreviewSummary({
  counts,
}: {
  counts: Schemas['RosterPreviewCounts'];
}): ReactElement {
  const { t } = useTranslation('roster');
  const { formatNumber } = useFormatters();
  return (
    <Row>
      <StatTile value={formatNumber(counts.total)} label={t('counts.total')} />
      <StatTile tone="green" value={formatNumber(counts.new)} label={t('counts.addedStudents')} />
      <StatTile
        tone="blue"
        value={formatNumber(counts.moved + counts.changed + counts.returning)}
        label={t('counts.toUpdate')}
      />
    </Row>
  );
}
