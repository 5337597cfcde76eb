import { useLayoutEffect, useRef, useState } from 'preact/hooks';

import type { SceneInputs } from '../../../core/scene';

export type FrameLayout = Pick<SceneInputs, 'size' | 'insets'>;

function measureLayout(frame: HTMLElement): FrameLayout {
  const outer = (frame.offsetParent ?? frame).getBoundingClientRect();
  const inner = frame.getBoundingClientRect();
  return {
    size: { width: outer.width, height: outer.height },
    insets: {
      left: inner.left - outer.left,
      top: inner.top - outer.top,
      right: outer.right - inner.right,
      bottom: outer.bottom - inner.bottom,
    },
  };
}

/** The canvas fills the frame's positioned ancestor, and the design is fitted into the frame. */
export function useFrameLayout() {
  const frameRef = useRef<HTMLDivElement>(null);
  const [layout, setLayout] = useState<FrameLayout | null>(null);

  useLayoutEffect(() => {
    const frame = frameRef.current;
    if (!frame?.parentElement) return;
    const observer = new ResizeObserver(() => setLayout(measureLayout(frame)));
    observer.observe(frame);
    // A longer title moves a frame that is at its minimum height, without resizing it.
    observer.observe(frame.parentElement);
    return () => observer.disconnect();
  }, []);

  return { frameRef, layout };
}
