import { BOUNDARY, hasPosition } from '@heartnote/domain/boundary';
import { elapsed, SECOND } from '@heartnote/domain/durations';
import { checkBoundary } from '@/services/clock/checkBoundary';
import type { DeviceFix, Locator, Permission } from '@/services/device/ports';
import { inBackground } from '@/services/faults';
import { useClockBook } from '@/stores/clockBook';
import { movedClock } from './devServer';
import { type Simulation, useSimulation } from './simulation';

const METRES_PER_DEGREE = 111_195;
const FOR_A_NEW_STORE = { lat: 48.8566, lng: 2.3522 };

function simulatedFix(): DeviceFix {
  const { place } = useSimulation.getState();
  const store = useClockBook.getState().duty?.store;
  const { lat, lng } = store && hasPosition(store) ? store : FOR_A_NEW_STORE;
  return {
    at: movedClock.now().toISOString(),
    lat: lat + (place === 'away' ? 500 / METRES_PER_DEGREE : 0),
    lng,
    accuracyM: place === 'weakSignal' ? 400 : 12,
    simulated: false,
  };
}

function permissionIf(
  isAllowed: (answer: Simulation['locationAnswer']) => boolean,
): () => Promise<Permission> {
  return () => {
    const { wasAskedForLocation, locationAnswer } = useSimulation.getState();
    if (!wasAskedForLocation) return Promise.resolve('undetermined');
    return Promise.resolve(isAllowed(locationAnswer) ? 'granted' : 'denied');
  };
}

/** Like a phone, it delivers a fix every five minutes while checks run, however fast the dev control moves time. */
export function simulatedLocation(): Locator {
  let lastCheckAt: Date | undefined;
  function checkIfDue(): void {
    if (!lastCheckAt || elapsed(lastCheckAt, movedClock.now()) < BOUNDARY.leastBetweenChecks) return;
    lastCheckAt = movedClock.now();
    inBackground(checkBoundary([simulatedFix()]));
  }
  setInterval(checkIfDue, 30 * SECOND);
  useSimulation.subscribe(checkIfDue);

  const permission = permissionIf((answer) => answer !== 'never');
  const backgroundPermission = permissionIf((answer) => answer === 'always');
  return {
    permission,
    backgroundPermission,
    requestBackgroundPermission: backgroundPermission,
    requestPermission() {
      useSimulation.setState({ wasAskedForLocation: true });
      return permission();
    },
    currentFix: async () => ((await permission()) === 'granted' ? simulatedFix() : undefined),
    startChecks: () => Promise.resolve(void (lastCheckAt ??= movedClock.now())),
    stopChecks: () => Promise.resolve((lastCheckAt = undefined)),
  };
}
