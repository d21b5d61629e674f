import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { useFormatters } from '../../../utils/useFormatters';
import { getPlanProgress } from './getPlanProgress';

const MAX_TILE_TEXT_LENGTH = 4;

interface ClassCardProps {
  schoolClass: Schemas['TaughtClass'];
  onPress: () => void;
}

export function ClassCard({ schoolClass, onPress }: ClassCardProps): ReactElement {
  const { t } = useTranslation('classroom');
  const { formatPercent } = useFormatters();
  const { name, grade, studentCount, pendingReviewCount, openAlertCount } = schoolClass;
  const progress = getPlanProgress(schoolClass);
  const studentCountText = t('units.students', { count: studentCount });
  const isNameInTile = name.length <= MAX_TILE_TEXT_LENGTH;

  return (
    <ListRow
      card
      chevron
      leading={<IconTile text={isNameInTile ? name : String(grade)} />}
      title={isNameInTile ? studentCountText : `${name} · ${studentCountText}`}
      subtitle={t('pendingReviews', { count: pendingReviewCount })}
      status={
        openAlertCount > 0 && <Pill tone="red" label={t('alerts', { count: openAlertCount })} />
      }
      onPress={onPress}
    >
      <Row justify="space-between">
        <AppText variant="caption" color="textSecondary">
          {t('plan')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatPercent(progress)}
        </AppText>
      </Row>
      <ProgressBar progress={progress} label={t('plan')} />
    </ListRow>
  );
}
