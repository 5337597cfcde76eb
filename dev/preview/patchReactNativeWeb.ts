import { TextInput, type LayoutChangeEvent, type ViewProps } from 'react-native';

/**
 * react-native-web reads a view's `onLayout` and calls it from a timer, while a phone calls the
 * current one. In a recycled FlashList cell, the stale handler throws for an index that is gone.
 */
function forwardLayoutToCurrentHandler(): void {
  const handlers = new WeakMap<HTMLElement, ViewProps['onLayout']>();
  Object.defineProperty(HTMLElement.prototype, '__reactLayoutHandler', {
    set(handler: ViewProps['onLayout']) {
      handlers.set(this, handler);
    },
    get() {
      return handlers.get(this) && ((event: LayoutChangeEvent) => handlers.get(this)?.(event));
    },
  });
}

/** Makes the browser preview behave as a phone does where the app depends on it. */
export function patchReactNativeWeb(): void {
  forwardLayoutToCurrentHandler();

  // BottomSheetTextInput calls this on blur, and react-native-web does not have it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  // On a phone, pressing a button leaves the focus in the text input.
  document.addEventListener('mousedown', (event) => {
    if (event.target instanceof Element && event.target.closest('[role="button"]')) {
      event.preventDefault();
    }
  });
}
