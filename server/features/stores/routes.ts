import { listStores, updateStore } from '@heartnote/domain/contracts/stores';
import { notFound } from '../../http/refusal';
import { type Route, route } from '../../http/route';
import { room } from '../../live/rooms';
import { readStores } from './readStore';

export const storeRoutes: Route[] = [
  route(listStores, async ({ db }) => ({ items: await readStores(db) })),

  route(updateStore, async ({ db, publish }, { caller, params: { id }, body }) => {
    if (id !== caller.storeId) throw notFound('store');
    const store = await db
      .updateTable('stores')
      .set({ ...body, id })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    publish([{ rooms: [room.everyone], event: { type: 'store', id } }]);
    return store;
  }),
];
