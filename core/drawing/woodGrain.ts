import { FACE_AXES, type ProjectedFace } from './projectedBox';
import { getScreenDistance, interpolatePoint } from './screenGeometry';
import type { Solid } from './solids';
import { formatPolygon } from './svgMarkup';

/** The mean distance between streaks, in screen points. */
const STREAK_SPACING = 4;
const MAX_STREAK_WIDTH = 1.5;

/** A repeatable pseudo-random value from 0 to 1. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 91.7) * 4375.85) % 1;
}

/** Path data for tapered streaks along the length of `solid`; empty on an end or a narrow face. */
export function formatGrain({ axis, quad }: ProjectedFace, solid: Solid): string {
  if (!solid.hasWoodGrain || axis === solid.lengthAxis) return '';
  const isAlongFirstSide = FACE_AXES[axis][0] === solid.lengthAxis;
  const origin = quad[0];
  const along = isAlongFirstSide ? quad[1] : quad[3];
  const across = isAlongFirstSide ? quad[3] : quad[1];
  const getPoint = (lengthFraction: number, widthFraction: number) =>
    interpolatePoint(
      interpolatePoint(origin, across, widthFraction),
      interpolatePoint(along, quad[2], widthFraction),
      lengthFraction,
    );

  const faceWidth = getScreenDistance(origin, across);
  const streakCount = Math.floor(faceWidth / STREAK_SPACING);
  let pathData = '';
  for (let index = 0; index < streakCount; index++) {
    const seed = index + solid.box.center.x + solid.box.center.y;
    const offset = (index + 0.6 * getNoise(seed)) / streakCount;
    const width = (MAX_STREAK_WIDTH * (0.3 + 0.7 * getNoise(seed + 0.1))) / faceWidth;
    const peak = getNoise(seed + 0.2);
    pathData += formatPolygon([
      getPoint(Math.max(peak - 0.8, 0), offset),
      getPoint(peak, offset + width),
      getPoint(Math.min(peak + 0.8, 1), offset),
    ]);
  }
  return pathData;
}
