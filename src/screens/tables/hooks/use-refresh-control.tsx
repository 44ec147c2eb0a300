import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '../../../theme/ThemeProvider';

/** Returns a pull-to-refresh control that spins until `refresh` settles. */
export function useRefreshControl(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { muted } = usePalette();
  function handleRefresh(): void {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={muted}
    />
  );
}
