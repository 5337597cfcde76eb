import { randomUUID } from 'node:crypto';

import { createApi } from '@/services/api/api';
import { createConnectivitySource } from '@/services/device/connectivitySource';
import type { DeviceLocale } from '@/services/device/device';
import { createEmitter } from '@/services/device/emitter';
import type { HapticEvent } from '@/services/haptics/haptics';
import type { Services } from '@/services/services';

import { createManualScheduler } from './manualScheduler';
import { createMemoryPickers } from './memoryPickers';
import { createFakeBilling } from '../fakeBilling';
import { createFakePlatformSignIn } from '../fakePlatformSignIn';
import { createMemoryServer, type MemoryServer } from '../memoryServer';
import { createManualClock } from './manualClock';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryLinkSharing } from './memoryLinkSharing';
import {
  createMemoryPhotoFiles,
  createMemoryStorage,
  createMemoryTokenStorage,
} from './memoryStorage';

export type TestServices = ReturnType<typeof createTestServices>;

export interface TestNetwork {
  /** Every request that left the device, as "PUT /projects/<id>". */
  requests: string[];
  /** Replace it to drop, delay or answer requests. `forward` sends one to the server. */
  intercept(request: Request, forward: () => Promise<Response>): Promise<Response>;
}

const LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  currencyCode: 'GBP',
  decimalSeparator: '.',
  defaultUnit: 'mm',
};

/** One device in memory. Pass another device's `server` to put both on the same server. */
export function createTestServices(options: { server?: MemoryServer } = {}) {
  const clock = createManualClock();
  const server = options.server ?? createMemoryServer({ getNow: clock.now });
  const connectivity = createConnectivitySource();
  const foregroundEvents = createEmitter();
  const network: TestNetwork = { requests: [], intercept: (_request, forward) => forward() };
  const errors: unknown[] = [];
  const events: HapticEvent[] = [];

  async function sendRequest(request: Request): Promise<Response> {
    if (!connectivity.isOnline()) throw new Error('the device is offline');
    network.requests.push(`${request.method} ${new URL(request.url).pathname}`);
    return network.intercept(request, () => server.fetch(request));
  }

  const services = {
    api: createApi({ baseUrl: 'https://api.kerfbench.test', fetch: sendRequest }),
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    photoFiles: createMemoryPhotoFiles(),
    linkSharing: createMemoryLinkSharing(),
    scheduler: createManualScheduler(),
    platformSignIn: createFakePlatformSignIn('ios'),
    pickers: createMemoryPickers(),
    files: createMemoryFiles(),
    billing: createFakeBilling({ clock, createId: randomUUID }),
    connectivity,
    appLifecycle: {
      subscribeToForeground: foregroundEvents.subscribe,
      emitForeground: foregroundEvents.emit,
    },
    clock,
    locale: { ...LOCALE },
    createId: (): string => randomUUID(),
    crashReporter: { errors, recordError: (error: unknown) => void errors.push(error) },
    haptics: { events, playFeedback: (event: HapticEvent) => void events.push(event) },
  };
  return { ...(services satisfies Services), server, network };
}
