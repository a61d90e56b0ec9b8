import type { ClockEventType } from '@heartnote/domain/clock';
import { objectionTo } from '@heartnote/domain/clockRules';
import { SECOND } from '@heartnote/domain/durations';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { changeClockBook, loadClockBook, stretchesIn } from '@/stores/clockBook';
import { device } from '../device/ports';
import { inBackground } from '../faults';
import { sendClockQueue } from './queue';
import { matchTrackingToClock } from './tracking';

/** Only clock-in depends on its fix, so only it is worth waiting for. */
const FIX_TIMEOUT = { clockIn: 15 * SECOND, otherwise: 2 * SECOND };

export interface Setback {
  message: string;
  advice?: string;
}

/** Records a tap on one of the clock's buttons. Gives the reason if it does not count. */
export async function punch(type: ClockEventType): Promise<Setback | undefined> {
  const { clock, location } = device();
  const isClockIn = type === 'clock_in';
  const at = clock.now().toISOString();
  const fix = await location.currentFix(isClockIn ? FIX_TIMEOUT.clockIn : FIX_TIMEOUT.otherwise);
  const event = {
    id: randomUUID(),
    type,
    at,
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    accuracyM: fix?.accuracyM ?? null,
    simulatedLocation: fix?.simulated,
    unwatched: isClockIn && (await location.backgroundPermission()) !== 'granted',
  };

  const { duty, queue } = await loadClockBook();
  if (!duty)
    return { message: 'Your shifts have not loaded yet', advice: 'Connect to the internet and try again.' };
  const objection = objectionTo(event, { ...duty, latest: stretchesIn({ duty, queue }).at(-1) });
  if (objection) return objection;

  // On disk before it is sent, so that neither a crash nor a lost reply can lose it.
  await changeClockBook((book) => ({ queue: [...book.queue, { staffId: duty.staffId, event }] }));
  // Straight away, because Android lets tracking start only while the app is in front.
  inBackground(matchTrackingToClock());
  return onlineManager.isOnline() ? sendClockQueue(event.id) : undefined;
}
