import { defineFigure, getUnitSystem, STOCK_HANDLE_CENTERS_MM } from '../../construction';
import { formatLengthValue } from '../../units';
import { createLimitsUpTo, defineLengthField, PANEL_LIMITS } from '../fields';
import type { FieldDef, FormSection, ToolContext } from '../types';

export interface HandlePlacementInput {
  front: 'door' | 'drawer';
  heightMm: number;
  widthMm: number;
  /** Between the two holes; 0 for a knob. */
  centersMm: number;
  /** This field and those after it apply to doors only. */
  hingeSide: 'left' | 'right';
  position: 'top' | 'middle' | 'bottom' | 'custom';
  /** From the door's bottom to the middle of a handle whose `position` is `custom`. */
  customHeightMm: number;
  edgeDistanceMm: number;
  endDistanceMm: number;
}

/** A hole nearer than this to an edge breaks out of it. */
export const MIN_HOLE_MARGIN_MM = defineFigure(10, 3 / 8);
const MARGIN_LIMITS = { min: MIN_HOLE_MARGIN_MM, max: PANEL_LIMITS.max };

function getDoorFields({ position }: HandlePlacementInput): FieldDef<HandlePlacementInput>[] {
  const heightField =
    position === 'custom'
      ? defineLengthField(
          'customHeightMm',
          'Handle height',
          MARGIN_LIMITS,
          "Door's bottom to handle's middle",
        )
      : defineLengthField(
          'endDistanceMm',
          'End distance',
          MARGIN_LIMITS,
          `Door's ${position} to the nearest hole`,
        );
  return [
    {
      kind: 'choice',
      label: 'Hinged on the',
      options: [
        { label: 'Left', values: { hingeSide: 'left' } },
        { label: 'Right', values: { hingeSide: 'right' } },
      ],
    },
    {
      kind: 'choice',
      label: 'Handle at the',
      options: [
        { label: 'Top', values: { position: 'top' } },
        { label: 'Middle', values: { position: 'middle' } },
        { label: 'Bottom', values: { position: 'bottom' } },
        { label: 'Custom', values: { position: 'custom' } },
      ],
    },
    ...(position === 'middle' ? [] : [heightField]),
    defineLengthField(
      'edgeDistanceMm',
      'Edge distance',
      MARGIN_LIMITS,
      'Opening edge to the holes',
    ),
  ];
}

export function getHandlePlacementForm(
  input: HandlePlacementInput,
  { unit }: ToolContext,
): FormSection<HandlePlacementInput>[] {
  const stockOptions = STOCK_HANDLE_CENTERS_MM[getUnitSystem(unit)].map((centersMm) => ({
    label: formatLengthValue(centersMm, unit, 'exact'),
    values: { centersMm },
  }));
  return [
    {
      fields: [
        {
          kind: 'choice',
          label: 'Front',
          options: [
            { label: 'Door', values: { front: 'door' } },
            { label: 'Drawer', values: { front: 'drawer' } },
          ],
        },
        defineLengthField('heightMm', 'Front height', PANEL_LIMITS),
        defineLengthField('widthMm', 'Front width', PANEL_LIMITS),
      ],
    },
    {
      title: 'Handle',
      fields: [
        defineLengthField(
          'centersMm',
          'Hole spacing',
          createLimitsUpTo(PANEL_LIMITS.max),
          'Centre to centre',
        ),
        {
          kind: 'choice',
          label: 'Stock sizes',
          options: [{ label: 'Knob', values: { centersMm: 0 } }, ...stockOptions],
        },
      ],
    },
    ...(input.front === 'door' ? [{ title: 'Position', fields: getDoorFields(input) }] : []),
  ];
}
