import type { ClientResponse, ResponseRequest, SharedDesign } from '../../core/share';

const REQUEST_TIMEOUT_MS = 20_000;

/** Resolves with null on a 404 or a 409, and rejects on any other failure. */
async function requestJson<Body>(url: string, init?: RequestInit): Promise<Body | null> {
  // Safari 15 has no AbortSignal.timeout.
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(url, { ...init, signal: controller.signal });
  if (response.status === 404 || response.status === 409) return null;
  if (!response.ok) throw new Error(`expected a 2xx status, got ${response.status}`);
  return (await response.json()) as Body;
}

/** Resolves with null if the design is not available. */
export async function fetchSharedDesign(token: string): Promise<SharedDesign | null> {
  return /^\w+$/.test(token) ? requestJson(`share/${token}`) : null;
}

/** Resolves with null if the link has changed, been answered or gone since it was fetched. */
export function postResponse(
  token: string,
  request: ResponseRequest,
): Promise<ClientResponse | null> {
  return requestJson(`share/${token}/respond`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(request),
  });
}
