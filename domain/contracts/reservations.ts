import { z } from 'zod';
import { CANCEL_REASONS, HOLD, HOLD_STATUSES } from '../holds';
import { perfumeLabel } from './catalogue';
import { endpoint } from './endpoint';
import { byId, clientId, cursor, id, instant, optionalText, pageOf, customer } from './fields';

export const reservation = z.object({
  id,
  /** Null, like `customer`, once the account is deleted. */
  userId: id.nullable(),
  customer: customer.nullable(),
  storeId: id,
  productId: id,
  product: perfumeLabel,
  qty: z.int(),
  unitPrice: z.string(),
  code: z.string(),
  status: z.enum(HOLD_STATUSES),
  createdAt: instant,
  readyAt: instant.nullable(),
  holdUntil: instant.nullable(),
  closedAt: instant.nullable(),
  collectedQty: z.int().nullable(),
  /** Set when the store cancelled. */
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  /** Bottles still behind the counter that belong back on the shelf. */
  putBackQty: z.int(),
});
export type Reservation = z.infer<typeof reservation>;

const bottles = z.int('Must be a whole number').min(0).max(HOLD.maxQty);

export const createReservation = endpoint({
  method: 'POST',
  path: '/reservations',
  access: 'signedIn',
  summary: 'Reserve one to three bottles',
  body: z.object({ id: clientId, productId: id, qty: z.int('Must be a whole number') }),
  output: reservation,
  refusals: ['stock_changed', 'too_many_holds'],
});

export const listReservations = endpoint({
  method: 'GET',
  path: '/reservations',
  access: 'signedIn',
  summary: 'List your reservations: all the active ones, then past ones by page',
  query: z.object({ cursor }),
  output: pageOf(reservation),
});

export const getReservation = endpoint({
  method: 'GET',
  path: '/reservations/:id',
  access: 'signedIn',
  summary: "Read a reservation of yours, or of your store's",
  params: byId,
  output: reservation,
});

const step = { method: 'POST', params: byId, output: reservation, refusals: ['wrong_status'] } as const;

export const markReady = endpoint({
  ...step,
  path: '/reservations/:id/ready',
  access: 'staff',
  summary: 'Mark a reservation ready, which starts its 72 hours',
});

export const collectReservation = endpoint({
  ...step,
  path: '/reservations/:id/collect',
  access: 'staff',
  summary: 'Hand over all of a reservation, or `qty` of it, writing off `writeOff` of the rest',
  body: z.object({ qty: bottles.min(1).optional(), writeOff: bottles.optional() }),
});

export const cancelReservation = endpoint({
  ...step,
  path: '/reservations/:id/cancel',
  access: 'signedIn',
  summary: 'Cancel your pending reservation or, as staff with a reason, any active one',
  body: z.object({ reason: z.enum(CANCEL_REASONS).optional(), writeOff: bottles.optional() }),
});

export const confirmPutBack = endpoint({
  ...step,
  path: '/reservations/:id/put-back',
  access: 'staff',
  summary: 'Record that the bottles of an uncollected reservation are back on the shelf',
});

export const listPickups = endpoint({
  method: 'GET',
  path: '/pickups',
  access: 'staff',
  summary: "List the store's reservations: all that need work, then finished ones by page",
  query: z.object({ q: optionalText(100).optional(), cursor }),
  output: pageOf(reservation).extend({ doneToday: z.int() }),
});
