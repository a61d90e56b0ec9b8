import type * as Firebase from '@react-native-firebase/crashlytics';
import { anonymised } from '../faults';
import type { CrashReporter } from './ports';

/** Gives nothing in a build without Firebase. */
export function startCrashlytics(): CrashReporter | undefined {
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- in such a build, loading it throws
    const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics') as typeof Firebase;
    const crashlytics = getCrashlytics();

    // Crashlytics has just installed its own handler, which would send an uncaught error's message as it is.
    const handleUncaught = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaught(anonymised(error), isFatal));
    return { report: (error) => recordError(crashlytics, error) };
  } catch {
    return undefined;
  }
}
