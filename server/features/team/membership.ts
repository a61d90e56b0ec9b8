import type { TeamMember } from '@heartnote/domain/contracts/team';
import { takeTurn, type Tx } from '../../db/transact';
import { Refusal } from '../../http/refusal';
import { room } from '../../live/rooms';
import { withdrawTeamNotices } from '../notices/notify';
import { managerIdsOf } from './members';

/** Undoes a change that leaves no manager; otherwise makes it apply at once. */
export async function finishChange(tx: Tx, storeId: string, userId: string): Promise<void> {
  if ((await managerIdsOf(tx, storeId)).length === 0) {
    throw new Refusal('last_manager', 'A store needs a manager. Make someone else a manager first');
  }
  tx.emit([room.user(userId)], { type: 'disconnect' });
  tx.emit([room.team(storeId)], { type: 'team' });
}

/** Adds a person, making their account if they have none, or changes a member's role. */
export async function enrol(
  tx: Tx,
  storeId: string,
  { phone, name, role }: Pick<TeamMember, 'phone' | 'name' | 'role'>,
): Promise<TeamMember> {
  await takeTurn(tx, 'roster', storeId);
  const managersBefore = await managerIdsOf(tx, storeId);
  const member = await tx.db
    .insertInto('users')
    .values({ phone, name, role, storeId, unclaimed: true, createdAt: tx.now })
    .onConflict((conflict) =>
      conflict
        .column('phone')
        .doUpdateSet({ role, storeId })
        .where((where) => where('users.storeId', 'is', null).or('users.storeId', '=', storeId)),
    )
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new Refusal('other_store', "That number is on another store's team", { field: 'phone' }),
    );
  await finishChange(tx, storeId, member.id);
  if (role === 'staff' && managersBefore.includes(member.id)) await withdrawTeamNotices(tx, member.id);
  return { ...member, phone };
}
