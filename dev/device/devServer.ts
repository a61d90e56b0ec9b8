import { after, type Clock, elapsed, SECOND } from '@heartnote/domain/durations';
import { onlineManager } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { call } from '@/api/client';
import { device } from '@/services/device/ports';
import { inBackground } from '@/services/faults';
import { useAccount } from '@/stores/account';
import { listPushes, moveClock } from '../devContracts';
import { useSimulation } from './simulation';

declare global {
  /** Set by the browser tests, each of which has a server of its own. */
  var HEARTNOTE_API_URL: string | undefined;
}

/** The API runs on the machine that serves the app. */
export function devApiUrl(): string {
  const host = Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return globalThis.HEARTNOTE_API_URL ?? `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}

export const movedClock: Clock = { now: () => after(new Date(), useSimulation.getState().aheadMs) };

/** Moves the server's clock on, and this device's with it. */
export async function moveTime(advanceMs: number): Promise<void> {
  const { now } = await call(moveClock, { body: { advanceMs, sweep: advanceMs > 0 } });
  const aheadMs = elapsed(new Date(), now);
  // A smaller difference is only the time that the answer took.
  if (Math.abs(aheadMs - useSimulation.getState().aheadMs) > 10 * SECOND) useSimulation.setState({ aheadMs });
}

const pushesSeen = new Map<string, number>();

async function relayPushes(): Promise<void> {
  const userId = useAccount.getState().user?.id;
  if (!userId) return pushesSeen.clear();
  const { items } = await call(listPushes, { query: { userId } });
  const unseen = items.slice(pushesSeen.get(userId) ?? items.length);
  pushesSeen.set(userId, items.length);
  for (const { title, body } of unseen) await device().notifications.show(title, body);
}

/** Keeps to the server's clock, and raises its pushes as local notifications. */
export function followDevServer(): void {
  setInterval(() => {
    if (onlineManager.isOnline()) inBackground(Promise.all([moveTime(0), relayPushes()]));
  }, 2 * SECOND);
  useAccount.subscribe(({ user }, before) => {
    if (user?.id !== before.user?.id) inBackground(relayPushes());
  });
}
