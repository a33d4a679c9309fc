import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts, Wash } from './components';
import { watchLinks } from './navigation/incomingLinks';
import { Root } from './navigation/Root';
import { keepCacheStored, queryClient } from './services/cache';
import { restoreLanguage } from './services/i18n';
import { watchReachability } from './services/reachability';
import { restoreSession } from './services/session';
import { useAppFonts } from './theme/useAppFonts';

SplashScreen.preventAutoHideAsync();

/** True once the device's storage has been read. What cannot be read is simply started afresh. */
function useRestored() {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    Promise.allSettled([restoreSession(), restoreLanguage()]).then(() => setRestored(true));
  }, []);
  // Any earlier, and an empty cache could overwrite the stored one.
  useEffect(() => (restored ? keepCacheStored() : undefined), [restored]);
  return restored;
}

export function App() {
  const fontsReady = useAppFonts();
  const restored = useRestored();
  const ready = fontsReady && restored;
  useEffect(() => watchReachability(), []);
  useEffect(() => watchLinks(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="dark" />
        {ready ? <Root /> : <Wash />}
        <Toasts />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
