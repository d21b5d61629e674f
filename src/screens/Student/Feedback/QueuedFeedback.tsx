import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AudioPlayerCard } from '../../../components/AudioPlayerCard';
import { Button } from '../../../components/Button';
import { useAudioPlayback } from '../../../hooks/useAudioPlayback';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useQueue } from '../../../hooks/useQueue';
import { recordingQueue, type QueuedRecording } from '../../../services/queues/recordingQueue';
import { useConfirmDiscardRecording } from '../Recite/useConfirmDiscardRecording';
import { BackToPlanButton } from './FeedbackActions';
import { FeedbackLayout } from './FeedbackLayout';
import { StatusCard } from './StatusCard';
import { useRefusalCause } from './useRefusalCause';

interface QueuedFeedbackProps {
  recording: QueuedRecording;
  onDiscard: () => void;
}

/** Feedback for a recording that is still on the phone, waiting or refused. */
export function QueuedFeedback({ recording, onDiscard }: QueuedFeedbackProps): ReactElement {
  const { clientId, createdAt, payload, error } = recording;
  const { t } = useTranslation(['feedback', 'practice']);
  const queue = useQueue(recordingQueue);
  const isOnline = useIsOnline();
  const playback = useAudioPlayback(payload.path);
  const confirmDiscard = useConfirmDiscardRecording();
  const getRefusalCause = useRefusalCause();

  async function discardRecording(): Promise<void> {
    if (!(await confirmDiscard())) return;
    onDiscard();
    await queue.discardEntry(clientId);
  }

  const refusalActions = (
    <>
      <Button icon="refresh" label={t('resend')} onPress={() => queue.retryEntry(clientId)} />
      <Button
        variant="text"
        tone="red"
        label={t('practice:discard.confirm')}
        onPress={discardRecording}
      />
    </>
  );

  return (
    <FeedbackLayout
      attempt={{ planItemTitle: payload.planItemTitle, createdAt }}
      footer={error ? refusalActions : <BackToPlanButton variant="outline" />}
    >
      {error ? (
        <StatusCard state="refused" cause={getRefusalCause(error)} />
      ) : (
        <StatusCard state={isOnline ? 'uploading' : 'offline'} />
      )}
      <AudioPlayerCard playback={playback} playLabel={t('playRecording')} />
    </FeedbackLayout>
  );
}
