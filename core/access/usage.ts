import * as z from 'zod';

export const USAGE_KINDS = ['paramEdit', 'optimizeRun'] as const;

export const usageEventSchema = z.object({
  id: z.string(),
  kind: z.enum(USAGE_KINDS),
  month: z.string(),
});
export type UsageEvent = z.infer<typeof usageEventSchema>;
export type UsageKind = UsageEvent['kind'];
export type UsageCounts = Record<UsageKind, number>;

export const usageCounterSchema = z.object({
  month: z.string(),
  paramEdits: z.number(),
  optimizeRuns: z.number(),
});
export type UsageCounter = z.infer<typeof usageCounterSchema>;

export const FREE_MONTHLY_LIMITS: UsageCounts = { paramEdit: 20, optimizeRun: 3 };

/** YYYY-MM, in UTC. */
export function getUsageMonth(time: Date): string {
  return time.toISOString().slice(0, 'YYYY-MM'.length);
}

/** Subtracts the server's last `counter` and this device's `unsentEvents` from the limits. */
export function getRemainingCounts(
  counter: UsageCounter | null,
  unsentEvents: readonly UsageEvent[],
  now: Date,
): UsageCounts {
  const month = getUsageMonth(now);
  const currentCounter = counter?.month === month ? counter : null;

  function getRemainingCount(kind: UsageKind, sentCount = 0): number {
    const events = unsentEvents.filter((event) => event.kind === kind && event.month === month);
    return Math.max(FREE_MONTHLY_LIMITS[kind] - sentCount - events.length, 0);
  }

  return {
    paramEdit: getRemainingCount('paramEdit', currentCounter?.paramEdits),
    optimizeRun: getRemainingCount('optimizeRun', currentCounter?.optimizeRuns),
  };
}
