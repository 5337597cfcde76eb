import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';
import noop from 'lodash/noop';

import type { CrashReporter } from './crashReporter';
import { redactError } from './redactError';

interface FirebaseCrashReporterOptions {
  /** Whether this build has Firebase's configuration file. Without it, reports are dropped. */
  isConfigured: boolean;
  /** Loading the package throws in a build that does not link it, so the import is deferred. */
  loadCrashlytics: () => Promise<Pick<typeof CrashlyticsModule, 'getCrashlytics' | 'recordError'>>;
}

export function createFirebaseCrashReporter({
  isConfigured,
  loadCrashlytics,
}: FirebaseCrashReporterOptions): CrashReporter {
  if (!isConfigured) return { recordError: noop };

  async function startCrashlytics() {
    const { getCrashlytics, recordError } = await loadCrashlytics();
    const crashlytics = getCrashlytics();
    // getCrashlytics has installed a handler that uploads uncaught errors with their messages.
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaughtError(redactError(error), isFatal),
    );
    return (error: unknown) => recordError(crashlytics, redactError(error));
  }

  const senderPromise = startCrashlytics().catch(() => noop);
  return {
    recordError(error) {
      senderPromise.then((sendError) => sendError(error)).catch(noop);
    },
  };
}
