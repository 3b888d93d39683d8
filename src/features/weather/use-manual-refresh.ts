import { useState } from 'react';

/** Tracks only the refreshes that the user starts, so that a scheduled one shows no spinner. */
export function useManualRefresh(refreshData: () => Promise<void>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void refreshData().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, onRefresh: startRefresh };
}
