import { drawerBox, type DrawerBoxInput } from './tools/drawerBox';
import { drawerFronts, type DrawerFrontsInput } from './tools/drawerFronts';
import { handlePlacement } from './tools/handlePlacement';
import type { HandlePlacementInput } from './tools/handlePlacementForm';
import { hingeDrilling } from './tools/hingeDrilling';
import type { HingeDrillingInput } from './tools/hingeDrillingForm';
import { lineBoring, type LineBoringInput } from './tools/lineBoring';
import { shelfSag, type ShelfSagInput } from './tools/shelfSag';
import { shelfSpacing, type ShelfSpacingInput } from './tools/shelfSpacing';
import { squareness, type SquarenessInput } from './tools/squareness';
import { unitConversion, type UnitConversionInput } from './tools/unitConversion';
import type { Calculator } from './types';

export interface ToolInputs {
  unitConversion: UnitConversionInput;
  squareness: SquarenessInput;
  shelfSpacing: ShelfSpacingInput;
  shelfSag: ShelfSagInput;
  lineBoring: LineBoringInput;
  hingeDrilling: HingeDrillingInput;
  handlePlacement: HandlePlacementInput;
  drawerFronts: DrawerFrontsInput;
  drawerBox: DrawerBoxInput;
}

export type ToolId = keyof ToolInputs;

export interface ToolDefinition<Input> {
  name: string;
  summary: string;
  isFree: boolean;
  calculator: Calculator<Input>;
}

export const toolDefinitions: { [Id in ToolId]: ToolDefinition<ToolInputs[Id]> } = {
  unitConversion: {
    name: 'Unit conversion',
    summary: 'Metric, inches and fractions',
    isFree: true,
    calculator: unitConversion,
  },
  squareness: {
    name: 'Squareness',
    summary: 'Check a carcass by its diagonals',
    isFree: true,
    calculator: squareness,
  },
  shelfSpacing: {
    name: 'Shelf spacing',
    summary: 'Even marks from one end',
    isFree: true,
    calculator: shelfSpacing,
  },
  shelfSag: {
    name: 'Shelf sag',
    summary: 'How far a board can span',
    isFree: false,
    calculator: shelfSag,
  },
  lineBoring: {
    name: '32 mm line boring',
    summary: 'Rows for pins and fittings',
    isFree: false,
    calculator: lineBoring,
  },
  hingeDrilling: {
    name: 'Hinge drilling',
    summary: 'Cups, screws and plates',
    isFree: false,
    calculator: hingeDrilling,
  },
  handlePlacement: {
    name: 'Handle placement',
    summary: 'Holes for bars and knobs',
    isFree: false,
    calculator: handlePlacement,
  },
  drawerFronts: {
    name: 'Drawer fronts',
    summary: 'Equal or graduated',
    isFree: false,
    calculator: drawerFronts,
  },
  drawerBox: {
    name: 'Drawer box sizes',
    summary: 'Parts to suit your slides',
    isFree: false,
    calculator: drawerBox,
  },
};
