import { fireEvent, render, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui';

import { ErrorBoundary } from './ErrorBoundary';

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
