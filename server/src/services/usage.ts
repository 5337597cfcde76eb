import { getUsageMonth } from '../../../core/access';
import { countUsage, insertUsageEvents } from '../db/usage';
import type { Dependencies } from '../dependencies';
import type { UsageCounter, UsageEvent } from '../endpoints/usage';

/** An event counts in its own month, so one sent late does not use up the current allowance. */
export async function recordUsage(
  { pool, clock }: Dependencies,
  userId: string,
  events: UsageEvent[],
): Promise<UsageCounter> {
  await insertUsageEvents(pool, userId, events);
  return countUsage(pool, userId, getUsageMonth(clock.getNow()));
}
