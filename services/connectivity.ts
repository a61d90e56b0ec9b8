import { checkHealth } from '@heartnote/domain/contracts/health';
import { SECOND } from '@heartnote/domain/durations';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** "Online" means that our own server answers. Left alone, NetInfo would ask Google. */
export function watchConnectivity(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: apiUrl + checkHealth.path,
    reachabilityTest: ({ status }) => Promise.resolve(status === 200),
    reachabilityShortTimeout: 2 * SECOND,
    useNativeReachability: false,
  });
  // Either state is null while it is unknown, which is no reason to stop.
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) =>
      setOnline(state.isConnected !== false && state.isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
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
