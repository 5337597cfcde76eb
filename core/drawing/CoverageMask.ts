import type { Quad } from './projectedBox';
import { encloseScreenPoints, type ScreenSize } from './screenGeometry';

/** A bitmap, one cell a point, of what nearer faces cover. It finds fully occluded faces. */
export class CoverageMask {
  private readonly rows: Uint8Array[];
  private readonly spanStarts: Float32Array;
  private readonly spanEnds: Float32Array;

  constructor({ width, height }: ScreenSize) {
    const rowCount = Math.ceil(height) + 1;
    this.rows = Array.from({ length: rowCount }, () => new Uint8Array(Math.ceil(width) + 1));
    this.spanStarts = new Float32Array(rowCount);
    this.spanEnds = new Float32Array(rowCount);
  }

  /**
   * Marks `quad` as covered, and returns whether it shows: some cell of it was still free, or it is
   * too thin to hold a cell. Call it from front to back.
   */
  addQuad(quad: Quad): boolean {
    const { top, bottom } = encloseScreenPoints(quad);
    this.traceSpans(quad);

    let hasCell = false;
    let hasFreeCell = false;
    for (let y = Math.ceil(top); y < bottom; y++) {
      const row = this.rows[y];
      const a = this.spanStarts[y] ?? 0;
      const b = this.spanEnds[y] ?? 0;
      const start = Math.ceil(a < b ? a : b);
      const end = Math.ceil(a < b ? b : a);
      if (!row || start === end) continue;
      hasCell = true;
      const freeIndex = row.indexOf(0, start);
      if (freeIndex === -1 || freeIndex >= end) continue;
      hasFreeCell = true;
      row.fill(1, freeIndex, end);
    }
    return hasFreeCell || !hasCell;
  }

  /** Each row crosses a convex outline twice: on a downward edge and on an upward one. */
  private traceSpans(quad: Quad): void {
    let previous = quad[3];
    for (const corner of quad) {
      const isDownward = corner.y > previous.y;
      const crossings = isDownward ? this.spanStarts : this.spanEnds;
      const upper = isDownward ? previous : corner;
      const lower = isDownward ? corner : previous;
      const slope = (lower.x - upper.x) / (lower.y - upper.y);
      for (let y = Math.ceil(upper.y); y < lower.y; y++) {
        crossings[y] = upper.x + (y - upper.y) * slope;
      }
      previous = corner;
    }
  }
}
