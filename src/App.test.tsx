import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderSignedInApp, renderSignedOutApp } from '../dev/testing/renderApp';

describe('App', () => {
  it('opens SignIn when no session is stored', async () => {
    const app = await renderSignedOutApp();
    expect(app.getRouteName()).toBe('SignIn');
  });

  it('opens Home for a signed-in user', async () => {
    const app = await renderSignedInApp();
    expect(app.getRouteName()).toBe('Home');
  });

  it('shows a banner while offline', async () => {
    const app = await renderSignedInApp();
    await act(async () => app.services.connectivity.setOnline(false));
    expect(screen.getByText("You're offline. Changes will sync later.")).toBeOnTheScreen();
  });

  it('shows the top bar and side menu once the window is 768 pt wide', async () => {
    await renderSignedInApp();
    await act(async () =>
      Dimensions.set({ window: { width: 768, height: 1024, scale: 2, fontScale: 1 } }),
    );
    expect(screen.getByLabelText('Top bar')).toBeOnTheScreen();
    expect(screen.getByLabelText('Side menu')).toBeOnTheScreen();
  });
});
