import type { Dimension } from './types';
import {
  areRectsOverlapping,
  createLabelRect,
  encloseScreenPoints,
  interpolatePoint,
  type DimensionLine,
  type ScreenPoint,
  type ScreenRect,
  type ScreenSize,
} from '../../drawing';
import { clampNumber } from '../../geometry';

export interface UnplacedLine extends Pick<DimensionLine, 'start' | 'end' | 'label'> {
  side: Dimension['side'];
  /** The points on the shapes that `start` and `end` measure. */
  startAnchor: ScreenPoint;
  endAnchor: ScreenPoint;
}

/** Keeps a label off the dot at the end of its line. */
const END_CLEARANCE = 3;
/** Off-centre, because two diagonals cross at their midpoints. */
const INLINE_LABEL_FRACTION = 0.27;

function getAxis({ side }: UnplacedLine): 'x' | 'y' {
  return side === 'left' || side === 'right' ? 'y' : 'x';
}

/** The label's rectangle at `center`, moved as little as is needed to lie inside the view. */
function createRectInView(label: string, center: ScreenPoint, size: ScreenSize): ScreenRect {
  const { right: halfWidth, bottom: halfHeight } = createLabelRect(label, { x: 0, y: 0 });
  return createLabelRect(label, {
    x: clampNumber(center.x, halfWidth + 1, size.width - halfWidth - 1),
    y: clampNumber(center.y, halfHeight + 1, size.height - halfHeight - 1),
  });
}

/** Best first. The label of a short line goes past one of its ends, unless another line is there. */
function getCandidateRects(
  line: UnplacedLine,
  allLines: readonly UnplacedLine[],
  size: ScreenSize,
): ScreenRect[] {
  const { side, start, end, label } = line;
  const center = interpolatePoint(start, end, side === 'inline' ? INLINE_LABEL_FRACTION : 0.5);
  const centeredRect = createRectInView(label, center, size);
  const axis = getAxis(line);
  const { right, bottom } = createLabelRect(label, { x: 0, y: 0 });
  const halfExtent = (axis === 'x' ? right : bottom) + END_CLEARANCE;
  const halfLength = Math.abs(end[axis] - start[axis]) / 2;
  const isCallout = halfLength === 0;
  if (side === 'inline' || isCallout || halfLength >= halfExtent) return [centeredRect];

  const otherLineRects = allLines
    .filter((other) => other !== line && other.side === side)
    .map((other) => encloseScreenPoints([other.start, other.end]));
  const outerRects = [-1, 1]
    .map((direction) => ({
      ...center,
      [axis]: center[axis] + direction * (halfLength + halfExtent),
    }))
    .map((outerCenter) => createRectInView(label, outerCenter, size))
    .filter((rect) => !otherLineRects.some((lineRect) => areRectsOverlapping(rect, lineRect)));
  return [...outerRects, centeredRect];
}

/** Places the labels in order, and omits each line whose label would overlap an earlier one. */
export function placeLabels(
  lines: readonly UnplacedLine[],
  size: ScreenSize,
): (DimensionLine & UnplacedLine)[] {
  const placedLines: (DimensionLine & UnplacedLine)[] = [];
  for (const line of lines) {
    const labelRect = getCandidateRects(line, lines, size).find((rect) =>
      placedLines.every((placed) => !areRectsOverlapping(rect, placed.labelRect)),
    );
    if (labelRect) placedLines.push({ ...line, axis: getAxis(line), labelRect });
  }
  return placedLines;
}
