import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  DividedRows,
  FloatingCard,
  Icon,
  ListRow,
  Text,
  Touchable,
  useHasShortLines,
  useIsLargeText,
  useIsNarrowWindow,
  type ColorName,
} from '../ui';
import { MAX_OVERLAY_TEXT_SCALE } from './overlay-text-scale';

export interface Notice {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  message: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

/** A state that the user should know about, with the action that resolves it. */
export function NoticeRow({ icon, color, title, message, action }: Notice) {
  const hasShortLines = useHasShortLines();
  return (
    <ListRow
      icon={hasShortLines && action ? undefined : icon}
      iconColor={color}
      title={title}
      subtitle={message}
      trailing={action && <Button variant="link" {...action} />}
    />
  );
}

/** A `NoticeRow` that leaves more of the map visible. */
function CompactNoticeRow({ icon, color, title, message, action }: Notice) {
  return (
    <View style={styles.compactRow}>
      <Icon icon={icon} color={color} />
      <View style={styles.texts}>
        <Text weight="semibold" maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
          {title}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
        >
          {message}
        </Text>
      </View>
      {action && (
        <Touchable aria-label={action.accessibilityLabel} onPress={action.onPress}>
          <Text weight="semibold" color="accent" maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** A notice as a banner over the map. */
export function MapNotice(notice: Notice) {
  const isNarrow = useIsNarrowWindow();
  const Row = useIsLargeText() || isNarrow ? CompactNoticeRow : NoticeRow;
  return (
    <FloatingCard style={styles.card}>
      <Row {...notice} />
    </FloatingCard>
  );
}

export function MapNoticeGroup({ notices }: { notices: readonly Notice[] }) {
  return (
    <FloatingCard style={styles.card}>
      <DividedRows>
        {notices.map((notice) => (
          <CompactNoticeRow key={notice.title} {...notice} />
        ))}
      </DividedRows>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  // Notices are stacked in a scroll view, which would clip a shadow.
  card: { paddingHorizontal: 12, boxShadow: [] },
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1, paddingVertical: 5 },
});
