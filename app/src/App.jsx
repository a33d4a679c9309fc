import { QueryClientProvider } from '@tanstack/react-query';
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
  useEffect(() => watchReachability(), []);
  useEffect(() => watchLinks(), []);

  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="dark" />
        {fontsReady && restored ? <Root /> : <Wash />}
        <Toasts />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
