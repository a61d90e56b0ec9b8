import type { ClockEventType } from '@heartnote/domain/clock';
import { useEffect, useState } from 'react';
import { punch, type Setback } from '@/services/clock/punch';
import { device, type LocationPermission } from '@/services/device/ports';
import { inBackground, reportFault } from '@/services/faults';

import { useChange } from './useChange';
import { useIsInForeground } from './useDevice';

export interface PunchClock {
  tap: (type: ClockEventType) => void;
  busyWith: ClockEventType | undefined;
  setback: Setback | undefined;
  permission: LocationPermission | undefined;
  /** Present while the use of location is being explained, before the system is asked for it. */
  explanation: { agree: () => void; close: () => void } | undefined;
}

export function usePunchClock(): PunchClock {
  const { location } = device();
  const [tapped, setTapped] = useState<ClockEventType>();
  const [setback, setSetback] = useState<Setback>();
  const [permission, setPermission] = useState<LocationPermission>();
  const [isExplaining, setExplaining] = useState(false);

  // The person may be coming back from Settings.
  const isInForeground = useIsInForeground();
  useEffect(() => inBackground(location.permission().then(setPermission)), [location, isInForeground]);

  async function mayLocate(hasAgreed: boolean): Promise<boolean> {
    const answer = await (hasAgreed ? location.requestPermission() : location.permission());
    setPermission(answer);
    if (answer === 'granted' && hasAgreed) {
      await location.requestBackgroundPermission().catch(reportFault);
      return true;
    }
    const isUnasked =
      answer === 'undetermined' ||
      (answer === 'granted' && (await location.backgroundPermission()) === 'undetermined');
    setExplaining(isUnasked);
    return answer === 'granted' && !isUnasked;
  }

  async function send({ type, hasAgreed }: { type: ClockEventType; hasAgreed: boolean }): Promise<void> {
    setTapped(type);
    setSetback(undefined);
    setExplaining(false);
    if (type === 'clock_in' && !(await mayLocate(hasAgreed))) return;
    setSetback(await punch(type));
  }

  const { run, busy } = useChange({ send, refreshes: ['time_entry'] });
  const explanation = {
    agree: () => run({ type: 'clock_in', hasAgreed: true }),
    close: () => setExplaining(false),
  };
  return {
    tap: (type) => run({ type, hasAgreed: false }),
    busyWith: busy ? tapped : undefined,
    setback,
    permission,
    explanation: isExplaining ? explanation : undefined,
  };
}
