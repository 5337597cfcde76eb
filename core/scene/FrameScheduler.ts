/** The host's `requestAnimationFrame` and `cancelAnimationFrame`. */
export interface FrameClock {
  requestFrame(callback: (timeMs: number) => void): number;
  cancelFrame(requestId: number): void;
}

/** The elapsed time of the first frame after an idle period. */
const NOMINAL_FRAME_MS = 16;

/** Calls `onFrame` once for any number of requests between two frames, and never while idle. */
export class FrameScheduler {
  private requestId: number | null = null;
  private pendingFrameCount = 0;
  private previousTimeMs: number | null = null;

  constructor(
    private readonly clock: FrameClock,
    private readonly onFrame: (elapsedMs: number) => void,
  ) {}

  requestFrames(frameCount: number): void {
    this.pendingFrameCount = Math.max(this.pendingFrameCount, frameCount);
    this.requestId ??= this.clock.requestFrame((timeMs) => this.runFrame(timeMs));
  }

  cancelFrames(): void {
    if (this.requestId !== null) this.clock.cancelFrame(this.requestId);
    this.requestId = null;
    this.pendingFrameCount = 0;
    this.previousTimeMs = null;
  }

  private runFrame(timeMs: number): void {
    const elapsedMs =
      this.previousTimeMs === null ? NOMINAL_FRAME_MS : timeMs - this.previousTimeMs;
    this.requestId = null;
    this.pendingFrameCount -= 1;
    this.onFrame(elapsedMs);

    const isIdle = this.pendingFrameCount === 0;
    this.previousTimeMs = isIdle ? null : timeMs;
    if (!isIdle) this.requestFrames(1);
  }
}
