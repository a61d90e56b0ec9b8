import { setTimeout as sleep } from 'node:timers/promises';
import type { Client } from 'pg';
import { singleClient } from '../db/connect';
import { CHANNEL } from './publisher';
import type { Broadcast } from './rooms';

const RECONNECT_DELAY = 500;

export interface Listener {
  isListening(): boolean;
  close(): Promise<void>;
}

interface Handlers {
  onBroadcast: (broadcast: Broadcast) => void;
  /** Broadcasts may be missed from now until the connection is back. */
  onInterrupted: () => void;
}

/** Hears every server's broadcasts, this one's included. */
export async function listen(
  databaseUrl: string,
  { onBroadcast, onInterrupted }: Handlers,
): Promise<Listener> {
  let client: Client;
  let listening = false;
  let closed = false;

  async function open(): Promise<void> {
    client = singleClient(databaseUrl);
    // Every failure is followed by 'end', which is where it is handled.
    client.on('error', () => undefined);
    client.on('notification', ({ payload = '[]' }) =>
      (JSON.parse(payload) as Broadcast[]).forEach(onBroadcast),
    );
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once('end', () => void reopen());
    listening = true;
  }

  async function reopen(): Promise<void> {
    listening = false;
    onInterrupted();
    while (!closed && !listening) await open().catch(() => sleep(RECONNECT_DELAY));
  }

  await open();
  return {
    isListening: () => listening,
    async close() {
      closed = true;
      await client.end();
    },
  };
}
