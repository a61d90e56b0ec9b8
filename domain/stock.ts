import type { Role } from './contracts/account';

const LOW_STOCK_LIMIT = 3;
export const MAX_ON_HAND = 1_000_000;

export type Availability = 'in_stock' | 'low' | 'out';

export function availabilityOf(available: number): Availability {
  if (available <= 0) return 'out';
  return available <= LOW_STOCK_LIMIT ? 'low' : 'in_stock';
}

export const ADJUSTMENTS = ['delivery', 'sale', 'damage', 'count'] as const;
export type Adjustment = (typeof ADJUSTMENTS)[number];

export function onHandAfter(onHand: number, adjustment: Adjustment, qty: number): number {
  if (adjustment === 'count') return qty;
  return adjustment === 'delivery' ? onHand + qty : onHand - qty;
}

export function mayAdjust(role: Role, adjustment: Adjustment, store: { staffCanSell: boolean }): boolean {
  return role === 'manager' || (role === 'staff' && adjustment === 'sale' && store.staffCanSell);
}

/** Why a product's counters moved; each history row has one. */
export const MOVEMENT_REASONS = [
  ...ADJUSTMENTS,
  'opening',
  'import',
  'reserved',
  'cancelled',
  'expired',
  'collected',
  'write_off',
] as const;

export type MovementReason = (typeof MOVEMENT_REASONS)[number];
