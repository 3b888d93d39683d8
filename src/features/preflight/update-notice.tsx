import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTransition } from 'react';

import { NoticeRow } from '../../map/map-notice';
import { ListCard } from '../../ui';
import { FAILURE_MESSAGES } from '../airspace/status/data-issues';
import { useUpdateFailure } from '../airspace/status/use-data-issues';
import { usePreflight } from './preflight-context';

export function useDataRefresh() {
  const { refreshData } = usePreflight();
  const [isRefreshing, startRefresh] = useTransition();
  return { isRefreshing, onRefresh: () => startRefresh(refreshData) };
}

/** Says why the check uses stored data. Renders nothing while updates work. */
export function UpdateNotice() {
  const failure = useUpdateFailure();
  const { isRefreshing, onRefresh } = useDataRefresh();
  if (failure === null) return null;
  const canRetry = failure !== 'offline' && failure !== 'notConfigured';
  const retryAction = { label: isRefreshing ? 'Trying…' : 'Retry', onPress: onRefresh };
  return (
    <ListCard>
      <NoticeRow
        icon={WifiOff}
        color="textSecondary"
        title="Can’t update the data"
        message={FAILURE_MESSAGES[failure]}
        action={canRetry ? retryAction : undefined}
      />
    </ListCard>
  );
}
