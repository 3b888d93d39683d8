import { router } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import List from 'lucide-react-native/icons/list';
import { StyleSheet, View } from 'react-native';

import type { Target } from '../../../core/traffic/target';
import { Button, closeSheet, useIsNarrowWindow } from '../../../ui';
import { LogButton, type LoggedTargetProps } from '../../sightings/target-sightings';
import { useMuteAction } from '../use-target-mute';

export interface FollowProps {
  isFollowed: boolean;
  onToggleFollow: () => void;
}

export function TargetActions({
  target,
  entryId,
  isFollowed,
  onToggleFollow,
}: FollowProps & LoggedTargetProps) {
  const isNarrow = useIsNarrowWindow();
  const muteAction = useMuteAction(target);
  return (
    <View style={styles.actions}>
      <Button
        variant={isFollowed ? 'tonal' : 'primary'}
        icon={isNarrow ? undefined : Crosshair}
        label={isFollowed ? 'Unfollow' : 'Follow'}
        isDisabled={target.position === null}
        onPress={onToggleFollow}
        style={styles.action}
      />
      {target.exemption !== 'ownDrone' && (
        <Button
          variant="secondary"
          {...muteAction}
          icon={isNarrow ? undefined : muteAction.icon}
          style={styles.action}
        />
      )}
      <LogButton target={target} entryId={entryId} />
    </View>
  );
}

function openTargetList(): void {
  closeSheet();
  router.navigate('/traffic');
}

interface RemovedTargetActionsProps {
  /** Undefined when the target was removed before the sheet opened. */
  target: Target | undefined;
  entryId: string | null;
}

export function RemovedTargetActions({ target, entryId }: RemovedTargetActionsProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.actions}>
      <Button
        variant="tonal"
        icon={isNarrow ? undefined : List}
        label="See current traffic"
        onPress={openTargetList}
        style={styles.action}
      />
      {target && <LogButton target={target} entryId={entryId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
