import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 380;

/** Whether the window is so narrow that a full-size layout would wrap its main content. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
