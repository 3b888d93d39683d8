import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { FloatingCard, Icon, Text, useTheme } from '../../../src/ui';
import type { Toast } from '../stand-ins/dialogs';

const MIN_INSET = 20;
const INSET_GAP = 3;
const BACKGROUND_COLORS = { dark: '#2C2C2E', light: '#FAFAFA' };
const LINE_PROPS = { variant: 'caption', weight: 'semibold', allowFontScaling: false } as const;

/** A lone sentence wraps to two lines. Of two sentences, each is truncated to one line. */
function ToastText({ text }: { text: string }) {
  const [title, ...otherSentences] = text.split('. ');
  if (otherSentences.length === 0) {
    return (
      <Text {...LINE_PROPS} align="center" numberOfLines={2} style={styles.centeredTitle}>
        {title}
      </Text>
    );
  }
  return (
    <View style={styles.lines}>
      <Text {...LINE_PROPS} numberOfLines={1}>
        {title}
      </Text>
      <Text {...LINE_PROPS} color="textSecondary" numberOfLines={1}>
        {otherSentences.join('. ')}
      </Text>
    </View>
  );
}

/**
 * Has the size and position of SPIndicator, the view that burnt shows on iOS. That view takes its
 * distance from the bottom edge from the top inset.
 */
export function SystemToast({ toast, topInset }: { toast: Toast; topInset: number }) {
  const backgroundColor = BACKGROUND_COLORS[useTheme().name];
  const isSuccess = toast.kind === 'success';
  const bottom = Math.max(topInset, MIN_INSET) + INSET_GAP;
  return (
    <FloatingCard
      role="status"
      aria-label={toast.message}
      style={[styles.toast, { bottom, backgroundColor }]}
    >
      <Icon
        icon={isSuccess ? CircleCheck : CircleAlert}
        color={isSuccess ? 'success' : 'warning'}
        size={24}
      />
      <ToastText text={toast.message} />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    width: 260,
    height: 50,
    paddingHorizontal: 14,
    borderRadius: 25,
    boxShadow: '0 7px 40px rgba(0, 0, 0, 0.22)',
    pointerEvents: 'none',
  },
  centeredTitle: { flex: 1, marginRight: 28 },
  lines: { flex: 1, marginRight: 8 },
});
