import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { SeekBar } from '../../../components/SeekBar';
import { Waveform } from '../../../components/Waveform';
import { makeStyles } from '../../../context/ThemeContext';
import type { AudioPlayback } from '../../../hooks/useAudioPlayback';
import type { Recorder } from '../../../hooks/useRecorder';
import { AUTO_STOP_SECONDS } from '../../../services/RecordingController';
import { useFormatters } from '../../../utils/useFormatters';

const WAVEFORM_PROPS = { variant: 'recite', height: 92 } as const;

const PHASES_BY_STATUS = {
  idle: 'ready',
  starting: 'ready',
  recording: 'listening',
  stopping: 'listening',
  recorded: 'recorded',
} as const;

interface RecordingMonitorProps {
  recorder: Recorder;
  /** The playback of the finished recording. */
  playback: AudioPlayback;
  showHint: boolean;
}

/** The recorder's status, time and input levels. */
export function RecordingMonitor({
  recorder,
  playback,
  showHint,
}: RecordingMonitorProps): ReactElement {
  const { t } = useTranslation('practice');
  const { formatDuration } = useFormatters();
  const styles = useStyles();
  const { durationSeconds, levels } = recorder;
  const phase = PHASES_BY_STATUS[recorder.status];
  const isListening = phase === 'listening';
  const wasAutoStopped = Math.round(durationSeconds) >= AUTO_STOP_SECONDS && phase === 'recorded';

  return (
    <View style={styles.monitor}>
      <Row gap="xs" style={[styles.status, isListening && styles.liveStatus]}>
        {isListening && <View style={styles.liveDot} />}
        <AppText variant="label" style={isListening ? styles.liveText : styles.secondaryText}>
          {t(`recite.${phase}`)}
        </AppText>
      </Row>
      <AppText compact role="timer" variant="timer" style={styles.timer}>
        {formatDuration(durationSeconds)}
      </AppText>
      {playback.isPlaying ? (
        <SeekBar {...WAVEFORM_PROPS} playback={playback} levels={levels} />
      ) : (
        <Waveform {...WAVEFORM_PROPS} live={phase !== 'recorded'} levels={levels} />
      )}
      {showHint && (
        <AppText align="center" style={[styles.secondaryText, styles.hint]}>
          {t(wasAutoStopped ? 'recite.autoStoppedHint' : `recite.${phase}Hint`)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ radii, recite, spacing }) => ({
  monitor: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  status: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: recite.control,
  },
  liveStatus: { backgroundColor: recite.statusTint },
  liveDot: { width: 6, height: 6, borderRadius: radii.full, backgroundColor: recite.statusText },
  liveText: { color: recite.statusText },
  timer: { color: recite.text },
  secondaryText: { color: recite.textSecondary },
  hint: { maxWidth: 240, minHeight: 44, marginTop: spacing.sm },
}));
