import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../themes/ThemeProvider';
import { useIsOnline } from '../hooks/connectivity';

export type RefreshHandler = () => Promise<unknown>;

/** Pull to refresh that spins until `onRefresh` settles, and not for background refetches. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }

  const refresh = async (): Promise<void> => {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      // An offline refetch is paused, and settles only after reconnecting.
      refreshing={isRefreshing && isOnline}
      onRefresh={refresh}
      tintColor={colors.text}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
