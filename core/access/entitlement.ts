import * as z from 'zod';

export const entitlementSchema = z.object({
  /** null if the user never had Pro. */
  expiresAt: z.string().nullable(),
  inTrial: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** `unknown` lasts from the first sign-in on a device until the server's first answer. */
export type SubscriptionStatus = 'unknown' | 'free' | 'trial' | 'active' | 'expired';

export function getSubscriptionStatus(
  entitlement: Entitlement | null,
  now: Date,
): SubscriptionStatus {
  if (!entitlement) return 'unknown';
  if (entitlement.expiresAt === null) return 'free';
  if (new Date(entitlement.expiresAt) <= now) return 'expired';
  return entitlement.inTrial ? 'trial' : 'active';
}

/** `unknown` has no limits, so that a slow connection never locks out a subscriber. */
export function hasFreeLimits(status: SubscriptionStatus): boolean {
  return status === 'free' || status === 'expired';
}
