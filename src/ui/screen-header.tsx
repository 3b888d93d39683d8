import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { navigateBack } from './navigate-back';
import { Text } from './text';
import { MAX_COMPACT_TEXT_SCALE } from './tokens';
import { Touchable } from './touchable';

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The header of a tab's first screen. */
export function TitleHeader({ title, trailing }: HeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3} style={styles.largeTitle}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

export function BackButton() {
  return (
    <Touchable aria-label="Back" onPress={navigateBack}>
      <Icon icon={ChevronLeft} color="accent" size={28} />
    </Touchable>
  );
}

/** The header of a pushed screen. */
export function BackHeader({ title, trailing }: HeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        <BackButton />
      </View>
      <Text
        role="heading"
        variant="rowTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 60 },
  largeTitle: { flexGrow: 1 },
  title: { flexShrink: 1 },
  leading: { flex: 1, minWidth: 56, alignItems: 'flex-start', left: -8 },
  trailing: { flex: 1, minWidth: 56, alignItems: 'flex-end' },
});
