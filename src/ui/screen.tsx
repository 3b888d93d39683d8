import { createContext, use, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './theme';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from './tokens';

const MaxContentWidthContext = createContext(MAX_CONTENT_WIDTH);

interface ScreenProps {
  header: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set on a screen without the tab bar, which otherwise covers the bottom safe area. */
  hasBottomInset?: boolean;
  /** Widens a screen with several columns. */
  maxContentWidth?: number;
  children: ReactNode;
}

/** The frame of a screen. Its child is a `ScreenScrollView` or a virtualized list. */
export function Screen({
  header,
  footer,
  hasBottomInset = false,
  maxContentWidth = MAX_CONTENT_WIDTH,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  const columnStyle = [styles.column, { maxWidth: maxContentWidth }];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom safe area.
      keyboardVerticalOffset={-safeAreaPadding.paddingBottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, safeAreaPadding]}>
        <View style={columnStyle}>{header}</View>
        <View style={styles.fill}>
          <MaxContentWidthContext value={maxContentWidth}>{children}</MaxContentWidthContext>
        </View>
        {footer ? <View style={[columnStyle, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Returns the `contentContainerStyle` of a scroll view or list inside a `Screen`. */
export function useScreenContentStyle() {
  return [styles.column, styles.content, { maxWidth: use(MaxContentWidthContext) }];
}

interface ScreenScrollViewProps {
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
  children: ReactNode;
}

export function ScreenScrollView({ refresh, children }: ScreenScrollViewProps) {
  const { colors } = useTheme();
  const contentStyle = useScreenContentStyle();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <ScrollView
      style={[styles.scrollView, { borderColor: isScrolled ? colors.border : colors.background }]}
      contentContainerStyle={[contentStyle, styles.scrollContent]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      scrollEventThrottle={16}
      refreshControl={
        refresh && (
          <RefreshControl
            refreshing={refresh.isRefreshing}
            onRefresh={refresh.onRefresh}
            tintColor={colors.textSecondary}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surfaceRaised}
          />
        )
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SCREEN_MARGIN },
  content: { paddingTop: 4, paddingBottom: 24 },
  scrollView: { borderTopWidth: StyleSheet.hairlineWidth },
  scrollContent: { gap: 12 },
  footer: { paddingTop: 8, paddingBottom: 16, gap: 8 },
});
