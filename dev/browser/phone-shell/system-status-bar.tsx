import BatteryFull from 'lucide-react-native/icons/battery-full';
import Wifi from 'lucide-react-native/icons/wifi';
import { StyleSheet, View } from 'react-native';

import { Text, useTheme } from '../../../src/ui';
import { useStatusBarStyle } from '../stand-ins/status-bar';

const MIN_NOTCH_HEIGHT = 40;
const STYLE_COLORS = { light: '#FFFFFF', dark: '#000000' };

export function SystemStatusBar({ height }: { height: number }) {
  const { colors } = useTheme();
  const style = useStatusBarStyle();
  const color = style === null ? colors.text : STYLE_COLORS[style];
  const hasNotch = height >= MIN_NOTCH_HEIGHT;
  return (
    <View style={[styles.statusBar, { height }, hasNotch && styles.notchedStatusBar]}>
      <Text
        variant={hasNotch ? 'rowTitle' : 'caption'}
        weight="semibold"
        allowFontScaling={false}
        style={[styles.time, { color }]}
      >
        9:41
      </Text>
      <Wifi color={color} size={hasNotch ? 18 : 14} />
      <BatteryFull color={color} size={hasNotch ? 24 : 18} />
    </View>
  );
}

const styles = StyleSheet.create({
  statusBar: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 18 },
  notchedStatusBar: { paddingTop: 8, paddingLeft: 46, paddingRight: 32 },
  time: { flex: 1 },
});
