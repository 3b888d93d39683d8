import { DarkTheme, ThemeProvider } from 'expo-router';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useServices } from '../../providers/app-context';
import { useTheme, type Theme } from '../../ui';

function createNavigationTheme({ name, colors }: Theme): typeof DarkTheme {
  return {
    dark: name === 'dark',
    fonts: DarkTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.warning,
    },
  };
}

/** Applies the theme to the system's views and to the navigators. */
export function AppFrame({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const backgroundColor = theme.colors.background;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { dialogs, StatusBar } = useServices();

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  useEffect(() => {
    dialogs.setTheme(theme.name);
  }, [dialogs, theme.name]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor }]}>
      <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
