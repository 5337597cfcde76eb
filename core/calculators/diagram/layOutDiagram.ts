import { placeLabels, type UnplacedLine } from './placeLabels';
import type { Diagram, DiagramPoint, Dimension } from './types';
import {
  createLabelRect,
  encloseScreenPoints,
  getInnerRect,
  type DimensionLine,
  type ScreenPoint,
  type ScreenRect,
  type ScreenSize,
} from '../../drawing';
import { spacing } from '../../theme';
import type { Unit } from '../../types';
import { formatLengthValue } from '../../units';

/** Between the shapes and a label beside them. */
const LABEL_GAP = spacing.sm;
/** The least space around the shapes. The label of a short dimension at a corner reaches into it. */
const MIN_MARGIN = spacing.xl + spacing.xs;
/** A more slender subject is drawn out of scale, so that it stays readable. */
const MIN_SUBJECT_SIZE = 72;

type Side = keyof ScreenRect;
type LabelledDimension = Required<Dimension>;

export interface DiagramLayout {
  projectPoint: (point: DiagramPoint) => ScreenPoint;
  pointsPerMm: number;
  lines: (DimensionLine & UnplacedLine)[];
}

function measureDimension({ side, from, to }: Dimension): number {
  const widthMm = side === 'left' || side === 'right' ? 0 : to[0] - from[0];
  const heightMm = side === 'top' || side === 'bottom' ? 0 : to[1] - from[1];
  return Math.hypot(widthMm, heightMm);
}

/** The space that the labels on `side` take, measured away from the shapes. */
function getLabelExtent(dimensions: readonly LabelledDimension[], side: Side): number {
  const extents = dimensions
    .filter((dimension) => dimension.side === side)
    .map(({ label }) => 2 * Math.abs(createLabelRect(label, { x: 0, y: 0 })[side]));
  return Math.max(0, ...extents);
}

/** Centres a subject of `sizeMm` in `available`, as large as fits. */
function fitSubject(sizeMm: ScreenSize, available: ScreenRect): ScreenRect {
  const maxWidth = available.right - available.left;
  const maxHeight = available.bottom - available.top;
  const scale = Math.min(maxWidth / sizeMm.width, maxHeight / sizeMm.height);
  const width = Math.max(sizeMm.width * scale, Math.min(MIN_SUBJECT_SIZE, maxWidth));
  const height = Math.max(sizeMm.height * scale, Math.min(MIN_SUBJECT_SIZE, maxHeight));
  const left = available.left + (maxWidth - width) / 2;
  const top = available.top + (maxHeight - height) / 2;
  return { left, top, right: left + width, bottom: top + height };
}

/** Fits `diagram` to a view of `size`. Every label lies inside the view and no two overlap. */
export function layOutDiagram(diagram: Diagram, size: ScreenSize, unit: Unit): DiagramLayout {
  const dimensions = diagram.dimensions.map((dimension) => ({
    ...dimension,
    label:
      dimension.label ?? formatLengthValue(measureDimension(dimension), unit, diagram.precision),
  }));
  const corners = diagram.shapes.flatMap((shape) => (shape.kind === 'polygon' ? shape.points : []));
  const boundsMm = encloseScreenPoints(corners.map(([x, y]) => ({ x, y: -y })));
  const sizeMm = { width: boundsMm.right - boundsMm.left, height: boundsMm.bottom - boundsMm.top };

  const getMargin = (side: Side) =>
    Math.max(MIN_MARGIN, LABEL_GAP + getLabelExtent(dimensions, side) + 1);
  const subject = fitSubject(
    sizeMm,
    getInnerRect(size, {
      left: getMargin('left'),
      top: getMargin('top'),
      right: getMargin('right'),
      bottom: getMargin('bottom'),
    }),
  );
  const scaleX = (subject.right - subject.left) / sizeMm.width;
  const scaleY = (subject.bottom - subject.top) / sizeMm.height;

  function projectPoint([x, y]: DiagramPoint): ScreenPoint {
    return {
      x: subject.left + (x - boundsMm.left) * scaleX,
      y: subject.top + (-y - boundsMm.top) * scaleY,
    };
  }

  function moveToSide(point: ScreenPoint, side: Dimension['side']): ScreenPoint {
    if (side === 'inline') return point;
    const direction = side === 'left' || side === 'top' ? -1 : 1;
    const coordinate =
      subject[side] + direction * (LABEL_GAP + getLabelExtent(dimensions, side) / 2);
    return side === 'left' || side === 'right'
      ? { ...point, x: coordinate }
      : { ...point, y: coordinate };
  }

  const lines = dimensions.map(({ side, from, to, label }): UnplacedLine => {
    const startAnchor = projectPoint(from);
    const endAnchor = projectPoint(to);
    const start = moveToSide(startAnchor, side);
    const end = moveToSide(endAnchor, side);
    return { side, label, startAnchor, endAnchor, start, end };
  });
  return { projectPoint, pointsPerMm: Math.min(scaleX, scaleY), lines: placeLabels(lines, size) };
}
