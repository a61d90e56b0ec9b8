import { device } from './device/ports';
import { inBackground } from './faults';

/** The app's page in the phone's settings, where a refused permission can be given. */
export function openSettings(): void {
  inBackground(device().openSettings());
}
