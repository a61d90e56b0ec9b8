import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, id, instant, listOf } from './fields';

/** A product without its quantities, which travel separately because they change all day. */
export const perfume = z.object({
  id,
  storeId: id,
  barcode: z.string().nullable(),
  name: z.string(),
  house: z.string(),
  sizeMl: z.int().nullable(),
  price: z.string(),
  family: z.string(),
  notesTop: z.array(z.string()),
  notesHeart: z.array(z.string()),
  notesBase: z.array(z.string()),
  description: z.string(),
  updatedAt: instant,
});
export type Perfume = z.infer<typeof perfume>;

/** What a row needs to name a product and draw its bottle. */
export const perfumeLabel = perfume.pick({ name: true, house: true, sizeMl: true, family: true });
export type PerfumeLabel = z.infer<typeof perfumeLabel>;

const quantities = {
  available: z.int(),
  /** Of two readings of one product's quantities, the higher version is the newer. */
  version: z.int(),
  /** These two are only for the team of the product's store. */
  onHand: z.int().optional(),
  reserved: z.int().optional(),
};

export const product = perfume.extend({ ...quantities, archived: z.boolean() });
export type Product = z.infer<typeof product>;

export const stockLevel = z.object({ productId: id, ...quantities });
export type StockLevel = z.infer<typeof stockLevel>;

const ofStore = z.object({ storeId: id });

export const listProducts = endpoint({
  method: 'GET',
  path: '/products',
  access: 'anyone',
  summary: "Read a store's whole catalogue, without quantities; honours If-None-Match",
  query: ofStore,
  output: listOf(perfume),
});

export const listStock = endpoint({
  method: 'GET',
  path: '/stock',
  access: 'anyone',
  personalised: true,
  summary: "Read how many of each product are available; the store's team also get onHand and reserved",
  query: ofStore,
  output: listOf(stockLevel),
});

export const getProduct = endpoint({
  method: 'GET',
  path: '/products/:id',
  access: 'anyone',
  personalised: true,
  summary: "Read one product; its store's staff also get onHand and reserved",
  params: byId,
  output: product,
});

export const listBranchesWith = endpoint({
  method: 'GET',
  path: '/products/:id/branches',
  access: 'anyone',
  summary: 'List the other stores that have the same barcode available',
  params: byId,
  output: listOf(z.object({ storeId: id, productId: id, available: z.int() })),
});
