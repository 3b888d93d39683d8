import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet, View } from 'react-native';

import type { OfflineArea } from '../../../core/offline/offline-area';
import { useRuntime } from '../../../providers/app-context';
import { Button, Icon, IconButton, RADIUS, useTint } from '../../../ui';

/** The one action that the area's status calls for, or a check mark when there is none. */
export function AreaAction({ area, isStale }: { area: OfflineArea; isStale: boolean }) {
  const { pauseDownload, resumeDownload, updateArea } = useRuntime().offlineAreas;
  const accentTint = useTint('accent');
  const { id, name, status } = area;

  if (status === 'downloading' || status === 'queued') {
    return (
      <IconButton
        icon={Pause}
        accessibilityLabel={`Pause ${name}`}
        onPress={() => pauseDownload(id)}
        style={[styles.iconButton, { backgroundColor: accentTint }]}
      />
    );
  }
  if (status === 'ready' && !isStale) {
    return (
      <View accessible role="img" aria-label={`${name} is ready`}>
        <Icon icon={CircleCheck} color="success" size={24} />
      </View>
    );
  }
  const label = status === 'ready' ? 'Update' : 'Resume';
  const runAction = status === 'ready' ? updateArea : resumeDownload;
  return (
    <Button
      variant="tonal"
      label={label}
      accessibilityLabel={`${label} ${name}`}
      onPress={() => runAction(id)}
    />
  );
}

const styles = StyleSheet.create({
  iconButton: { borderRadius: RADIUS.field },
});
