import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Notice } from '../../components/Notice';
import { PassageSkeleton } from '../../components/PassageSkeleton';
import { QueryState } from '../../components/QueryState';
import { SkeletonList } from '../../components/SkeletonList';
import { useCurrentUser } from '../../context/SessionContext';
import { useQueuedRecordings } from '../../hooks/useQueuedRecordings';
import { useRecitation } from '../../hooks/useRecitations';
import { useReaderContext } from '../../i18n/useReaderContext';
import type { ScreenProps } from '../../navigation/types';
import { AttemptTrend } from './Feedback/AttemptTrend';
import { FeedbackActions } from './Feedback/FeedbackActions';
import { FeedbackLayout } from './Feedback/FeedbackLayout';
import { QueuedFeedback } from './Feedback/QueuedFeedback';
import { RecitationReplay } from './Feedback/RecitationReplay';
import { ScoreCard } from './Feedback/ScoreCard';
import { StatusCard } from './Feedback/StatusCard';
import { TeacherComment } from './Feedback/TeacherComment';

type Recitation = Schemas['RecitationDetail'];

function getUnscoredState({ status, failureReason }: Recitation) {
  if (status === 'analyzing') return 'analyzing';
  return failureReason === 'noSpeech' ? 'noSpeech' : 'unscored';
}

function RecitationResult({ recitation }: { recitation: Recitation }): ReactElement {
  const { t } = useTranslation('feedback');
  const context = useReaderContext();
  const { teacherComment, teacherName } = recitation;
  const score = recitation.teacherGrade ?? recitation.aiScore;

  return (
    <>
      {score === null ? (
        <StatusCard state={getUnscoredState(recitation)} />
      ) : (
        <ScoreCard recitation={recitation} score={score} />
      )}
      {teacherComment ? (
        <TeacherComment comment={teacherComment} teacherName={teacherName} />
      ) : null}
      {recitation.audioFile ? (
        <RecitationReplay recitation={recitation} />
      ) : (
        <Notice icon="school" message={t('inClass', { context })} />
      )}
      {score !== null && <AttemptTrend recitation={recitation} />}
    </>
  );
}

export function FeedbackScreen({ route, navigation }: ScreenProps<'Feedback'>): ReactElement {
  const { recitationId } = route.params;
  const isStudent = useCurrentUser().role === 'student';
  const queuedRecording = useQueuedRecordings().find(({ clientId }) => clientId === recitationId);
  const query = useRecitation(recitationId, { enabled: !queuedRecording });

  if (queuedRecording) {
    return <QueuedFeedback recording={queuedRecording} onDiscard={() => navigation.goBack()} />;
  }
  return (
    <FeedbackLayout
      attempt={query.data}
      onRefresh={query.refetch}
      footer={
        isStudent &&
        query.data && <FeedbackActions recitation={query.data} navigation={navigation} />
      }
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <SkeletonList featureCard rowCount={1} />
            <PassageSkeleton />
          </>
        }
      >
        {(recitation) => <RecitationResult key={recitation.id} recitation={recitation} />}
      </QueryState>
    </FeedbackLayout>
  );
}
