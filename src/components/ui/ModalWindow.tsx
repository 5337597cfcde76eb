import { createContext, use, useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { colors } from '@core/theme';

import { DEFAULT_INPUT_CONTEXT, InputContext, type InputProps } from './InputBox';

const AUTO_FOCUS_DELAY_MS = 200;

/**
 * Android opens no keyboard for an input that is focused before its modal's window is, and no
 * event reports that moment.
 */
function DelayedFocusInput({ autoFocus, ref, ...inputProps }: InputProps) {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);
  return <TextInput {...inputProps} ref={inputRef} />;
}

const MODAL_INPUT_CONTEXT =
  Platform.OS === 'android' ? { Input: DelayedFocusInput } : DEFAULT_INPUT_CONTEXT;

const IsInModalContext = createContext(false);

interface ModalWindowProps {
  label: string;
  /** Called by Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * The native modal of a `ModalSheet`. Inside another `ModalWindow` it opens no second one, because
 * iOS leaves the outer modal frozen on screen when two unmount together.
 */
export function ModalWindow({ label, onRequestClose, children }: ModalWindowProps) {
  if (use(IsInModalContext)) return children;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <IsInModalContext value>
          <InputContext value={MODAL_INPUT_CONTEXT}>{children}</InputContext>
        </IsInModalContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
});
