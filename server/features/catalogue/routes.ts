import { getProduct, listBranchesWith, listProducts, listStock } from '@heartnote/domain/contracts/catalogue';
import { type Route, route } from '../../http/route';
import { readStore } from '../stores/readStore';
import { available, productFor, readProduct } from './products';
import { catalogueOf } from './snapshot';

export const catalogueRoutes: Route[] = [
  route(listProducts, async ({ db }, { query, request, reply }) => {
    const { items, gzipped, etag } = await catalogueOf(db, query.storeId);
    void reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding, origin' });
    if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
    if (!request.headers['accept-encoding']?.includes('gzip')) return { items };
    return reply.type('application/json; charset=utf-8').header('content-encoding', 'gzip').send(gzipped);
  }),

  route(listStock, async ({ db }, { query, caller }) => {
    const store = await readStore(db, query.storeId);
    const items = await db
      .selectFrom('products')
      .select(['id as productId', available.as('available'), 'version'])
      .$if(caller?.storeId === store.id, (levels) => levels.select(['onHand', 'reserved']))
      .where('storeId', '=', store.id)
      .where('archived', '=', false)
      .execute();
    return { items };
  }),

  route(getProduct, async ({ db }, { params, caller }) =>
    productFor(caller, await readProduct(db, params.id)),
  ),

  route(listBranchesWith, async ({ db }, { params }) => {
    const { barcode, storeId } = await readProduct(db, params.id);
    const items = await db
      .selectFrom('products')
      .select(['storeId', 'id as productId', available.as('available')])
      .where('barcode', '=', barcode ?? '')
      .where('storeId', '<>', storeId)
      .where('archived', '=', false)
      .where(available, '>', 0)
      .execute();
    return { items };
  }),
];
