import { after, DAY } from '@heartnote/domain/durations';
import type { Workplace } from '@heartnote/server/context';
import { takeTurn, transact } from '@heartnote/server/db/transact';
import { readStores } from '@heartnote/server/features/stores/readStore';
import { seedNotes } from './notes';
import { seedShopping } from './shopping';
import { seedStores } from './stores';
import { seedWork } from './work';

async function settleNotices({ db, clock }: Workplace): Promise<void> {
  const yesterday = after(clock.now(), -DAY).toISOString();
  await db.updateTable('notices').set({ pushDueAt: null }).execute();
  await db.updateTable('notices').set({ readAt: yesterday }).where('createdAt', '<', yesterday).execute();
}

export function seedIfEmpty(workplace: Workplace): Promise<void> {
  // The transaction only holds the lock, so that two servers starting together seed once.
  return transact(workplace, async (tx) => {
    await takeTurn(tx, 'catalogue', 'demo');
    if ((await readStores(tx.db)).length > 0) return;

    const stage = await seedStores(workplace);
    await seedShopping(stage);
    await seedWork(stage);
    await seedNotes(stage);
    await settleNotices(workplace);
  });
}
