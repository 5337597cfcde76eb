import type { Services } from '@/services/services';
import type { AccountStores } from '@/stores/createAccountStores';
import { createStores, type Stores } from '@/stores/createStores';

import { DEFAULT_PASSWORD } from '../memoryServer';
import { createTestServices, type TestServices } from './createTestServices';

export const TEST_CREDENTIALS = { email: 'maker@example.com', password: DEFAULT_PASSWORD };

export interface TestDevice {
  services: TestServices;
  stores: Stores;
  account: AccountStores;
}

/** Creates the stores as a launch does, and waits until the stored session is restored. */
export function launchStores(services: Services): Promise<Stores> {
  const stores = createStores(services);
  return new Promise((resolve) => {
    stores.session.subscribe(({ status }) => status !== 'loading' && resolve(stores));
  });
}

export function getAccount(stores: Stores): AccountStores {
  const { account, status } = stores.session.getState();
  if (!account || status !== 'signedIn') throw new Error(`status must be signedIn, got ${status}`);
  return account;
}

async function startDevice(services: TestServices, action: 'signUp' | 'signIn') {
  const stores = await launchStores(services);
  await stores.session.getState()[action](TEST_CREDENTIALS);
  const account = getAccount(stores);
  await account.syncEngine.requestSync();
  return { services, stores, account };
}

/** A device that has signed up with `TEST_CREDENTIALS` and synced. */
export function signUpDevice(services = createTestServices()): Promise<TestDevice> {
  return startDevice(services, 'signUp');
}

/** A device that has signed in with `TEST_CREDENTIALS` and synced. */
export function signInDevice(services: TestServices): Promise<TestDevice> {
  return startDevice(services, 'signIn');
}

/** Another device of the same account, synced. */
export function addDevice({ services: { server } }: TestDevice): Promise<TestDevice> {
  return signInDevice(createTestServices({ server }));
}

/** Launches the app again on the same storage, once the pending writes have ended. */
export async function restartDevice({ services, account }: TestDevice): Promise<TestDevice> {
  account.syncEngine.stop();
  await account.storage.getKeys('');
  const restartedStores = await launchStores(services);
  return { services, stores: restartedStores, account: getAccount(restartedStores) };
}
