import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { TEXT_VARIANTS } from './tokens';
import { useTextScale } from './use-layout';

const MESSAGE_KINDS = {
  info: { icon: Info, color: 'textSecondary' },
  caution: { icon: TriangleAlert, color: 'caution' },
  error: { icon: CircleAlert, color: 'warning' },
} as const;

interface InlineMessageProps {
  message: string;
  kind?: keyof typeof MESSAGE_KINDS;
}

export function InlineMessage({ message, kind = 'info' }: InlineMessageProps) {
  const { icon, color } = MESSAGE_KINDS[kind];
  const lineHeight = TEXT_VARIANTS.caption.lineHeight * useTextScale();
  const isError = kind === 'error';
  return (
    <View
      accessible
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'polite' : undefined}
      style={styles.row}
    >
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={icon} color={color} size={18} />
      </View>
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** An `InlineMessage` under a row of a `ListCard`. */
export function RowMessage(props: InlineMessageProps) {
  return (
    <View style={styles.rowMessage}>
      <InlineMessage {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
  rowMessage: { paddingBottom: 12 },
});
