/** Receives non-fatal errors. An implementation never throws and shows nothing to the user. */
export interface CrashReporter {
  recordError(error: unknown): void;
}
