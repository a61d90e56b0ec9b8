import { NEW_WATCH } from '@heartnote/domain/boundary';
import { stateOf } from '@heartnote/domain/clock';
import { changeClockBook, loadClockBook, stretchesIn } from '@/stores/clockBook';
import { inTurns } from '@/utils/inTurns';
import { device } from '../device/ports';

const inTurn = inTurns();

/** Location is tracked while someone is working, and never on a break or after clock-out. */
export function matchTrackingToClock(): Promise<void> {
  return inTurn(async () => {
    const { clock, location } = device();
    const isWorking = stateOf(stretchesIn(await loadClockBook()).at(-1), clock.now()) === 'working';
    await (isWorking ? location.startChecks() : location.stopChecks());
  });
}

/** Forgets the member's hours and shifts. Their unsent events stay. */
export async function goOffDuty(): Promise<void> {
  await changeClockBook(() => ({ duty: null, watch: NEW_WATCH }));
  await matchTrackingToClock();
}
