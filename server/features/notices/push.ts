import { SECOND } from '@heartnote/domain/durations';
import { withinTime } from '@heartnote/domain/withinTime';
import { sql } from 'kysely';
import type { Context } from '../../context';

const BATCH_SIZE = 50;
const SEND_TIMEOUT = 10 * SECOND;
/** Waits double from 15 s up to an hour, so this many attempts span about three days. */
const MOST_ATTEMPTS = 80;

interface DueNotice {
  id: string;
  userId: string;
  title: string;
  body: string;
}

/** Books the retry before sending, so a crash loses nothing and no lock is held while the sender works. */
async function claimDue({ db, clock }: Context): Promise<DueNotice[]> {
  const now = clock.now();
  const { rows } = await sql<DueNotice>`
    with due as materialized (
      select id from notices where push_due_at <= ${now}
      order by push_due_at limit ${BATCH_SIZE} for update skip locked
    ), claimed as (
      update notices set
        push_attempts = push_attempts + 1,
        push_due_at = case when push_attempts + 1 < ${MOST_ATTEMPTS}
          then ${now}::timestamptz + least(15 * 2 ^ push_attempts, 3600) * interval '1 second' end
      where id in (select id from due)
      returning *
    )
    select id, user_id, title, body from claimed order by seq`.execute(db);
  return rows;
}

async function push(context: Context, { id, userId, title, body }: DueNotice): Promise<void> {
  try {
    if (context.push) await withinTime(SEND_TIMEOUT, context.push.send(userId, title, body));
  } catch (error) {
    context.log.warn({ err: error, noticeId: id }, 'the push sender failed; the notice will be sent again');
    return;
  }
  await context.db.updateTable('notices').set({ pushDueAt: null }).where('id', '=', id).execute();
}

export async function pushDueNotices(context: Context): Promise<void> {
  let due: DueNotice[];
  do {
    due = await claimDue(context);
    await Promise.all(due.map((notice) => push(context, notice)));
  } while (due.length === BATCH_SIZE);
}
