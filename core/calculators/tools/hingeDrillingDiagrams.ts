import type { HingeDrillingInput } from './hingeDrillingForm';
import type { Unit } from '../../types';
import { formatLengthValue } from '../../units';
import { createDimensionChain, createHole, createRectangle } from '../diagram/shapes';
import type { Diagram, DiagramPoint, Shape } from '../diagram/types';

const DRAWN_SCREW_DIAMETER_MM = 3;
const DETAIL_WIDTH_MM = 85;
const DETAIL_HEIGHT_MM = 85;

function createCupShapes(input: HingeDrillingInput, [x, y]: DiagramPoint): Shape[] {
  const screwX = x + input.screwOffsetMm;
  return [
    createHole([x, y], input.cupDiameterMm),
    createHole([screwX, y - input.screwSpacingMm / 2], DRAWN_SCREW_DIAMETER_MM),
    createHole([screwX, y + input.screwSpacingMm / 2], DRAWN_SCREW_DIAMETER_MM),
  ];
}

/** `positionsMm` are measured from the door's top. */
export function createDoorDiagram(
  input: HingeDrillingInput,
  cupCenterMm: number,
  positionsMm: readonly number[],
): Diagram {
  const { widthMm, heightMm } = input;
  const centers = positionsMm.map((positionMm): DiagramPoint => [
    cupCenterMm,
    heightMm - positionMm,
  ]);
  return {
    caption: 'Inside face of the door',
    precision: 'exact',
    shapes: [
      createRectangle('face', [0, 0], widthMm, heightMm),
      ...centers.flatMap((center) => createCupShapes(input, center)),
    ],
    dimensions: [
      ...createDimensionChain('left', [[0, heightMm], ...centers, [0, 0]]),
      { side: 'right', from: [widthMm, 0], to: [widthMm, heightMm] },
    ],
  };
}

export function createCupDiagram(
  input: HingeDrillingInput,
  cupCenterMm: number,
  unit: Unit,
): Diagram {
  const radiusMm = input.cupDiameterMm / 2;
  const center: DiagramPoint = [cupCenterMm, 0];
  const screwX = cupCenterMm + input.screwOffsetMm;
  const lowerScrew: DiagramPoint = [screwX, -input.screwSpacingMm / 2];
  return {
    caption: "One cup, with the door's edge on the left",
    precision: 'exact',
    shapes: [
      createRectangle('face', [0, -DETAIL_HEIGHT_MM / 2], DETAIL_WIDTH_MM, DETAIL_HEIGHT_MM),
      ...createCupShapes(input, center),
    ],
    dimensions: [
      { side: 'top', from: [0, DETAIL_HEIGHT_MM / 2], to: center },
      { side: 'bottom', from: [0, -DETAIL_HEIGHT_MM / 2], to: lowerScrew },
      { side: 'right', from: lowerScrew, to: [screwX, input.screwSpacingMm / 2] },
      {
        side: 'left',
        from: [cupCenterMm, -radiusMm],
        to: [cupCenterMm, radiusMm],
        label: `Ø ${formatLengthValue(input.cupDiameterMm, unit, 'exact')}`,
      },
    ],
  };
}
