import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Button, FloatingCard, ListRow, useIsNarrowWindow, type ColorName } from '../ui';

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
  return (
    <ListRow
      icon={isNarrow && action ? undefined : icon}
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

const styles = StyleSheet.create({
  // Notices are stacked in a scroll view, which would clip a shadow.
  card: { paddingHorizontal: 12, boxShadow: [] },
});
