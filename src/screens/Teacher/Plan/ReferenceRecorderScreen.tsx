import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { ArabicText } from '../../../components/ArabicText';
import { AudioPlayerCard } from '../../../components/AudioPlayerCard';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { IconButton } from '../../../components/IconButton';
import { RecorderNotice } from '../../../components/RecorderNotice';
import { RunningRecording } from '../../../components/RunningRecording';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { UploadProgress } from '../../../components/UploadProgress';
import { useFormExit } from '../../../components/useFormExit';
import { useConfirm } from '../../../context/ConfirmContext';
import { useAudioPlayback } from '../../../hooks/useAudioPlayback';
import { useCancellableUpload } from '../../../hooks/useCancellableUpload';
import { buildReferenceAudioUpload } from '../../../hooks/usePlanEditing';
import { useRecorder } from '../../../hooks/useRecorder';
import type { ScreenProps } from '../../../navigation/types';
import { sizes } from '../../../theme';
import { useConfirmReplacement } from './useConfirmReplacement';

export function ReferenceRecorderScreen({ route }: ScreenProps<'ReferenceRecorder'>): ReactElement {
  const { item } = route.params;
  const { t } = useTranslation('plan');

  return (
    <Screen
      title={item.title}
      subtitle={t('recorder.subtitle')}
      footer={<RecorderControls item={item} />}
    >
      <Card variant="paper" style={styles.stretched}>
        <ArabicText {...item.passage} />
      </Card>
    </Screen>
  );
}

function RecorderControls({ item }: { item: Schemas['PlanItemDetail'] }): ReactElement {
  const { t } = useTranslation('plan');
  const confirm = useConfirm();
  const confirmReplacement = useConfirmReplacement(item);
  const recorder = useRecorder();
  const { status, recording } = recorder;
  const playback = useAudioPlayback(recording?.path ?? null);
  const upload = useCancellableUpload();
  const closeRecorder = useFormExit(status !== 'idle', t('audio.saved'), confirmDiscard);

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: t('recorder.discardTitle'),
      message: t('recorder.discardMessage'),
      confirmLabel: t('recorder.discard'),
      destructive: true,
    });
  }

  async function discardRecording(): Promise<void> {
    playback.pause();
    if (!(await confirmDiscard())) return;
    upload.cancel();
    recorder.discard();
  }

  async function saveRecording(path: string): Promise<void> {
    playback.pause();
    if (!(await confirmReplacement())) return;
    upload.start(buildReferenceAudioUpload(item.id, path, 'microphone'), closeRecorder);
  }

  if (upload.isPending) return <UploadProgress upload={upload} />;
  if (status === 'recording' || status === 'stopping')
    return <RunningRecording recorder={recorder} />;
  if (!recording) {
    return (
      <>
        <RecorderNotice problem={recorder.problem} />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('recorder.hint')}
        </AppText>
        <Button
          icon="mic"
          label={t('recorder.start')}
          busy={status === 'starting'}
          onPress={recorder.start}
        />
      </>
    );
  }
  return (
    <>
      <RecorderNotice problem={recorder.problem} />
      <ErrorNotice error={upload.error} />
      <AudioPlayerCard plain playback={playback} levels={recorder.levels} />
      <Row>
        <IconButton
          variant="tinted"
          tone="red"
          size={sizes.button}
          icon="trash"
          label={t('recorder.discard')}
          onPress={discardRecording}
        />
        <Button
          icon="checkmark"
          label={t('recorder.save')}
          onPress={() => saveRecording(recording.path)}
          style={styles.saveButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
  saveButton: { flex: 1 },
});
