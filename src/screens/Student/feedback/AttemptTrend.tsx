import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { makeStyles } from '../../../context/ThemeContext';
import { useRecitations } from '../../../hooks/useRecitations';
import { useReaderContext } from '../../../i18n/useReaderContext';

const MAX_EARLIER_ATTEMPT_COUNT = 5;
const MAX_BAR_HEIGHT = 72;

interface AttemptTrendProps {
  recitation: Schemas['RecitationSummary'];
  score: number;
}

/** The score of `recitation` beside the earlier scores for its item, if there are any. */
export function AttemptTrend({ recitation, score }: AttemptTrendProps): ReactElement | null {
  const { t } = useTranslation('feedback');
  const context = useReaderContext();
  const styles = useStyles();
  const { studentId, planItemId, attemptNumber } = recitation;
  const earlierAttempts = (useRecitations({ studentId, planItemId }).data ?? [])
    .flatMap(({ attemptNumber: number, teacherGrade, aiScore }) => {
      const earlierScore = teacherGrade ?? aiScore;
      return number < attemptNumber && earlierScore !== null ? { number, score: earlierScore } : [];
    })
    .slice(0, MAX_EARLIER_ATTEMPT_COUNT)
    .reverse();
  const previousAttempt = earlierAttempts.at(-1);
  if (!previousAttempt) return null;
  const difference = score - previousAttempt.score;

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
      <Row justify="center" style={styles.chart}>
        {[...earlierAttempts, { number: attemptNumber, score }].map((attempt) => (
          <View
            key={attempt.number}
            accessible
            role="img"
            aria-label={t('trend.attempt', attempt)}
            style={styles.column}
          >
            <AppText compact variant="smallStrong" align="center">
              {attempt.score}
            </AppText>
            <View
              style={[
                styles.bar,
                attempt.number === attemptNumber && styles.currentBar,
                { height: (attempt.score / 100) * MAX_BAR_HEIGHT },
              ]}
            />
            <AppText compact variant="small" color="textSecondary" align="center">
              {t('trend.attemptNumber', attempt)}
            </AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing, tones }) => ({
  chart: { alignItems: 'flex-end' },
  column: { flex: 1, maxWidth: 56, gap: spacing.xxs },
  bar: { minHeight: spacing.xs, borderRadius: radii.sm, backgroundColor: tones.brand.tint },
  currentBar: { backgroundColor: colors.brand },
}));
