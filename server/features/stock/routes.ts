import { readBarcode } from '@heartnote/domain/barcodes';
import {
  adjustStock,
  createProduct,
  findByBarcode,
  listArchived,
  listProductHolds,
  listStockHistory,
  updateProduct,
} from '@heartnote/domain/contracts/stockroom';
import { mayAdjust } from '@heartnote/domain/stock';
import { sql } from 'kysely';
import { readPage } from '../../db/paging';
import { transact } from '../../db/transact';
import { managersOnly } from '../../http/authorize';
import { invalid, Refusal } from '../../http/refusal';
import { type Route, route } from '../../http/route';
import { productFor, readProduct, readStoreProduct } from '../catalogue/products';
import { expireOverdueHolds } from '../reservations/deadlines';
import { activeHolds } from '../reservations/reading';
import { readStore } from '../stores/readStore';
import { adjust } from './adjust';
import { addProduct, editProduct } from './editProducts';

export const stockRoutes: Route[] = [
  route(findByBarcode, async ({ db }, { caller, params }) => {
    const reading = readBarcode(params.code);
    if ('problem' in reading) throw invalid('code', reading.problem);
    const product = await db
      .selectFrom('products')
      .selectAll()
      .where('storeId', '=', caller.storeId)
      .where('barcode', 'in', reading.codes)
      .orderBy((order) => order('barcode', '=', reading.codes[0]), 'desc')
      .executeTakeFirstOrThrow(() => new Refusal('unknown_barcode', 'No product with this code'));
    return productFor(caller, product);
  }),

  route(createProduct, async (context, { caller, body }) =>
    productFor(caller, await transact(context, (tx) => addProduct(tx, caller, body))),
  ),

  route(updateProduct, async (context, { caller, params, body }) => {
    const target = { id: params.id, storeId: caller.storeId };
    return productFor(caller, await transact(context, (tx) => editProduct(tx, target, body)));
  }),

  route(listArchived, async ({ db }, { caller: { storeId } }) => ({
    items: await db
      .selectFrom('products')
      .selectAll()
      .where((where) => where.and({ storeId, archived: true }))
      .orderBy('name')
      .execute(),
  })),

  route(adjustStock, async (context, { caller, params, body }) => {
    const { db } = context;
    if (!mayAdjust(caller.role, body.reason, await readStore(db, caller.storeId))) throw managersOnly();
    const { id: productId } = await readStoreProduct(db, caller.storeId, params.id);
    await expireOverdueHolds(context, productId);
    await transact(context, (tx) => adjust(tx, { ...body, productId, actorId: caller.id }));
    return productFor(caller, await readProduct(db, productId));
  }),

  route(listProductHolds, async ({ db }, { caller, params }) => {
    const { id } = await readStoreProduct(db, caller.storeId, params.id);
    return { items: await activeHolds(db).where('productId', '=', id).orderBy('createdAt').execute() };
  }),

  route(listStockHistory, async ({ db }, { caller, params, query }) => {
    const { id } = await readStoreProduct(db, caller.storeId, params.id);
    const history = db
      .selectFrom('stockMovements')
      .selectAll()
      .select(sql<string | null>`(select name from users where id = actor_id)`.as('actorName'))
      .select(sql<string | null>`(select code from reservations where id = reservation_id)`.as('pickupCode'))
      .where('productId', '=', id);
    return readPage(history, 'id', query.cursor);
  }),
];
