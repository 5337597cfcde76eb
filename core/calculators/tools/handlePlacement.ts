import {
  getHandlePlacementForm,
  MIN_HOLE_MARGIN_MM,
  type HandlePlacementInput,
} from './handlePlacementForm';
import {
  DEFAULT_HANDLE_CENTERS_MM,
  defineFigure,
  getDoorHandleHoles,
  getDrawerHandleHoles,
  HANDLE_EDGE_DISTANCE_MM,
  HANDLE_END_DISTANCE_MM,
  isShorter,
  type HandleHole,
  type MeasurementSystem,
} from '../../construction';
import { formatLength, formatLengthValue } from '../../units';
import { createHole, createRectangle } from '../diagram/shapes';
import type { Diagram, DiagramPoint, Dimension } from '../diagram/types';
import { createToolError } from '../fields';
import type { Calculator, ToolContext, ToolError, ToolResult } from '../types';

/** Seen from the front, from the bottom left corner. The lower or left hole is first. */
type Holes = [DiagramPoint, DiagramPoint];

const HOLE_DIAMETER_MM = defineFigure(5, 3 / 16);
const DRAWN_BAR_RADIUS_MM = 9;

/** The side that holes are measured from: a door's opening edge, or a drawer front's left one. */
function getReferenceSide({ front, hingeSide }: HandlePlacementInput): 'left' | 'right' {
  return front === 'door' && hingeSide === 'left' ? 'right' : 'left';
}

function getHoles(input: HandlePlacementInput, system: MeasurementSystem): Holes {
  const { front, heightMm, widthMm, position } = input;
  const targetHeightsMm = {
    top: heightMm,
    middle: heightMm / 2,
    bottom: 0,
    custom: input.customHeightMm,
  };
  const isAtEnd = position === 'top' || position === 'bottom';
  const [first, second] =
    front === 'drawer'
      ? getDrawerHandleHoles(input)
      : getDoorHandleHoles({
          ...input,
          system,
          targetHeightMm: targetHeightsMm[position],
          endDistanceMm: isAtEnd ? input.endDistanceMm : 0,
        });
  const opensOnRight = getReferenceSide(input) === 'right';
  const getPoint = ({ xMm, yMm }: HandleHole): DiagramPoint => [
    opensOnRight ? widthMm - xMm : xMm,
    yMm,
  ];
  return [getPoint(first), getPoint(second)];
}

function createDiagram(
  input: HandlePlacementInput,
  [first, second]: Holes,
  end: 'top' | 'bottom',
): Diagram {
  const { front, widthMm, heightMm, centersMm } = input;
  const opensOnRight = getReferenceSide(input) === 'right';
  const [nearSide, farSide] = opensOnRight
    ? (['right', 'left'] as const)
    : (['left', 'right'] as const);
  const nearX = opensOnRight ? widthMm : 0;
  const corner: DiagramPoint = [nearX, end === 'top' ? heightMm : 0];
  const nearestHole = front === 'door' && end === 'top' ? second : first;
  const spacing: Dimension = { side: front === 'door' ? nearSide : end, from: first, to: second };
  return {
    caption: 'From the front',
    precision: 'exact',
    shapes: [
      createRectangle('face', [0, 0], widthMm, heightMm),
      createRectangle(
        'metal',
        [first[0] - DRAWN_BAR_RADIUS_MM, first[1] - DRAWN_BAR_RADIUS_MM],
        second[0] - first[0] + 2 * DRAWN_BAR_RADIUS_MM,
        second[1] - first[1] + 2 * DRAWN_BAR_RADIUS_MM,
      ),
      createHole(first, HOLE_DIAMETER_MM.metric),
      createHole(second, HOLE_DIAMETER_MM.metric),
    ],
    dimensions: [
      { side: end, from: corner, to: nearestHole },
      { side: nearSide, from: corner, to: nearestHole },
      ...(centersMm > 0 ? [spacing] : []),
      { side: farSide, from: [widthMm - nearX, 0], to: [widthMm - nearX, heightMm] },
    ],
  };
}

