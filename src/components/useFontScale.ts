import { useWindowDimensions } from 'react-native';
import { maxFontScale } from '../theme';

/** The system font scale up to `limit`, for a size that must grow with its text. */
export function useFontScale(limit: number = maxFontScale.text): number {
  return Math.min(useWindowDimensions().fontScale, limit);
}
