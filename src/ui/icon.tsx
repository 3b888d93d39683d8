import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme, useTint } from './theme';
import type { ColorName } from './tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={useTheme().colors[color]} size={size} />
    </View>
  );
}

interface TileProps {
  color: ColorName;
  size: number;
  children: ReactNode;
}

/** A tinted, rounded square behind an icon or a symbol. */
export function Tile({ color, size, children }: TileProps) {
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return <View style={[styles.tile, shape, { backgroundColor: useTint(color) }]}>{children}</View>;
}

export function IconTile({ icon, color = 'accent', size = 36 }: IconProps) {
  return (
    <Tile color={color} size={size}>
      <Icon icon={icon} color={color} size={Math.round(size * 0.54)} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
