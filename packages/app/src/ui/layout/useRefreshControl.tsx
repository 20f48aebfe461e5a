import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useColors } from '../theme';

/** Returns a pull-to-refresh control that spins for the user's own refreshes, and not for background ones. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceSelected}
    />
  );
}
