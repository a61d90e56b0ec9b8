import type { HoldStatus } from './holds';
import { fold, latinDigits } from './text';

/** Leaves out 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V, which get misread across a counter. */
export const PICKUP_CODE_ALPHABET = '34679ACDEFGHJKMNPRTWXY';
export const PICKUP_CODE_LENGTH = 6;

export function spacedPickupCode(code: string): string {
  return `${code.slice(0, 3)}\u00a0${code.slice(3)}`;
}

export const PICKUP_LANES = ['prepare', 'ready', 'putBack', 'done'] as const;
export type PickupLane = (typeof PICKUP_LANES)[number];

export function laneOf(hold: { status: HoldStatus; putBackQty: number }): PickupLane {
  if (hold.status === 'pending') return 'prepare';
  if (hold.status === 'ready') return 'ready';
  return hold.putBackQty > 0 ? 'putBack' : 'done';
}

/** The three things that a search at the counter may mean. */
export interface PickupSearch {
  codeStart: string;
  namePart: string;
  phoneEnd: string | null;
}

export function readPickupSearch(typed: string): PickupSearch {
  const compact = latinDigits(typed).replace(/[\s().+-]/g, '') || typed;
  return {
    codeStart: compact.toUpperCase(),
    namePart: fold(typed),
    // A whole number typed the national way starts with a zero that the stored one lacks.
    phoneEnd: /^\d{2,}$/.test(compact) ? compact.replace(/^0+(?=\d{7})/, '') : null,
  };
}

export function matchesPickup(
  hold: { code: string; customer: { name: string; phone: string } | null },
  { codeStart, namePart, phoneEnd }: PickupSearch,
): boolean {
  if (hold.code.startsWith(codeStart)) return true;
  if (!hold.customer) return false;
  return (
    fold(hold.customer.name).includes(namePart) ||
    (phoneEnd !== null && hold.customer.phone.endsWith(phoneEnd))
  );
}
