import type { ByAddress, InputOf, OutputOf } from '@heartnote/domain/contracts/endpoint';
import { after, type Clock, elapsed, SECOND } from '@heartnote/domain/durations';
import { onlineManager } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { exchange } from '@/api/http';
import { device } from '@/services/device/ports';
import { inBackground } from '@/services/faults';
import { useAccount } from '@/stores/account';
import type * as devContracts from '../devContracts';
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

type DevApi = ByAddress<typeof devContracts>;

export async function callDev<A extends keyof DevApi>(
  address: A,
  input: InputOf<DevApi[A]>,
): Promise<OutputOf<DevApi[A]>> {
  return (await exchange<OutputOf<DevApi[A]>>(address, input)).data;
}

export const movedClock: Clock = { now: () => after(new Date(), useSimulation.getState().aheadMs) };

/** Moves the server's clock on, and this device's with it. */
export async function moveTime(advanceMs: number): Promise<void> {
  const { now } = await callDev('POST /dev/clock', { body: { advanceMs, sweep: advanceMs > 0 } });
  const aheadMs = elapsed(new Date(), now);
  // A smaller difference is only the time that the answer took.
  if (Math.abs(aheadMs - useSimulation.getState().aheadMs) > 10 * SECOND) useSimulation.setState({ aheadMs });
}

const pushesSeen = new Map<string, number>();

async function relayPushes(): Promise<void> {
  const userId = useAccount.getState().user?.id;
  if (!userId) return pushesSeen.clear();
  const { items } = await callDev('GET /dev/pushes', { query: { userId } });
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
