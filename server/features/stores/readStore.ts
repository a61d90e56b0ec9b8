import type { Selectable } from 'kysely';
import type { Db } from '../../db/connect';
import type { Tables } from '../../db/tables';
import { found } from '../../http/refusal';

export async function readStore(db: Db, id: string): Promise<Selectable<Tables['stores']>> {
  return found(await db.selectFrom('stores').selectAll().where('id', '=', id).executeTakeFirst(), 'store');
}

export function readStores(db: Db): Promise<Selectable<Tables['stores']>[]> {
  return db.selectFrom('stores').selectAll().orderBy('seq').execute();
}
