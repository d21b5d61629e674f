import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 380;

/** Whether the window is too narrow for a row of pills beside a full-size progress ring. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
