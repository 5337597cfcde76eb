import range from 'lodash/range';

import {
  DEFAULT_THICKNESS_MM,
  defineFigure,
  floorToStep,
  getShelfSagMm,
  MAX_SAG_RATIO,
  SHELF_LOADS_KG_PER_M2,
  VISIBLE_SAG_RATIO,
  type ShelfLoad,
} from '../../construction';
import type { Material, Unit } from '../../types';
import { formatLength, formatLengthValue } from '../../units';
import { createCallout, createRectangle } from '../diagram/shapes';
import type { Diagram, DiagramPoint, Shape } from '../diagram/types';
import {
  createToolError,
  defineLengthField,
  MATERIAL_FIELD,
  PANEL_LIMITS,
  THICKNESS_LIMITS,
} from '../fields';
import type { Calculator, ToolAdvice, ToolContext, ToolError, ToolResult } from '../types';

export interface ShelfSagInput {
  spanMm: number;
  thicknessMm: number;
  material: Material;
  load: ShelfLoad;
}

const SPAN_STEP_MM = defineFigure(10, 1 / 2);
/** The beam formula holds for small deflections only. */
const MAX_CALCULATED_SAG_RATIO = 1 / 10;
const KG_PER_M2_PER_LB_PER_FT2 = 4.882;

const SAG_EXAGGERATION = 10;
/** The drawing's proportions, as shares of the span. */
const DRAWN_RATIOS = {
  maxSag: 0.12,
  sideThickness: 0.025,
  below: 0.18,
  above: 0.36,
  itemWidth: 0.06,
};
const DRAWN_ITEM_HEIGHTS = [0.8, 0.95, 0.85, 1, 0.7, 0.9, 1, 0.8, 0.9, 0.75, 0.95, 0.85];
const DRAWN_LOAD_RATIOS: Record<ShelfLoad, number> = { clothes: 0.08, general: 0.17, books: 0.28 };
const CURVE_SEGMENT_COUNT = 24;

function createDiagram(
  { spanMm, thicknessMm, load }: ShelfSagInput,
  sagMm: number,
  unit: Unit,
): Diagram {
  const drawnSagMm = Math.min(sagMm * SAG_EXAGGERATION, spanMm * DRAWN_RATIOS.maxSag);
  /** The point `offsetMm` above the shelf's top face, at `fraction` of the span. */
  const getPoint = (fraction: number, offsetMm: number): DiagramPoint => [
    fraction * spanMm,
    offsetMm - drawnSagMm * Math.sin(Math.PI * fraction),
  ];
  const getCurve = (offsetMm: number) =>
    range(CURVE_SEGMENT_COUNT + 1).map((index) => getPoint(index / CURVE_SEGMENT_COUNT, offsetMm));
  const items = DRAWN_ITEM_HEIGHTS.map((height, index): Shape => {
    const start = 0.5 + (index - DRAWN_ITEM_HEIGHTS.length / 2) * DRAWN_RATIOS.itemWidth;
    const end = start + DRAWN_RATIOS.itemWidth;
    const heightMm = height * DRAWN_LOAD_RATIOS[load] * spanMm;
    return {
      kind: 'polygon',
      style: 'highlight',
      points: [
        getPoint(start, 0),
        getPoint(end, 0),
        getPoint(end, heightMm),
        getPoint(start, heightMm),
      ],
    };
  });
  const sideMm = spanMm * DRAWN_RATIOS.sideThickness;
  const topMm = spanMm * DRAWN_RATIOS.above;
  const bottomMm = -spanMm * DRAWN_RATIOS.below - thicknessMm;
  return {
    caption: `${sagMm > spanMm * MAX_SAG_RATIO ? 'Over' : 'Within'} the limit. The curve is exaggerated.`,
    precision: 'fine',
    shapes: [
      createRectangle('opening', [0, bottomMm], spanMm, topMm - bottomMm),
      ...items,
      {
        kind: 'polygon',
        style: 'edge',
        points: [...getCurve(0), ...getCurve(-thicknessMm).reverse()],
      },
      ...[-sideMm, spanMm].map((x) =>
        createRectangle('face', [x, bottomMm], sideMm, topMm - bottomMm),
      ),
      { kind: 'line', style: 'guide', from: [0, 0], to: [spanMm, 0] },
    ],
    dimensions: [
      createCallout('bottom', getPoint(0.5, -thicknessMm), formatLengthValue(sagMm, unit, 'exact')),
      { side: 'top', from: [0, topMm], to: [spanMm, topMm] },
    ],
  };
}

