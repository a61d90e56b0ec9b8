import { CLOCK_STEPS, type ClockEventType } from '@heartnote/domain/clock';
import { objectionTo } from '@heartnote/domain/clockRules';

import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { changeClockBook, loadClockBook, stretchesIn } from '@/stores/clockBook';
import { device } from '../device/ports';

import { sendClockQueue } from './queue';
import { trackingThrough } from './tracking';

export interface Setback {
  message: string;
  advice?: string;
}

async function record(type: ClockEventType): Promise<Setback | undefined> {
  const { clock, location } = device();
  const isClockIn = type === 'clock_in';
  const at = clock.now().toISOString();
  const fix = await location.currentFix(isClockIn ? 'needed' : 'ifAtHand');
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
  if (!duty) {
    return { message: 'Your shifts have not loaded yet', advice: 'Connect to the internet and try again.' };
  }
  const objection = objectionTo(event, { ...duty, latest: stretchesIn({ duty, queue }).at(-1) });
  if (objection) return objection;

  // On disk before it is sent, so that neither a crash nor a lost reply can lose it.
  await changeClockBook((book) => ({ queue: [...book.queue, { staffId: duty.staffId, event }] }));

  return onlineManager.isOnline() ? sendClockQueue(event.id) : undefined;
}

/** Records a tap on one of the clock's buttons. Gives the reason if it does not count. */
export function punch(type: ClockEventType): Promise<Setback | undefined> {
  return trackingThrough(CLOCK_STEPS[type].to, () => record(type));
}
