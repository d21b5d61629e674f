import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AudioPlayback } from '../hooks/useAudioPlayback';
import { useStore } from '../hooks/useStore';
import { sizes } from '../theme';
import { ProgressBar } from './ProgressBar';
import { getSliderProps } from './rangeAccessibility';
import { Waveform, type WaveformProps } from './Waveform';

interface SeekBarProps extends Partial<Pick<WaveformProps, 'levels' | 'height' | 'variant'>> {
  playback: Pick<AudioPlayback, 'positionMs' | 'durationMs' | 'seekTo'>;
}

/** The playback position on a waveform, or on a plain bar if there are no `levels`. */
export function SeekBar({ playback, levels, ...waveformProps }: SeekBarProps): ReactElement {
  const { t } = useTranslation('practice');
  const [width, setWidth] = useState(0);
  const positionMs = useStore(playback.positionMs);
  const progress = playback.durationMs > 0 ? positionMs / playback.durationMs : 0;
  const seek = {
    label: t('player.position'),
    onSeek: (fraction: number) => playback.seekTo(fraction * playback.durationMs),
  };

  if (levels?.length) {
    return <Waveform {...waveformProps} levels={levels} progress={progress} seek={seek} />;
  }
  return (
    <View
      {...getSliderProps(seek, progress, width)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.target}
    >
      <View aria-hidden style={styles.bar}>
        <ProgressBar progress={progress} label={seek.label} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { width: '100%', flexShrink: 1, height: sizes.touchTarget, justifyContent: 'center' },
  bar: { pointerEvents: 'none' },
});
