import { randomInt } from 'node:crypto';
import type { SignedIn } from '@heartnote/domain/contracts/auth';
import { after, DAY, elapsed, HOUR, MINUTE, SECOND } from '@heartnote/domain/durations';
import { SIGN_IN } from '@heartnote/domain/signIn';
import { counted } from '@heartnote/domain/text';
import { withinTime } from '@heartnote/domain/withinTime';
import type { Selectable, Updateable } from 'kysely';
import type { Context } from '../../context';
import { spend } from '../../db/allowances';
import type { Db } from '../../db/connect';
import type { Tables } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { Refusal } from '../../http/refusal';
import { startSession } from './sessions';

type Attempt = Tables['signInAttempts'];

function locked(msLeft: number): Refusal {
  const wait = counted(Math.ceil(msLeft / MINUTE), 'minute');
  return new Refusal('locked', `Too many wrong codes. This number is locked for ${wait}`);
}

/** Also takes the number's row lock, so that simultaneous guesses are all counted. */
async function openAttempt({ db, now }: Tx, phoneHash: string): Promise<Selectable<Attempt>> {
  const attempt = await db
    .insertInto('signInAttempts')
    .values({ phoneHash })
    .onConflict((conflict) => conflict.column('phoneHash').doUpdateSet({ phoneHash }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const lockLeft = elapsed(now, attempt.lockedUntil ?? now);
  if (lockLeft > 0) throw locked(lockLeft);
  return attempt;
}

async function saveAttempt(db: Db, phoneHash: string, changes: Updateable<Attempt>): Promise<void> {
  await db.updateTable('signInAttempts').set(changes).where('phoneHash', '=', phoneHash).execute();
}

export async function textCode(context: Context, phone: string, network: string): Promise<void> {
  const { secrets, config, sms } = context;
  const phoneHash = secrets.hash(phone);
  const code = String(randomInt(10 ** SIGN_IN.codeLength)).padStart(SIGN_IN.codeLength, '0');

  await transact(context, async (tx) => {
    const { sentAt, codeHash } = await openAttempt(tx, phoneHash);
    const waitLeft = sentAt && codeHash ? SIGN_IN.resendAfter - elapsed(sentAt, tx.now) : 0;
    if (waitLeft > 0) {
      const resendInSeconds = Math.ceil(waitLeft / SECOND);
      const message = `We just sent a code. You can ask for another in ${counted(resendInSeconds, 'second')}`;
      throw new Refusal('too_soon', message, { resendInSeconds });
    }

    const resetAt = after(tx.now, HOUR);
    if (!(await spend(tx, { key: `codes:${phoneHash}`, limit: SIGN_IN.codesPerNumberPerHour, resetAt }))) {
      throw new Refusal('too_soon', 'We have sent this number several codes. Try again in an hour');
    }
    const perNetwork = {
      key: `codes:${secrets.hash(network)}`,
      limit: config.CODES_PER_ADDRESS_PER_HOUR,
      resetAt,
    };
    if (!(await spend(tx, perNetwork))) {
      throw new Refusal(
        'too_soon',
        'Too many codes were asked for from this network. Try another, or wait an hour',
      );
    }
    await saveAttempt(tx.db, phoneHash, { codeHash: secrets.hash(phone + code), sentAt: tx.now });
  });

  try {
    const text = `Your Heartnote code is ${code}. It lasts ${counted(SIGN_IN.codeLifetime / MINUTE, 'minute')}.`;
    await withinTime(10 * SECOND, sms.send(phone, text));
  } catch (error) {
    context.log.error({ err: error }, 'the SMS sender failed');
    await saveAttempt(context.db, phoneHash, { codeHash: null });
    throw new Refusal('sms_unavailable', 'We could not send the code. Check the number and try again');
  }
}

export function signInWithCode(
  context: Context,
  { phone, code, name }: { phone: string; code: string; name?: string },
): Promise<SignedIn> {
  const { secrets } = context;
  const phoneHash = secrets.hash(phone);

  return transact(context, async (tx) => {
    const { codeHash, sentAt, wrongEntries } = await openAttempt(tx, phoneHash);
    if (!codeHash || !sentAt || elapsed(sentAt, tx.now) >= SIGN_IN.codeLifetime) {
      throw new Refusal('code_expired', 'That code has expired. Ask for a new one');
    }
    if (codeHash === secrets.hash(phone + code)) {
      await saveAttempt(tx.db, phoneHash, { codeHash: null, wrongEntries: 0 });
      return startSession(tx, secrets, { phone, name });
    }

    const triesLeft = SIGN_IN.wrongEntriesBeforeLock - wrongEntries - 1;
    if (triesLeft > 0) {
      await saveAttempt(tx.db, phoneHash, { wrongEntries: wrongEntries + 1 });
      return new Refusal('wrong_code', `That code is not right. ${counted(triesLeft, 'try', 'tries')} left`);
    }
    const lockedUntil = after(tx.now, SIGN_IN.lockLength);
    await saveAttempt(tx.db, phoneHash, { codeHash: null, wrongEntries: 0, lockedUntil });
    return locked(SIGN_IN.lockLength);
  });
}

export async function forgetOldAttempts({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('signInAttempts')
    .where('sentAt', '<', after(clock.now(), -DAY).toISOString())
    .execute();
}
