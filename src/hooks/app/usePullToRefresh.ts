import { useState } from 'react';

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns props for a list or a RefreshControl. The spinner shows for pulls only, not for automatic refreshes. */
export function usePullToRefresh(refresh: () => Promise<unknown>): PullToRefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refresh().finally(() => setIsRefreshing(false));
    },
  };
}
