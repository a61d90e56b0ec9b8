import { sql } from 'kysely';
import type { Workplace } from '../context';
import { Refusal } from '../http/refusal';
import type { Broadcast } from '../live/rooms';
import type { Db } from './connect';
import { isDeadlock } from './errors';

export interface Tx {
  db: Db;
  now: Date;
  /** Sent once the transaction has committed, and never if it has not. */
  emit(rooms: Broadcast['rooms'], event: Broadcast['event']): void;
}

const DEADLOCK_RETRIES = 2;

/**
 * Throw a Refusal to undo the work. Return one to commit the work and then refuse,
 * as when a wrong code has to be counted.
 */
export async function transact<Result>(
  workplace: Workplace,
  work: (tx: Tx) => Promise<Result | Refusal>,
  retriesLeft: number = DEADLOCK_RETRIES,
): Promise<Result> {
  const broadcasts: Broadcast[] = [];
  const emit: Tx['emit'] = (rooms, event) => void broadcasts.push({ rooms, event });
  try {
    const result = await workplace.db
      .transaction()
      .execute((db) => work({ db, now: workplace.clock.now(), emit }));
    workplace.publish(broadcasts);
    if (result instanceof Refusal) throw result;
    return result;
  } catch (error) {
    if (isDeadlock(error) && retriesLeft > 0) return transact(workplace, work, retriesLeft - 1);
    throw error;
  }
}

/**
 * Makes one store's changes of a kind take turns: `roster` covers its team, shifts and swaps.
 * Take it before any row lock.
 */
export async function takeTurn(tx: Tx, kind: 'roster' | 'catalogue', storeId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`${kind}:${storeId}`}, 0))`.execute(tx.db);
}

/** Several reads of one moment, so that a record which moves between two lists shows in exactly one. */
export function readConsistently<Result>(
  { db }: Workplace,
  read: (db: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
}