function findFitError(
  input: HandlePlacementInput,
  holes: Holes,
  { unit, system }: ToolContext,
): ToolError | null {
  const marginMm = MIN_HOLE_MARGIN_MM[system];
  const isOutside = (positionMm: number, sizeMm: number) =>
    isShorter(Math.min(positionMm, sizeMm - positionMm), marginMm);
  const message = `The handle doesn't fit. Keep each hole ${formatLength(marginMm, unit)} inside the front's edges.`;
  const isDoor = input.front === 'door';
  if (holes.some(([x]) => isOutside(x, input.widthMm))) {
    return createToolError(isDoor ? 'edgeDistanceMm' : 'centersMm', message);
  }
  if (isDoor && (input.position === 'top' || input.position === 'bottom')) {
    const minHeightMm = input.centersMm + 2 * input.endDistanceMm;
    if (isShorter(input.heightMm, minHeightMm)) {
      return createToolError(
        'heightMm',
        `This handle and its end distance need a door at least ${formatLength(minHeightMm, unit, 'exact')} high.`,
      );
    }
  }
  if (holes.some(([, y]) => isOutside(y, input.heightMm))) {
    return createToolError(input.position === 'custom' ? 'customHeightMm' : 'centersMm', message);
  }
  return null;
}

function calculateResult(
  input: HandlePlacementInput,
  context: ToolContext,
): ToolResult | ToolError {
  const { unit, system } = context;
  const { front, widthMm, heightMm, centersMm } = input;
  const holes = getHoles(input, system);
  const error = findFitError(input, holes, context);
  if (error) return error;

  const [[fromLeftMm, fromBottomMm], [, lastY]] = holes;
  const fromTopMm = heightMm - lastY;
  const side = getReferenceSide(input);
  const end = isShorter(fromBottomMm, fromTopMm) ? 'bottom' : 'top';
  const holeNames =
    front === 'door'
      ? (['Lower hole', 'Upper hole'] as const)
      : (['Left hole', 'Right hole'] as const);
  const createHoleTable = (title: string, [x, y]: DiagramPoint) => ({
    title,
    rows: [
      {
        label: `From the ${side}`,
        value: formatLength(side === 'right' ? widthMm - x : x, unit, 'exact'),
      },
      {
        label: `From the ${end}`,
        value: formatLength(end === 'top' ? heightMm - y : y, unit, 'exact'),
      },
    ],
  });
  return {
    ok: true,
    stats: [
      {
        label: front === 'door' ? 'From the edge' : 'From each side',
        value: formatLengthValue(
          front === 'door' ? input.edgeDistanceMm : fromLeftMm,
          unit,
          'exact',
        ),
      },
      {
        label: `From the ${end}`,
        value: formatLengthValue(Math.min(fromTopMm, fromBottomMm), unit, 'exact'),
      },
      { label: 'Drill', value: `Ø ${formatLengthValue(HOLE_DIAMETER_MM[system], unit, 'exact')}` },
    ],
    diagram: createDiagram(input, holes, end),
    advice: {
      tone: 'accent',
      title: 'Drill from the face',
      message:
        "Clamp an offcut behind the front, so that the drill doesn't chip it on the way out.",
    },
    tables:
      centersMm === 0
        ? [createHoleTable('Hole', holes[0])]
        : [createHoleTable(holeNames[0], holes[0]), createHoleTable(holeNames[1], holes[1])],
  };
}

export const handlePlacement: Calculator<HandlePlacementInput> = {
  getDefaultInput: (system) => ({
    front: 'door',
    heightMm: defineFigure(717, 30)[system],
    widthMm: defineFigure(597, 24)[system],
    centersMm: DEFAULT_HANDLE_CENTERS_MM[system],
    hingeSide: 'left',
    position: 'top',
    customHeightMm: defineFigure(400, 16)[system],
    edgeDistanceMm: HANDLE_EDGE_DISTANCE_MM[system],
    endDistanceMm: HANDLE_END_DISTANCE_MM[system],
  }),
  hardwareKeys: ['centersMm'],
  getForm: getHandlePlacementForm,
  calculateResult,
};
