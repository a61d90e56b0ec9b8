import type { ParsedInputOf } from '@heartnote/domain/contracts/endpoint';
import type { createProduct, updateProduct } from '@heartnote/domain/contracts/stockroom';
import { takeTurn, type Tx } from '../../db/transact';
import { Refusal } from '../../http/refusal';
import type { Member } from '../auth/callers';
import { type ProductRow, readProduct, readStoreProduct } from '../catalogue/products';
import { markCatalogueChanged } from '../catalogue/snapshot';
import { closeRequestsFor } from '../requests/waitingShoppers';
import { moveStock } from './moveStock';

function findInStore(
  { db }: Tx,
  match: { storeId: string; id?: string; barcode?: string },
): Promise<ProductRow | undefined> {
  return db
    .selectFrom('products')
    .selectAll()
    .where((where) => where.and(match))
    .executeTakeFirst();
}

async function checkBarcodeIsFree(tx: Tx, storeId: string, barcode: string, ownId?: string): Promise<void> {
  const owner = await findInStore(tx, { storeId, barcode });
  if (!owner || owner.id === ownId) return;
  const message = `${owner.name}${owner.archived ? ', which is archived,' : ''} already has this barcode`;
  throw new Refusal('duplicate_barcode', message, { field: 'barcode' });
}

export async function addProduct(
  tx: Tx,
  { id: actorId, storeId }: Pick<Member, 'id' | 'storeId'>,
  { onHand, ...details }: ParsedInputOf<typeof createProduct>['body'],
): Promise<ProductRow> {
  await takeTurn(tx, 'catalogue', storeId);
  const repeated = details.id && (await findInStore(tx, { storeId, id: details.id }));
  if (repeated) return repeated;
  if (details.barcode) await checkBarcodeIsFree(tx, storeId, details.barcode);

  const { id } = await tx.db
    .insertInto('products')
    .values({ ...details, storeId, updatedAt: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await markCatalogueChanged(tx, storeId);
  await moveStock(tx, [{ productId: id, reason: 'opening', onHandChange: onHand, actorId }]);
  return readProduct(tx.db, id);
}

export async function editProduct(
  tx: Tx,
  { storeId, id }: { storeId: string; id: string },
  changes: ParsedInputOf<typeof updateProduct>['body'],
): Promise<ProductRow> {
  await takeTurn(tx, 'catalogue', storeId);
  await readStoreProduct(tx.db, storeId, id);
  if (changes.barcode) await checkBarcodeIsFree(tx, storeId, changes.barcode, id);

  const product = await tx.db
    .updateTable('products')
    .set({ ...changes, updatedAt: tx.now })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (product.archived) await closeRequestsFor(tx, id);
  await markCatalogueChanged(tx, storeId);
  return product;
}
