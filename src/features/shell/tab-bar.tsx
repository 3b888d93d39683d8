import { usePathname } from 'expo-router';
import type { BottomTabBarProps, BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, useLayoutClass, useTheme, type ColorName } from '../../ui';
import { useMapExposure } from './use-map-exposure';

const ICON_SIZE = 24;
/** This form hides the tabs, which would leave it without the prompt about unsaved edits. */
const ALERT_SETTINGS_PATH = '/settings/alerts';

function getTabColor(isSelected: boolean): ColorName {
  return isSelected ? 'accent' : 'textSecondary';
}

export function createTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon icon={icon} color={getTabColor(focused)} size={size} />
    ),
  };
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const isLandscape = useLayoutClass() === 'landscape';
  const isFormOpen = usePathname().startsWith(ALERT_SETTINGS_PATH);
  if (useMapExposure() === 'underSheet' || isFormOpen) return null;

  const barStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors.background,
    borderColor: colors.border,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        if (!tabBarIcon) return null;
        const isSelected = index === state.index;
        const color = getTabColor(isSelected);

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={selectTab}
            style={[styles.tab, isLandscape ? styles.inlineTab : styles.stackedTab]}
          >
            {tabBarIcon({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
            <Text
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center' },
  stackedTab: { maxWidth: 120, gap: 2, paddingTop: 8, paddingBottom: 4 },
  inlineTab: { maxWidth: 148, flexDirection: 'row', gap: 8 },
  label: { fontSize: 12, lineHeight: 16 },
});
