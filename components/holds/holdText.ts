import type { Reservation } from '@heartnote/domain/contracts/reservations';
import { CANCEL_EXPLANATIONS, type HoldStatus } from '@heartnote/domain/holds';
import { totalPrice } from '@heartnote/domain/money';
import { formatDayAndTime } from '@heartnote/domain/timeText';
import type { Status } from '@/components/ui/Capsule';
import { dotted, formatPrice, formatQuantity, shortName } from '@/utils/format';

export const HOLD_STATUS: Record<HoldStatus, Status> = {
  pending: { label: 'Pending', tone: 'caution' },
  ready: { label: 'Ready', tone: 'good' },
  collected: { label: 'Collected', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
};

export function quantityOf({ qty, collectedQty, product }: Reservation): string {
  return formatQuantity(collectedQty ?? qty, product.sizeMl);
}

export function totalOf({ qty, collectedQty, unitPrice }: Reservation, currency: string): string {
  return formatPrice(totalPrice(unitPrice, collectedQty ?? qty), currency);
}

/** "2 × 50 ml · $256" */
export function summaryOf(hold: Reservation, currency: string): string {
  return dotted(quantityOf(hold), totalOf(hold, currency));
}

export function customerOf({ customer }: Reservation): string {
  return shortName(customer?.name ?? 'Deleted account');
}

/** "Mon 11 Jan, 14:20", or nothing before it is ready. */
export function deadlineOf({ holdUntil }: Reservation, timeZone: string): string {
  return holdUntil ? formatDayAndTime(holdUntil, timeZone) : '';
}

/** Why a hold ended as it did, in the shopper's words. */
export function endingOf({ status, cancelReason, collectedQty, qty }: Reservation): string | undefined {
  if (status === 'expired') return 'Not picked up in time';
  if (status === 'cancelled') return cancelReason ? CANCEL_EXPLANATIONS[cancelReason] : 'You cancelled it';
  return collectedQty && collectedQty < qty ? `${collectedQty} of the ${qty} reserved` : undefined;
}
