import WifiOff from 'lucide-react-native/icons/wifi-off';

import { NoticeRow } from '../../map/map-notice';
import { ListCard } from '../../ui';
import { FAILURE_MESSAGES } from '../airspace/status/data-issues';
import { useUpdateFailure } from '../airspace/status/use-data-issues';
import { useManualRefresh } from '../weather/use-manual-refresh';
import { usePreflight } from './preflight-context';

/** Says why the check uses stored data. Renders nothing while updates work. */
export function UpdateNotice() {
  const failure = useUpdateFailure();
  const { isRefreshing, onRefresh } = useManualRefresh(usePreflight().refreshData);
  if (failure === null) return null;
  const canRetry = failure !== 'offline' && failure !== 'notConfigured';
  const retryAction = { label: isRefreshing ? 'Trying…' : 'Retry', onPress: onRefresh };
  return (
    <ListCard>
      <NoticeRow
        icon={WifiOff}
        color="textSecondary"
        title="Data is not updating"
        message={FAILURE_MESSAGES[failure]}
        action={canRetry ? retryAction : undefined}
      />
    </ListCard>
  );
}
