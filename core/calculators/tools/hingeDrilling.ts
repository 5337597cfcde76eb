import { createCupDiagram, createDoorDiagram } from './hingeDrillingDiagrams';
import { HINGE_DRILLING_FORM, type HingeDrillingInput } from './hingeDrillingForm';
import {
  BORING_DISTANCE_MM,
  DEFAULT_THICKNESS_MM,
  defineFigure,
  findHingeBoring,
  getDoorMassKg,
  getHingeCount,
  getHingePositions,
  getSeriesHinges,
  HINGE_CUP_DEPTH_MM,
  HINGE_CUP_DIAMETER_MM,
  HINGE_END_DISTANCE_MM,
  HINGE_PLATE_HEIGHTS_MM,
  HINGE_SERIES,
  isShorter,
  MAX_DOOR_MASS_KG,
  MAX_DOOR_WIDTH_MM,
  offsetHingesFromShelves,
  type Hinge,
} from '../../construction';
import type { Unit } from '../../types';
import { formatLength, formatLengthValue, formatSize } from '../../units';
import { createToolError } from '../fields';
import type { Calculator, ToolAdvice, ToolContext, ToolError, ToolResult } from '../types';

/** The least board that must remain between a cup and the door's face. */
const MIN_CUP_FLOOR_MM = 2;
/** The least space between the holes of two hinges. */
const MIN_HINGE_CLEARANCE_MM = 20;
const TEST_BORE_MESSAGE =
  "Hinges differ. Check the figures against your hinge's data sheet, and try them on an offcut.";

function describeOverlayRange({ constantMm, overlay }: Hinge, unit: Unit): string {
  const minMm = Math.max(
    0,
    constantMm + BORING_DISTANCE_MM.min - Math.max(...HINGE_PLATE_HEIGHTS_MM),
  );
  const maxMm = constantMm + BORING_DISTANCE_MM.max;
  return `${formatLengthValue(minMm, unit, 'exact')} to ${formatLength(maxMm, unit, 'exact')} with a ${overlay} overlay hinge`;
}

function findFitError(input: HingeDrillingInput, hingeCount: number, unit: Unit): ToolError | null {
  const { cupDiameterMm, screwSpacingMm } = input;
  const minThicknessMm = input.cupDepthMm + MIN_CUP_FLOOR_MM;
  if (isShorter(input.thicknessMm, minThicknessMm)) {
    return createToolError(
      'thicknessMm',
      `The cup would break through. It needs a door at least ${formatLength(minThicknessMm, unit, 'exact')} thick.`,
    );
  }
  if (Math.hypot(screwSpacingMm / 2, input.screwOffsetMm) <= cupDiameterMm / 2) {
    return createToolError('screwSpacingMm', 'The screws would fall inside the cup.');
  }
  const minPitchMm = Math.max(cupDiameterMm, screwSpacingMm) + MIN_HINGE_CLEARANCE_MM;
  if (isShorter(input.heightMm - 2 * input.endDistanceMm, (hingeCount - 1) * minPitchMm)) {
    return createToolError(
      'endDistanceMm',
      'The hinges would run into each other. Use a smaller end distance or a higher door.',
    );
  }
  return null;
}

function getAdvice(input: HingeDrillingInput): ToolAdvice {
  const isHeavy = getDoorMassKg(input) > MAX_DOOR_MASS_KG;
  if (!isHeavy && input.widthMm <= MAX_DOOR_WIDTH_MM) {
    return { tone: 'accent', title: 'Make a test bore', message: TEST_BORE_MESSAGE };
  }
  return {
    tone: 'warning',
    title: `This door is too ${isHeavy ? 'heavy' : 'wide'} for standard hinges`,
    message: `Split it in two, or it may drop. ${TEST_BORE_MESSAGE}`,
  };
}

function calculateResult(
  input: HingeDrillingInput,
  { unit, system }: ToolContext,
): ToolResult | ToolError {
  const hingeCount = getHingeCount(input);
  const error = findFitError(input, hingeCount, unit);
  if (error) return error;

  const hinges = getSeriesHinges(input);
  const boring = findHingeBoring(input.overlayMm, hinges, input.cupDiameterMm);
  if (!boring) {
    const ranges = hinges.map((hinge) => describeOverlayRange(hinge, unit)).join(', or ');
    return createToolError('overlayMm', `The overlay can be ${ranges}.`);
  }

  const { cupCenterMm } = boring;
  const evenPositionsMm = getHingePositions(
    input.heightMm,
    hingeCount,
    system,
    input.endDistanceMm,
  );
  const positionsMm = offsetHingesFromShelves(evenPositionsMm, input.shelves, system);
  const formatExact = (lengthMm: number) => formatLength(lengthMm, unit, 'exact');
  return {
    ok: true,
    stats: [
      { label: 'Hinges', value: String(hingeCount) },
      { label: 'Edge to centre', value: formatLengthValue(cupCenterMm, unit, 'exact') },
      { label: 'Plate height', value: formatLengthValue(boring.plateHeightMm, unit, 'exact') },
    ],
    diagram: createDoorDiagram(input, cupCenterMm, positionsMm),
    detailDiagram: createCupDiagram(input, cupCenterMm, unit),
    advice: getAdvice(input),
    tables: [
      {
        title: 'Cup centres from the top',
        rows: positionsMm.map((positionMm, index) => ({
          label: `Hinge ${index + 1}${positionMm === evenPositionsMm[index] ? '' : ', moved to clear a shelf'}`,
          value: formatExact(positionMm),
        })),
      },
      {
        title: 'Each hinge',
        rows: [
          {
            label: 'Type',
            value: boring.hinge.overlay === 'full' ? 'Full overlay' : 'Half overlay',
          },
          {
            label: 'Cup',
            value: `Ø ${formatSize([input.cupDiameterMm, input.cupDepthMm], unit, 'exact')} deep`,
          },
          { label: 'Boring distance, edge to cup', value: formatExact(boring.boringDistanceMm) },
          { label: 'Edge to screws', value: formatExact(cupCenterMm + input.screwOffsetMm) },
        ],
      },
    ],
  };
}

export const hingeDrilling: Calculator<HingeDrillingInput> = {
  getDefaultInput: (system) => ({
    ...HINGE_SERIES[0],
    heightMm: defineFigure(717, 30)[system],
    widthMm: defineFigure(597, 21)[system],
    thicknessMm: DEFAULT_THICKNESS_MM[system],
    material: 'melamine',
    overlayMm: defineFigure(16.5, 5 / 8)[system],
    endDistanceMm: HINGE_END_DISTANCE_MM[system],
    cupDiameterMm: HINGE_CUP_DIAMETER_MM,
    cupDepthMm: HINGE_CUP_DEPTH_MM,
    shelves: [],
  }),
  hardwareKeys: [
    'brand',
    'cupDiameterMm',
    'cupDepthMm',
    'screwSpacingMm',
    'screwOffsetMm',
    'fullConstantMm',
    'halfConstantMm',
  ],
  getForm: () => HINGE_DRILLING_FORM,
  calculateResult,
};
