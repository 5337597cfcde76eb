import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@core/theme';

/**
 * The page background, clear of the status bar, notches and the keyboard. Its last child
 * (`ScrollContent` or `ActionBar`) clears the home bar.
 */
export function Screen({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  const screenRef = useRef<View>(null);
  // KeyboardAvoidingView needs the height of the bars above the screen.
  const [windowOffset, setWindowOffset] = useState(0);
  return (
    <View
      ref={screenRef}
      onLayout={() =>
        screenRef.current?.measureInWindow((_x, y) => setWindowOffset(Math.max(y, 0)))
      }
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset}
        style={styles.screen}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
