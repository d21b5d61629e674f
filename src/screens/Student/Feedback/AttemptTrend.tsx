import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { useRecitations } from '../../../hooks/useRecitations';
import { useReaderContext } from '../../../i18n/useReaderContext';

const MAX_EARLIER_ATTEMPT_COUNT = 4;

type Attempt = Schemas['RecitationSummary'];

function getScore({ teacherGrade, aiScore }: Attempt): number {
  return teacherGrade ?? aiScore ?? 0;
}

/** The score of `recitation` beside the earlier scores for its item, if there are any. */
export function AttemptTrend({ recitation }: { recitation: Attempt }): ReactElement | null {
  const { t } = useTranslation(['feedback', 'practice']);
  const context = useReaderContext();
  const { studentId, planItemId } = recitation;
  const earlierAttempts = (useRecitations({ studentId, planItemId }).data ?? [])
    .filter(
      (attempt) => attempt.attemptNumber < recitation.attemptNumber && attempt.passed !== null,
    )
    .slice(0, MAX_EARLIER_ATTEMPT_COUNT)
    .reverse();
  const previousAttempt = earlierAttempts.at(-1);
  if (!previousAttempt) return null;
  const difference = getScore(recitation) - getScore(previousAttempt);

  return (
    <Card>
      <Row wrap justify="space-between">
        <AppText role="heading" variant="bodyStrong">
          {t('trend.title', { context })}
        </AppText>
        {difference > 0 && (
          <Pill tone="green" icon="trending-up" label={t('trend.improvement', { difference })} />
        )}
      </Row>
      {[...earlierAttempts, recitation].map((attempt) => (
        <Row key={attempt.id} gap="md">
          <AppText variant="caption" color="textSecondary" style={styles.label}>
            {t('practice:history.attempt', { number: attempt.attemptNumber })}
          </AppText>
          <ProgressBar
            progress={getScore(attempt) / 100}
            label={t('score.label')}
            tone={attempt.passed ? 'green' : 'amber'}
            style={styles.bar}
          />
          <AppText variant="bodyStrong" align="right" style={styles.score}>
            {getScore(attempt)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 72 },
  bar: { flex: 1 },
  score: { minWidth: 28 },
});
