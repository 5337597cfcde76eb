type Interpolator<Value> = (from: Value, to: Value, fraction: number) => Value;

/** A plain JSON value that eases out toward its goal. */
export class Transition<Value> {
  private start: Value;
  private end: Value;
  private current: Value;
  private progress = 1;

  constructor(
    initialValue: Value,
    private readonly durationMs: number,
    private readonly interpolate: Interpolator<Value>,
  ) {
    this.start = initialValue;
    this.end = initialValue;
    this.current = initialValue;
  }

  /** The same object for as long as the value does not change. */
  get value(): Value {
    return this.current;
  }

  get isRunning(): boolean {
    return this.progress < 1;
  }

  /** Restarts from the current value, unless `goal` equals the present goal. */
  animateTo(goal: Value): void {
    if (JSON.stringify(goal) === JSON.stringify(this.end)) return;
    this.start = this.current;
    this.end = goal;
    this.progress = 0;
  }

  /** Replaces the goal without a restart, so a value at rest takes it at once. */
  setGoal(goal: Value): void {
    this.end = goal;
    this.advanceTime(0);
  }

  advanceTime(elapsedMs: number): void {
    this.progress = Math.min(this.progress + elapsedMs / this.durationMs, 1);
    const fraction = 1 - (1 - this.progress) ** 3;
    this.current = this.isRunning ? this.interpolate(this.start, this.end, fraction) : this.end;
  }
}
