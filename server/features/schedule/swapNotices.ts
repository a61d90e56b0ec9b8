import type { SwapOffer } from '@heartnote/domain/contracts/swaps';
import type { SwapStatus } from '@heartnote/domain/swaps';
import { firstName } from '@heartnote/domain/text';
import { formatDayAndRange } from '@heartnote/domain/timeText';
import { notifyManagers } from '../notices/notify';
import { announceOffer } from './lapses';
import { type Roster, tellStaff } from './roster';

/** Tells those concerned of the status that an offer has just reached. */
export async function tellOfOffer(roster: Roster, offer: SwapOffer): Promise<void> {
  const shifts = [offer.fromShift, offer.toShift];
  const [sender, colleague] = shifts.map(({ staffName }) => firstName(staffName));
  const [given, wanted] = shifts.map((shift) => formatDayAndRange(shift, roster.store.timezone));
  const exchange = `${sender}'s ${given} for ${colleague}'s ${wanted}.`;
  const titles: Record<SwapStatus, string> = {
    offered: `${sender} offers a swap`,
    accepted: `${colleague} accepted; a manager decides next`,
    declined: `${colleague} declined your swap`,
    approved: 'Your swap is approved',
    rejected: 'Your swap was not approved',
    cancelled: `${sender} withdrew a swap offer`,
  };

  announceOffer(roster, offer);
  await tellStaff(roster, [offer.fromStaffId, offer.toStaffId], {
    title: titles[offer.status],
    body: exchange,
  });
  if (offer.status === 'accepted') {
    const audience = { storeId: offer.storeId, actorId: roster.actorId };
    await notifyManagers(roster, audience, {
      title: 'A swap needs approval',
      body: exchange,
      subject: 'swap_approvals',
    });
  }
}
