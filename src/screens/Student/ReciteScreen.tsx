import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasErrorCode } from '../../api/ApiError';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { RecorderNotice } from '../../components/RecorderNotice';
import { Row } from '../../components/Row';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { useAudioPlayback } from '../../hooks/useAudioPlayback';
import { useEnqueueRecording } from '../../hooks/useQueuedRecordings';
import { useRecorder } from '../../hooks/useRecorder';
import { useRecordingDraft } from '../../hooks/useRecordingDraft';
import type { ScreenProps } from '../../navigation/types';
import type { Recording } from '../../services/platformServices';
import { AUTO_STOP_SECONDS } from '../../services/RecordingController';
import { RecordButton } from './Recite/RecordButton';
import { RecordingActions } from './Recite/RecordingActions';
import { RecordingMonitor } from './Recite/RecordingMonitor';
import { useConfirmDiscardRecording } from './Recite/useConfirmDiscardRecording';

const COUNTDOWN_SECONDS = 30;

export function ReciteScreen({ route, navigation }: ScreenProps<'Recite'>): ReactElement {
  const { t } = useTranslation('practice');
  const { gradients } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const draftStorage = useRecordingDraft(route.params.planItemId);
  const recorder = useRecorder(draftStorage);
  const { recording } = recorder;
  const playback = useAudioPlayback(recording?.path ?? null);
  const enqueueRecording = useEnqueueRecording();
  const confirmDiscard = useConfirmDiscardRecording();
  const hasUnsavedRecording = recorder.status !== 'idle' && !draftStorage.draft;
  const { allowLeave } = useDiscardGuard(hasUnsavedRecording, discardRecording);
  const remainingSeconds = Math.max(0, Math.ceil(AUTO_STOP_SECONDS - recorder.durationSeconds));

  function resetRecorder(): void {
    enqueueRecording.reset();
    recorder.discard();
  }

  async function discardRecording(): Promise<boolean> {
    playback.pause();
    const isConfirmed = await confirmDiscard();
    if (isConfirmed) resetRecorder();
    return isConfirmed;
  }

  function openFeedback(recitationId: string): void {
    allowLeave();
    navigation.replace('Feedback', { recitationId });
  }

  function sendRecording(finishedRecording: Recording): void {
    playback.pause();
    enqueueRecording.mutate({ ...route.params, ...finishedRecording }, { onSuccess: openFeedback });
  }

  return (
    <LinearGradient
      colors={gradients.recite}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <LightStatusBar />
      <Row style={styles.header}>
        <IconButton
          icon="close"
          color="onPrimary"
          label={t('actions.close')}
          onPress={() => navigation.goBack()}
        />
        <AppText
          compact
          role="heading"
          variant="title"
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {route.params.planItemTitle}
        </AppText>
      </Row>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <RecordingMonitor
          recorder={recorder}
          playback={playback}
          showHint={!recorder.problem && !enqueueRecording.error}
        />
      </ScrollView>
      <View style={styles.controls}>
        <RecorderNotice problem={recorder.problem} />
        <ErrorNotice error={enqueueRecording.error} />
        {recording ? (
          <RecordingActions
            playback={playback}
            isSending={enqueueRecording.isPending || enqueueRecording.isSuccess}
            onRestart={
              hasErrorCode(enqueueRecording.error, 'audioTooShort') ? resetRecorder : undefined
            }
            onDiscard={discardRecording}
            onSend={() => sendRecording(recording)}
          />
        ) : (
          <View>
            <RecordButton recorder={recorder} />
            <AppText variant="caption" align="center" style={styles.limit}>
              {remainingSeconds <= COUNTDOWN_SECONDS
                ? t('recite.secondsLeft', { count: remainingSeconds })
                : t('recite.limit')}
            </AppText>
          </View>
        )}
      </View>
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ recite, sizes, spacing }) => ({
  screen: { flex: 1 },
  header: { paddingHorizontal: 10, paddingVertical: spacing.xs },
  // The margin mirrors the close button, which centres the title on the screen.
  title: { flex: 1, marginRight: sizes.touchTarget + spacing.sm, color: recite.text },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  controls: { minHeight: 206, justifyContent: 'flex-end', gap: spacing.lg, padding: spacing.lg },
  limit: { marginTop: spacing.sm, color: recite.textMuted },
}));
