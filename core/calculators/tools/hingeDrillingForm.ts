import { defineFigure, HINGE_SERIES, type DoorPanel, type HingeSeries } from '../../construction';
import type { Interval } from '../../geometry';
import {
  createLimitsUpTo,
  defineLengthField,
  MATERIAL_FIELD,
  PANEL_LIMITS,
  THICKNESS_LIMITS,
} from '../fields';
import type { FormSection } from '../types';

export interface HingeDrillingInput extends DoorPanel, HingeSeries {
  overlayMm: number;
  endDistanceMm: number;
  cupDiameterMm: number;
  cupDepthMm: number;
  /** Of the design that the door belongs to, measured down from the door's top. */
  shelves: readonly Interval[];
}

const OFFSET_LIMITS = createLimitsUpTo(defineFigure(30, 1.25));
const CUP_DIAMETER_LIMITS = { min: defineFigure(20, 3 / 4), max: defineFigure(50, 2) };
const SCREW_SPACING_LIMITS = { min: CUP_DIAMETER_LIMITS.min, max: defineFigure(75, 3) };

export const HINGE_DRILLING_FORM: FormSection<HingeDrillingInput>[] = [
  {
    fields: [
      defineLengthField('heightMm', 'Door height', PANEL_LIMITS),
      defineLengthField('widthMm', 'Door width', { ...PANEL_LIMITS, min: defineFigure(100, 4) }),
      defineLengthField('thicknessMm', 'Thickness', THICKNESS_LIMITS),
      defineLengthField('overlayMm', 'Overlay', OFFSET_LIMITS, 'How much of the side it covers'),
      defineLengthField(
        'endDistanceMm',
        'End distance',
        PANEL_LIMITS,
        "Door's end to the cup's centre",
      ),
      MATERIAL_FIELD,
    ],
  },
  {
    title: 'Hinge figures',
    fields: [
      {
        kind: 'choice',
        label: 'Brand',
        options: HINGE_SERIES.map((series) => ({ label: series.brand, values: series })),
      },
      defineLengthField('cupDiameterMm', 'Cup diameter', CUP_DIAMETER_LIMITS),
      defineLengthField('cupDepthMm', 'Cup depth', THICKNESS_LIMITS),
      defineLengthField('screwSpacingMm', 'Screw spacing', SCREW_SPACING_LIMITS),
      defineLengthField('screwOffsetMm', 'Screw offset', OFFSET_LIMITS, "Behind the cup's centre"),
      defineLengthField(
        'fullConstantMm',
        'Full overlay constant',
        OFFSET_LIMITS,
        'Overlay less boring distance, on a plate of height 0',
      ),
      defineLengthField('halfConstantMm', 'Half overlay constant', OFFSET_LIMITS),
    ],
  },
];
