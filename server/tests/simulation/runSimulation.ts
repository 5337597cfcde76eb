import { isDeepStrictEqual } from 'node:util';

import { pickProjectContent } from '../../../core/sync';
import type { TestServer } from '../support/testServer';
import * as environment from './environmentEvents';
import * as maker from './makerEvents';
import type { SimulatedDevice } from './simulatedDevice';
import { createWorld, type World } from './world';

const EVENT_COUNT = 200;

type SimulationEvent = (world: World, device: SimulatedDevice) => unknown;

const WEIGHTED_EVENTS: [event: SimulationEvent, weight: number][] = [
  [maker.createProject, 1],
  [maker.editAndSave, 12],
  [maker.editWithoutSaving, 10],
  [maker.saveOldDraft, 4],
  [maker.renameProject, 6],
  [maker.deleteProject, 3],
  [maker.duplicateProject, 2],
  [environment.deliverRequest, 14],
  [environment.completeSync, 7],
  [environment.syncAllDevices, 3],
  [environment.dropRequest, 3],
  [environment.dropResponse, 6],
  [environment.delayRequest, 4],
  [environment.delayResponse, 4],
  [environment.deliverDelayedRequest, 3],
  [environment.setConnectivity, 3],
  [environment.setStorageFault, 3],
  [environment.advanceTime, 6],
  [environment.skewClock, 2],
  [environment.purgeDeletedProjects, 2],
  [environment.restartApp, 4],
];
const EVENTS = WEIGHTED_EVENTS.flatMap(([event, weight]) => Array(weight).fill(event));

/** Ends every fault, and syncs twice: once to push, and once to pull the others' pushes. */
async function recoverDevices(world: World) {
  for (const { services } of world.devices) {
    services.storage.failingWrites = null;
    services.connectivity.setOnline(true);
  }
  for (const device of world.devices) await environment.completeSync(world, device);
  while (world.delayedRequests.length > 0) await environment.deliverDelayedRequest(world);
  for (const device of world.devices) await environment.completeSync(world, device);
}

function checkConvergence({ devices, oracle, getServerProjects }: World) {
  const expected = new Map(
    getServerProjects().map((row) => [row.id, [row.revisionId, pickProjectContent(row)]]),
  );
  for (const [index, { account }] of devices.entries()) {
    const { projects, unsyncedCount } = account.projects.getState();
    const actual = new Map(
      projects.map(({ id, revision, content }) => [id, [revision.revisionId, content]]),
    );
    if (unsyncedCount > 0 || !isDeepStrictEqual(actual, expected)) {
      oracle.violations.push(`divergence: device ${index} differs from the server`);
    }
  }
}

/** Runs the events that `seed` selects. Returns the oracle's findings and the event counts. */
export async function runSimulation(server: TestServer, seed: number) {
  const world = await createWorld(server, seed);
  const { random, devices, oracle } = world;
  await maker.createProject(world, devices[0]);
  await recoverDevices(world);

  for (let index = 0; index < EVENT_COUNT; index++) {
    await random.pickItem(EVENTS)(world, random.pickItem(devices));
    for (const device of devices) await device.runUntilBlocked();
  }

  await recoverDevices(world);
  checkConvergence(world);
  oracle.checkFinalProjects(world.getServerProjects());
  for (const device of devices) device.kill();
  return { violations: oracle.violations, counts: world.counts };
}
