import { z } from 'zod';
import { SWAP_STATUSES, type SwapStep } from '../swaps';
import { type Endpoint, endpoint } from './endpoint';
import { byId, clientId, id, instant, listOf } from './fields';

/** As it was when the offer was made. */
const offeredShift = z.object({ staffName: z.string(), start: instant, end: instant });

export const swapOffer = z.object({
  id,
  storeId: id,
  fromShiftId: id,
  toShiftId: id,
  fromStaffId: id,
  toStaffId: id,
  fromShift: offeredShift,
  toShift: offeredShift,
  status: z.enum(SWAP_STATUSES),
  createdAt: instant,
});
export type SwapOffer = z.infer<typeof swapOffer>;

export const listSwaps = endpoint({
  method: 'GET',
  path: '/swaps',
  access: 'staff',
  summary: "List live offers and those of the last two weeks: your own, or for a manager the store's",
  output: listOf(swapOffer),
});

export const offerSwap = endpoint({
  method: 'POST',
  path: '/swaps',
  access: 'staff',
  summary: "Offer a shift of yours for a colleague's",
  body: z.object({ id: clientId, fromShiftId: id, toShiftId: id }),
  output: swapOffer,
  refusals: ['overlap', 'shift_started', 'already_offered'],
});

const ending = { method: 'POST', params: byId, output: swapOffer, refusals: ['wrong_status'] } as const;
const agreeing = { ...ending, refusals: ['wrong_status', 'overlap', 'shift_started'] } as const;

export const swapSteps = {
  accept: endpoint({
    ...agreeing,
    path: '/swaps/:id/accept',
    access: 'staff',
    summary: 'Accept an offer made to you',
  }),
  decline: endpoint({
    ...ending,
    path: '/swaps/:id/decline',
    access: 'staff',
    summary: 'Decline an offer made to you',
  }),
  approve: endpoint({
    ...agreeing,
    path: '/swaps/:id/approve',
    access: 'manager',
    summary: 'Approve an accepted offer, which exchanges the shifts',
  }),
  reject: endpoint({
    ...ending,
    path: '/swaps/:id/reject',
    access: 'manager',
    summary: 'Reject an accepted offer',
  }),
  cancel: endpoint({
    ...ending,
    path: '/swaps/:id/cancel',
    access: 'staff',
    summary: 'Withdraw your offer',
  }),
} satisfies Record<SwapStep, Endpoint>;
