import { NavigationContext } from '@react-navigation/native';
import { use, useMemo } from 'react';
import type { StoreApi } from 'zustand';

/**
 * A view of `store` that notifies only while the caller's screen is focused, and once when it
 * regains focus. Screens beneath the top one stay mounted, and would render on each of its edits.
 */
export function useFocusedStore<State>(store: StoreApi<State>): StoreApi<State> {
  const navigation = use(NavigationContext);
  return useMemo(() => {
    if (!navigation) return store;
    return {
      ...store,
      subscribe(listener) {
        const unsubscribeFromStore = store.subscribe((state, previousState) => {
          if (navigation.isFocused()) listener(state, previousState);
        });
        const unsubscribeFromFocus = navigation.addListener('focus', () =>
          listener(store.getState(), store.getState()),
        );
        return () => {
          unsubscribeFromStore();
          unsubscribeFromFocus();
        };
      },
    };
  }, [navigation, store]);
}
