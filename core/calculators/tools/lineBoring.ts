import chunk from 'lodash/chunk';

import {
  defineFigure,
  getSystemHolePositions,
  getSystemRows,
  SYSTEM_HOLE_DIAMETER_MM,
  SYSTEM_HOLE_PITCH_MM,
  SYSTEM_ROW_SETBACK_MM,
} from '../../construction';
import type { Unit } from '../../types';
import { formatLength, formatLengthValue } from '../../units';
import { createDimensionChain, createHole, createRectangle } from '../diagram/shapes';
import type { Diagram } from '../diagram/types';
import { createToolError, defineLengthField, PANEL_LIMITS } from '../fields';
import type {
  Calculator,
  ResultRow,
  ToolAdvice,
  ToolContext,
  ToolError,
  ToolResult,
} from '../types';

export interface LineBoringInput {
  panelHeightMm: number;
  insideDepthMm: number;
  firstHoleMm: number;
}

const FIRST_HOLE_LIMITS = { min: defineFigure(5, 1 / 4), max: PANEL_LIMITS.max };
const HOLES_PER_TABLE_ROW = 3;
/** End distances that differ by less than this count as equal. */
const SYMMETRY_TOLERANCE_MM = 0.1;

function createDiagram(
  { panelHeightMm, insideDepthMm, firstHoleMm }: LineBoringInput,
  { frontRowMm, rearRowMm }: { frontRowMm: number; rearRowMm: number },
  positionsMm: readonly number[],
): Diagram {
  const lastHoleMm = Math.max(...positionsMm);
  return {
    caption: 'Inside face, front edge on the left',
    precision: 'exact',
    shapes: [
      createRectangle('face', [0, 0], insideDepthMm, panelHeightMm),
      { kind: 'line', style: 'cursor', from: [0, 0], to: [0, panelHeightMm] },
      ...[frontRowMm, rearRowMm].flatMap((x) =>
        positionsMm.map((y) => createHole([x, y], SYSTEM_HOLE_DIAMETER_MM)),
      ),
    ],
    dimensions: [
      ...createDimensionChain('top', [
        [0, panelHeightMm],
        [frontRowMm, lastHoleMm],
        [rearRowMm, lastHoleMm],
      ]),
      ...createDimensionChain('right', [
        [insideDepthMm, 0],
        [rearRowMm, firstHoleMm],
        [rearRowMm, lastHoleMm],
        [insideDepthMm, panelHeightMm],
      ]),
    ],
  };
}

function getAdvice(firstHoleMm: number, topDistanceMm: number, unit: Unit): ToolAdvice {
  if (topDistanceMm - firstHoleMm < SYMMETRY_TOLERANCE_MM) {
    return {
      tone: 'accent',
      title: 'The same from both ends',
      message: 'One set-up bores the left and the right side.',
    };
  }
  return {
    tone: 'accent',
    title: 'Bore both sides from the bottom',
    message: `The last hole is ${formatLength(topDistanceMm, unit, 'exact')} from the top, so a side bored from its top would not match.`,
  };
}

function createPositionRows(positionsMm: readonly number[], unit: Unit): ResultRow[] {
  return chunk(positionsMm, HOLES_PER_TABLE_ROW).map((rowMm, rowIndex) => {
    const firstNumber = rowIndex * HOLES_PER_TABLE_ROW + 1;
    return {
      label:
        rowMm.length === 1
          ? `Hole ${firstNumber}`
          : `Holes ${firstNumber}–${firstNumber + rowMm.length - 1}`,
      value: `${rowMm.map((positionMm) => formatLengthValue(positionMm, unit, 'exact')).join(' · ')} ${unit}`,
    };
  });
}

function calculateResult(input: LineBoringInput, { unit }: ToolContext): ToolResult | ToolError {
  const { panelHeightMm, insideDepthMm, firstHoleMm } = input;
  const rows = getSystemRows(insideDepthMm);
  if (!rows) {
    const minDepth = formatLength(2 * SYSTEM_ROW_SETBACK_MM + SYSTEM_HOLE_PITCH_MM, unit);
    return createToolError('insideDepthMm', `Two rows need an inside depth of ${minDepth}.`);
  }
  const positionsMm = getSystemHolePositions(panelHeightMm, firstHoleMm);
  if (positionsMm.length < 2) {
    return createToolError(
      'firstHoleMm',
      'No row fits this far from both ends. Move the first hole nearer to the bottom.',
    );
  }

  return {
    ok: true,
    stats: [
      { label: 'Holes a row', value: String(positionsMm.length) },
      { label: 'Front row', value: formatLengthValue(rows.frontRowMm, unit, 'exact') },
      { label: 'Rear row', value: formatLengthValue(rows.rearRowMm, unit, 'exact') },
    ],
    diagram: createDiagram(input, rows, positionsMm),
    advice: getAdvice(firstHoleMm, panelHeightMm - Math.max(...positionsMm), unit),
    tables: [
      {
        title: 'Set-up',
        rows: [
          { label: 'Drill', value: `Ø ${formatLength(SYSTEM_HOLE_DIAMETER_MM, unit, 'exact')}` },
          { label: 'Hole to hole', value: formatLength(SYSTEM_HOLE_PITCH_MM, unit, 'exact') },
          {
            label: 'Row to row',
            value: formatLength(rows.rearRowMm - rows.frontRowMm, unit, 'exact'),
          },
        ],
      },
      { title: 'Hole centres from the bottom', rows: createPositionRows(positionsMm, unit) },
    ],
  };
}

export const lineBoring: Calculator<LineBoringInput> = {
  getDefaultInput: (system) => ({
    panelHeightMm: defineFigure(720, 30)[system],
    insideDepthMm: defineFigure(536, 23)[system],
    firstHoleMm: defineFigure(104, 4)[system],
  }),
  getForm: () => [
    {
      fields: [
        defineLengthField('panelHeightMm', 'Side height', PANEL_LIMITS),
        defineLengthField(
          'insideDepthMm',
          'Inside depth',
          PANEL_LIMITS,
          'Banded edge to the back panel',
        ),
        defineLengthField(
          'firstHoleMm',
          'First hole',
          FIRST_HOLE_LIMITS,
          "From the side's bottom end",
        ),
      ],
    },
  ],
  calculateResult,
};
