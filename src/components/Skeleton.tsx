import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';
import { radii } from '../theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

/** A pulsing block. Reanimated stops the pulse when the system asks for reduced motion. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = 'sm',
}: SkeletonProps): ReactElement {
  const backgroundColor = useTheme().colors.border;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true);
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radii[radius], backgroundColor }, pulseStyle]}
    />
  );
}
