import { SECOND } from '@heartnote/domain/durations';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import type { Broadcast } from './rooms';

export const CHANNEL = 'heartnote_live';
export const BATCH_INTERVAL = 20;

// A broadcast is under 250 bytes, and NOTIFY carries under 8,000.
const BROADCASTS_PER_NOTIFY = 30;

export interface Publisher {
  publish: (broadcasts: Broadcast[]) => void;
  /** Sends what is waiting and takes no more. */
  close(): Promise<void>;
}

function payloadsOf(broadcasts: Broadcast[]): string[] {
  const payloads: string[] = [];
  for (let start = 0; start < broadcasts.length; start += BROADCASTS_PER_NOTIFY) {
    payloads.push(JSON.stringify(broadcasts.slice(start, start + BROADCASTS_PER_NOTIFY)));
  }
  return payloads;
}

/** NOTIFY takes a global lock at commit, so it is batched, and kept out of the transactions that cause it. */
export function createPublisher(db: Db, onError: (error: unknown) => void): Publisher {
  let waiting: Broadcast[] = [];
  let timer: NodeJS.Timeout | undefined;
  let closed = false;

  function enqueue(broadcasts: Broadcast[], delay: number): void {
    if (closed || broadcasts.length === 0) return;
    waiting = waiting.concat(broadcasts);
    timer ??= setTimeout(() => void flush(), delay);
  }

  async function flush(): Promise<void> {
    const batch = waiting;
    waiting = [];
    clearTimeout(timer);
    timer = undefined;
    if (batch.length === 0) return;
    try {
      await sql`select pg_notify(${CHANNEL}, unnest(${payloadsOf(batch)}::text[]))`.execute(db);
    } catch (error) {
      onError(error);
      enqueue(batch, SECOND);
    }
  }

  return {
    publish: (broadcasts) => enqueue(broadcasts, BATCH_INTERVAL),
    async close() {
      closed = true;
      await flush();
    },
  };
}
