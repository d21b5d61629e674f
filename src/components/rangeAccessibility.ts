import type { AccessibilityProps } from 'react-native';
import { clampFraction } from '../utils/numbers';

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
