import { defineFigure, isShorter } from '../../construction';
import type { Unit } from '../../types';
import { formatLength, formatLengthValue } from '../../units';
import type { Diagram, DiagramPoint } from '../diagram/types';
import { defineLengthField, PANEL_LIMITS } from '../fields';
import type { Calculator, ToolAdvice, ToolContext, ToolResult } from '../types';

export interface SquarenessInput {
  widthMm: number;
  heightMm: number;
  /** From the bottom left corner to the top right one. */
  diagonalAMm: number;
  diagonalBMm: number;
}

const DIAGONAL_LIMITS = { min: PANEL_LIMITS.min, max: defineFigure(4500, 180) };
/** The largest difference between the diagonals of a carcass that counts as square. */
const SQUARE_TOLERANCE_MM = defineFigure(1.5, 1 / 16);
/** How far the diagonals' root mean square may be from the diagonal of the stated size. */
const MEASURING_TOLERANCE_MM = defineFigure(5, 3 / 16);
/** Shares of the carcass's width and of its shorter side. */
const DRAWN_LEAN_RATIO = 0.07;
const DRAWN_THICKNESS_RATIO = 0.035;

/** `leanDirection` is 1 for a top that leans right, -1 for left and 0 for a square carcass. */
function createDiagram(
  input: SquarenessInput,
  leanDirection: number,
  caption: string,
  unit: Unit,
): Diagram {
  const { widthMm, heightMm } = input;
  const slope = (leanDirection * DRAWN_LEAN_RATIO * widthMm) / heightMm;
  const shearPoint = (x: number, y: number): DiagramPoint => [x + slope * y, y];
  const getCorners = (insetMm: number) => [
    shearPoint(insetMm, insetMm),
    shearPoint(widthMm - insetMm, insetMm),
    shearPoint(widthMm - insetMm, heightMm - insetMm),
    shearPoint(insetMm, heightMm - insetMm),
  ];
  const topLeft = shearPoint(0, heightMm);
  const topRight = shearPoint(widthMm, heightMm);
  const labelA = `A ${formatLengthValue(input.diagonalAMm, unit, 'fine')}`;
  const labelB = `B ${formatLengthValue(input.diagonalBMm, unit, 'fine')}`;
  return {
    caption,
    precision: 'fine',
    shapes: [
      { kind: 'polygon', style: 'edge', points: getCorners(0) },
      {
        kind: 'polygon',
        style: 'face',
        points: getCorners(DRAWN_THICKNESS_RATIO * Math.min(widthMm, heightMm)),
      },
    ],
    dimensions: [
      { side: 'inline', from: [0, 0], to: topRight, label: labelA },
      { side: 'inline', from: topLeft, to: [widthMm, 0], label: labelB },
      { side: 'bottom', from: [0, 0], to: [widthMm, 0] },
      { side: 'right', from: [widthMm, 0], to: topRight },
    ],
  };
}

const MISMATCH_ADVICE: ToolAdvice = {
  tone: 'warning',
  title: "These diagonals don't fit this size",
  message: 'Measure the width, the height and both diagonals between the same four corners.',
};

function describeSquare({ unit, system }: ToolContext): ToolAdvice {
  const tolerance = formatLength(SQUARE_TOLERANCE_MM[system], unit, 'fine');
  return {
    tone: 'success',
    title: 'Square',
    message: `The diagonals are within ${tolerance} of each other. Fix the back now.`,
  };
}

function describeLean(leanMm: number, targetMm: number, unit: Unit): ToolAdvice {
  return {
    tone: 'warning',
    title: `Out of square: the top leans ${leanMm > 0 ? 'right' : 'left'}`,
    message: `Clamp along diagonal ${leanMm > 0 ? 'A' : 'B'} until both read ${formatLength(targetMm, unit, 'fine')}.`,
  };
}

function calculateResult(input: SquarenessInput, context: ToolContext): ToolResult {
  const { widthMm, heightMm, diagonalAMm, diagonalBMm } = input;
  const { unit, system } = context;
  const squareDiagonalMm = Math.hypot(widthMm, heightMm);
  const differenceMm = Math.abs(diagonalAMm - diagonalBMm);
  // In a parallelogram A² + B² = 2(w² + h²) at any lean, and A² - B² = 4w × lean.
  const meanDiagonalMm = Math.hypot(diagonalAMm, diagonalBMm) / Math.SQRT2;
  const leanMm = (diagonalAMm ** 2 - diagonalBMm ** 2) / (4 * widthMm);
  const fitsSize = Math.abs(meanDiagonalMm - squareDiagonalMm) <= MEASURING_TOLERANCE_MM[system];
  const isSquare = !isShorter(SQUARE_TOLERANCE_MM[system], differenceMm);
  const verdict = isSquare ? describeSquare(context) : describeLean(leanMm, meanDiagonalMm, unit);
  const advice = fitsSize ? verdict : MISMATCH_ADVICE;
  return {
    ok: true,
    stats: [
      { label: 'When square', value: formatLengthValue(squareDiagonalMm, unit, 'fine') },
      { label: 'Difference', value: formatLengthValue(differenceMm, unit, 'fine') },
      {
        label: 'Lean at the top',
        value: fitsSize ? formatLengthValue(Math.abs(leanMm), unit, 'fine') : '–',
      },
    ],
    diagram: createDiagram(
      input,
      fitsSize && !isSquare ? Math.sign(leanMm) : 0,
      advice.title,
      unit,
    ),
    advice,
    tables: [],
  };
}

export const squareness: Calculator<SquarenessInput> = {
  getDefaultInput: (system) => ({
    widthMm: defineFigure(800, 32)[system],
    heightMm: defineFigure(600, 24)[system],
    diagonalAMm: defineFigure(1000, 40)[system],
    diagonalBMm: defineFigure(1000, 40)[system],
  }),
  getForm: () => [
    {
      fields: [
        defineLengthField('widthMm', 'Width', PANEL_LIMITS),
        defineLengthField('heightMm', 'Height', PANEL_LIMITS),
        defineLengthField('diagonalAMm', 'Diagonal A', DIAGONAL_LIMITS, 'Bottom left to top right'),
        defineLengthField('diagonalBMm', 'Diagonal B', DIAGONAL_LIMITS, 'Top left to bottom right'),
      ],
    },
  ],
  calculateResult,
};
