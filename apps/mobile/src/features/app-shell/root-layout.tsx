import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useTheme } from '../../ui/theme';
import { UiProvider } from '../../ui/ui-provider';
import { SyncRuntimeProvider } from '../session/sync-runtime-context';
import { RouteGuard } from './route-guard';

function RootNavigator() {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <RouteGuard route={route}>{children}</RouteGuard>}
      />
    </ThemeProvider>
  );
}

export function RootLayout() {
  return (
    <UiProvider>
      <SyncRuntimeProvider>
        <RootNavigator />
      </SyncRuntimeProvider>
    </UiProvider>
  );
}
