import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { AudioPlayerCard } from '../../../components/AudioPlayerCard';
import { Screen } from '../../../components/Screen';
import { useConfirmDiscard, useDiscardGuard } from '../../../components/useDiscardGuard';
import { usePlatform } from '../../../context/PlatformContext';
import { useToast } from '../../../context/ToastContext';
import { useAudioPlayback, type AudioPlayback } from '../../../hooks/useAudioPlayback';
import { useGradeRecitation } from '../../../hooks/useGrading';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { getRecitationAudioSource } from '../../../hooks/useRecitations';
import { abbreviateName } from '../../../utils/text';
import { useFormatters } from '../../../utils/useFormatters';
import { AttemptChips } from './AttemptChips';
import type { GradeDraft, GradeRequest } from './gradeDraft';
import { GradeForm } from './GradeForm';
import { MarkedPassage } from './MarkedPassage';
import { RecitationNotices } from './RecitationNotices';
import { RunControls } from './RunControls';
import { useActiveWordScroll } from './useActiveWordScroll';
import type { QueueRun } from './useQueueRun';

const PLAYBACK_RATES = [1, 1.5, 2];

type Recitation = Schemas['RecitationDetail'];

interface RecitationReviewProps extends Pick<AudioPlayback, 'rate' | 'setRate'> {
  recitation: Recitation;
  run: QueueRun | null;
  autoPlay: boolean;
  onOpenRecitation: (recitationId: string) => void;
  onSaved: () => void;
  onRefresh: () => Promise<unknown>;
}

/** A stored grade keeps the passing grade that it was given under until it is changed. */
function getPassingGrade(recitation: Recitation, { teacherGrade }: GradeDraft): number {
  const storedPassingGrade =
    teacherGrade === recitation.teacherGrade ? recitation.appliedPassingGrade : null;
  return storedPassingGrade ?? recitation.classPassingGrade;
}

function getSubmitLabelKey(recitation: Recitation, draft: GradeDraft, run: QueueRun | null) {
  if (recitation.status === 'graded') return 'update';
  const isAccepting = draft.teacherGrade === recitation.aiScore && draft.passOverride === null;
  const action = isAccepting ? 'accept' : 'save';
  if (!run) return action;
  return run.isLast ? (`${action}AndFinish` as const) : (`${action}AndNext` as const);
}

/** One recitation with its grading form. Mount it with the recitation's id as `key`. */
export function RecitationReview({
  recitation,
  run,
  rate,
  setRate,
  autoPlay,
  onOpenRecitation,
  onSaved,
  onRefresh,
}: RecitationReviewProps): ReactElement {
  const { t } = useTranslation('review');
  const { formatDateTime } = useFormatters();
  const toast = useToast();
  const { triggerHaptic } = usePlatform();
  const gradeRecitation = useGradeRecitation();
  const { screenProps, revealWord } = useActiveWordScroll();

  const playback = useAudioPlayback(getRecitationAudioSource(recitation));
  const { isReady, play, setRate: applyRate } = playback;
  useEffect(() => applyRate(rate), [applyRate, rate]);
  // The download can finish behind another screen or the app lock.
  const isScreenActive = useIsScreenActive();
  const playIfActive = useEffectEvent(() => {
    if (isScreenActive) play();
  });
  useEffect(() => {
    if (autoPlay && isReady) playIfActive();
  }, [autoPlay, isReady]);

  // Only edited fields are state, so a refetch updates the others and never overwrites input.
  const [edits, setEdits] = useState<Partial<GradeDraft>>({});
  const storedDraft: GradeDraft = {
    teacherGrade: recitation.teacherGrade ?? recitation.aiScore,
    teacherComment: recitation.teacherComment ?? '',
    passOverride: recitation.passOverride,
  };
  const draft = { ...storedDraft, ...edits };
  const isSaving = gradeRecitation.isPending || gradeRecitation.isSuccess;

  const hasUnsavedComment = draft.teacherComment.trim() !== storedDraft.teacherComment;
  const { allowLeave } = useDiscardGuard(hasUnsavedComment);
  const confirmDiscard = useConfirmDiscard();

  async function openRecitation(recitationId: string): Promise<void> {
    if (isSaving) return;
    if (!hasUnsavedComment || (await confirmDiscard())) onOpenRecitation(recitationId);
  }

  function saveGrade(body: GradeRequest): void {
    const message = t('gradeForm.saved', {
      name: recitation.studentName,
      grade: body.teacherGrade,
    });
    gradeRecitation.mutate(
      { params: { path: { recitationId: recitation.id } }, body },
      {
        onSuccess() {
          // A toast would cover the next student's name.
          if (run) triggerHaptic('success');
          else toast.showSuccess(message);
          allowLeave();
          onSaved();
        },
      },
    );
  }

  const attempt = t('recitation.attempt', { number: recitation.attemptNumber });

  return (
    <Screen
      {...screenProps}
      title={abbreviateName(recitation.studentName)}
      subtitle={`${recitation.planItemTitle} · ${recitation.className} · ${attempt}`}
      onRefresh={onRefresh}
      actions={run && <RunControls run={run} onSkip={openRecitation} />}
      toolbar={
        recitation.audioFile && (
          <AudioPlayerCard
            playback={{ ...playback, rate, setRate }}
            levels={recitation.aiFeedback?.waveform}
            rates={PLAYBACK_RATES}
          />
        )
      }
      footer={
        <GradeForm
          draft={draft}
          passingGrade={getPassingGrade(recitation, draft)}
          submitLabel={t(`gradeForm.${getSubmitLabelKey(recitation, draft, run)}`)}
          isSaving={isSaving}
          error={gradeRecitation.error}
          onChange={(change) => setEdits({ ...edits, ...change })}
          onSubmit={saveGrade}
        />
      }
    >
      <RecitationNotices recitation={recitation} />
      <AttemptChips
        recitation={recitation}
        onSelect={(recitationId) => void openRecitation(recitationId)}
      />
      <MarkedPassage recitation={recitation} playback={playback} activeWordRef={revealWord} />
      {recitation.audioFile && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('recitation.sentAt', {
            time: formatDateTime(recitation.createdAt, { midSentence: true }),
          })}
        </AppText>
      )}
    </Screen>
  );
}
