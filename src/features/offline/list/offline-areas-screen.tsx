import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OfflineArea } from '../../../core/offline/offline-area';
import { useRuntime } from '../../../providers/app-context';
import { useLiveStore } from '../../../providers/screen-visibility';
import {
  BackHeader,
  Button,
  Card,
  EmptyState,
  MAX_TWO_COLUMN_WIDTH,
  Screen,
  ScreenColumns,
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

function EmptyList({ onAdd }: { onAdd?: () => void }) {
  return (
    <EmptyState
      illustration={<AreaIllustration />}
      title="No offline areas yet"
      message="Download the topo map and airspace to use them with no signal, or on a receiver’s Wi-Fi."
      action={onAdd && { label: 'Add area', onPress: onAdd }}
    />
  );
}

/** Shows the newest area first. */
function AreaCards({ areas, isEditing }: { areas: readonly OfflineArea[]; isEditing: boolean }) {
  const cards = [...areas]
    .reverse()
    .map((area) => <AreaCard key={area.id} area={area} isEditing={isEditing} />);
  if (cards.length === 1) return cards;
  const splitIndex = Math.ceil(cards.length / 2);
  return <ScreenColumns first={cards.slice(0, splitIndex)} second={cards.slice(splitIndex)} />;
}

export function OfflineAreasScreen() {
  const { list, retryLoad } = useRuntime().offlineAreas;
  const { loadStatus, areas } = useLiveStore(list, (state) => state);
  const [isEditing, setIsEditing] = useState(false);
  const hasFooter = useLayoutClass() === 'portrait';
  const hasAreas = areas.length > 0;

  function handleAddPress(): void {
    setIsEditing(false);
    openAddArea();
  }

  const addButton = loadStatus === 'ready' && (
    <Button
      variant={hasFooter ? 'primary' : 'link'}
      icon={Plus}
      label="Add area"
      onPress={handleAddPress}
    />
  );
  const headerActions = hasAreas && (
    <View style={styles.headerActions}>
      {!hasFooter && addButton}
      <Button
        variant="link"
        label={isEditing ? 'Done' : 'Edit'}
        onPress={() => setIsEditing(!isEditing)}
      />
    </View>
  );

  return (
    <Screen
      header={<BackHeader title="Offline areas" trailing={headerActions} />}
      footer={hasFooter && addButton}
      maxContentWidth={MAX_TWO_COLUMN_WIDTH}
    >
      <ScreenScrollView>
        {loadStatus === 'loading' && <LoadingRows />}
        {loadStatus === 'failed' && <ReadFailure subject="your areas" onRetry={retryLoad} />}
        {loadStatus === 'ready' && !hasAreas && (
          <EmptyList onAdd={hasFooter ? undefined : handleAddPress} />
        )}
        {hasAreas && <StorageCard />}
        {hasAreas && <AreaCards areas={areas} isEditing={isEditing} />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerActions: { flexDirection: 'row', gap: 24 },
});
