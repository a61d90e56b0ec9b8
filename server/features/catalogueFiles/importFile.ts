import { hash } from 'node:crypto';
import type { ImportReport } from '@heartnote/domain/contracts/catalogueFiles';
import { productDetails, type ProductField } from '@heartnote/domain/productFields';
import { sql } from 'kysely';
import type { Workplace } from '../../context';
import { anyOf } from '../../db/anyOf';
import { takeTurn, transact, type Tx } from '../../db/transact';
import { lockProducts } from '../catalogue/products';
import { markCatalogueChanged } from '../catalogue/snapshot';
import { expireOverdueHolds } from '../reservations/deadlines';
import { moveStock } from '../stock/moveStock';
import { fieldsOf } from './headers';
import { idsNamedIn } from './matching';
import { planImport, type Write } from './plan';
import { recallPreview, rememberPreview } from './previews';
import { readEntries } from './readEntries';
import { readSheet } from './readSheet';
import { reportOf } from './report';

export interface ImportOrder {
  storeId: string;
  actorId: string | null;
  dryRun: boolean;
  /** Whether the file's quantities replace those of existing products. */
  count: boolean;
  columns?: (ProductField | null)[];
}

const ROWS_PER_STATEMENT = 1000;

async function saveDetails({ db, now }: Tx, storeId: string, writes: Write[]): Promise<void> {
  const columns = [...productDetails.keyof().options, 'updatedAt'];
  const list = (prefix: string): unknown => sql.join(columns.map((column) => sql.ref(prefix + column)));
  await sql`
    insert into products (store_id, id, ${list('')})
    select ${storeId}, details.*, ${now}
    from json_to_recordset(${JSON.stringify(writes.map(({ after }) => after))}) as details (
      id uuid, barcode text, name text, house text, "sizeMl" integer, price numeric, family text,
      "notesTop" text[], "notesHeart" text[], "notesBase" text[], description text)
    on conflict (id) do update set (${list('')}) = (${list('excluded.')})`.execute(db);
}

async function save(tx: Tx, { storeId, actorId }: ImportOrder, writes: Write[]): Promise<void> {
  await lockProducts(
    tx,
    writes.flatMap(({ before }) => (before ? [before.id] : [])),
  );
  const described = writes.filter(
    ({ before, fields }) => !before || fields.some((field) => field !== 'onHand'),
  );
  for (let start = 0; start < described.length; start += ROWS_PER_STATEMENT) {
    await saveDetails(tx, storeId, described.slice(start, start + ROWS_PER_STATEMENT));
  }
  if (described.length > 0) await markCatalogueChanged(tx, storeId);
  await moveStock(
    tx,
    writes.map(({ before, after }) => ({
      productId: after.id,
      reason: 'import',
      onHandChange: after.onHand - (before?.onHand ?? 0),
      actorId,
    })),
  );
}

export async function importFile(
  workplace: Workplace,
  file: Buffer,
  order: ImportOrder,
): Promise<ImportReport> {
  const { storeId, dryRun, count, columns } = order;
  const sheet = await readSheet(file);
  const fields = columns
    ? sheet.headers.map((_header, index) => columns[index] ?? null)
    : fieldsOf(sheet.headers);
  const entries = await readEntries(sheet, fields);
  const preview = { storeId, fileHash: hash('sha256', file) };
  if (count) await expireOverdueHolds(workplace);

  const outcomes = await transact(workplace, async (tx) => {
    if (!dryRun) await takeTurn(tx, 'catalogue', storeId);
    const ids = await idsNamedIn(tx.db, storeId, entries);
    const products = await tx.db
      .selectFrom('products')
      .selectAll()
      .where('id', '=', anyOf(ids))
      .$if(count && !dryRun, (all) => all.orderBy('id').forNoKeyUpdate())
      .execute();
    const counting = count
      ? await (dryRun ? rememberPreview(tx, preview, products) : recallPreview(tx, preview))
      : undefined;

    const planned = planImport(entries, products, counting);
    if (!dryRun) {
      await save(
        tx,
        order,
        planned.flatMap(({ write }) => write ?? []),
      );
    }
    return planned;
  });
  return reportOf(sheet, fields, outcomes);
}
