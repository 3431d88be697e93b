import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';

/** Returns a list's pull-to-refresh control. It spins for the user's pull alone, not for background refetches. */
export function useRefreshControl(
  refreshData?: () => Promise<unknown>
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!refreshData) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void refreshData().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
