import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { IconButton } from '../../../components/IconButton';
import { makeStyles } from '../../../context/ThemeContext';
import type { Recorder } from '../../../hooks/useRecorder';
import { RECORDING_PROGRESS_INTERVAL_MS } from '../../../services/platformServices';

const BUTTON_SIZE = 84;
const MAX_HALO_GROWTH = 0.22;

/** Starts and stops the recorder. Its halo grows with the input level. */
export function RecordButton({ recorder }: { recorder: Recorder }): ReactElement {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const { status, levels } = recorder;
  const isRecording = status === 'recording';
  const scale = 1 + MAX_HALO_GROWTH * (levels.at(-1) ?? 0);
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, { duration: RECORDING_PROGRESS_INTERVAL_MS }) }],
  }));

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.halo, styles.outerHalo, haloStyle]} />
      <View style={[styles.halo, styles.innerHalo]} />
      <IconButton
        variant="tinted"
        color="onPrimary"
        size={BUTTON_SIZE}
        icon={isRecording ? 'stop' : 'mic'}
        label={t(isRecording ? 'recorder.stop' : 'recorder.start')}
        busy={status === 'starting' || status === 'stopping'}
        onPress={isRecording ? recorder.stop : recorder.start}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = makeStyles(({ radii, recite }) => ({
  container: { alignSelf: 'center', padding: 32 },
  halo: { position: 'absolute', borderRadius: radii.full, backgroundColor: recite.recordHalo },
  outerHalo: { inset: 12 },
  innerHalo: { inset: 21 },
  button: { backgroundColor: recite.record },
}));
