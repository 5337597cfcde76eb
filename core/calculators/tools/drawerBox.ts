import {
  DEFAULT_THICKNESS_MM,
  defineFigure,
  DRAWER_GROOVE_DEPTH_MM,
  getDrawerBox,
  isShorter,
  MAX_DRAWER_WIDTH_TO_SLIDE_RATIO,
  MIN_DRAWER_BOX_HEIGHT_MM,
  SLIDE_REAR_CLEARANCE_MM,
  STOCK_SLIDE_LENGTHS_MM,
  type DrawerBox,
} from '../../construction';
import type { ConstructionSettings, Unit } from '../../types';
import { formatLength, formatLengthValue, formatSize } from '../../units';
import { createRectangle } from '../diagram/shapes';
import type { Diagram } from '../diagram/types';
import { createToolError, defineLengthField, PANEL_LIMITS, THICKNESS_LIMITS } from '../fields';
import type { Calculator, ToolAdvice, ToolContext, ToolError, ToolResult } from '../types';

export interface DrawerBoxInput extends Pick<
  ConstructionSettings,
  'slideMount' | 'slideLengthSystem'
> {
  openingWidthMm: number;
  insideDepthMm: number;
  frontHeightMm: number;
  carcassThicknessMm: number;
  drawerBoxThicknessMm: number;
}

const MIN_INSIDE_WIDTH_MM = defineFigure(50, 2);

function createDiagram(input: DrawerBoxInput, box: DrawerBox): Diagram {
  const { openingWidthMm, insideDepthMm, carcassThicknessMm } = input;
  const { outsideWidthMm, insideWidthMm, lengthMm, thicknessMm } = box;
  const leftMm = (openingWidthMm - outsideWidthMm) / 2;
  const rightMm = leftMm + outsideWidthMm;
  const slides = [0, rightMm].map((x) =>
    createRectangle('metal', [x, 0], leftMm, box.slideLengthMm),
  );
  return {
    caption: 'From above, front at the bottom',
    precision: 'fine',
    shapes: [
      createRectangle('opening', [0, 0], openingWidthMm, insideDepthMm),
      ...[-carcassThicknessMm, openingWidthMm].map((x) =>
        createRectangle('face', [x, 0], carcassThicknessMm, insideDepthMm),
      ),
      ...(input.slideMount === 'side' ? slides : []),
      createRectangle('edge', [leftMm, 0], outsideWidthMm, lengthMm),
      createRectangle('edge', [leftMm + thicknessMm, 0], insideWidthMm, lengthMm),
      createRectangle(
        'face',
        [leftMm + thicknessMm, thicknessMm],
        insideWidthMm,
        lengthMm - 2 * thicknessMm,
      ),
    ],
    dimensions: [
      { side: 'bottom', from: [leftMm, 0], to: [rightMm, 0] },
      { side: 'left', from: [leftMm, 0], to: [leftMm, lengthMm] },
      { side: 'top', from: [0, insideDepthMm], to: [openingWidthMm, insideDepthMm] },
      { side: 'right', from: [openingWidthMm, 0], to: [openingWidthMm, insideDepthMm] },
    ],
  };
}

function getAdvice(input: DrawerBoxInput, box: DrawerBox, unit: Unit): ToolAdvice {
  if (isShorter(box.thicknessMm, input.drawerBoxThicknessMm)) {
    return {
      tone: 'warning',
      title: `Cut this box from ${formatLength(box.thicknessMm, unit, 'exact')} board`,
      message: 'Undermount slides take no thicker sides, so these sizes are for that board.',
    };
  }
  if (box.outsideWidthMm > MAX_DRAWER_WIDTH_TO_SLIDE_RATIO * box.slideLengthMm) {
    return {
      tone: 'warning',
      title: 'This drawer may rack',
      message: 'It is much wider than its slides are long. Two narrower drawers run better.',
    };
  }
  return {
    tone: 'accent',
    title: 'These are finished sizes',
    message:
      "The front and back fit between the sides. Check the side clearance against your slides' data sheet.",
  };
}

