import { TEST_CREDENTIALS } from '../../../dev/testing/launchStores';

export const HOUR_MS = 60 * 60 * 1000;

export const getAccess = ({ account }) => account.access.getState();

export function recordUsage(device, kind, count = 1) {
  for (let index = 0; index < count; index++) getAccess(device).recordUsage(kind);
  return device.account.syncEngine.requestSync();
}

/** Replaces the account's grant with one that ends after `durationMs`, and syncs. */
export function grantPro({ services, account }, durationMs) {
  const expiresAt = new Date(services.clock.now().getTime() + durationMs);
  services.server.grantPro(TEST_CREDENTIALS.email, { expiresAt });
  return account.syncEngine.requestSync();
}
