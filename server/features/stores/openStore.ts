import type { Store, storeSettings } from '@heartnote/domain/contracts/stores';
import type { TeamMember } from '@heartnote/domain/contracts/team';
import type { z } from 'zod';
import type { Workplace } from '../../context';
import { transact } from '../../db/transact';
import { room } from '../../live/rooms';
import { enrol } from '../team/membership';

export function openStore(
  workplace: Workplace,
  settings: Omit<z.output<typeof storeSettings>, 'staffCanSell'>,
  owner: { phone: string; name: string },
): Promise<{ store: Store; manager: TeamMember }> {
  return transact(workplace, async (tx) => {
    const store = await tx.db.insertInto('stores').values(settings).returningAll().executeTakeFirstOrThrow();
    tx.emit([room.everyone], { type: 'store', id: store.id });
    return { store, manager: await enrol(tx, store.id, { ...owner, role: 'manager' }) };
  });
}
