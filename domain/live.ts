import type { StockLevel } from './contracts/catalogue';
import { SECOND } from './durations';

export const LIVE_PATH = '/live';

export const HEARTBEAT_INTERVAL = 25 * SECOND;

/** Why the server closed a socket. */
export const LIVE_CLOSE = {
  invalid: 4400,
  unauthorized: 4401,
  accountChanged: 4409,
  eventsMissed: 4503,
} as const;

/** A record of this kind changed. The event is only a hint to read it again, so it leaks nothing. */
export type Topic =
  | 'store'
  | 'catalogue'
  | 'reservation'
  | 'request'
  | 'notice'
  | 'team'
  | 'shift'
  | 'swap'
  | 'time_entry'
  | 'message'
  | 'guideline';

export type LiveEvent =
  ({ type: 'stock' } & StockLevel) | { type: Topic; id?: string } | { type: 'ready' } | { type: 'heartbeat' };