function calculateResult(
  input: DrawerBoxInput,
  { unit, system }: ToolContext,
): ToolResult | ToolError {
  const box = getDrawerBox({ ...input, settings: input, system });
  if (!box) {
    const minDepthMm =
      Math.min(...STOCK_SLIDE_LENGTHS_MM[input.slideLengthSystem]) + SLIDE_REAR_CLEARANCE_MM;
    return createToolError(
      'insideDepthMm',
      `The shortest slide needs an inside depth of ${formatLength(minDepthMm, unit, 'fine')}.`,
    );
  }
  if (isShorter(box.insideWidthMm, MIN_INSIDE_WIDTH_MM[system])) {
    return createToolError(
      'openingWidthMm',
      `The slides and sides leave less than ${formatLength(MIN_INSIDE_WIDTH_MM[system], unit)} inside the box.`,
    );
  }
  if (box.heightMm < MIN_DRAWER_BOX_HEIGHT_MM) {
    return createToolError(
      'frontHeightMm',
      `This front leaves less than ${formatLength(MIN_DRAWER_BOX_HEIGHT_MM, unit)} of height for the box.`,
    );
  }

  const formatExact = (lengthMm: number) => formatLength(lengthMm, unit, 'exact');
  return {
    ok: true,
    stats: [
      { label: 'Box width', value: formatLengthValue(box.outsideWidthMm, unit, 'fine') },
      { label: 'Box length', value: formatLengthValue(box.lengthMm, unit, 'fine') },
      { label: 'Box height', value: formatLengthValue(box.heightMm, unit, 'fine') },
    ],
    diagram: createDiagram(input, box),
    advice: getAdvice(input, box, unit),
    tables: [
      {
        title: 'Parts for one box',
        rows: [
          { label: '2 sides', value: formatSize([box.lengthMm, box.heightMm], unit, 'fine') },
          {
            label: 'Front and back',
            value: formatSize([box.insideWidthMm, box.heightMm], unit, 'fine'),
          },
          {
            label: 'Bottom',
            value: formatSize([box.bottomWidthMm, box.bottomLengthMm], unit, 'fine'),
          },
        ],
      },
      {
        title: 'Fitting',
        rows: [
          { label: 'Slide length', value: formatExact(box.slideLengthMm) },
          {
            label: 'Clearance each side',
            value: formatExact((input.openingWidthMm - box.outsideWidthMm) / 2),
          },
          { label: 'Groove depth', value: formatExact(DRAWER_GROOVE_DEPTH_MM[system]) },
          { label: 'Lower edge to groove', value: formatExact(box.bottomRecessMm) },
        ],
      },
    ],
  };
}

export const drawerBox: Calculator<DrawerBoxInput> = {
  getDefaultInput: (system) => ({
    openingWidthMm: defineFigure(564, 22.5)[system],
    insideDepthMm: defineFigure(536, 23)[system],
    frontHeightMm: defineFigure(177, 7)[system],
    carcassThicknessMm: DEFAULT_THICKNESS_MM[system],
    drawerBoxThicknessMm: defineFigure(16, 5 / 8)[system],
    slideMount: 'side',
    slideLengthSystem: system,
  }),
  getForm: () => [
    {
      fields: [
        defineLengthField(
          'openingWidthMm',
          'Opening width',
          PANEL_LIMITS,
          'Between the carcass sides',
        ),
        defineLengthField(
          'insideDepthMm',
          'Inside depth',
          PANEL_LIMITS,
          'Front edge to the back panel',
        ),
        defineLengthField('frontHeightMm', 'Front height', PANEL_LIMITS),
        defineLengthField('carcassThicknessMm', 'Carcass thickness', THICKNESS_LIMITS),
        defineLengthField('drawerBoxThicknessMm', 'Box thickness', THICKNESS_LIMITS),
        {
          kind: 'choice',
          label: 'Slides',
          options: [
            { label: 'Side-mount', values: { slideMount: 'side' } },
            { label: 'Undermount', values: { slideMount: 'undermount' } },
          ],
        },
        {
          kind: 'choice',
          label: 'Slides are sold in',
          options: [
            { label: 'Metric lengths', values: { slideLengthSystem: 'metric' } },
            { label: 'Inch lengths', values: { slideLengthSystem: 'inch' } },
          ],
        },
      ],
    },
  ],
  calculateResult,
};
