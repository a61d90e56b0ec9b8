import type { Store } from '@heartnote/domain/contracts/stores';
import type { Workplace } from '../../context';
import { takeTurn, transact, type Tx } from '../../db/transact';
import { type NoticeText, notify } from '../notices/notify';
import { readStore } from '../stores/readStore';

/** A transaction that has one store's team, shifts and swaps to itself. */
export interface Roster extends Tx {
  store: Store;
  /** Null when the server acts. */
  actorId: string | null;
}

export interface Actor {
  id: string | null;
  storeId: string;
}

export async function openRoster(tx: Tx, actor: Actor): Promise<Roster> {
  await takeTurn(tx, 'roster', actor.storeId);
  return { ...tx, store: await readStore(tx.db, actor.storeId), actorId: actor.id };
}

export function withRoster<Result>(
  workplace: Workplace,
  actor: Actor,
  work: (roster: Roster) => Promise<Result>,
): Promise<Result> {
  return transact(workplace, async (tx) => work(await openRoster(tx, actor)));
}

/** Tells everyone concerned but the person who made the change. */
export function tellStaff(
  roster: Roster,
  staffIds: string[],
  text: Pick<NoticeText, 'title' | 'body'>,
): Promise<void> {
  const others = [...new Set(staffIds)].filter((id) => id !== roster.actorId);
  return notify(
    roster,
    others.map((userId) => ({ ...text, userId, subject: 'schedule' })),
  );
}
