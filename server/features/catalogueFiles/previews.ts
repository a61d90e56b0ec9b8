import { after, DAY } from '@heartnote/domain/durations';
import type { Tx } from '../../db/transact';
import type { Listed } from './matching';
import type { Counting } from './plan';

const PREVIEWS_KEPT_FOR = 30 * DAY;

interface PreviewKey {
  storeId: string;
  fileHash: string;
}

/** Keeps the stock that the preview of a count showed, so that its import can tell what has moved since. */
export async function rememberPreview(
  { db, now }: Tx,
  key: PreviewKey,
  products: Listed[],
): Promise<Counting> {
  const preview = { onHand: JSON.stringify(products.map(({ id, onHand }) => [id, onHand])), createdAt: now };
  await db
    .deleteFrom('countPreviews')
    .where('createdAt', '<', after(now, -PREVIEWS_KEPT_FOR).toISOString())
    .execute();
  await db
    .insertInto('countPreviews')
    .values({ ...key, ...preview })
    .onConflict((conflict) => conflict.columns(['storeId', 'fileHash']).doUpdateSet(preview))
    .execute();
  return { previewed: {} };
}

export async function recallPreview({ db }: Tx, key: PreviewKey): Promise<Counting> {
  const preview = await db
    .selectFrom('countPreviews')
    .select('onHand')
    .where((where) => where.and(key))
    .executeTakeFirst();
  return { previewed: Object.fromEntries(preview?.onHand ?? []) };
}
