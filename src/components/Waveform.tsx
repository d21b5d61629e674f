import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { sizes } from '../theme';
import { clampFraction } from '../utils/numbers';
import { resampleLevels } from '../utils/resampleLevels';
import { getSliderProps, type SeekAction } from './rangeAccessibility';

const BAR_WIDTH = 4;
const BAR_GAP = 3;

export interface WaveformProps {
  /** Any number of levels from 0 to 1. They are resampled to the bars that fit. */
  levels: readonly number[];
  /** The highlighted fraction, from 0 to 1. */
  progress?: number;
  /** The height of a bar at level 1. */
  height?: number;
  /** `recite` uses the colours of the Recite screen. */
  variant?: 'playback' | 'recite';
  /** Shows the newest levels, one a bar, filling from the left and then scrolling. */
  live?: boolean;
  seek?: SeekAction;
  style?: StyleProp<ViewStyle>;
}

export function Waveform({
  levels,
  progress = 1,
  height = 34,
  variant = 'playback',
  live = false,
  seek,
  style,
}: WaveformProps): ReactElement {
  const { colors, recite } = useTheme();
  const [width, setWidth] = useState(0);
  const barCount = Math.floor((width + BAR_GAP) / (BAR_WIDTH + BAR_GAP));
  const barLevels = useMemo(
    () => (live ? levels.slice(-barCount) : resampleLevels(levels, barCount)),
    [levels, live, barCount],
  );
  const activeBarCount = live ? barLevels.length : Math.round(clampFraction(progress) * barCount);
  const activeColor = variant === 'recite' ? recite.waveform : colors.brand;
  const inactiveColor = variant === 'recite' ? recite.waveformTrack : colors.border;

  return (
    <View
      {...(seek ? getSliderProps(seek, progress, width) : { 'aria-hidden': true })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.waveform, { height: Math.max(height, sizes.touchTarget) }, style]}
    >
      <View style={styles.bars}>
        {Array.from({ length: barCount }, (_, index) => (
          <Bar
            key={index}
            height={Math.max(BAR_WIDTH, clampFraction(barLevels[index] ?? 0) * height)}
            color={index < activeBarCount ? activeColor : inactiveColor}
          />
        ))}
      </View>
    </View>
  );
}

const Bar = memo(function Bar({ height, color }: { height: number; color: string }) {
  return <View style={[styles.bar, { height, backgroundColor: color }]} />;
});

const styles = StyleSheet.create({
  waveform: { width: '100%', flexShrink: 1 },
  // The bars take no touches, so that `locationX` is relative to the whole waveform.
  bars: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
