import { NEW_WATCH } from '@heartnote/domain/boundary';
import type { ClockState } from '@heartnote/domain/clock';
import { changeClockBook, loadClockBook, clockStateIn } from '@/stores/clockBook';
import { inTurns } from '@/utils/inTurns';
import { device } from '../device/ports';
import { inBackground } from '../faults';

const inTurn = inTurns();
let isAboutToWork = false;

/** Location is tracked while someone is working, and never on a break or after clock-out. */
export function matchTrackingToClock(): Promise<void> {
  return inTurn(async () => {
    const { clock, location } = device();
    const isWorking = clockStateIn(await loadClockBook(), clock.now()) === 'working';
    await (isWorking || isAboutToWork ? location.startChecks() : location.stopChecks());
  });
}

/** Android lets tracking start only while the app is in front, so it starts at the tap, before the wait for a fix. */
export async function trackingThrough<Result>(
  next: ClockState,
  change: () => Promise<Result>,
): Promise<Result> {
  isAboutToWork = next === 'working';
  if (isAboutToWork) inBackground(matchTrackingToClock());
  try {
    return await change();
  } finally {
    isAboutToWork = false;
    inBackground(matchTrackingToClock());
  }
}

/** Forgets the member's hours and shifts. Their unsent events stay. */
export async function goOffDuty(): Promise<void> {
  await changeClockBook(() => ({ duty: null, watch: NEW_WATCH }));
  await matchTrackingToClock();
}
