import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { LockScreen } from '@/components/account/LockScreen';
import { RootStack } from '@/components/layout/RootStack';
import { ShelfKeeper } from '@/components/layout/ShelfKeeper';
import { Toasts } from '@/components/ui/Toasts';
import { colors, size } from '@/constants/theme';
import { queryClient } from '@/services/cache/queryClient';
import { inBackground } from '@/services/faults';
import { openApp } from '@/services/launch';
import { useAccount } from '@/stores/account';

export { CrashScreen as ErrorBoundary } from '@/components/layout/CrashScreen';

export default function AppFrame(): ReactElement | null {
  const [hasFonts, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
  });
  const phase = useAccount((account) => account.phase);
  const isReady = phase !== 'starting' && (hasFonts || fontError !== null);
  // Nothing can raise a toast before the first screen, so that screen does not wait for them.
  const isShown = useDeferredValue(isReady);

  useEffect(() => inBackground(openApp()), []);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return (
    <QueryClientProvider client={queryClient}>
      {phase === 'open' && <ShelfKeeper />}
      <StatusBar style="dark" />
      <View style={styles.surround}>
        <View style={styles.column}>{isReady && (phase === 'locked' ? <LockScreen /> : <RootStack />)}</View>
      </View>
      {isShown && <Toasts />}
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  surround: { flex: 1, alignItems: 'center', backgroundColor: colors.neutralTint },
  column: { flex: 1, width: '100%', maxWidth: size.column, backgroundColor: colors.white },
});
