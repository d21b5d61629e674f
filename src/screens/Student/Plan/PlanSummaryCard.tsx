import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProgressRing } from '../../../components/ProgressRing';
import { Row } from '../../../components/Row';
import { useReaderContext } from '../../../i18n/useReaderContext';

export function PlanSummaryCard({ entries }: { entries: Schemas['PlanEntry'][] }): ReactElement {
  const { t } = useTranslation('practice');
  const context = useReaderContext();
  const passedCount = entries.filter(({ status }) => status === 'passed').length;
  const remainingCount = entries.length - passedCount;
  const reviewCount = entries.filter(({ isReviewDue }) => isReviewDue).length;

  function getStage() {
    if (remainingCount === 0) return 'complete';
    return entries.every(({ status }) => status === 'notStarted') ? 'start' : 'underway';
  }

  function getMessage(): string {
    if (reviewCount > 0) return t('plan.reviewsDue', { context, count: reviewCount });
    if (remainingCount > 0) return t('plan.remaining', { context, count: remainingCount });
    return t('plan.reviewsLater');
  }

  return (
    <Card>
      <Row gap="lg">
        <ProgressRing
          progress={passedCount / entries.length}
          text={`${passedCount}/${entries.length}`}
          label={t('plan.progress')}
          tone={remainingCount === 0 ? 'green' : 'brand'}
        />
        <View style={styles.texts}>
          <AppText variant="heading">{t(`plan.headlines.${getStage()}`, { context })}</AppText>
          <AppText variant="caption" color="textSecondary">
            {getMessage()}
          </AppText>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
