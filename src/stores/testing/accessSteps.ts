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

/** Passes the requests for `path` to `intercept`. Returns the function that ends this. */
export function interceptPath({ services: { network } }, path, intercept) {
  const previousIntercept = network.intercept;
  network.intercept = (request, forward) =>
    request.url.endsWith(path) ? intercept(forward) : forward();
  return () => void (network.intercept = previousIntercept);
}

export function dropRequest() {
  return Promise.reject(new Error('request dropped'));
}
