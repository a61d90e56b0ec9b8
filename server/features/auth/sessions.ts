import type { SignedIn } from '@heartnote/domain/contracts/auth';
import { after } from '@heartnote/domain/durations';
import { SIGN_IN } from '@heartnote/domain/signIn';
import type { Context } from '../../context';
import type { Tx } from '../../db/transact';
import { Refusal, signedOut } from '../../http/refusal';
import { room } from '../../live/rooms';
import { callerWhere } from './callers';
import { opaqueToken, type Secrets } from './secrets';

async function findOrSignUp(
  { db, now }: Tx,
  phone: string,
  givenName: string | undefined,
): Promise<{ id: string }> {
  const known = await db
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (known && !known.unclaimed) return known;

  // A number that was added by mistake and removed again must not give its owner a stranger's name.
  const name = known?.storeId ? known.name : givenName;
  if (!name) throw new Refusal('name_required', 'Tell us your name to finish signing up');
  return db
    .insertInto('users')
    .values({ phone, name, createdAt: now })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ name, unclaimed: false }))
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Signs a device in as the owner of a phone number that has been proved. */
export async function startSession(
  tx: Tx,
  secrets: Secrets,
  { phone, name }: { phone: string; name?: string },
): Promise<SignedIn> {
  const user = await findOrSignUp(tx, phone, name);
  const refreshToken = opaqueToken();
  const session = await tx.db
    .insertInto('sessions')
    .values({
      userId: user.id,
      refreshTokenHash: secrets.hash(refreshToken),
      expiresAt: after(tx.now, SIGN_IN.refreshTokenIdleLifetime),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return {
    refreshToken,
    accessToken: await secrets.signAccessToken(session.id, tx.now),
    user: await callerWhere(tx.db, 'sessions.id', session.id),
  };
}

/** The refresh token does not rotate: rewriting a biometric keychain item would prompt each time. */
export async function renewAccess({ db, secrets, clock }: Context, refreshToken: string): Promise<string> {
  const now = clock.now();
  const session = await db
    .updateTable('sessions')
    .set({ expiresAt: after(now, SIGN_IN.refreshTokenIdleLifetime) })
    .where('refreshTokenHash', '=', secrets.hash(refreshToken))
    .where('expiresAt', '>', now.toISOString())
    .returning('id')
    .executeTakeFirstOrThrow(signedOut);
  return secrets.signAccessToken(session.id, now);
}

export async function endSession({ db, secrets, publish }: Context, refreshToken: string): Promise<void> {
  const ended = await db
    .deleteFrom('sessions')
    .where('refreshTokenHash', '=', secrets.hash(refreshToken))
    .returning('id')
    .execute();
  publish(ended.map(({ id }) => ({ rooms: [room.device(id)], event: { type: 'disconnect' } })));
}

export async function grantClockToken({ db, secrets }: Context, sessionId: string): Promise<string> {
  const token = opaqueToken();
  await db
    .updateTable('sessions')
    .set({ clockTokenHash: secrets.hash(token) })
    .where('id', '=', sessionId)
    .execute();
  return token;
}

export async function forgetExpiredSessions({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', clock.now().toISOString()).execute();
}
