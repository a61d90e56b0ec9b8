import { z } from 'zod';
import { REQUEST_NOTE_LENGTH } from '../limits';
import { perfumeLabel } from './catalogue';
import { endpoint } from './endpoint';
import { byId, clientId, cursor, id, instant, listOf, optionalText, pageOf, customer } from './fields';

export const stockRequest = z.object({
  id,
  userId: id,
  customer,
  storeId: id,
  productId: id,
  product: perfumeLabel,
  note: z.string().nullable(),
  status: z.enum(['open', 'notified', 'closed', 'cancelled']),
  createdAt: instant,
});
export type StockRequest = z.infer<typeof stockRequest>;

export const createRequest = endpoint({
  method: 'POST',
  path: '/stock-requests',
  access: 'signedIn',
  summary: 'Ask for a product that is out; asking again gives the open request',
  body: z.object({ id: clientId, productId: id, note: optionalText(REQUEST_NOTE_LENGTH).nullish() }),
  output: stockRequest,
  refusals: ['in_stock'],
});

export const listRequests = endpoint({
  method: 'GET',
  path: '/stock-requests',
  access: 'signedIn',
  summary: 'List your requests: all the open ones, then the others by page',
  query: z.object({ cursor }),
  output: pageOf(stockRequest),
});

export const getRequest = endpoint({
  method: 'GET',
  path: '/stock-requests/:id',
  access: 'signedIn',
  summary: 'Read a request of yours',
  params: byId,
  output: stockRequest,
});

export const listRequestQueue = endpoint({
  method: 'GET',
  path: '/stock-requests/queue',
  access: 'manager',
  summary: "List the store's open requests, and those notified in the last two weeks",
  output: listOf(stockRequest),
});

const step = { method: 'POST', params: byId, output: stockRequest, refusals: ['wrong_status'] } as const;

export const cancelRequest = endpoint({
  ...step,
  path: '/stock-requests/:id/cancel',
  access: 'signedIn',
  summary: 'Cancel your open request',
});

export const closeRequest = endpoint({
  ...step,
  path: '/stock-requests/:id/close',
  access: 'manager',
  summary: 'Close an open or notified request',
});
