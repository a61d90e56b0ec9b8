import type { TeamMember } from '@heartnote/domain/contracts/team';
import { found } from '../../http/refusal';
import { flagOpenStretch } from '../clock/openStretches';
import { withdrawTeamNotices } from '../notices/notify';
import type { Roster } from '../schedule/roster';
import { removeFutureShifts } from '../schedule/shifts';
import { teamOf } from './members';
import { finishChange } from './membership';

/** Makes a member a shopper. Their time records stay. */
export async function dismiss(roster: Roster, userId: string): Promise<TeamMember> {
  const { db, store, now } = roster;
  const member = found(await teamOf(db, store.id).where('id', '=', userId).executeTakeFirst(), 'team member');
  const asShopper = { role: 'shopper', storeId: null } as const;
  await db
    .updateTable('users')
    .set({ ...asShopper, formerStoreId: store.id, leftTeamAt: now })
    .where('id', '=', userId)
    .execute();
  await finishChange(roster, store.id, userId);

  await withdrawTeamNotices(roster, userId);
  await removeFutureShifts(roster, member);
  await flagOpenStretch(roster, { staffId: userId, storeId: store.id });
  return { ...member, ...asShopper };
}
