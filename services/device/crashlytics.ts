import { anonymised } from '../faults';
import type { CrashReporter } from './ports';

async function connect(): Promise<(error: Error) => void> {
  // Loading the package throws in a build that has no Firebase.
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  // Crashlytics has just installed its own handler, which would send an uncaught error's message as it is.
  const handleUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaught(anonymised(error), isFatal));
  return (error) => recordError(crashlytics, error);
}

export function startCrashlytics(): CrashReporter {
  const recorder = connect().catch(() => undefined);
  return { report: (error) => void recorder.then((record) => record?.(error)).catch(() => undefined) };
}
