import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { useFocusedStore } from './useFocusedStore';

const Stack = createNativeStackNavigator();

function renderCounter() {
  const store = createStore(() => ({ count: 0 }));
  const navigation = createNavigationContainerRef();
  function CounterScreen() {
    const { count } = useStore(useFocusedStore(store));
    return <View testID="counter" aria-valuenow={count} />;
  }
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Counter" component={CounterScreen} />
        <Stack.Screen name="Other" component={View} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return { store, navigation };
}

const getCounter = () => screen.getByTestId('counter', { includeHiddenElements: true });

test('a focused screen renders a change', () => {
  const { store } = renderCounter();
  act(() => store.setState({ count: 1 }));
  expect(getCounter()).toHaveAccessibilityValue({ now: 1 });
});

test('a screen beneath the top one does not render a change', () => {
  const { store, navigation } = renderCounter();
  act(() => navigation.navigate('Other'));
  act(() => store.setState({ count: 1 }));
  expect(getCounter()).toHaveAccessibilityValue({ now: 0 });
});

test('a screen that regains focus renders the changes made meanwhile', () => {
  const { store, navigation } = renderCounter();
  act(() => navigation.navigate('Other'));
  act(() => store.setState({ count: 1 }));
  act(() => navigation.goBack());
  expect(getCounter()).toHaveAccessibilityValue({ now: 1 });
});
