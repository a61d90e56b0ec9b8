import { z } from 'zod';
import { bottleCount, productDetails } from '../productFields';
import { ADJUSTMENTS, MOVEMENT_REASONS } from '../stock';
import { perfume, product } from './catalogue';
import { endpoint } from './endpoint';
import { byId, clientId, cursor, id, instant, listOf, optionalText, pageOf } from './fields';
import { reservation } from './reservations';

export const findByBarcode = endpoint({
  method: 'GET',
  path: '/barcodes/:code',
  access: 'staff',
  summary: 'Find a product by its EAN-13, UPC-A, UPC-E or EAN-8 code',
  params: z.object({ code: optionalText(64) }),
  output: product,
  refusals: ['unknown_barcode'],
});

export const createProduct = endpoint({
  method: 'POST',
  path: '/products',
  access: 'manager',
  summary: 'Add a product, with its opening stock',
  body: productDetails.extend({
    id: clientId,
    onHand: bottleCount.optional(),
    archived: z.boolean().optional(),
  }),
  output: product,
  refusals: ['duplicate_barcode'],
});

export const updateProduct = endpoint({
  method: 'PATCH',
  path: '/products/:id',
  access: 'manager',
  summary: 'Edit, archive or restore a product; this never changes its stock',
  params: byId,
  body: productDetails.extend({ archived: z.boolean() }).partial(),
  output: product,
  refusals: ['duplicate_barcode'],
});

export const listArchived = endpoint({
  method: 'GET',
  path: '/products/archived',
  access: 'manager',
  summary: "List the store's archived products",
  output: listOf(perfume),
});

export const adjustStock = endpoint({
  method: 'POST',
  path: '/products/:id/stock',
  access: 'staff',
  summary:
    'Record a delivery, sale, damage or count; staff may record only a sale, and only where the store allows',
  params: byId,
  body: z
    .object({
      id: clientId,
      reason: z.enum(ADJUSTMENTS),
      qty: bottleCount,
      expectedOnHand: z.int().optional(),
      cancelReservationIds: z.array(id).max(1000).optional(),
    })
    .refine(({ reason, qty }) => reason === 'count' || qty > 0, {
      path: ['qty'],
      error: 'Must be at least 1',
    })
    .refine(({ reason, expectedOnHand }) => reason !== 'count' || expectedOnHand !== undefined, {
      path: ['expectedOnHand'],
      error: 'A count carries the onHand that was seen',
    }),
  output: product,
  refusals: ['stale_count', 'below_reserved'],
});

export const listProductHolds = endpoint({
  method: 'GET',
  path: '/products/:id/holds',
  access: 'staff',
  summary: "List a product's active reservations",
  params: byId,
  output: listOf(reservation),
});

export const stockMovement = z.object({
  id: z.int(),
  reason: z.enum(MOVEMENT_REASONS),
  onHandChange: z.int(),
  reservedChange: z.int(),
  actorName: z.string().nullable(),
  pickupCode: z.string().nullable(),
  at: instant,
});
export type StockMovement = z.infer<typeof stockMovement>;

export const listStockHistory = endpoint({
  method: 'GET',
  path: '/products/:id/history',
  access: 'staff',
  summary: "List every change of a product's stock, newest first",
  params: byId,
  query: z.object({ cursor }),
  output: pageOf(stockMovement),
});
