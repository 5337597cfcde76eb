import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { unconnectedBilling } from '@/services/billing/unconnectedBilling';
import { getAccess, recordUsage } from '@/stores/testing/accessSteps';
import {
  deferResponses,
  dropRequest,
  interceptRequests,
  restoreNetwork,
} from '@/stores/testing/networkSteps';

import { SLOW_STORE_DELAY_MS } from '../../dev/fakeBilling';
import { createTestServices } from '../../dev/testing/createTestServices';
import {
  restartDevice,
  signInDevice,
  signUpDevice,
  TEST_CREDENTIALS,
} from '../../dev/testing/launchStores';
import {
  enterValue,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
} from '../../dev/testing/renderApp';

const PURCHASE_LABEL = 'Start 14-day free trial';

function renderFreeApp(billingState = 'none') {
  const services = createTestServices();
  services.billing.setState(billingState);
  return renderSignedInApp({ services, isPro: false });
}

async function pressProPlan(app) {
  await app.navigate('Tabs', { screen: 'Catalog' });
  await enterValue('Search plans', 'vanity');
  await pressControl(/^Bathroom vanity/);
  return app;
}

async function openPaywall(billingState) {
  const app = await renderFreeApp(billingState);
  await app.navigate('Paywall');
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
  return app;
}

describe('a Pro plan', () => {
  it('acceptance 2: opens the Paywall for a Free user', async () => {
    const app = await pressProPlan(await renderFreeApp());
    expect(app.getRouteName()).toBe('Paywall');
    expect(screen.getByText('“Bathroom vanity” is a Pro plan.')).toBeOnTheScreen();
  });

  it('opens in the editor after a purchase', async () => {
    const app = await pressProPlan(await renderFreeApp());
    await pressButton(PURCHASE_LABEL);
    expect(app.getRouteName()).toBe('PlanEditor');
  });

  it('opens for a subscriber whose entitlement has not loaded', async () => {
    const services = createTestServices();
    services.server.createAccount(TEST_CREDENTIALS);
    services.server.grantPro(TEST_CREDENTIALS.email);
    interceptRequests({ services }, /entitlement/, dropRequest);
    const app = await pressProPlan(await renderApp(await signInDevice(services)));
    expect(app.getRouteName()).toBe('PlanEditor');
  });
});

describe('offers', () => {
  it('state the trial, the price after it and the annual saving', async () => {
    await openPaywall();
    expect(screen.getByText(/^14 days free, then .*79\.99 a year$/)).toBeOnTheScreen();
    expect(screen.getByText(/^7 days free, then .*9\.99 a month$/)).toBeOnTheScreen();
    expect(screen.getByText('Save 33%')).toBeOnTheScreen();
  });

  it('include no second trial', async () => {
    await openPaywall('expired');
    expect(screen.getByLabelText('Purchase Pro')).toBeEnabled();
    expect(screen.queryByText(/days free/)).toBeNull();
  });

  it('are hidden until the first sync has checked a stale entitlement', async () => {
    const device = await signUpDevice();
    device.services.server.grantPro(TEST_CREDENTIALS.email);
    const releaseResponses = deferResponses(device, /entitlement/);
    const app = await renderApp(await restartDevice(device));
    await app.navigate('Paywall');
    expect(screen.queryByLabelText(PURCHASE_LABEL)).toBeNull();
    await act(async () => releaseResponses());
    expect(app.getRouteName()).toBe('Home');
  });
});

describe('checkout', () => {
  it('purchases the selected offer', async () => {
    const app = await openPaywall();
    fireEvent.press(screen.getByText('Monthly'));
    await pressButton('Start 7-day free trial');
    expect(getAccess(app)).toMatchObject({
      status: 'trial',
      expiresAt: '2026-03-17T09:00:00.000Z',
    });
  });

  it.each([
    ['failing', /declined the payment/],
    ['cancelled', /Purchase cancelled/],
  ])('shows a message and changes nothing when the purchase is %s', async (state, message) => {
    const app = await openPaywall(state);
    await pressButton(PURCHASE_LABEL);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getAccess(app).status).toBe('free');
  });

  it('disables Purchase until a slow store answers', async () => {
    const app = await openPaywall('slow');
    await pressButton(PURCHASE_LABEL);
    expect(screen.getByLabelText(PURCHASE_LABEL)).toBeBusy();
    expect(screen.getByLabelText(PURCHASE_LABEL)).toBeDisabled();
    await act(async () => app.services.clock.advanceTime(SLOW_STORE_DELAY_MS));
    expect(app.getRouteName()).toBe('Home');
  });

  it('loads the offers on Retry after an unreachable store', async () => {
    const app = await openPaywall('unreachable');
    app.services.billing.setState('none');
    await pressButton('Retry');
    expect(await screen.findByLabelText(PURCHASE_LABEL)).toBeEnabled();
  });

  it('reports an unreachable store with the production Billing', async () => {
    const services = { ...createTestServices(), billing: unconnectedBilling };
    const app = await renderSignedInApp({ services, isPro: false });
    await app.navigate('Paywall');
    expect(await screen.findByText("Can't reach the store.")).toBeOnTheScreen();
  });

  it('is disabled offline, and says why', async () => {
    const app = await openPaywall();
    await act(async () => app.services.connectivity.setOnline(false));
    expect(screen.getByLabelText(PURCHASE_LABEL)).toBeDisabled();
    expect(screen.getByLabelText('Restore purchase')).toBeDisabled();
    expect(screen.getByText(/Connect to the internet/)).toBeOnTheScreen();
  });

  it('offers Retry and no second purchase when the receipt does not reach the server', async () => {
    const app = await openPaywall();
    interceptRequests(app, /entitlement/, dropRequest);
    await pressButton(PURCHASE_LABEL);
    expect(screen.queryByLabelText(PURCHASE_LABEL)).toBeNull();
    restoreNetwork(app);
    await pressButton('Retry');
    expect(getAccess(app).status).toBe('trial');
  });

  it("restores the store's subscription", async () => {
    const app = await openPaywall();
    app.services.billing.setState('active');
    await pressButton('Restore purchase');
    expect(getAccess(app).status).toBe('active');
  });

  it.each(['none', 'expired'])('has nothing to restore when the store holds %s', async (state) => {
    await openPaywall(state);
    await pressButton('Restore purchase');
    expect(screen.getByText(/no active subscription/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it.each([
    ['trial', /^Trial ends 2\d Mar 2026$/],
    ['active', /^Runs until \d+ Mar 2027$/],
    ['expired', /^Ended \d Mar 2026$/],
  ])('shows a subscription that is %s', async (state, expectedText) => {
    const app = await renderFreeApp(state);
    await app.navigate('Settings');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows a Free user's usage", async () => {
    const app = await renderFreeApp();
    await act(() => recordUsage(app, 'paramEdit', 7));
    await app.navigate('Settings');
    expect(screen.getByText('7 of 20 used')).toBeOnTheScreen();
  });
});
