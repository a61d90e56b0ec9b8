import type { ClockEventType } from '@heartnote/domain/clock';
import type { Shift } from '@heartnote/domain/contracts/shifts';
import { after, HOUR, MINUTE } from '@heartnote/domain/durations';
import { addDays, dayOf } from '@heartnote/domain/storeTime';
import { transact } from '@heartnote/server/db/transact';
import { recordEvent } from '@heartnote/server/features/clock/record';
import { withRoster } from '@heartnote/server/features/schedule/roster';
import { addShift } from '@heartnote/server/features/schedule/shifts';
import { advanceOffer, makeOffer } from '@heartnote/server/features/schedule/swaps';
import { at, type Colleague, hoursAgo, type Stage } from './stage';

const DAYS_EACH_WAY = 10;

/** Each person is their own actor here, so that nobody gets a notice for every shift. */
function plan({ workplace }: Stage, who: Colleague, start: string, end: string): Promise<Shift> {
  return withRoster(workplace, who, (roster) =>
    addShift(roster, { staffId: who.id, start, end, published: true }),
  );
}

async function planShifts(stage: Stage): Promise<Shift[]> {
  const { workplace, store, noor, sam, priya, theo } = stage;
  const now = workplace.clock.now();
  const pattern: [Colleague, string, string][] = [
    [sam, '10:00', '18:00'],
    [priya, '12:00', '19:00'],
    [theo, '10:00', '16:00'],
    [noor, '09:30', '17:30'],
  ];

  // Today Sam's shift is running and the other test logins have none, so all can clock in at any hour.
  const lastHour = new Date(Math.floor(now.getTime() / HOUR) * HOUR);
  const shifts = [await plan(stage, sam, lastHour.toISOString(), after(lastHour, 8 * HOUR).toISOString())];
  for (let offset = -DAYS_EACH_WAY; offset <= DAYS_EACH_WAY; offset++) {
    const day = addDays(dayOf(now, store.timezone), offset);
    for (const [index, [who, start, end]] of pattern.entries()) {
      const isOff = offset === 0 || (offset + 2 * index + 17) % 7 >= 5;
      if (!isOff) shifts.push(await plan(stage, who, `${day}T${start}`, `${day}T${end}`));
    }
  }
  return shifts;
}

async function work({ workplace, store }: Stage, shift: Shift, minutesLate: number): Promise<void> {
  const punches: [ClockEventType, Date][] = [
    ['clock_in', after(shift.start, -4 * MINUTE)],
    ['break_start', after(shift.start, 2.5 * HOUR)],
    ['break_end', after(shift.start, 3 * HOUR)],
    ['clock_out', after(shift.end, minutesLate * MINUTE)],
  ];
  for (const [type, moment] of punches) {
    const event = { type, at: moment.toISOString(), lat: store.lat, lng: store.lng, accuracyM: 12 };
    await transact(at(workplace, moment), (tx) => recordEvent(tx, shift.staffId, event));
  }
}

export async function seedWork(stage: Stage): Promise<void> {
  const { workplace, store, sam, priya, theo } = stage;
  const now = workplace.clock.now().toISOString();
  const shifts = await planShifts(stage);

  const past = shifts.filter(({ end }) => end < now);
  const overran = past.findLast(({ staffId }) => staffId === theo.id);
  for (const [index, shift] of past.entries()) await work(stage, shift, shift === overran ? 150 : index % 7);

  const shiftIn = (days: number, who: Colleague): string => {
    const day = addDays(dayOf(now, store.timezone), days);
    return (
      shifts.find(({ staffId, start }) => staffId === who.id && dayOf(start, store.timezone) === day)?.id ??
      ''
    );
  };
  const earlier = hoursAgo(workplace, 3);
  await withRoster(earlier, priya, (roster) =>
    makeOffer(roster, { fromShiftId: shiftIn(2, priya), toShiftId: shiftIn(1, sam) }),
  );
  const { id } = await withRoster(earlier, theo, (roster) =>
    makeOffer(roster, { fromShiftId: shiftIn(4, theo), toShiftId: shiftIn(4, priya) }),
  );
  await withRoster(earlier, priya, (roster) => advanceOffer(roster, priya, id, 'accept'));
}
