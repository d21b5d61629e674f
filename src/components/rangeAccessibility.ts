import type { AccessibilityProps, ViewProps } from 'react-native';
import { clampFraction } from '../utils/numbers';

const ACCESSIBLE_SEEK_STEP = 0.1;

export interface SeekAction {
  /** The accessible name of the slider. */
  label: string;
  /** Receives the position from 0 to 1. */
  onSeek: (progress: number) => void;
}

/** Exposes `fraction` (0–1) to screen readers as a percentage named `label`. */
export function getRangeAccessibilityProps(label: string, fraction: number): AccessibilityProps {
  return {
    accessible: true,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampFraction(fraction) * 100),
  };
}

/** Makes a view that is `width` points wide seek on a tap and on a screen reader's swipe. */
export function getSliderProps(
  { label, onSeek }: SeekAction,
  progress: number,
  width: number,
): ViewProps {
  return {
    // iOS derives no adjustable trait from `role: 'slider'`, so VoiceOver could not seek.
    accessibilityRole: 'adjustable',
    ...getRangeAccessibilityProps(label, progress),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
      onSeek(clampFraction(progress + direction * ACCESSIBLE_SEEK_STEP));
    },
    onStartShouldSetResponder: () => true,
    onResponderRelease: ({ nativeEvent }) => onSeek(clampFraction(nativeEvent.locationX / width)),
  };
}
