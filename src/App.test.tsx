import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { Text } from '@/components/ui';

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

describe('ErrorBoundary', () => {
  const renderError = new Error('render failed');

  function renderFailingChild() {
    const child = { isFailing: true, onError: jest.fn() };
    function Child() {
      if (child.isFailing) throw renderError;
      return <Text>Recovered</Text>;
    }
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    render(
      <ErrorBoundary onError={child.onError}>
        <Child />
      </ErrorBoundary>,
    );
    consoleError.mockRestore();
    return child;
  }

  it('passes a render error to onError', () => {
    expect(renderFailingChild().onError).toHaveBeenCalledWith(renderError);
  });

  it('renders its children again on Try again', () => {
    renderFailingChild().isFailing = false;
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
