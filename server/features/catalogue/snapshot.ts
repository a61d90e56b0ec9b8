import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { listProducts, type Perfume } from '@heartnote/domain/contracts/catalogue';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import type { Tx } from '../../db/transact';
import { room } from '../../live/rooms';
import { readStore } from '../stores/readStore';

/** A store's catalogue at one version. Every shopper reads it and few things change it. */
export interface Snapshot {
  items: Perfume[];
  gzipped: Buffer;
}

const snapshots = new Map<string, { etag: string; snapshot: Promise<Snapshot> }>();

async function takeSnapshot(db: Db, storeId: string): Promise<Snapshot> {
  const rows = await db
    .selectFrom('products')
    .selectAll()
    .where('storeId', '=', storeId)
    .where('archived', '=', false)
    .orderBy(sql`lower(unaccent(name))`)
    .orderBy('sizeMl')
    .orderBy('id')
    .execute();
  const body = listProducts.output.parse({ items: rows });
  return { items: body.items, gzipped: await promisify(gzip)(JSON.stringify(body)) };
}

export async function catalogueOf(db: Db, storeId: string): Promise<Snapshot & { etag: string }> {
  const { catalogueVersion } = await readStore(db, storeId);
  const etag = `W/"${catalogueVersion}"`;
  const cached = snapshots.get(storeId);
  const snapshot = cached?.etag === etag ? cached.snapshot : takeSnapshot(db, storeId);
  snapshots.set(storeId, { etag, snapshot });
  try {
    return { ...(await snapshot), etag };
  } catch (error) {
    snapshots.delete(storeId);
    throw error;
  }
}

/** Has everyone who is watching the store read its catalogue and stock again. */
export function announceCatalogue(tx: Tx, storeId: string): void {
  tx.emit([room.visitors(storeId), room.team(storeId)], { type: 'catalogue' });
}

/** The version is random rather than a count, so that a restored backup never repeats one. */
export async function markCatalogueChanged(tx: Tx, storeId: string): Promise<void> {
  await tx.db
    .updateTable('stores')
    .set({ catalogueVersion: sql`gen_random_uuid()` })
    .where('id', '=', storeId)
    .execute();
  announceCatalogue(tx, storeId);
}
