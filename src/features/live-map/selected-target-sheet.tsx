import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { TargetDetailSheet } from '../traffic/target-detail/target-detail-sheet';
import { useLiveMap, useLiveMapState } from './live-map-context';

/** Target Detail for the route's `key`, which is selected on the Map while the sheet is open. */
export function SelectedTargetSheet() {
  const { key } = useLocalSearchParams<{ key: string }>();
  const { selectTarget, followTarget, unfollowTarget } = useLiveMap();
  const isFollowed = useLiveMapState((state) => state.followedKey === key);

  useEffect(() => {
    selectTarget(key);
    return () => selectTarget(null);
  }, [key, selectTarget]);

  return (
    <TargetDetailSheet
      key={key}
      targetKey={key}
      isFollowed={isFollowed}
      onToggleFollow={isFollowed ? unfollowTarget : () => followTarget(key)}
    />
  );
}
