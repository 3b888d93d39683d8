import type { Target } from '../../../core/traffic/target';
import { InlineMessage } from '../../../ui';
import { isSourceWorking, useAdsbStatus, useBluetoothStatus } from '../use-source-status';

/** Names a failure of the target's source, because a phone's sheet hides the Map's notices. */
export function SourceFailure({ source }: Pick<Target, 'source'>) {
  const statusesBySource = { remoteId: useBluetoothStatus(), adsb: useAdsbStatus() };
  const status = statusesBySource[source];
  if (isSourceWorking(status)) return null;
  return <InlineMessage kind="caution" message={`${status.title}. ${status.message}.`} />;
}
