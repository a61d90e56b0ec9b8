import { listNotices, markNoticesRead, registerPushToken } from '@heartnote/domain/contracts/notices';
import { SECOND } from '@heartnote/domain/durations';
import { withinTime } from '@heartnote/domain/withinTime';
import { readPage } from '../../db/paging';
import { Refusal } from '../../http/refusal';
import { DONE, type Route, route } from '../../http/route';
import { room } from '../../live/rooms';

/** A badge stops at "99+", so counting further would be wasted. */
const MOST_UNREAD_COUNTED = 100;

export const noticeRoutes: Route[] = [
  route(listNotices, async ({ db }, { caller, query }) => {
    const mine = db.selectFrom('notices').where('userId', '=', caller.id);
    const [page, unread] = await Promise.all([
      readPage(mine.selectAll(), 'seq', query.cursor),
      mine.select('userId').where('readAt', 'is', null).limit(MOST_UNREAD_COUNTED).execute(),
    ]);
    return { ...page, unread: unread.length };
  }),

  route(markNoticesRead, async ({ db, clock, publish }, { caller }) => {
    await db
      .updateTable('notices')
      .set({ readAt: clock.now() })
      .where('userId', '=', caller.id)
      .where('readAt', 'is', null)
      .execute();
    publish([{ rooms: [room.user(caller.id)], event: { type: 'notice' } }]);
    return DONE;
  }),

  route(registerPushToken, async ({ push, log }, { caller, body }) => {
    try {
      if (push) await withinTime(10 * SECOND, push.register({ ...body, userId: caller.id }));
      return DONE;
    } catch (error) {
      log.warn({ err: error }, 'the push sender could not register a device');
      throw new Refusal('unavailable', 'Notifications could not be turned on just now');
    }
  }),
];
