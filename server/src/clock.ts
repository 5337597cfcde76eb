export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The only source of time for stored values. SQL never calls `now()`. */
export interface Clock {
  getNow: () => Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

export function addMs(date: Date, durationMs: number): Date {
  return new Date(date.getTime() + durationMs);
}
