import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../providers/app-context';
import { useLiveStore } from '../../../providers/screen-visibility';
import {
  BackHeader,
  Button,
  Card,
  EmptyState,
  Screen,
  ScreenScrollView,
  useLayoutClass,
} from '../../../ui';
import { LoadingRows, ReadFailure } from '../../records/query-states';
import { openAddArea } from '../offline-routes';
import { SizeSummary } from '../size-summary';
import { useFreeBytes } from '../use-free-bytes';
import { AreaCard } from './area-card';
import { AreaIllustration } from './area-illustration';

function StorageCard() {
  const usedBytes = useLiveStore(useRuntime().offlineAreas.usedBytes, (value) => value);
  return (
    <Card>
      <SizeSummary sizeBytes={usedBytes} suffix=" on this device" freeBytes={useFreeBytes()} />
    </Card>
  );
}

export function OfflineAreasScreen() {
  const { list, retryLoad } = useRuntime().offlineAreas;
  const { loadStatus, areas } = useLiveStore(list, (state) => state);
  const [isEditing, setIsEditing] = useState(false);
  // A footer would leave a phone in landscape room for only one area.
  const hasFooter = useLayoutClass() !== 'landscape';
  const hasAreas = areas.length > 0;

  function handleAddPress(): void {
    setIsEditing(false);
    openAddArea();
  }

  const editButton = hasAreas && (
    <Button
      variant="link"
      label={isEditing ? 'Done' : 'Edit'}
      onPress={() => setIsEditing(!isEditing)}
    />
  );
  const addButton = loadStatus === 'ready' && (
    <Button
      variant={hasFooter ? 'primary' : 'link'}
      icon={Plus}
      label="Add area"
      onPress={handleAddPress}
    />
  );
  const headerActions = (
    <View style={styles.headerActions}>
      {!hasFooter && addButton}
      {editButton}
    </View>
  );

  return (
    <Screen
      header={<BackHeader title="Offline areas" trailing={headerActions} />}
      footer={hasFooter && addButton}
    >
      <ScreenScrollView>
        {loadStatus === 'loading' && <LoadingRows />}
        {loadStatus === 'failed' && <ReadFailure subject="your areas" onRetry={retryLoad} />}
        {loadStatus === 'ready' && !hasAreas && (
          <EmptyState
            illustration={<AreaIllustration />}
            title="No offline areas yet"
            message="Download the topo map and airspace for where you fly. They work with no signal, and on a receiver’s Wi-Fi."
          />
        )}
        {hasAreas && <StorageCard />}
        {[...areas].reverse().map((area) => (
          <AreaCard key={area.id} area={area} isEditing={isEditing} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerActions: { flexDirection: 'row', gap: 24 },
});
