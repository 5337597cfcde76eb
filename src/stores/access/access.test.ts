import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  addDevice,
  getAccount,
  launchStores,
  restartDevice,
  signUpDevice,
  TEST_CREDENTIALS,
} from '../../../dev/testing/launchStores';
import { getAccess, grantPro, HOUR_MS, recordUsage } from '../testing/accessSteps';
import {
  dropRequest,
  dropResponse,
  interceptRequests,
  restoreNetwork,
} from '../testing/networkSteps';
import { syncDevices } from '../testing/projectSteps';

let phone;

beforeEach(async () => {
  phone = await signUpDevice();
});

const getRemainingEditCount = (device) => getAccess(device).remainingCounts.paramEdit;
/** A purchase that the device's own store does not know. */
const createPurchase = () => createTestServices().billing.purchase('pro_annual');

describe('usage', () => {
  test('an offline event persists across a restart', async () => {
    phone.services.connectivity.setOnline(false);
    await recordUsage(phone, 'paramEdit');
    expect(getRemainingEditCount(await restartDevice(phone))).toBe(19);
  });

  test('two devices share one allowance', async () => {
    const tablet = await addDevice(phone);
    await recordUsage(phone, 'paramEdit', 2);
    await recordUsage(tablet, 'paramEdit', 3);
    expect(getRemainingEditCount(tablet)).toBe(15);
  });

  test('an event that is retried after a lost response counts once', async () => {
    interceptRequests(phone, /usage/, dropResponse);
    await recordUsage(phone, 'paramEdit');
    restoreNetwork(phone);
    await syncDevices(phone);
    expect(getRemainingEditCount(phone)).toBe(19);
  });

  test('a new month restores the allowance offline', async () => {
    await recordUsage(phone, 'paramEdit', 20);
    phone.services.connectivity.setOnline(false);
    phone.services.clock.setTime(new Date('2026-04-01T00:00:00Z'));
    phone.services.appLifecycle.emitForeground();
    expect(getRemainingEditCount(phone)).toBe(20);
  });

  test('a subscriber uses no allowance', async () => {
    await grantPro(phone, HOUR_MS);
    await recordUsage(phone, 'paramEdit');
    expect(getRemainingEditCount(phone)).toBe(20);
  });
});

describe('entitlement', () => {
  test('is free after a sign-up, without an answer from the server', async () => {
    const services = createTestServices();
    interceptRequests({ services }, /entitlement/, dropRequest);
    expect(getAccess(await signUpDevice(services)).status).toBe('free');
  });

  test('is known when a first sign-in resolves', async () => {
    const stores = await launchStores(createTestServices({ server: phone.services.server }));
    await stores.session.getState().signIn(TEST_CREDENTIALS);
    expect(getAccount(stores).access.getState().status).toBe('free');
  });

  test('is known at an offline launch', async () => {
    await grantPro(phone, HOUR_MS);
    phone.services.connectivity.setOnline(false);
    expect(getAccess(await restartDevice(phone)).status).toBe('active');
  });

  test('expires while offline', async () => {
    await grantPro(phone, HOUR_MS);
    phone.services.connectivity.setOnline(false);
    phone.services.clock.advanceTime(HOUR_MS);
    expect(getAccess(phone).status).toBe('expired');
  });

  test("follows the store's renewal", async () => {
    phone.services.billing.setState('expired');
    await syncDevices(phone);
    phone.services.billing.setState('active');
    await syncDevices(phone);
    expect(getAccess(phone).status).toBe('active');
  });

  test('syncs while the store is unreachable', async () => {
    phone.services.billing.setState('unreachable');
    await grantPro(phone, HOUR_MS);
    expect(getAccess(phone).status).toBe('active');
  });
});

describe('receipts', () => {
  test('a receipt that did not reach the server is sent after a restart', async () => {
    interceptRequests(phone, /entitlement/, dropRequest);
    await expect(getAccess(phone).redeemPurchase(await createPurchase())).rejects.toThrow();
    restoreNetwork(phone);
    const restartedPhone = await restartDevice(phone);
    await syncDevices(restartedPhone);
    expect(getAccess(restartedPhone).status).toBe('trial');
  });

  test('a forged receipt is refused and not kept', async () => {
    const redemption = getAccess(phone).redeemPurchase({ receipt: 'forged' });
    await expect(redemption).rejects.toMatchObject({ code: 'invalid_receipt' });
    expect(getAccess(phone)).toMatchObject({ status: 'free', hasUnsentReceipt: false });
  });

  test("another account's receipt is refused and not kept", async () => {
    const { api, server } = phone.services;
    const body = await createPurchase();
    const { token } = server.createAccount({ email: 'other@example.com' });
    await api.withToken(token).request((client) => client.POST('/entitlement', { body }));
    const redemption = getAccess(phone).redeemPurchase(body);
    await expect(redemption).rejects.toMatchObject({ code: 'receipt_in_use' });
    expect(getAccess(phone)).toMatchObject({ status: 'free', hasUnsentReceipt: false });
  });
});
