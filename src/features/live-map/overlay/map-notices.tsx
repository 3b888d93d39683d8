import { ScrollView, StyleSheet } from 'react-native';

import { MapNotice, MapNoticeGroup } from '../../../map/map-notice';
import { RADIUS } from '../../../ui';
import { PermissionPrompt } from '../../onboarding/permission-prompt';
import { useLiveMap, useLiveMapState } from '../live-map-context';
import { MapChips } from './map-chips';
import { useMapNotices } from './use-map-notices';

/** The `maxRowCount` most serious notices in full, and the others as chips, so that all show. */
export function MapNotices({ maxRowCount }: { maxRowCount: number }) {
  const { state } = useLiveMap();
  const hasCards = useLiveMapState(({ hasNoticeCards }) => hasNoticeCards);
  const notices = useMapNotices();
  const rowNotices = notices.slice(0, maxRowCount);
  return (
    <>
      <ScrollView
        style={[styles.scrollView, hasCards && styles.withCards]}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
        persistentScrollbar
        onContentSizeChange={(_width, height) => state.setState({ hasNoticeCards: height > 0 })}
      >
        {rowNotices.length > 1 ? (
          <MapNoticeGroup notices={rowNotices} />
        ) : (
          rowNotices[0] && <MapNotice {...rowNotices[0]} />
        )}
        {notices.length < maxRowCount && <PermissionPrompt />}
      </ScrollView>
      <MapChips notices={notices.slice(maxRowCount)} />
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, borderRadius: RADIUS.card },
  withCards: { marginTop: 8 },
  content: { gap: 6 },
});
