import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { Icon } from './icon';
import { closeSheet } from './sheet-navigation';
import { Text } from './text';
import { useTheme } from './theme';
import { MAX_COMPACT_TEXT_SCALE, RADIUS, SCREEN_MARGIN } from './tokens';
import { Touchable } from './touchable';
import { useHasShortLines, useLayoutClass, useSidePanelWidth } from './use-layout';

const INITIAL_HEIGHT_RATIO = 0.6;

/** Returns how far a newly opened sheet extends from the left and bottom edges of the window. */
export function useSheetCoverage(): { left: number; bottom: number } {
  const { height } = useWindowDimensions();
  const sidePanelWidth = useSidePanelWidth();
  return useLayoutClass() === 'portrait'
    ? { left: 0, bottom: Math.round(height * INITIAL_HEIGHT_RATIO) }
    : { left: sidePanelWidth, bottom: 0 };
}

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Adds a Back button, for the second page of a sheet. */
  onBack?: () => void;
  /** A decorative tile before the title. A narrow window omits it. */
  leading?: ReactNode;
  /** A badge after the title. */
  badge?: ReactNode;
  children: ReactNode;
}

/** The content of a sheet route: a bottom sheet, or a side panel in landscape and on a tablet. */
export function Sheet({ children, ...headerProps }: SheetProps) {
  return (
    <SheetFrame
      header={<SheetHeader {...headerProps} />}
      initialHeight={useSheetCoverage().bottom}
      pageKey={headerProps.onBack ? 'second' : 'first'}
      onClose={closeSheet}
    >
      {children}
    </SheetFrame>
  );
}

function SheetHeader({ title, subtitle, onBack, leading, badge }: Omit<SheetProps, 'children'>) {
  const { colors } = useTheme();
  const hasShortLines = useHasShortLines();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Back"
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      {!hasShortLines && leading}
      <View style={styles.titles}>
        <View style={styles.titleRow}>
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          {badge}
        </View>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <Touchable aria-label="Close" onPress={closeSheet} style={styles.closeButton}>
        <View style={[styles.closeCircle, { backgroundColor: colors.surfaceRaised }]}>
          <Icon icon={X} color="textSecondary" size={18} />
        </View>
      </Touchable>
    </View>
  );
}

interface FrameProps {
  header?: ReactNode;
  /** Applies to the bottom sheet only. */
  initialHeight: number;
  /** A new value resets the scroll offset. */
  pageKey?: string;
  /** Without it, the user cannot close the sheet. */
  onClose?: () => void;
  children: ReactNode;
}

export function SheetFrame(props: FrameProps) {
  const Frame = useLayoutClass() === 'portrait' ? BottomFrame : SideFrame;
  return <Frame {...props} />;
}

function BottomFrame({ header, initialHeight, pageKey, onClose, children }: FrameProps) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [initialHeight, '100%'], [initialHeight]);
  return (
    <BottomSheet
      ref={sheetRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={snapPoints}
      topInset={insets.top + 8}
      enableDynamicSizing={false}
      enablePanDownToClose={onClose !== undefined}
      onChange={(index) => setIsExpanded(index === 1)}
      onClose={onClose}
      backgroundComponent={SheetBackground}
      handleComponent={null}
    >
      <SheetHandle
        isExpanded={isExpanded}
        onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
      />
      {header}
      <BottomSheetScrollView key={pageKey}>
        <View style={[styles.content, { marginBottom: insets.bottom }]}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function SheetBackground({ style }: Pick<ViewProps, 'style'>) {
  const { surface, border } = useTheme().colors;
  return (
    <View style={[style, styles.background, { backgroundColor: surface, borderColor: border }]} />
  );
}

/** The handle is a button too, for users who cannot drag. */
function SheetHandle({ isExpanded, onPress }: { isExpanded: boolean; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={isExpanded ? 'Collapse sheet' : 'Expand sheet'}
      hitSlop={{ bottom: 25 }}
      onPress={onPress}
      style={styles.handleButton}
    >
      <View style={[styles.handle, { backgroundColor: useTheme().colors.border }]} />
    </Pressable>
  );
}

function SideFrame({ header, pageKey, children }: FrameProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const panelStyle = {
    width: useSidePanelWidth(),
    paddingTop: insets.top + 12,
    paddingLeft: insets.left,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };
  return (
    <View style={[styles.sidePanel, panelStyle]}>
      {header}
      <ScrollView key={pageKey}>
        <View style={[styles.content, { marginBottom: insets.bottom }]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    // Only the top of the border is inside the window.
    marginHorizontal: -1,
    marginBottom: -1,
    borderWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: '0 -4px 24px rgba(0, 0, 0, 0.28)',
    pointerEvents: 'none',
  },
  handleButton: { alignSelf: 'center', paddingHorizontal: 24, paddingVertical: 7, zIndex: 1 },
  handle: { width: 36, height: 5, borderRadius: 3 },
  sidePanel: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRightWidth: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 12,
  },
  backButton: { marginHorizontal: -14 },
  titles: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  title: { flexShrink: 1 },
  closeButton: { alignItems: 'flex-end', marginLeft: -12 },
  closeCircle: { padding: 7, borderRadius: 16 },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
});
