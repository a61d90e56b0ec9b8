import type { SwapOffer } from '@heartnote/domain/contracts/swaps';
import { LIVE_SWAP_STATUSES } from '@heartnote/domain/swaps';
import { type Expression, sql } from 'kysely';
import type { Workplace } from '../../context';
import { room } from '../../live/rooms';
import { type Roster, tellStaff, withRoster } from './roster';

export function announceOffer(roster: Roster, { id, fromStaffId, toStaffId, storeId }: SwapOffer): void {
  roster.emit([room.user(fromStaffId), room.user(toStaffId), room.managers(storeId)], { type: 'swap', id });
}

export function involving(shiftIds: string[]): Expression<boolean> {
  return sql`(from_shift_id = any(${shiftIds}) or to_shift_id = any(${shiftIds}))`;
}

async function cancelOffers(roster: Roster, which: Expression<boolean>, why: string): Promise<void> {
  const cancelled = await roster.db
    .updateTable('swapOffers')
    .set({ status: 'cancelled' })
    .where('storeId', '=', roster.store.id)
    .where('status', 'in', LIVE_SWAP_STATUSES)
    .where(which)
    .returningAll()
    .execute();
  for (const offer of cancelled) {
    announceOffer(roster, offer);
    await tellStaff(roster, [offer.fromStaffId, offer.toStaffId], {
      title: 'A swap offer was cancelled',
      body: why,
    });
  }
}

export function cancelOffersFor(roster: Roster, shiftIds: string[], why: string): Promise<void> {
  return cancelOffers(roster, involving(shiftIds), why);
}

export async function cancelLapsedOffers(workplace: Workplace): Promise<void> {
  const lapsed = sql<boolean>`lapses_at <= ${workplace.clock.now()}`;
  const stores = await workplace.db
    .selectFrom('swapOffers')
    .select('storeId')
    .distinct()
    .where('status', 'in', LIVE_SWAP_STATUSES)
    .where(lapsed)
    .execute();
  for (const { storeId } of stores) {
    await withRoster(workplace, { id: null, storeId }, (roster) =>
      cancelOffers(
        roster,
        lapsed,
        'One of the shifts started before it was approved. You each keep your own.',
      ),
    );
  }
}
