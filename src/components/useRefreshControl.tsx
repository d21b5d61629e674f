import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/**
 * Returns the `refreshControl` of a scroll view. It spins only for the user's own pull, never for a
 * background refetch. `tintColor` is the colour of the iOS spinner.
 */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
  tintColor?: string,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={tintColor ?? colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
    />
  );
}
