import range from 'lodash/range';

import {
  defineFigure,
  getEqualFrontSizeMm,
  isShorter,
  MIN_DRAWER_FRONT_HEIGHT_MM,
} from '../../construction';
import { formatLength, formatLengthValue, formatSize } from '../../units';
import { createRectangle } from '../diagram/shapes';
import type { Diagram, Dimension } from '../diagram/types';
import {
  createLimitsUpTo,
  createToolError,
  defineLengthField,
  getDefaultSettings,
  PANEL_LIMITS,
} from '../fields';
import type { Calculator, ToolAdvice, ToolContext, ToolError, ToolResult } from '../types';

export interface DrawerFrontsInput {
  coveredHeightMm: number;
  coveredWidthMm: number;
  drawerCount: number;
  gapMm: number;
  isGraduated: boolean;
  /** How much higher each graduated front is than the one above it. */
  stepMm: number;
}

interface Front {
  heightMm: number;
  /** From the bottom of the covered height to the front's lower edge. */
  bottomMm: number;
}

const MIN_FRONT_SIZE_MM = defineFigure(40, 1.5);

const LOW_FRONT_ADVICE: ToolAdvice = {
  tone: 'warning',
  title: 'The top front is low',
  message: 'It may leave too little height for a box and its slides. Check it in Drawer box sizes.',
};
const FINISHED_SIZE_ADVICE: ToolAdvice = {
  tone: 'accent',
  title: 'These are finished sizes',
  message: 'They include the edge band, and leave half a gap at the top, the bottom and each side.',
};

/** 0 + 1 + ... + (`frontCount` - 1): the steps that the top `frontCount` fronts hold in total. */
function countSteps(frontCount: number): number {
  return (frontCount * (frontCount - 1)) / 2;
}

function createDiagram(input: DrawerFrontsInput, fronts: Front[], widthMm: number): Diagram {
  const { coveredWidthMm, coveredHeightMm } = input;
  const leftMm = (coveredWidthMm - widthMm) / 2;
  const handleHeightMm = Math.min(
    ...fronts.map(({ heightMm }) => heightMm / 8),
    coveredHeightMm / 60,
  );
  return {
    caption: 'From the front',
    precision: 'fine',
    shapes: [
      createRectangle('edge', [0, 0], coveredWidthMm, coveredHeightMm),
      ...fronts.flatMap(({ bottomMm, heightMm }) => [
        createRectangle('face', [leftMm, bottomMm], widthMm, heightMm),
        createRectangle(
          'metal',
          [leftMm + (3 * widthMm) / 8, bottomMm + (heightMm - handleHeightMm) / 2],
          widthMm / 4,
          handleHeightMm,
        ),
      ]),
    ],
    dimensions: [
      ...fronts.map(({ bottomMm, heightMm }): Dimension => ({
        side: 'left',
        from: [leftMm, bottomMm],
        to: [leftMm, bottomMm + heightMm],
      })),
      { side: 'bottom', from: [leftMm, 0], to: [leftMm + widthMm, 0] },
      { side: 'right', from: [coveredWidthMm, 0], to: [coveredWidthMm, coveredHeightMm] },
    ],
  };
}

function calculateResult(
  input: DrawerFrontsInput,
  { unit, system }: ToolContext,
): ToolResult | ToolError {
  const { coveredHeightMm, coveredWidthMm, drawerCount, gapMm, isGraduated } = input;
  const stepMm = isGraduated ? input.stepMm : 0;
  // Without their steps, graduated fronts are equal ones.
  const equalShareMm = coveredHeightMm - stepMm * countSteps(drawerCount);
  const topHeightMm = getEqualFrontSizeMm({
    coveredMm: equalShareMm,
    frontCount: drawerCount,
    gapMm,
    system,
  });
  const widthMm = getEqualFrontSizeMm({ coveredMm: coveredWidthMm, frontCount: 1, gapMm, system });
  if (isShorter(topHeightMm, MIN_FRONT_SIZE_MM[system])) {
    const minHeight = formatLength(MIN_FRONT_SIZE_MM[system], unit);
    const remedy =
      stepMm > 0 ? 'Use a smaller step or fewer drawers.' : 'Use fewer drawers or a smaller gap.';
    return createToolError(
      stepMm > 0 ? 'stepMm' : 'drawerCount',
      `The top front would be under ${minHeight} high. ${remedy}`,
    );
  }

  const actualGapMm = equalShareMm / drawerCount - topHeightMm;
  const fronts = range(drawerCount).map((index): Front => {
    const usedHeightMm = (index + 1) * (topHeightMm + actualGapMm) + stepMm * countSteps(index + 1);
    return {
      heightMm: topHeightMm + index * stepMm,
      bottomMm: coveredHeightMm - usedHeightMm + actualGapMm / 2,
    };
  });
  return {
    ok: true,
    stats: [
      {
        label: isGraduated ? 'Top front' : 'Front height',
        value: formatLengthValue(topHeightMm, unit, 'fine'),
      },
      { label: 'Front width', value: formatLengthValue(widthMm, unit, 'fine') },
      { label: 'Actual gap', value: formatLengthValue(actualGapMm, unit, 'exact') },
    ],
    diagram: createDiagram(input, fronts, widthMm),
    advice: topHeightMm < MIN_DRAWER_FRONT_HEIGHT_MM ? LOW_FRONT_ADVICE : FINISHED_SIZE_ADVICE,
    tables: [
      {
        title: 'Fronts, from the top',
        rows: fronts.map(({ heightMm }, index) => ({
          label: `Front ${index + 1}`,
          value: formatSize([heightMm, widthMm], unit, 'fine'),
        })),
      },
      {
        title: 'Marks from the bottom',
        rows: fronts.map(({ bottomMm }, index) => ({
          label: `Lower edge of front ${index + 1}`,
          value: formatLength(bottomMm, unit, 'fine'),
        })),
      },
    ],
  };
}

const STEP_FIELD = defineLengthField(
  'stepMm',
  'Step',
  createLimitsUpTo(defineFigure(300, 12)),
  'Each front is this much higher',
);

export const drawerFronts: Calculator<DrawerFrontsInput> = {
  getDefaultInput: (system) => ({
    coveredHeightMm: defineFigure(720, 30)[system],
    coveredWidthMm: defineFigure(600, 24)[system],
    drawerCount: 4,
    gapMm: getDefaultSettings(system).frontGapMm,
    isGraduated: false,
    stepMm: defineFigure(30, 1)[system],
  }),
  getForm: ({ isGraduated }) => [
    {
      fields: [
        defineLengthField(
          'coveredHeightMm',
          'Height to cover',
          PANEL_LIMITS,
          'The carcass, less its plinth',
        ),
        defineLengthField('coveredWidthMm', 'Width to cover', PANEL_LIMITS),
        { kind: 'count', key: 'drawerCount', label: 'Drawers', min: 1, max: 12 },
        defineLengthField(
          'gapMm',
          'Gap',
          createLimitsUpTo(defineFigure(40, 1.5)),
          'Between two fronts',
        ),
        {
          kind: 'choice',
          label: 'Heights',
          options: [
            { label: 'Equal', values: { isGraduated: false } },
            { label: 'Graduated', values: { isGraduated: true } },
          ],
        },
        ...(isGraduated ? [STEP_FIELD] : []),
      ],
    },
  ],
  calculateResult,
};
