import { setImmediate } from 'node:timers/promises';

import { createApi } from '@/services/api/api';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { getAccount, launchStores } from '../../../dev/testing/launchStores';
import { createManualClock } from '../../../dev/testing/manualClock';
import { createMemoryStorage, createMemoryTokenStorage } from '../../../dev/testing/memoryStorage';

/** A request that the app has sent, and that the simulation has not yet delivered or failed. */
interface PendingRequest {
  request: Request;
  resolve(response: Response): void;
  reject(error: Error): void;
}

interface LaunchOptions {
  baseUrl: string;
  createId: () => string;
  time: Date;
  storedSession: string;
  storedEntries: Iterable<[string, string]>;
}

export type SimulatedDevice = Awaited<ReturnType<typeof launchDevice>>;

/** The app's own stores, repository and sync engine, on a network that the caller operates. */
export async function launchDevice(options: LaunchOptions) {
  const { baseUrl, createId, time, storedSession, storedEntries } = options;
  const projectRequests: PendingRequest[] = [];
  const otherRequests: PendingRequest[] = [];

  function holdRequest(request: Request) {
    const queue = request.url.includes('/projects') ? projectRequests : otherRequests;
    return new Promise<Response>((resolve, reject) => queue.push({ request, resolve, reject }));
  }

  const services = {
    ...createTestServices(),
    api: createApi({ baseUrl, fetch: holdRequest }),
    storage: createMemoryStorage(storedEntries),
    tokenStorage: createMemoryTokenStorage(storedSession),
    clock: createManualClock(time),
    createId,
  };
  const account = getAccount(await launchStores(services));

  return {
    services,
    account,
    projectRequests,

    /** Runs the app until it is idle or waits for a project request. Other requests succeed. */
    async runUntilBlocked() {
      await setImmediate();
      while (otherRequests.length > 0) {
        const { request, resolve } = otherRequests.shift();
        resolve(await fetchWholeResponse(request));
        await setImmediate();
      }
    },

    /** Kills the app, and returns the requests that were in flight and what a relaunch reads. */
    kill() {
      const launchOptions = {
        ...options,
        time: services.clock.now(),
        storedEntries: [...services.storage.entries],
      };
      account.dispose();
      const pending = projectRequests.splice(0);
      for (const { reject } of pending) reject(new Error('the app was killed'));
      return { launchOptions, requests: pending.map(({ request }) => request) };
    },
  };
}

/** Buffers the body, so that the app can read it without waiting for I/O. */
export async function fetchWholeResponse(request: Request): Promise<Response> {
  const response = await fetch(request, { signal: null });
  return new Response((await response.text()) || null, { status: response.status });
}
