import type { NoticeSubject } from '@heartnote/domain/contracts/notices';
import { sql } from 'kysely';
import type { Tx } from '../../db/transact';
import { room } from '../../live/rooms';
import { managerIdsOf } from '../team/members';

export interface NoticeText {
  title: string;
  body: string;
  subject: NoticeSubject;
  subjectId?: string;
  quotedUserId?: string;
}

export interface AddressedNotice extends NoticeText {
  /** A notice for a deleted account is dropped. */
  userId: string | null;
}

/** Stores notices with the change that causes them. The sweep pushes them later. */
export async function notify(tx: Tx, notices: AddressedNotice[]): Promise<void> {
  if (notices.length === 0) return;
  const column = (key: keyof AddressedNotice): unknown[] => notices.map((notice) => notice[key]);
  const { rows } = await sql<{ id: string; userId: string }>`
    insert into notices (user_id, title, body, subject, subject_id, quoted_user_id, created_at, push_due_at)
    select notice.*, ${tx.now}, ${tx.now}
    from unnest(
      ${column('userId')}::uuid[], ${column('title')}::text[], ${column('body')}::text[],
      ${column('subject')}::text[], ${column('subjectId')}::uuid[], ${column('quotedUserId')}::uuid[]
    ) as notice (user_id, title, body, subject, subject_id, quoted_user_id)
    join users on users.id = notice.user_id and users.phone is not null
    for key share of users
    returning id, user_id`.execute(tx.db);
  for (const { id, userId } of rows) tx.emit([room.user(userId)], { type: 'notice', id });
}

/** `actorId` is left out: a manager needs no notice of what they did themselves. */
export async function notifyManagers(
  tx: Tx,
  { storeId, actorId }: { storeId: string; actorId?: string | null },
  text: NoticeText,
): Promise<void> {
  const ids = await managerIdsOf(tx, storeId);
  await notify(
    tx,
    ids.filter((id) => id !== actorId).map((userId) => ({ ...text, userId })),
  );
}

/** For when someone loses a role: those notices quote colleagues' messages and hours. */
export async function withdrawTeamNotices({ db }: Tx, userId: string): Promise<void> {
  await db
    .deleteFrom('notices')
    .where('userId', '=', userId)
    .where('subject', 'not in', ['reservation', 'product'])
    .execute();
}
