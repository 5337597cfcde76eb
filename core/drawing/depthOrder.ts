import { getDotProduct, subtractVectors } from '../geometry';
import type { Vec3 } from '../types';
import type { ProjectedBox } from './projectedBox';
import type { Projection } from './projection';
import { getScreenNormal, type ScreenPoint } from './screenGeometry';

/** Outlines that overlap by less than this many points only touch. */
const TOUCH_TOLERANCE = 0.02;
/** Bounds the time spent on many coincident items, which have no exact order. */
const MAX_PAIR_COUNT = 20_000;

/** The strip of the screen in which a box lies, measured along a unit normal. */
interface Strip {
  normal: ScreenPoint;
  min: number;
  max: number;
}

export interface DepthNode<Box> {
  box: Box;
  /** The nodes that this one partly covers. */
  covered: DepthNode<Box>[];
}

function measureStrip(corners: readonly ScreenPoint[], normal: ScreenPoint): Strip {
  let min = Infinity;
  let max = -Infinity;
  corners.forEach((corner) => {
    const offset = corner.x * normal.x + corner.y * normal.y;
    if (offset < min) min = offset;
    if (offset > max) max = offset;
  });
  return { normal, min, max };
}

/** One strip for each edge of the outline, which is an edge of exactly one visible face. */
function createOutlineStrips({ faces, corners }: ProjectedBox): Strip[] {
  const strips: Strip[] = [];
  for (const { quad } of faces) {
    let start = quad[3];
    for (const end of quad) {
      const isShared = faces.some(
        (face) => face.quad !== quad && face.quad.includes(start) && face.quad.includes(end),
      );
      if (!isShared) strips.push(measureStrip(corners, getScreenNormal(start, end)));
      start = end;
    }
  }
  return strips;
}

function isOutsideOutline({ corners }: ProjectedBox, outline: Strip[]): boolean {
  return outline.some((strip) => {
    const { min, max } = measureStrip(corners, strip.normal);
    return min > strip.max - TOUCH_TOLERANCE || max < strip.min + TOUCH_TOLERANCE;
  });
}

function getHalfExtent({ box: { size }, axes }: ProjectedBox, direction: Vec3): number {
  const alongX = Math.abs(getDotProduct(axes.x, direction)) * size.x;
  const alongZ = Math.abs(getDotProduct(axes.z, direction)) * size.z;
  return (alongX + direction.y * size.y + alongZ) / 2;
}

/**
 * Whether the eye is on `a`'s side of the plane between two boxes. Boxes that intersect, such as a
 * back in its groove, are separated along the axis on which they intersect least.
 */
function isInFront(a: ProjectedBox, b: ProjectedBox, projection: Projection): boolean {
  const offset = subtractVectors(b.box.center, a.box.center);
  const directions = [a.axes.x, a.axes.y, a.axes.z];
  if (a.box.rotationY !== b.box.rotationY) directions.push(b.axes.x, b.axes.z);

  let maxGapMm = -Infinity;
  let isEyeOnSideOfA = false;
  for (const direction of directions) {
    const distanceMm = getDotProduct(offset, direction);
    const halfExtentMm = getHalfExtent(a, direction);
    const gapMm = Math.abs(distanceMm) - halfExtentMm - getHalfExtent(b, direction);
    if (gapMm <= maxGapMm) continue;
    maxGapMm = gapMm;
    const eyeOffset = getDotProduct(a.eyeDirection, direction) * Math.sign(distanceMm);
    isEyeOnSideOfA = eyeOffset < halfExtentMm * projection.inverseDistance;
  }
  return isEyeOnSideOfA;
}

/** The pairs whose screen rectangles overlap, or null when there are more than `MAX_PAIR_COUNT`. */
function findNearbyPairs<Node extends { box: ProjectedBox }>(
  nodes: readonly Node[],
): [Node, Node][] | null {
  const leftToRight = [...nodes].sort((a, b) => a.box.rect.left - b.box.rect.left);
  const pairs: [Node, Node][] = [];
  for (const [index, node] of leftToRight.entries()) {
    const { top, right, bottom } = node.box.rect;
    for (let otherIndex = index + 1; ; otherIndex++) {
      const other = leftToRight[otherIndex];
      if (!other || other.box.rect.left >= right) break;
      if (other.box.rect.top < bottom && other.box.rect.bottom > top) pairs.push([node, other]);
    }
    if (pairs.length > MAX_PAIR_COUNT) return null;
  }
  return pairs;
}

/** An approximate order, in which each box is taken to cover the one before it. */
function sortByCenterDepth<Box extends ProjectedBox>(
  boxes: readonly Box[],
  { backward }: Projection,
): DepthNode<Box>[] {
  const getNearness = ({ box }: Box) => getDotProduct(box.center, backward);
  const nodes: DepthNode<Box>[] = [];
  for (const box of [...boxes].sort((a, b) => getNearness(a) - getNearness(b))) {
    nodes.push({ box, covered: nodes.slice(-1) });
  }
  return nodes;
}

/** Orders `boxes` for the painter's algorithm: each comes after every box that it covers. */
export function sortBackToFront<Box extends ProjectedBox>(
  boxes: readonly Box[],
  projection: Projection,
): DepthNode<Box>[] {
  const nodes: (DepthNode<Box> & { outline: Strip[] })[] = boxes.map((box) => ({
    box,
    covered: [],
    outline: createOutlineStrips(box),
  }));
  const pairs = findNearbyPairs(nodes);
  if (!pairs) return sortByCenterDepth(boxes, projection);

  for (const [a, b] of pairs) {
    if (isOutsideOutline(b.box, a.outline) || isOutsideOutline(a.box, b.outline)) continue;
    if (isInFront(a.box, b.box, projection)) a.covered.push(b);
    else b.covered.push(a);
  }

  const sorted: DepthNode<Box>[] = [];
  const visited = new Set<DepthNode<Box>>();
  const visitNode = (node: DepthNode<Box>) => {
    if (visited.has(node)) return;
    visited.add(node);
    node.covered.forEach(visitNode);
    sorted.push(node);
  };
  nodes.forEach(visitNode);
  return sorted;
}
