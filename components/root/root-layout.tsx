import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { startStores } from '@/client/stores';
import { useServices, useStores } from '@/components/app-context';
import { colors } from '@/components/theme';
import { surfaces } from '@/components/ui/surfaces';
import { ToastHost } from '@/components/ui/toast-host';
import { useNotificationNavigation } from '@/components/warnings/use-warning-navigation';

const navigationTheme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export function RootLayout(): ReactElement {
  const services = useServices();
  const stores = useStores();
  useEffect(() => startStores(stores, services), [stores, services]);
  useNotificationNavigation();

  return (
    <GestureHandlerRootView style={surfaces.screen}>
      <StatusBar style="light" />
      <ThemeProvider value={navigationTheme}>
        <Stack screenOptions={{ headerShown: false }} />
      </ThemeProvider>
      <ToastHost />
    </GestureHandlerRootView>
  );
}
