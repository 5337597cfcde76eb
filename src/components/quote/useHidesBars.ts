import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';

/** In a shorter window, the tabs, the footer and the keyboard leave no room for the focused field. */
const MIN_WINDOW_HEIGHT = 640;

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** True while the keyboard is open in a short window. */
export function useHidesBars(): boolean {
  const { height } = useWindowLayout();
  return useSyncExternalStore(
    subscribeToKeyboard,
    () => height < MIN_WINDOW_HEIGHT && Keyboard.isVisible(),
  );
}
