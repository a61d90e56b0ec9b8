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
import { readPage } from '../../db/paging';
import { transact } from '../../db/transact';
import { sendCsv } from '../../http/csv';
import { type Route, route } from '../../http/route';
import { entriesOf, inOrderFrom } from './entries';
import { recordEvent, shiftsNear } from './record';
import { reviewTimeEntry } from './review';
import { timesheetsAsCsv, timesheetsOf } from './timesheets';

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

  route(listTimesheets, async (context, { caller: { id, role, storeId }, query: { week } }) => ({
    items: await timesheetsOf(context, { storeId, week, staffId: role === 'manager' ? undefined : id }),
  })),

  route(exportTimesheets, async (context, { caller: { storeId }, query: { week }, reply }) => {
    const csv = timesheetsAsCsv(await timesheetsOf(context, { storeId, week }), week);
    return sendCsv(reply, `hours-${mondayOf(week)}.csv`, csv);
  }),
];
