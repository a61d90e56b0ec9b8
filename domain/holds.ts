import { elapsed, HOUR } from './durations';

export const HOLD = {
  maxQty: 3,
  maxActive: 5,
  keptOnceReady: 72 * HOUR,
  remindWhenLeft: 24 * HOUR,
  highlightAfter: 4 * HOUR,
  tellManagersAfter: 24 * HOUR,
} as const;

export const HOLD_STATUSES = ['pending', 'ready', 'collected', 'cancelled', 'expired'] as const;
export type HoldStatus = (typeof HOLD_STATUSES)[number];

const ACTIVE_STATUSES: readonly HoldStatus[] = ['pending', 'ready'];

export type HoldStep = 'markReady' | 'collect' | 'cancelByShopper' | 'cancelByStore' | 'expire';

export const HOLD_STEPS: Record<HoldStep, { from: readonly HoldStatus[]; to: HoldStatus }> = {
  markReady: { from: ['pending'], to: 'ready' },
  // From pending this is "Hand over now", which passes through ready.
  collect: { from: ['pending', 'ready'], to: 'collected' },
  cancelByShopper: { from: ['pending'], to: 'cancelled' },
  cancelByStore: { from: ['pending', 'ready'], to: 'cancelled' },
  expire: { from: ['ready'], to: 'expired' },
};

export const CANCEL_REASONS = ['customer_asked', 'missing', 'damaged', 'other'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

/** What the shopper reads, on the reservation and in its notice. */
export const CANCEL_EXPLANATIONS: Record<CancelReason, string> = {
  customer_asked: 'Cancelled at your request',
  missing: 'Sorry, the store could not find it',
  damaged: 'Sorry, it was damaged in the store',
  other: 'Sorry, the store had to cancel it',
};

/** A missing or damaged bottle must not be offered to the next shopper. */
export function writesOff(reason: CancelReason): boolean {
  return reason === 'missing' || reason === 'damaged';
}

export function isActive(status: HoldStatus): boolean {
  return ACTIVE_STATUSES.includes(status);
}

export function allows(status: HoldStatus, step: HoldStep): boolean {
  return HOLD_STEPS[step].from.includes(status);
}

export function isOverdue(hold: { status: HoldStatus; holdUntil: string | null }, now: Date): boolean {
  return hold.status === 'ready' && hold.holdUntil !== null && elapsed(hold.holdUntil, now) >= 0;
}

export function mostReservable(available: number): number {
  return Math.min(HOLD.maxQty, available);
}

export function canReserve(qty: number, available: number): boolean {
  return qty >= 1 && qty <= mostReservable(available);
}

export function bottlesIn(holds: readonly { qty: number }[]): number {
  return holds.reduce((total, { qty }) => total + qty, 0);
}

/** The holds to suggest cancelling when stock falls short: the newest pending first, ready ones last. */
export function holdsToGiveUp<Hold extends { status: HoldStatus; qty: number; createdAt: string }>(
  holds: readonly Hold[],
  shortfall: number,
): Hold[] {
  const inTurn = [...holds].sort(
    (a, b) => a.status.localeCompare(b.status) || elapsed(a.createdAt, b.createdAt),
  );
  return inTurn.filter((_hold, index) => bottlesIn(inTurn.slice(0, index)) < shortfall);
}
