import range from 'lodash/range';
import round from 'lodash/round';

import { defineFigure, roundToStep } from '../../construction';
import {
  convertFromMm,
  formatLength,
  formatLengthValue,
  MM_PER_FOOT,
  MM_PER_INCH,
  MM_PER_METRE,
  normalizeMm,
} from '../../units';
import { createCallout, createRectangle } from '../diagram/shapes';
import type { Diagram, Shape } from '../diagram/types';
import { createLimitsUpTo, defineLengthField } from '../fields';
import type { Calculator, ToolResult } from '../types';

export interface UnitConversionInput {
  lengthMm: number;
}

interface RuleScale {
  stepMm: number;
  /** 1 for the scale above the rule's centre line, -1 for the one below. */
  direction: 1 | -1;
  /** A tick grows for each of these that divides its index. */
  divisors: number[];
  ticksPerNumber: number;
  unit: 'mm' | 'in';
}

const RULE_LENGTH_MM = 40;
const SCALE_HEIGHT_MM = 10;
const TICK_STEP_MM = 1.3;
/** A number nearer than this to an end of the rule would be cut off. */
const NUMBER_MARGIN_MM = 4;
const NUMBER_BASELINES_MM = { mm: 6, in: -8.7 };
const SCALES: RuleScale[] = [
  { unit: 'mm', stepMm: 1, direction: 1, divisors: [1, 5, 10], ticksPerNumber: 10 },
  {
    unit: 'in',
    stepMm: MM_PER_INCH / 16,
    direction: -1,
    divisors: [1, 2, 4, 8],
    ticksPerNumber: 8,
  },
];

function createScaleShapes(scale: RuleScale, startMm: number): Shape[] {
  const { stepMm, direction, divisors, ticksPerNumber, unit } = scale;
  const endMm = startMm + RULE_LENGTH_MM;
  return range(Math.ceil(startMm / stepMm), endMm / stepMm, 1).flatMap((index): Shape[] => {
    const x = index * stepMm;
    const tickMm = TICK_STEP_MM * (1 + divisors.filter((divisor) => index % divisor === 0).length);
    const tick: Shape = { kind: 'line', style: 'tick', from: [x, 0], to: [x, direction * tickMm] };
    const hasNumber =
      index % ticksPerNumber === 0 && Math.min(x - startMm, endMm - x) >= NUMBER_MARGIN_MM;
    if (!hasNumber) return [tick];
    return [
      tick,
      { kind: 'text', baseline: [x, NUMBER_BASELINES_MM[unit]], text: formatLengthValue(x, unit) },
    ];
  });
}

function createDiagram(lengthMm: number): Diagram {
  const startMm = Math.max(0, lengthMm - RULE_LENGTH_MM / 2);
  return {
    caption: 'Millimetres above, inches below',
    precision: 'exact',
    shapes: [
      createRectangle('highlight', [startMm, 0], RULE_LENGTH_MM, SCALE_HEIGHT_MM),
      createRectangle('face', [startMm, -SCALE_HEIGHT_MM], RULE_LENGTH_MM, SCALE_HEIGHT_MM),
      ...SCALES.flatMap((scale) => createScaleShapes(scale, startMm)),
      {
        kind: 'line',
        style: 'cursor',
        from: [lengthMm, -SCALE_HEIGHT_MM / 2],
        to: [lengthMm, SCALE_HEIGHT_MM / 2],
      },
    ],
    dimensions: [
      createCallout('top', [lengthMm, SCALE_HEIGHT_MM], `${round(lengthMm, 2)} mm`),
      createCallout('bottom', [lengthMm, -SCALE_HEIGHT_MM], formatLength(lengthMm, 'in', 'exact')),
    ],
  };
}

/** The nearest fraction of an inch, with "≈" when it is not exact. */
function formatFraction(lengthMm: number, denominator: number): string {
  const roundedMm = roundToStep(lengthMm, MM_PER_INCH / denominator);
  return `${roundedMm === lengthMm ? '' : '≈ '}${formatLengthValue(roundedMm, 'in', 'exact')}`;
}

function formatFeetAndInches(lengthMm: number): string {
  const roundedMm = roundToStep(lengthMm, MM_PER_INCH / 16);
  const feet = Math.floor(normalizeMm(roundedMm / MM_PER_FOOT));
  const inches = formatLength(normalizeMm(roundedMm - feet * MM_PER_FOOT), 'in');
  return `${roundedMm === lengthMm ? '' : '≈ '}${feet} ft ${inches}`;
}

function calculateResult({ lengthMm }: UnitConversionInput): ToolResult {
  return {
    ok: true,
    stats: [
      { label: 'Millimetres', value: String(round(lengthMm, 2)) },
      { label: 'Centimetres', value: String(round(convertFromMm(lengthMm, 'cm'), 3)) },
      { label: 'Inches', value: formatFraction(lengthMm, 64) },
    ],
    diagram: createDiagram(lengthMm),
    tables: [
      {
        title: 'On a tape',
        rows: [
          ...[16, 32].map((denominator) => ({
            label: `To 1/${denominator} in`,
            value: `${formatFraction(lengthMm, denominator)} in`,
          })),
          { label: 'Feet and inches', value: formatFeetAndInches(lengthMm) },
        ],
      },
      {
        title: 'As a decimal',
        rows: [
          { label: 'Decimal inches', value: `${round(convertFromMm(lengthMm, 'in'), 4)} in` },
          { label: 'Metres', value: `${round(lengthMm / MM_PER_METRE, 4)} m` },
        ],
      },
    ],
  };
}

export const unitConversion: Calculator<UnitConversionInput> = {
  getDefaultInput: (system) => ({ lengthMm: defineFigure(600, 24)[system] }),
  getForm: () => [
    {
      fields: [
        defineLengthField('lengthMm', 'Length', createLimitsUpTo(defineFigure(30_000, 1200))),
      ],
    },
  ],
  calculateResult,
};
