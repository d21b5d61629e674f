import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AudioPlayerCard } from '../../../components/AudioPlayerCard';
import { Button } from '../../../components/Button';
import { RecorderNotice } from '../../../components/RecorderNotice';
import { Row } from '../../../components/Row';
import { RunningRecording } from '../../../components/RunningRecording';
import { useAudioPlayback, type AudioPlayback } from '../../../hooks/useAudioPlayback';
import type { Recorder } from '../../../hooks/useRecorder';

interface RepeatControlsProps {
  recorder: Recorder;
  reference: AudioPlayback;
}

/** Records an attempt to compare with the reference audio. The attempt is never uploaded. */
export function RepeatControls({ recorder, reference }: RepeatControlsProps): ReactElement {
  const { t } = useTranslation('practice');
  const { status, recording, levels, problem } = recorder;
  const attempt = useAudioPlayback(recording?.path ?? null);

  function startRecording(): Promise<void> {
    reference.pause();
    return recorder.start();
  }

  if (status === 'recording' || status === 'stopping') {
    return <RunningRecording recorder={recorder} />;
  }

  return (
    <>
      <RecorderNotice problem={problem} />
      {recording && (
        <AudioPlayerCard plain playback={attempt} levels={levels} playLabel={t('recorder.play')} />
      )}
      {!recording && !problem && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('repeat.hint')}
        </AppText>
      )}
      <Row>
        {reference.isReady && (
          <Button
            variant="outline"
            icon={reference.isPlaying ? 'pause' : 'headset'}
            label={t('repeat.reference')}
            accessibilityLabel={t('repeat.playReference')}
            disabled={status === 'starting'}
            onPress={reference.isPlaying ? reference.pause : reference.play}
          />
        )}
        <Button
          icon="mic"
          label={t(recording ? 'repeat.recordAgain' : 'repeat.record')}
          busy={status === 'starting'}
          onPress={startRecording}
          style={styles.recordButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  recordButton: { flex: 1 },
});
