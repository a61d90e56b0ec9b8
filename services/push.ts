import { call } from '@/api/client';
import { device } from './device/ports';

/** A build without push has no token, which is no fault: notices still reach the app's own list. */
export async function registerForPush(): Promise<void> {
  const token = await device()
    .notifications.pushToken()
    .catch(() => null);
  if (token) await call('POST /push-tokens', { body: token });
}

/** Asked when there is first something to be told of: a reservation, a request or a place on the team. */
export async function askToNotify(): Promise<void> {
  await device().notifications.requestPermission();
  await registerForPush();
}
