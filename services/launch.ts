import { onlineManager } from '@tanstack/react-query';
import { whenSessionEnds } from '@/api/client';
import { setApiUrl } from '@/api/http';
import { useAccount } from '@/stores/account';
import { loadClockBook } from '@/stores/clockBook';
import { useVisit } from '@/stores/visit';
import { keepOfflineCopy, restoreOfflineCopy } from './cache/offlineCopy';
import { watchConnectivity, whenInForeground } from './connectivity';
import { eraseCredentialsOfEarlierInstall } from './credentials';
import { device, type DevicePorts, plugInDevice } from './device/ports';
import { inBackground, reportFault } from './faults';
import { endSession, finishSignOut, unlockSession } from './session';

let opening: Promise<void> | undefined;

/** All that the background check needs, when the system starts the app with no screen. */
export function wireUp(ports: DevicePorts): void {
  plugInDevice(ports);
  setApiUrl(ports.apiUrl);
  whenSessionEnds(() => inBackground(endSession('expired')));
}

async function open(): Promise<void> {
  watchConnectivity(device().apiUrl);
  await Promise.all([
    useAccount.persist.rehydrate(),
    useVisit.persist.rehydrate(),
    restoreOfflineCopy(),
    loadClockBook().catch(reportFault),
    eraseCredentialsOfEarlierInstall().catch(reportFault),
  ]);
  keepOfflineCopy();
  // iOS may launch the app for a location update, when nobody is there to answer a prompt.
  await whenInForeground();
  await unlockSession();
  inBackground(finishSignOut());
  onlineManager.subscribe((isOnline) => isOnline && inBackground(finishSignOut()));
}

/** Brings back what the phone remembers, once, when the first screen mounts. */
export function openApp(): Promise<void> {
  return (opening ??= open());
}
