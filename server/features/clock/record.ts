import { showsLeaving } from '@heartnote/domain/boundary';
import { CLOCK, CLOCK_STEPS } from '@heartnote/domain/clock';
import { type ClockObjection, fixOf, objectionTo, shiftAround } from '@heartnote/domain/clockRules';
import type { Shift } from '@heartnote/domain/contracts/shifts';
import type { Store } from '@heartnote/domain/contracts/stores';
import type { ClockEvent, TimeEntry } from '@heartnote/domain/contracts/timeEntries';
import { after, DAY, elapsed } from '@heartnote/domain/durations';
import { describeFlags, type TimeFlag } from '@heartnote/domain/timeReview';
import type { Tx } from '../../db/transact';
import { teamOnly } from '../../http/authorize';
import { Refusal, signedOut } from '../../http/refusal';
import { shiftsEndingAfter } from '../schedule/readShifts';
import { readStore } from '../stores/readStore';
import { entriesOf, latestStretch, saveEntry, type Worker } from './entries';

export function shiftsNear(
  { db }: Pick<Tx, 'db'>,
  { staffId, storeId }: Worker,
  at: Date | string,
): Promise<Shift[]> {
  return shiftsEndingAfter(db, storeId, after(at, -DAY).toISOString())
    .where('start', '<', after(at, 7 * DAY).toISOString())
    .where((where) => where.and({ staffId, published: true }))
    .execute();
}

/** Locks the person. What a phone queued before it could know that they had left a team belongs to that store. */
async function employerAt(
  { db }: Tx,
  staffId: string,
  event: ClockEvent,
): Promise<{ storeId: string; hasLeft: boolean }> {
  const { storeId, formerStoreId, leftTeamAt } = await db
    .selectFrom('users')
    .select(['storeId', 'formerStoreId', 'leftTeamAt'])
    .where('id', '=', staffId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(signedOut);
  if (event.queued && formerStoreId && leftTeamAt) {
    const hasMovedOn =
      storeId && (event.type === 'clock_in' || (await latestStretch(db, { staffId, storeId }, event.at)));
    const grace = hasMovedOn ? 0 : CLOCK.longestStretch;
    if (elapsed(leftTeamAt, event.at) <= grace) return { storeId: formerStoreId, hasLeft: true };
  }
  if (!storeId) throw teamOnly();
  return { storeId, hasLeft: false };
}

function flagsWhere(conditions: Partial<Record<TimeFlag, boolean>>): TimeFlag[] {
  return (Object.keys(conditions) as TimeFlag[]).filter((flag) => conditions[flag]);
}

/** Reasons to keep an event for review and not count it, whoever is waiting for the answer. */
function doubtsAbout(event: ClockEvent, store: Store, now: Date, hasLeft: boolean): TimeFlag[] {
  const { type, at, secondCheck } = event;
  const fix = fixOf(event);
  const confirmed = fix && secondCheck && showsLeaving({ ...fix, at }, secondCheck, store);
  return flagsWhere({
    left_team: hasLeft,
    too_old: elapsed(at, now) > CLOCK.oldestEvent,
    future: elapsed(now, at) > CLOCK.furthestAhead,
    departure_unconfirmed: type === 'auto_clock_out' && !confirmed,
  });
}

/** Things for a manager to know, which do not stop the event from counting. */
function remarksOn(event: ClockEvent, shift: Shift | undefined): TimeFlag[] {
  const starts = event.type === 'clock_in';
  const ends = CLOCK_STEPS[event.type].to === 'off';
  return flagsWhere({
    no_shift: starts && !shift,
    unwatched: starts && event.unwatched,
    simulated_location: event.simulatedLocation,
    late_clock_out: ends && shift && elapsed(shift.end, event.at) > CLOCK.lateAfterShift,
  });
}

function refuse({ code, message, advice }: ClockObjection): Refusal {
  return new Refusal(code, message, { advice });
}

function answerWith(entry: TimeEntry): TimeEntry | Refusal {
  if (entry.counted || entry.review) return entry;
  const advice = `${describeFlags(entry.flags)}. It counts once they accept it.`;
  return new Refusal('needs_review', 'A manager will review this entry', { advice });
}

export async function recordEvent(tx: Tx, staffId: string, event: ClockEvent): Promise<TimeEntry | Refusal> {
  const { id, type, at, lat, lng, accuracyM } = event;
  const { storeId, hasLeft } = await employerAt(tx, staffId, event);
  const worker = { staffId, storeId };
  const repeated = id && (await entriesOf(tx.db, worker).where('id', '=', id).executeTakeFirst());
  if (repeated) return answerWith(repeated);

  const store = await readStore(tx.db, storeId);
  const shifts = await shiftsNear(tx, worker, at);
  const latest = await latestStretch(tx.db, worker, at);
  const objection = objectionTo(event, { store, shifts, latest });
  const doubts = doubtsAbout(event, store, tx.now, hasLeft);
  if (objection && !event.queued && doubts.length === 0) throw refuse(objection);
  if (objection) doubts.push(objection.code);

  const shift =
    type === 'clock_in'
      ? shiftAround(shifts, at, store.timezone)
      : shifts.find((it) => it.id === latest?.first.shiftId);
  const judgement = {
    shiftId: shift?.id,
    counted: doubts.length === 0,
    flags: [...doubts, ...remarksOn(event, shift)],
  };
  return answerWith(
    await saveEntry(tx, { ...worker, ...judgement, id, type, at: new Date(at), lat, lng, accuracyM }),
  );
}
