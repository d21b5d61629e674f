import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing, type Tone } from '../theme';
import { clampFraction } from '../utils/numbers';
import { useIsOnGradient } from './BrandGradient';
import { getRangeAccessibilityProps } from './rangeAccessibility';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  tone = 'brand',
  style,
}: ProgressBarProps): ReactElement {
  const { colors, header, tones } = useTheme();
  const isOnGradient = useIsOnGradient();
  const trackColor = isOnGradient ? header.control : colors.track;
  const fillColor = isOnGradient ? header.progress : tones[tone].solid;

  return (
    <View
      role="progressbar"
      {...getRangeAccessibilityProps(label, progress)}
      style={[styles.bar, { backgroundColor: trackColor }, style]}
    >
      <View
        style={[
          styles.bar,
          { width: `${clampFraction(progress) * 100}%`, backgroundColor: fillColor },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radii.full, overflow: 'hidden' },
});
