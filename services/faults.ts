import { ApiError } from '@/api/errors';
import { device } from './device/ports';

/** Only the kind of error and where it was thrown: a message can quote a phone number, a position or someone's text. */
export function anonymised(error: unknown): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack
    .replace(`${name}: ${message}`, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}

/** Reports a fault of the app's own. A refusal or a lost connection is not one. */
export function reportFault(error: unknown): void {
  if (error instanceof ApiError) return;
  try {
    device().crashReports?.report(anonymised(error));
  } catch {
    // There is nowhere left to report that reporting failed.
  }
}

/** For work that nobody waits for. */
export function inBackground(work: Promise<unknown>): void {
  work.catch(reportFault);
}