function getAdvice(sagRatio: number, maxSpan: string, straightSpan: string): ToolAdvice {
  if (sagRatio > MAX_SAG_RATIO) {
    return {
      tone: 'warning',
      title: 'This shelf will sag',
      message: `Keep the span to ${maxSpan}, add a divider, or use a thicker or stiffer board.`,
    };
  }
  if (sagRatio > VISIBLE_SAG_RATIO) {
    return {
      tone: 'accent',
      title: 'Within the limit, with a slight curve',
      message: `It looks straight up to a span of ${straightSpan}.`,
    };
  }
  return {
    tone: 'success',
    title: 'This shelf will look straight',
    message: 'The sag is too small to see.',
  };
}

function calculateResult(
  input: ShelfSagInput,
  { unit, system }: ToolContext,
): ToolResult | ToolError {
  const { spanMm } = input;
  const sagMm = getShelfSagMm({ ...input, loadKgPerM2: SHELF_LOADS_KG_PER_M2[input.load] });
  const sagRatio = sagMm / spanMm;
  // Sag grows with the fourth power of the span, so the ratio grows with the third.
  const getSpanAtRatio = (ratio: number) =>
    floorToStep(spanMm * Math.cbrt(ratio / sagRatio), SPAN_STEP_MM[system]);
  const maxSpanMm = getSpanAtRatio(MAX_SAG_RATIO);
  const maxSpan = formatLength(maxSpanMm, unit);
  if (sagRatio > MAX_CALCULATED_SAG_RATIO) {
    return createToolError(
      'spanMm',
      `This shelf would collapse. At this thickness, keep the span to ${maxSpan}.`,
    );
  }

  return {
    ok: true,
    stats: [
      { label: 'Sag', value: formatLengthValue(sagMm, unit, 'exact') },
      { label: 'Sag limit', value: formatLengthValue(spanMm * MAX_SAG_RATIO, unit, 'exact') },
      { label: 'Longest span', value: formatLengthValue(maxSpanMm, unit) },
    ],
    diagram: createDiagram(input, sagMm, unit),
    advice: getAdvice(sagRatio, maxSpan, formatLength(getSpanAtRatio(VISIBLE_SAG_RATIO), unit)),
    tables: [],
  };
}

function describeLoad(load: ShelfLoad, unit: Unit): string {
  const loadKgPerM2 = SHELF_LOADS_KG_PER_M2[load];
  const amount =
    unit === 'in'
      ? `${Math.round(loadKgPerM2 / KG_PER_M2_PER_LB_PER_FT2)} lb/ft²`
      : `${loadKgPerM2} kg/m²`;
  return `${amount}, spread evenly, and the shelf's own weight`;
}

export const shelfSag: Calculator<ShelfSagInput> = {
  getDefaultInput: (system) => ({
    spanMm: defineFigure(800, 32)[system],
    thicknessMm: DEFAULT_THICKNESS_MM[system],
    material: 'melamine',
    load: 'general',
  }),
  getForm: ({ load }, { unit }) => [
    {
      fields: [
        defineLengthField('spanMm', 'Span', PANEL_LIMITS, 'Between the supports'),
        defineLengthField('thicknessMm', 'Thickness', THICKNESS_LIMITS),
        MATERIAL_FIELD,
        {
          kind: 'choice',
          label: 'Load',
          hint: describeLoad(load, unit),
          options: [
            { label: 'Clothes', values: { load: 'clothes' } },
            { label: 'General', values: { load: 'general' } },
            { label: 'Books', values: { load: 'books' } },
          ],
        },
      ],
    },
  ],
  calculateResult,
};
