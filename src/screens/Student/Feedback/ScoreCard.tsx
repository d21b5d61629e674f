import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { ProgressRing } from '../../../components/ProgressRing';
import { Row } from '../../../components/Row';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { useReaderContext } from '../../../i18n/useReaderContext';
import { spacing } from '../../../theme';

const EXCELLENT_SCORE = 95;

interface ScoreCardProps {
  recitation: Schemas['RecitationDetail'];
  /** The teacher's grade, or the assistant's score until there is one. */
  score: number;
}

export function ScoreCard({ recitation, score }: ScoreCardProps): ReactElement {
  const { t } = useTranslation('feedback');
  const context = useReaderContext();
  const { passed, aiScore, appliedPassingGrade, passOverride, isPendingReview } = recitation;
  const ringSize = useIsNarrowScreen() ? 72 : 84;
  const isGraded = recitation.status === 'graded';
  const passingVerdict = score >= EXCELLENT_SCORE ? 'excellent' : 'passed';
  const criterion =
    passOverride === null
      ? t('score.passingGrade', { grade: appliedPassingGrade })
      : t('score.overridden');

  return (
    <Card variant="feature">
      <Row gap="lg" aria-live="polite">
        <ProgressRing
          size={ringSize}
          progress={score / 100}
          text={String(score)}
          label={t('score.label')}
          tone={passed ? 'green' : 'amber'}
        />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {t(`score.${passed ? passingVerdict : 'tryAgain'}`, { context })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {`${t(isGraded ? 'score.teacher' : 'score.assistant')} · ${criterion}`}
          </AppText>
          <Row wrap gap="xs" style={styles.pills}>
            {isPendingReview && (
              <Pill tone="blue" label={t('score.teacherWillListen', { context })} />
            )}
            {!isPendingReview && !isGraded && <Pill label={t('score.superseded')} />}
            {isGraded && passed && (
              <Pill tone="green" icon="checkmark" label={t('score.teacherPassed')} />
            )}
            {isGraded && aiScore !== null && (
              <Pill label={t('score.assistantScore', { score: aiScore })} />
            )}
          </Row>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  pills: { marginTop: spacing.xs },
});
