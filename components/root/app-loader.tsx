import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Stores } from '@/client/stores';
import { AppContext, type AppServices } from '@/components/app-context';

import { ErrorScreen } from './error-screen';

interface AppLoaderProps {
  services: AppServices;
  storesPromise: Promise<Stores>;
  children: ReactNode;
}

/** Keeps the splash screen until the fonts and the stored data are loaded. */
export function AppLoader({ services, storesPromise, children }: AppLoaderProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    SpaceGrotesk_600SemiBold,
  });
  const [stores, setStores] = useState<Stores | 'loading' | 'failed'>('loading');
  // After a font error, text appears in the system font.
  const isReady = stores !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    storesPromise.then(setStores, (error: unknown) => {
      console.error(error);
      setStores('failed');
    });
  }, [storesPromise]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (stores === 'failed') {
    return (
      <SafeAreaProvider>
        <ErrorScreen retry={reloadAppAsync} />
      </SafeAreaProvider>
    );
  }
  return (
    <AppContext value={{ services, stores }}>
      <QueryClientProvider client={stores.queryClient}>{children}</QueryClientProvider>
    </AppContext>
  );
}
