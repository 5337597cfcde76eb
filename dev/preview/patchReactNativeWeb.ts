import { TextInput } from 'react-native';

/** Makes the browser preview behave as a phone does where the app depends on it. */
export function patchReactNativeWeb(): void {
  // BottomSheetTextInput calls this on blur, and react-native-web does not have it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  // On a phone, pressing a button leaves the focus in the text input.
  document.addEventListener('mousedown', (event) => {
    if (event.target instanceof Element && event.target.closest('[role="button"]')) {
      event.preventDefault();
    }
  });
}
