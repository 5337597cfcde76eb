import type { Store } from 'express-rate-limit';

import { addMs } from '../clock';
import { decrementHitCount, deleteHitCount, incrementHitCount } from '../db/rateLimits';
import type { Dependencies } from '../dependencies';
import { computeSha256 } from './sha256';

/** Counts in PostgreSQL, so that a limit holds across processes and restarts. */
export function createRateLimitStore(
  { pool, clock, logger }: Dependencies,
  { prefix, windowMs }: { prefix: string; windowMs: number },
): Store {
  const hashKey = (key: string) => computeSha256(`${prefix}:${key}`);
  return {
    prefix,
    async increment(key) {
      const startsAt = clock.getNow();
      const newWindow = { startsAt, expiresAt: addMs(startsAt, windowMs) };
      const { hitCount, expiresAt } = await incrementHitCount(pool, hashKey(key), newWindow);
      return { totalHits: hitCount, resetTime: expiresAt };
    },
    // This runs after the response is sent, where no error handler would catch a rejection.
    decrement: (key) =>
      decrementHitCount(pool, hashKey(key)).catch((err: unknown) => {
        logger.warn({ err, prefix }, 'rate limit decrement failed');
      }),
    resetKey: (key) => deleteHitCount(pool, hashKey(key)),
  };
}
