import { useLayoutEffect, useRef, useState } from 'preact/hooks';

import type { SceneInputs } from '../../../core/scene';

export type FrameLayout = Pick<SceneInputs, 'size' | 'insets'>;

function measureLayout(stage: Element, frame: Element): FrameLayout {
  const outer = stage.getBoundingClientRect();
  const inner = frame.getBoundingClientRect();
  return {
    size: { width: outer.width, height: outer.height },
    insets: { top: inner.top - outer.top, bottom: outer.bottom - inner.bottom },
  };
}

/** The canvas fills the frame's parent, and the design is fitted into the frame. */
export function useFrameLayout() {
  const frameRef = useRef<HTMLDivElement>(null);
  const [layout, setLayout] = useState<FrameLayout | null>(null);

  useLayoutEffect(() => {
    const frame = frameRef.current;
    const stage = frame?.parentElement;
    if (!frame || !stage) return;
    const observer = new ResizeObserver(() => setLayout(measureLayout(stage, frame)));
    observer.observe(stage);
    observer.observe(frame);
    return () => observer.disconnect();
  }, []);

  return { frameRef, layout };
}
