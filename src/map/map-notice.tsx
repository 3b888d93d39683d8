import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  DividedRows,
  FloatingCard,
  Icon,
  ListRow,
  Text,
  useIsLargeText,
  useIsNarrowWindow,
  type ColorName,
} from '../ui';

export interface Notice {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  message: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

/** A state that the user should know about, with the action that resolves it. */
export function NoticeRow({ icon, color, title, message, action }: Notice) {
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      icon={(isNarrow || isLargeText) && action ? undefined : icon}
      iconColor={color}
      title={title}
      subtitle={message}
      trailing={action && <Button variant="link" {...action} />}
    />
  );
}

/** A notice as a banner over the map. */
export function MapNotice(notice: Notice) {
  return (
    <FloatingCard style={styles.card}>
      <NoticeRow {...notice} />
    </FloatingCard>
  );
}

/** Several notices in one banner of short rows, which leaves more of the map visible. */
export function MapNoticeGroup({ notices }: { notices: readonly Notice[] }) {
  return (
    <FloatingCard style={styles.card}>
      <DividedRows>
        {notices.map(({ icon, color, title, message, action }) => (
          <View key={title} style={styles.shortRow}>
            <Icon icon={icon} color={color} />
            <View style={styles.texts}>
              <Text weight="semibold" maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
              <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
                {message}
              </Text>
            </View>
            {action && <Button variant="link" {...action} />}
          </View>
        ))}
      </DividedRows>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  // Notices are stacked in a scroll view, which would clip a shadow.
  card: { paddingHorizontal: 12, boxShadow: [] },
  shortRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1, paddingVertical: 5 },
});
