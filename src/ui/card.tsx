import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS } from './tokens';

export function Card({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

/** A card over the map, which its border and shadow set it off from. It has no padding. */
export function FloatingCard({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.surface, borderColor: colors.border };
  return <View style={[styles.floatingCard, surface, style]} {...props} />;
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useTheme().colors.border }]} />;
}

/** Puts a divider between its children. */
export function DividedRows({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.listCard}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

/** Rows on a sheet, whose own color is that of a card. */
export function RaisedCard({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.raisedCard, { backgroundColor: useTheme().colors.surfaceRaised }]}>
      <DividedRows>{children}</DividedRows>
    </View>
  );
}

export function SectionHeader({ title }: { title: string }) {
  return (
    <Text role="heading" variant="overline" color="textSecondary" style={styles.sectionHeader}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: 16, gap: 12 },
  floatingCard: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.18)',
  },
  listCard: { paddingVertical: 0 },
  raisedCard: { borderRadius: RADIUS.card, paddingHorizontal: 12 },
  divider: { height: 1 },
  sectionHeader: { paddingHorizontal: 4, marginTop: 4, marginBottom: -4 },
});
