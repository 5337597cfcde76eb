/** Lets a long computation share the JavaScript thread, in time slices. */
export interface Scheduler {
  /** A monotonic time, which a change of the phone's clock does not affect. */
  getTimeMs(): number;
  /** Resolves after pending touches and renders have had their turn. */
  yieldToEventLoop(): Promise<void>;
}
