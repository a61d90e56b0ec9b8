import type { ChatMessage } from '@heartnote/domain/contracts/assistant';
import { DEVICE_HEADER } from '@heartnote/domain/contracts/endpoint';
import { id } from '@heartnote/domain/contracts/fields';
import { after, DAY } from '@heartnote/domain/durations';
import type { FastifyRequest } from 'fastify';
import type { SelectQueryBuilder } from 'kysely';
import type { Workplace } from '../../context';
import type { Db } from '../../db/connect';
import type { Tables } from '../../db/tables';
import { invalid, signedOut } from '../../http/refusal';

const GUEST_THREADS_KEPT_FOR = 90 * DAY;

export type Owner = { userId: string } | { deviceId: string };

export function threadOf(
  db: Db,
  owner: Owner,
): SelectQueryBuilder<Tables, 'chatMessages', ChatMessage & { storeId: string }> {
  return db
    .selectFrom('chatMessages')
    .selectAll()
    .where((where) => where.and(owner));
}

/** Moves the thread of the guest on this device, if there is one, to the account now signed in on it. */
export async function adoptGuestThread(db: Db, userId: string, request: FastifyRequest): Promise<void> {
  const deviceId = id.safeParse(request.headers[DEVICE_HEADER]).data;
  if (!deviceId) return;
  await db
    .updateTable('chatMessages')
    .set({ userId, deviceId: null })
    .where('deviceId', '=', deviceId)
    .execute();
}

export async function ownerOf(
  db: Db,
  { caller, request }: { caller: { id: string } | null; request: FastifyRequest },
): Promise<Owner> {
  if (caller) {
    await adoptGuestThread(db, caller.id, request);
    return { userId: caller.id };
  }
  if (!request.headers[DEVICE_HEADER]) throw signedOut();
  const deviceId = id.safeParse(request.headers[DEVICE_HEADER]).data;
  if (!deviceId) throw invalid('X-Device-Id', 'Must be a UUID');
  return { deviceId };
}

export async function forgetOldGuestThreads({ db, clock }: Workplace): Promise<void> {
  await db
    .deleteFrom('chatMessages')
    .where('deviceId', 'is not', null)
    .where('createdAt', '<', after(clock.now(), -GUEST_THREADS_KEPT_FOR).toISOString())
    .execute();
}
