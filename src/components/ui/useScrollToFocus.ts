import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

import { sizes, spacing } from '@core/theme';

/** The space kept visible under the focused input, for its error line and the fraction keys. */
export const FOCUS_CLEARANCE = 2 * sizes.touchTarget + spacing.lg;

/**
 * Returns props for a `ScrollView` that the keyboard shortens. They scroll the focused input and
 * `FOCUS_CLEARANCE` into view, where the platforms reveal at most the input's caret.
 */
export function useScrollToFocus() {
  const ref = useRef<ScrollView>(null);
  const offsetY = useRef(0);
  const hasFocusedInput = useRef(false);

  const scrollToFocus = useCallback(() => {
    if (!hasFocusedInput.current || !Keyboard.isVisible()) return;
    const input = TextInput.State.currentlyFocusedInput();
    ref.current?.getNativeScrollRef()?.measureInWindow((_viewX, viewY, _viewWidth, viewHeight) => {
      input?.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
        const overflow = inputY + inputHeight + FOCUS_CLEARANCE - (viewY + viewHeight);
        // Where both do not fit, the input stays in view.
        const distance = Math.min(overflow, inputY - viewY);
        if (distance > 0) ref.current?.scrollTo({ y: offsetY.current + distance });
      });
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocus);
    return () => subscription.remove();
  }, [scrollToFocus]);

  const scrollProps = {
    onLayout: scrollToFocus,
    onContentSizeChange: scrollToFocus,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      offsetY.current = nativeEvent.contentOffset.y;
    },
    // Focus events bubble up from the inputs.
    onFocus() {
      hasFocusedInput.current = true;
      scrollToFocus();
    },
    onBlur() {
      hasFocusedInput.current = false;
    },
  } satisfies ScrollViewProps;
  return { ref, ...scrollProps };
}
