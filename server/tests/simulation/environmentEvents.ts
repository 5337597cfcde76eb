import { isDeepStrictEqual } from 'node:util';

import { addMs, DAY_MS, MINUTE_MS } from '../../src/clock';
import { runMaintenance } from '../../src/services/maintenance';
import { launchDevice, type SimulatedDevice } from './simulatedDevice';
import type { World } from './world';

export async function deliverRequest(world: World, device: SimulatedDevice) {
  const pending = device.projectRequests.shift();
  pending?.resolve(await world.sendToServer(pending.request));
}

/** Delivers every request of one sync run. */
export async function completeSync(world: World, device: SimulatedDevice) {
  device.services.appLifecycle.emitForeground();
  await device.runUntilBlocked();
  while (device.projectRequests.length > 0) {
    await deliverRequest(world, device);
    await device.runUntilBlocked();
  }
}

/** Two rounds: one to push, and one to pull the others' pushes. */
export async function syncAllDevices(world: World) {
  for (const device of [...world.devices, ...world.devices]) await completeSync(world, device);
}

/** Fails the device's request, and returns it. */
function failRequest(world: World, device: SimulatedDevice, eventName: string) {
  const pending = device.projectRequests.shift();
  if (!pending) return undefined;
  world.countEvent(eventName);
  pending.reject(new Error(eventName));
  return pending.request;
}

export function dropRequest(world: World, device: SimulatedDevice) {
  failRequest(world, device, 'dropped requests');
}

export async function dropResponse(world: World, device: SimulatedDevice) {
  const request = failRequest(world, device, 'dropped responses');
  if (request) await world.sendToServer(request);
}

export function delayRequest(world: World, device: SimulatedDevice) {
  const request = failRequest(world, device, 'delayed requests');
  if (request) world.delayedRequests.push(request);
}

/** The server answers now, and the device receives that answer in a later event. */
export async function delayResponse(world: World, device: SimulatedDevice) {
  const [pending] = device.projectRequests;
  if (pending) await world.sendToServer(pending.request);
}

export async function deliverDelayedRequest({ delayedRequests, random, sendToServer }: World) {
  if (delayedRequests.length === 0) return;
  const [request] = delayedRequests.splice(random.drawInteger(delayedRequests.length), 1);
  await sendToServer(request);
}

export function setConnectivity({ random }: World, device: SimulatedDevice) {
  device.services.connectivity.setOnline(random.pickItem([true, true, false]));
}

export function setStorageFault({ random }: World, device: SimulatedDevice) {
  device.services.storage.failingWrites = random.pickItem([null, null, null, /projects/, /Cursor/]);
}

export function advanceTime({ random, server, devices }: World) {
  const durationMs = random.drawInteger(MINUTE_MS);
  server.clock.advanceBy(durationMs);
  for (const device of devices) device.services.clock.advanceTime(durationMs);
}

export function skewClock({ random, server }: World, device: SimulatedDevice) {
  const skewMs = random.drawInteger(2 * DAY_MS) - DAY_MS;
  device.services.clock.setTime(addMs(server.clock.getNow(), skewMs));
}

/** Only maintenance sees the later date, so that the session does not expire. */
export async function purgeDeletedProjects({ server, countEvent }: World) {
  const clock = { getNow: () => addMs(server.clock.getNow(), 31 * DAY_MS) };
  await runMaintenance({ ...server.dependencies, clock });
  countEvent('purges');
}

function getDraftContents({ account }: SimulatedDevice) {
  const entries = Object.entries(account.drafts.getState().editedDrafts);
  return Object.fromEntries(entries.map(([id, draft]) => [id, JSON.stringify(draft.content)]));
}

export async function restartApp(world: World, device: SimulatedDevice) {
  const { launchOptions, requests } = device.kill();
  world.delayedRequests.push(...requests);
  const restarted = await launchDevice(launchOptions);
  world.devices[world.devices.indexOf(device)] = restarted;
  world.countEvent('restarts');
  if (!isDeepStrictEqual(getDraftContents(restarted), getDraftContents(device))) {
    world.oracle.violations.push('lost draft: the drafts differ after a restart');
  }
}
