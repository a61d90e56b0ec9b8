import type { TeamMember } from '@heartnote/domain/contracts/team';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import type { Db } from '../../db/connect';
import type { Tables } from '../../db/tables';
import type { Tx } from '../../db/transact';

export function teamOf(db: Db, storeId: string): SelectQueryBuilder<Tables, 'users', TeamMember> {
  return db.selectFrom('users').selectAll().where('storeId', '=', storeId).$narrowType<{ phone: NotNull }>();
}

export async function managerIdsOf({ db }: Tx, storeId: string): Promise<string[]> {
  const managers = await db
    .selectFrom('users')
    .select('id')
    .where('storeId', '=', storeId)
    .where('role', '=', 'manager')
    .execute();
  return managers.map(({ id }) => id);
}
