import { API_ERRORS } from '@core/sync';

/** Passes the requests whose "METHOD url" matches `pattern` to `handle`, and forwards the rest. */
export function interceptRequests(device, pattern, handle) {
  device.services.network.intercept = (request, forward) =>
    pattern.test(`${request.method} ${request.url}`) ? handle(forward, request) : forward();
}

export function restoreNetwork(device) {
  device.services.network.intercept = (_request, forward) => forward();
}

export function respondWithError(code) {
  const { status, message } = API_ERRORS[code];
  return async () => new Response(JSON.stringify({ code, message }), { status });
}

export async function dropRequest() {
  throw new Error('request dropped');
}

export async function dropResponse(forward) {
  await forward();
  throw new Error('response dropped');
}

/** Defers the responses to matching requests until the returned function is called. */
export function deferResponses(device, pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  interceptRequests(device, pattern, async (forward) => {
    const response = await forward();
    await released;
    return response;
  });
  return release;
}
