import type { TfrFeature } from '@drone-airspace/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatVolumeName } from '../../../core/airspace/format-names';
import { Icon, ListCard, ListRow, Touchable } from '../../../ui';
import { TfrDetails } from '../../airspace/details/tfr-details';

/** One card for each notice. A press toggles its details; a single notice starts expanded. */
export function NoticeList({ notices }: { notices: readonly TfrFeature[] }) {
  const [expandedId, setExpandedId] = useState(notices.length === 1 ? notices[0]?.id : undefined);
  return notices.map((notice) => {
    const isExpanded = notice.id === expandedId;
    return (
      <ListCard key={notice.id}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setExpandedId(isExpanded ? undefined : notice.id)}
        >
          <ListRow
            title={`${formatVolumeName(notice)} ${notice.properties.notamId}`}
            subtitle={notice.properties.title}
            trailing={
              <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
            }
          />
        </Touchable>
        {isExpanded && (
          <View style={styles.details}>
            <TfrDetails tfr={notice} />
          </View>
        )}
      </ListCard>
    );
  });
}

const styles = StyleSheet.create({
  details: { gap: 12, paddingVertical: 16 },
});
