import {
  DEFAULT_THICKNESS_MM,
  defineFigure,
  floorToStep,
  getShelfSpacing,
  type ShelfSpacing,
} from '../../construction';
import { formatLengthValue } from '../../units';
import { createCallout, createRectangle } from '../diagram/shapes';
import type { Diagram, Dimension } from '../diagram/types';
import { createToolError, defineLengthField, PANEL_LIMITS, THICKNESS_LIMITS } from '../fields';
import type { Calculator, ToolContext, ToolError, ToolResult } from '../types';

export interface ShelfSpacingInput {
  openingMm: number;
  thicknessMm: number;
  shelfCount: number;
  /** Where a mark lies in a shelf's thickness: 0 is its underside and 1 its top. */
  markFraction: number;
}

const MIN_CLEAR_SPACE_MM = defineFigure(10, 3 / 8);
const DRAWN_WIDTH_RATIO = 0.7;

function createDiagram(
  { openingMm, thicknessMm }: ShelfSpacingInput,
  { undersidesMm, spacingsMm }: ShelfSpacing,
  marks: { heightMm: number; label: string }[],
): Diagram {
  const widthMm = openingMm * DRAWN_WIDTH_RATIO;
  const spaceDimensions = spacingsMm.map((spacingMm, index): Dimension => {
    const topMm = undersidesMm[index] ?? openingMm;
    return { side: 'left', from: [0, topMm - spacingMm], to: [0, topMm] };
  });
  return {
    caption: 'Clear spaces on the left, marks on the right',
    precision: 'fine',
    shapes: [
      createRectangle(
        'edge',
        [-thicknessMm, -thicknessMm],
        widthMm + 2 * thicknessMm,
        openingMm + 2 * thicknessMm,
      ),
      createRectangle('face', [0, 0], widthMm, openingMm),
      ...undersidesMm.map((undersideMm) =>
        createRectangle('edge', [0, undersideMm], widthMm, thicknessMm),
      ),
    ],
    dimensions: [
      ...marks.map(({ heightMm, label }) => createCallout('right', [widthMm, heightMm], label)),
      createCallout('right', [widthMm, 0], '0'),
      ...spaceDimensions,
    ],
  };
}

function calculateResult(
  input: ShelfSpacingInput,
  { unit, system }: ToolContext,
): ToolResult | ToolError {
  const { openingMm, thicknessMm, shelfCount, markFraction } = input;
  const minPitchMm = thicknessMm + MIN_CLEAR_SPACE_MM[system];
  const maxShelfCount = Math.round(
    floorToStep(openingMm - MIN_CLEAR_SPACE_MM[system], minPitchMm) / minPitchMm,
  );
  if (maxShelfCount === 0)
    return createToolError('openingMm', 'A shelf this thick fills the opening.');
  if (shelfCount > maxShelfCount) {
    const noun = maxShelfCount === 1 ? 'shelf' : 'shelves';
    return createToolError('shelfCount', `At this height, ${maxShelfCount} ${noun} at most.`);
  }

  const spacing = getShelfSpacing({ openingMm, shelfCount, thicknessMm, system });
  const marks = spacing.undersidesMm
    .map((undersideMm) => undersideMm + markFraction * thicknessMm)
    .map((heightMm) => ({ heightMm, label: formatLengthValue(heightMm, unit, 'fine') }));
  // The lowest spaces take the remainder, so the largest one is also the first.
  const firstSpaceMm = Math.max(...spacing.spacingsMm);
  const prefix = spacing.spacingsMm.every((spacingMm) => spacingMm === firstSpaceMm) ? '' : '≈ ';
  return {
    ok: true,
    stats: [
      { label: 'Clear space', value: prefix + formatLengthValue(firstSpaceMm, unit, 'fine') },
      {
        label: 'First mark',
        value: formatLengthValue(firstSpaceMm + markFraction * thicknessMm, unit, 'fine'),
      },
      {
        label: 'Mark to mark',
        value: prefix + formatLengthValue(firstSpaceMm + thicknessMm, unit, 'fine'),
      },
    ],
    diagram: createDiagram(input, spacing, marks),
    advice: {
      tone: 'accent',
      title: 'Measure every mark from the bottom',
      message:
        'Keep the tape on the floor of the opening. Stepping from shelf to shelf adds up small errors.',
    },
    tables: [
      {
        title: 'Marks from the bottom',
        rows: marks.map(({ label }, index) => ({
          label: `Shelf ${index + 1}`,
          value: `${label} ${unit}`,
        })),
      },
    ],
  };
}

export const shelfSpacing: Calculator<ShelfSpacingInput> = {
  getDefaultInput: (system) => ({
    openingMm: defineFigure(1050, 42)[system],
    thicknessMm: DEFAULT_THICKNESS_MM[system],
    shelfCount: 3,
    markFraction: 0,
  }),
  getForm: () => [
    {
      fields: [
        defineLengthField('openingMm', 'Opening height', PANEL_LIMITS, 'Inside the carcass'),
        defineLengthField('thicknessMm', 'Shelf thickness', THICKNESS_LIMITS),
        { kind: 'count', key: 'shelfCount', label: 'Shelves', min: 1, max: 20 },
        {
          kind: 'choice',
          label: 'Mark each shelf at its',
          options: [
            { label: 'Underside', values: { markFraction: 0 } },
            { label: 'Centre', values: { markFraction: 0.5 } },
            { label: 'Top', values: { markFraction: 1 } },
          ],
        },
      ],
    },
  ],
  calculateResult,
};
