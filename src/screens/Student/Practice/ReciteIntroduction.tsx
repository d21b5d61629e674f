import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Pill } from '../../../components/Pill';
import { RecitationRow } from '../../../components/RecitationRow';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { usePlan } from '../../../hooks/usePlan';
import { useQueuedRecordings } from '../../../hooks/useQueuedRecordings';
import { useRecitations } from '../../../hooks/useRecitations';
import { QueuedRecordingRow } from '../Plan/QueuedRecordingRow';

const SHOWN_ATTEMPT_COUNT = 3;

/** The third step of Practice: what reciting involves, and the latest attempts at the item. */
export function ReciteIntroduction({ planItemId }: { planItemId: string }): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const plan = usePlan().data;
  const attempts = useRecitations({ planItemId }).data ?? [];
  const queuedRecordings = useQueuedRecordings(planItemId);
  const isReviewDue = plan?.entries.find((entry) => entry.planItemId === planItemId)?.isReviewDue;
  const hasAttempts = attempts.length + queuedRecordings.length > 0;
  const firstHiddenAttempt = attempts[SHOWN_ATTEMPT_COUNT];
  const seeAllAction = firstHiddenAttempt && {
    label: t('actions.seeAll'),
    onPress: () =>
      navigation.navigate('RecitationHistory', {
        studentId: firstHiddenAttempt.studentId,
        planItemId,
      }),
  };

  return (
    <>
      <Card variant="feature" style={styles.card}>
        <EmptyState
          compact={hasAttempts}
          illustration="microphone"
          title={t(isReviewDue ? 'recite.reviewTitle' : 'recite.introTitle')}
          message={t(isReviewDue ? 'recite.reviewMessage' : 'recite.introMessage')}
        >
          <Row wrap justify="center">
            <Pill tone="blue" icon="time" label={t('recite.limit')} />
            {plan && (
              <Pill
                tone="green"
                icon="ribbon"
                label={t('recite.passingGrade', { grade: plan.passingGrade })}
              />
            )}
          </Row>
        </EmptyState>
      </Card>
      {hasAttempts && <SectionHeader title={t('recite.attempts')} action={seeAllAction} />}
      {queuedRecordings.map((recording) => (
        <QueuedRecordingRow key={recording.clientId} recording={recording} />
      ))}
      {attempts.slice(0, SHOWN_ATTEMPT_COUNT).map((attempt) => (
        <RecitationRow
          key={attempt.id}
          recitation={attempt}
          title={t('history.attempt', { number: attempt.attemptNumber })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
});
