import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import type { Tone } from '../theme';
import { clampFraction } from '../utils/numbers';
import { AppText } from './AppText';
import { getRangeAccessibilityProps } from './rangeAccessibility';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** Shown in the centre, such as "2/6" or "84". */
  text: string;
  /** The accessible name. */
  label: string;
  tone?: Tone;
  size?: number;
}

/** The approximate width of `text` in digits. */
function getTextWidth(text: string): number {
  return text.length + (text.includes('%') ? 1 : 0);
}

export function ProgressRing({
  progress,
  text,
  label,
  tone = 'brand',
  size = 68,
}: ProgressRingProps): ReactElement {
  const { colors, tones } = useTheme();
  const strokeWidth = size / 10;
  const center = size / 2;
  const circleProps = {
    cx: center,
    cy: center,
    r: center - strokeWidth / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circleProps.r;
  const arcLength = circumference * clampFraction(progress);
  const fontSize = Math.min(size * 0.3, size / getTextWidth(text));

  return (
    <View
      role="progressbar"
      {...getRangeAccessibilityProps(label, progress)}
      aria-valuetext={text}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circleProps} stroke={colors.track} />
        {arcLength > 0 && (
          <Circle
            {...circleProps}
            stroke={tones[tone].solid}
            strokeLinecap="round"
            strokeDasharray={[arcLength, circumference]}
          />
        )}
      </Svg>
      <AppText
        variant="title"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.35 }}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock; the rotation moves the start to the top.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
