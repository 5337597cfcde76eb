import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { ScreenSize } from '@core/drawing';

/** Returns a view's size, null before its first layout, and the view's `onLayout` handler. */
export function useMeasuredSize() {
  const [size, setSize] = useState<ScreenSize | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A screen that is not in front can report a size of 0.
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size.height) setSize({ width, height });
  }

  return [size, handleLayout] as const;
}
