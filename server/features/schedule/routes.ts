import {
  copyLastWeek,
  createShift,
  deleteShift,
  listShifts,
  publishWeek,
  updateShift,
} from '@heartnote/domain/contracts/shifts';
import { listSwaps, offerSwap, swapSteps } from '@heartnote/domain/contracts/swaps';
import { after, DAY } from '@heartnote/domain/durations';
import { LIVE_SWAP_STATUSES, type SwapStep } from '@heartnote/domain/swaps';
import { DONE, type Route, route } from '../../http/route';
import { inStoreTime } from '../stores/calendar';
import { readStore } from '../stores/readStore';
import { shiftsEndingAfter } from './readShifts';
import { withRoster } from './roster';
import { addShift, editShift, removeShift } from './shifts';
import { advanceOffer, makeOffer } from './swaps';
import { copyWeekBefore, publishDrafts } from './weeks';

const FINISHED_OFFERS_SHOWN_FOR = 14 * DAY;

export const scheduleRoutes: Route[] = [
  route(listShifts, async ({ db, clock }, { caller, query: { from = clock.now().toISOString(), to } }) => {
    const { timezone } = await readStore(db, caller.storeId);
    let shifts = shiftsEndingAfter(db, caller.storeId, inStoreTime(from, timezone));
    if (to) shifts = shifts.where('start', '<', inStoreTime(to, timezone));
    if (caller.role !== 'manager') shifts = shifts.where('published', '=', true);
    return { items: await shifts.execute() };
  }),

  route(createShift, (context, { caller, body }) =>
    withRoster(context, caller, (roster) => addShift(roster, body)),
  ),

  route(updateShift, (context, { caller, params, body }) =>
    withRoster(context, caller, (roster) => editShift(roster, params.id, body)),
  ),

  route(deleteShift, async (context, { caller, params }) => {
    await withRoster(context, caller, (roster) => removeShift(roster, params.id));
    return DONE;
  }),

  route(copyLastWeek, (context, { caller, body }) =>
    withRoster(context, caller, (roster) => copyWeekBefore(roster, body.week)),
  ),

  route(publishWeek, (context, { caller, body }) =>
    withRoster(context, caller, (roster) => publishDrafts(roster, body.week)),
  ),

  route(listSwaps, async ({ db, clock }, { caller: { id, role, storeId } }) => {
    const since = after(clock.now(), -FINISHED_OFFERS_SHOWN_FOR).toISOString();
    const items = await db
      .selectFrom('swapOffers')
      .selectAll()
      .where('storeId', '=', storeId)
      .where((where) => where('status', 'in', LIVE_SWAP_STATUSES).or('createdAt', '>', since))
      .$if(role !== 'manager', (all) => all.where((where) => where.or({ fromStaffId: id, toStaffId: id })))
      .orderBy('createdAt', 'desc')
      .execute();
    return { items };
  }),

  route(offerSwap, (context, { caller, body }) =>
    withRoster(context, caller, (roster) => makeOffer(roster, body)),
  ),

  ...(Object.keys(swapSteps) as SwapStep[]).map((step) =>
    route(swapSteps[step], (context, { caller, params }) =>
      withRoster(context, caller, (roster) => advanceOffer(roster, caller, params.id, step)),
    ),
  ),
];
