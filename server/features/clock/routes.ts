import {
  exportTimesheets,
  getClock,
  listFlaggedEntries,
  listTimeEntries,
  listTimesheets,
  recordClockEvent,
  reviewEntry,
} from '@heartnote/domain/contracts/timeEntries';
import { elapsed } from '@heartnote/domain/durations';
import { mondayOf } from '@heartnote/domain/storeTime';
import { sql } from 'kysely';
import { readPage, slicePage } from '../../db/paging';
import { transact } from '../../db/transact';
import { sendCsv } from '../../http/csv';
import { type Route, route } from '../../http/route';
import { entriesOf, inOrderFrom } from './entries';
import { recordEvent, shiftsNear } from './record';
import { reviewTimeEntry } from './review';
import { timesheetsAsCsv, timesheetsOf, workWeekOf, peopleOf } from './timesheets';

export const clockRoutes: Route[] = [
  route(recordClockEvent, (context, { caller, body }) =>
    transact(context, (tx) => recordEvent(tx, caller.id, body)),
  ),

  route(listTimeEntries, async ({ db }, { caller: { id: staffId, storeId }, query }) => {
    const page = await readPage(
      entriesOf(db, { staffId, storeId }).where('counted', '=', true),
      'seq',
      query.cursor,
    );
    return { ...page, items: page.items.reverse().sort((a, b) => elapsed(b.at, a.at)) };
  }),

  route(getClock, async ({ db, clock }, { caller: { id: staffId, storeId } }) => {
    const [entries, shifts] = await Promise.all([
      inOrderFrom(entriesOf(db, { staffId, storeId }), clock.now()).execute(),
      shiftsNear({ db }, { staffId, storeId }, clock.now()),
    ]);
    return { entries, shifts };
  }),

  route(listFlaggedEntries, async ({ db }, { caller: { storeId } }) => ({
    items: await entriesOf(db, { storeId })
      .where(sql<boolean>`flags <> '{}' and review is null`)
      .orderBy('at')
      .orderBy('seq')
      .execute(),
  })),

  route(reviewEntry, (context, { caller, params, body }) =>
    transact(context, (tx) => reviewTimeEntry(tx, caller, params.id, body)),
  ),

  route(listTimesheets, async (context, { caller, query }) => {
    const week = await workWeekOf(context.db, caller.storeId, query.week);
    const people =
      caller.role === 'manager'
        ? await peopleOf(context.db, week)
        : [{ staffId: caller.id, staffName: caller.name }];
    const { items, next } = slicePage(people, query.cursor);
    return { items: await timesheetsOf(context, week, items), next };
  }),

  route(exportTimesheets, async (context, { caller, query, reply }) => {
    const week = await workWeekOf(context.db, caller.storeId, query.week);
    const timesheets = await timesheetsOf(context, week, await peopleOf(context.db, week));
    return sendCsv(reply, `hours-${mondayOf(query.week)}.csv`, timesheetsAsCsv(timesheets, week));
  }),
];
