import type { SearchOptions } from './types';

/**
 * React Native can hold a zero-delay timer until the next frame. A slice that fills most of one
 * frame loses little to that wait, and still leaves time for input and rendering.
 */
const SLICE_MS = 11;

export interface SliceTimer {
  getElapsedMs: () => number;
  isSliceOver: (elapsedMs: number) => boolean;
  /** Yields to the event loop. */
  startNextSlice: () => Promise<void>;
}

export function createSliceTimer({
  getTimeMs = () => performance.now(),
  yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0)),
}: SearchOptions): SliceTimer {
  const startTimeMs = getTimeMs();
  const getElapsedMs = () => getTimeMs() - startTimeMs;
  let sliceEndMs = SLICE_MS;
  return {
    getElapsedMs,
    isSliceOver: (elapsedMs) => elapsedMs >= sliceEndMs,
    async startNextSlice() {
      await yieldToEventLoop();
      sliceEndMs = getElapsedMs() + SLICE_MS;
    },
  };
}
