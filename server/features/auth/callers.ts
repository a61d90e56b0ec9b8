import type { User } from '@heartnote/domain/contracts/account';
import type { NotNull } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import type { Tx } from '../../db/transact';
import { signedOut } from '../../http/refusal';

/** A signed-in person on one device. */
export interface Caller extends User {
  sessionId: string;
  formerStoreId: string | null;
}

/** A caller on a store's team. */
export interface Member extends Caller {
  role: 'staff' | 'manager';
  storeId: string;
}

/** Read on every request, so that a change of role or a sign-out applies at once. */
export async function callerWhere(
  db: Db,
  column: 'sessions.id' | 'sessions.clockTokenHash',
  value: string,
): Promise<Caller> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'phone', 'name', 'role', 'storeId', 'formerStoreId', 'createdAt'])
    .select(['sessions.id as sessionId', 'biometricEnabled'])
    .where(column, '=', value)
    .$narrowType<{ phone: NotNull }>()
    .executeTakeFirstOrThrow(signedOut);
}

export async function callerOfAccessToken({ db, secrets, clock }: Context, token: string): Promise<Caller> {
  const sessionId = await secrets.readAccessToken(token, clock.now());
  if (!sessionId) throw signedOut();
  return callerWhere(db, 'sessions.id', sessionId);
}

export function callerOfClockToken({ db, secrets }: Context, token: string): Promise<Caller> {
  return callerWhere(db, 'sessions.clockTokenHash', secrets.hash(token));
}

/**
 * Makes one person's changes take turns, and refuses them once the account is deleted.
 * Rows are locked in this order: the person, reservations, products.
 */
export function lockCaller(tx: Tx, userId: string): Promise<Pick<User, 'storeId'>> {
  return tx.db
    .selectFrom('users')
    .select('storeId')
    .where('id', '=', userId)
    .where('phone', 'is not', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(signedOut);
}
