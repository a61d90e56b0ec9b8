import { SECOND } from '@heartnote/domain/durations';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { callOpen } from '@/api/client';

/** Either state is null while unknown. Android calls a filtered Wi-Fi unreachable, so that verdict is checked. */
async function canReachServer({ isConnected, isInternetReachable }: NetInfoState): Promise<boolean> {
  if (isConnected === false) return false;
  return (
    isInternetReachable !== false ||
    callOpen('GET /health', {}, { timeout: 2 * SECOND }).then(Boolean, () => false)
  );
}

/** "Online" means that our own server answers. Left alone, NetInfo would ask Google. */
export function watchConnectivity(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: ({ status }) => Promise.resolve(status === 200),
    reachabilityShortTimeout: 2 * SECOND,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) => {
    let latest: NetInfoState;
    return NetInfo.addEventListener((state) => {
      latest = state;
      void canReachServer(state).then((isOnline) => state === latest && setOnline(isOnline));
    });
  });
  focusManager.setEventListener((setFocused) => {
    // Android can mount the screens again after the change that brought the app back.
    setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) => setFocused(state !== 'background'));
    return () => subscription.remove();
  });
}

export function whenInForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState !== 'background') return resolve();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}
