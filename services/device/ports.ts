import type { TimedFix } from '@heartnote/domain/boundary';
import type { Clock } from '@heartnote/domain/durations';

/** Reading `biometricRefreshToken` raises the prompt. `clockToken` can be read while the phone is locked. */
export const SECRETS = ['refreshToken', 'biometricRefreshToken', 'clockToken'] as const;
/** `tokenToRevoke` outlasts a sign-out until the server has heard of it. */
export type Secret = (typeof SECRETS)[number] | 'tokenToRevoke';

export interface Keychain {
  /** Null if it is absent or the biometrics have changed. Rejects if the prompt is cancelled. */
  read(secret: Secret): Promise<string | null>;
  write(secret: Secret, value: string): Promise<void>;
  remove(secret: Secret): Promise<void>;
}

export interface Biometrics {
  /** Such as "Face ID", or null where none is enrolled that is strong enough. */
  kind(): Promise<string | null>;
  /** Whether the person agrees to turn it on. */
  confirm(): Promise<boolean>;
}

export type Permission = 'undetermined' | 'denied' | 'granted';
export type LocationPermission = Permission | 'approximate';

export interface DeviceFix extends TimedFix {
  simulated: boolean;
}

export interface Locator {
  permission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  backgroundPermission(): Promise<Permission>;
  requestBackgroundPermission(): Promise<Permission>;
  /** Undefined if no fresh fix comes in time. Only a `needed` one waits long, or asks to turn location on. */
  currentFix(urgency: 'needed' | 'ifAtHand'): Promise<DeviceFix | undefined>;
  /** Delivers fixes to `checkBoundary` until stopped, in the background too. */
  startChecks(): Promise<void>;
  stopChecks(): Promise<void>;
}

export interface Notifier {
  requestPermission(): Promise<void>;
  /** Null without permission. */
  pushToken(): Promise<{ platform: string; value: string } | null>;
  show(title: string, body: string): Promise<void>;
  /** Gives the function that stops listening. */
  onOpened(listener: (notification: { title: string | null; body: string | null }) => void): () => void;
  /** Clears what is showing and stops pushes, for when someone signs out. */
  reset(): Promise<void>;
}

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<ArrayBuffer>;
}

export interface Files {
  /** Null if the person cancels. */
  pick(): Promise<PickedFile | null>;
  shareCsv(name: string, csv: string): Promise<void>;
}

export interface CrashReporter {
  report(error: Error): void;
}

/** Everything that the app needs from the device that it runs on. */
export interface DevicePorts {
  apiUrl: string;
  clock: Clock;
  keychain: Keychain;
  biometrics: Biometrics;
  location: Locator;
  notifications: Notifier;
  files: Files;
  crashReports?: CrashReporter;
  openSettings: () => Promise<void>;
}

let ports: DevicePorts;

export function plugInDevice(given: DevicePorts): void {
  ports = given;
}

export function device(): DevicePorts {
  return ports;
}
