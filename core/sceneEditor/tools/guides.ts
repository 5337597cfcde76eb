import { getMidpoint, rotateAboutY, type Interval, type Region } from '../../geometry';
import type { Axis, Vec3 } from '../../types';
import { LENGTH_TOLERANCE_MM, normalizeMm } from '../../units';
import { measureGaps, type Surroundings } from '../gaps';
import type { Snap } from './snapping';

/** A line in the scene: a distance when it has `lengthMm`, and otherwise an edge. */
export interface Guide {
  from: Vec3;
  to: Vec3;
  lengthMm: number | null;
}

interface GuideOptions {
  region: Region;
  frameDeg: number;
  /** The two axes that the item moves along. */
  axes: readonly Axis[];
  snaps: Record<Axis, Snap>;
  surroundings: Surroundings;
}

/** A line along each snapped edge, and the distance to the nearer obstacle on each free axis. */
export function createMoveGuides({ region, frameDeg, axes, snaps, surroundings }: GuideOptions) {
  const center = {
    x: getMidpoint(region.x),
    y: axes.includes('y') ? getMidpoint(region.y) : region.y.start,
    z: getMidpoint(region.z),
  };
  const createLine = (through: Vec3, axis: Axis, { start, end }: Interval) => ({
    from: rotateAboutY({ ...through, [axis]: start }, frameDeg),
    to: rotateAboutY({ ...through, [axis]: end }, frameDeg),
  });

  const guides: Guide[] = [];
  for (const axis of axes) {
    const { target } = snaps[axis];
    const lineAxis = axes.find((other) => other !== axis);
    if (target && lineAxis) {
      const { start, end } = (target.region === surroundings.roomRegion ? region : target.region)[
        lineAxis
      ];
      const line = createLine({ ...center, [axis]: target.coordinateMm }, lineAxis, {
        start: Math.min(region[lineAxis].start, start),
        end: Math.max(region[lineAxis].end, end),
      });
      guides.push({ ...line, lengthMm: null });
    }

    const { beforeMm, afterMm } = measureGaps(region, axis, surroundings);
    const gapMm = Math.min(beforeMm, afterMm);
    if (gapMm < LENGTH_TOLERANCE_MM || gapMm === Infinity) continue;
    const start = beforeMm <= afterMm ? region[axis].start - gapMm : region[axis].end;
    const line = createLine({ ...center, z: region.z.end }, axis, { start, end: start + gapMm });
    guides.push({ ...line, lengthMm: normalizeMm(gapMm) });
  }
  return guides;
}
