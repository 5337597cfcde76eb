import type { StepId } from './assemblySteps';
import type { Axis, PartRole } from '../../types';

/** The axis that each dimension of a panel runs along. The grain follows `length`. */
type PanelAxes = Record<'length' | 'width' | 'thickness', Axis>;

const UPRIGHT: PanelAxes = { length: 'y', width: 'z', thickness: 'x' };
const FLAT: PanelAxes = { length: 'x', width: 'z', thickness: 'y' };
const FACING: PanelAxes = { length: 'y', width: 'x', thickness: 'z' };
const CROSSWISE: PanelAxes = { length: 'x', width: 'y', thickness: 'z' };
const DEPTHWISE: PanelAxes = { length: 'z', width: 'y', thickness: 'x' };

/** `concealed` is carcass board that is out of view, so its grain may run either way. */
export type BoardUse = 'carcass' | 'concealed' | 'front' | 'back' | 'drawerBottom';

export interface PanelType {
  label: string;
  role: PartRole;
  axes: PanelAxes;
  boardUse: BoardUse;
  stepId: StepId;
}

function defineType(
  label: string,
  role: PartRole,
  axes: PanelAxes,
  boardUse: BoardUse,
  stepId: StepId,
): PanelType {
  return { label, role, axes, boardUse, stepId };
}

/** The keys start each `Part.overrideKey`, which projects store: never rename one. */
export const PANEL_TYPES = {
  side: defineType('Side', 'side', UPRIGHT, 'carcass', 'sides'),
  innerSide: defineType('Inner side', 'divider', UPRIGHT, 'carcass', 'sides'),
  top: defineType('Top', 'top', FLAT, 'carcass', 'insetTop'),
  overlayTop: defineType('Top', 'top', FLAT, 'carcass', 'overlayTop'),
  frontRail: defineType('Front top rail', 'rail', FLAT, 'concealed', 'topRails'),
  rearRail: defineType('Rear top rail', 'rail', FLAT, 'concealed', 'topRails'),
  uprightRail: defineType('Front top rail', 'rail', CROSSWISE, 'carcass', 'topRails'),
  bottom: defineType('Bottom', 'bottom', FLAT, 'carcass', 'bottom'),
  plinth: defineType('Plinth', 'plinth', CROSSWISE, 'carcass', 'plinth'),
  rearPlinth: defineType('Rear plinth', 'plinth', CROSSWISE, 'concealed', 'plinth'),
  divider: defineType('Divider', 'divider', UPRIGHT, 'carcass', 'dividers'),
  fixedShelf: defineType('Fixed shelf', 'fixedShelf', FLAT, 'carcass', 'fixedShelves'),
  shelf: defineType('Shelf', 'shelf', FLAT, 'carcass', 'shelves'),
  openShelf: defineType('Shelf', 'shelf', FLAT, 'carcass', 'shelves'),
  back: defineType('Back', 'back', FACING, 'back', 'back'),
  wideBack: defineType('Back', 'back', CROSSWISE, 'back', 'back'),
  upperBrace: defineType('Upper rear rail', 'rail', CROSSWISE, 'carcass', 'bracing'),
  lowerBrace: defineType('Lower rear rail', 'rail', CROSSWISE, 'carcass', 'bracing'),
  rearPanel: defineType('Rear panel', 'rail', CROSSWISE, 'carcass', 'bracing'),
  pedestalBack: defineType('Pedestal back', 'back', FACING, 'carcass', 'bracing'),
  cornerPost: defineType('Corner post', 'rail', FACING, 'carcass', 'blindCorner'),
  blindPanel: defineType('Blind panel', 'fixedFront', FACING, 'front', 'blindCorner'),
  door: defineType('Door', 'door', FACING, 'front', 'doors'),
  lowerDoor: defineType('Lower door', 'door', FACING, 'front', 'doors'),
  upperDoor: defineType('Upper door', 'door', FACING, 'front', 'doors'),
  drawerSupport: defineType('Drawer support', 'divider', UPRIGHT, 'carcass', 'drawerSupports'),
  drawerFront: defineType('Drawer front', 'drawerFront', FACING, 'front', 'drawerFronts'),
  drawerSide: defineType('Drawer side', 'drawerSide', DEPTHWISE, 'concealed', 'drawerBoxes'),
  drawerEnd: defineType(
    'Drawer box front and back',
    'drawerEnd',
    CROSSWISE,
    'concealed',
    'drawerBoxes',
  ),
  drawerBottom: defineType('Drawer bottom', 'drawerBottom', FLAT, 'drawerBottom', 'drawerBoxes'),
};

export type PanelKind = keyof typeof PANEL_TYPES;
