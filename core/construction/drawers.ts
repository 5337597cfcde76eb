import type { ConstructionSettings } from '../types';
import { convertToMm, normalizeMm } from '../units';
import {
  defineFigure,
  floorToStep,
  isShorter,
  roundToStep,
  type MeasurementSystem,
} from './measurementSystem';

export const STOCK_SLIDE_LENGTHS_MM: Record<MeasurementSystem, readonly number[]> = {
  metric: [250, 300, 350, 400, 450, 500, 550, 600, 650, 700],
  inch: [10, 12, 14, 16, 18, 20, 22, 24, 26, 28].map((inches) => convertToMm(inches, 'in')),
};
export const SLIDE_REAR_CLEARANCE_MM = 10;

/** The opening less the box's outside width. */
const SIDE_MOUNT_CLEARANCE_MM = defineFigure(26, 1 + 1 / 32);
/** The step that cut sizes are stated to in inches. */
const INCH_CUT_STEP_MM = convertToMm(1 / 32, 'in');
const SIDE_MOUNT_BOTTOM_RECESS_MM = defineFigure(10, 3 / 8);

/** The opening less the box's inside width. */
const UNDERMOUNT_CLEARANCE_MM = defineFigure(42, 1 + 21 / 32);
const UNDERMOUNT_MAX_THICKNESS_MM = defineFigure(16, 5 / 8);
const UNDERMOUNT_LENGTH_DEDUCTION_MM = defineFigure(10, 3 / 8);
const UNDERMOUNT_BOTTOM_RECESS_MM = defineFigure(13, 1 / 2);

/** The least space between a box and the panel below or above it. */
export const DRAWER_BOX_CLEARANCE_MM = 10;
const DRAWER_BOX_HEIGHT_STEP_MM = defineFigure(10, 1 / 4);
export const MIN_DRAWER_BOX_HEIGHT_MM = 50;
export const DRAWER_GROOVE_DEPTH_MM = defineFigure(6, 1 / 4);
const DRAWER_BOTTOM_ENGAGEMENT_MM = defineFigure(5, 3 / 16);
/** Thicker boards leave too little of a drawer's height for its box. */
export const MAX_DRAWER_UNIT_THICKNESS_MM = 26;
/** A box wider than this many slide lengths racks when it is pulled off-centre. */
export const MAX_DRAWER_WIDTH_TO_SLIDE_RATIO = 2;

/** Between the carcass and the support of drawers behind doors: room for hinge and open door. */
export const INNER_DRAWER_SIDE_CLEARANCE_MM = defineFigure(30, 1.25);
/** From the carcass's front to that support: room for the drawer's front and handle. */
export const INNER_DRAWER_SETBACK_MM = defineFigure(65, 2.5);

export interface DrawerBox {
  slideLengthMm: number;
  thicknessMm: number;
  heightMm: number;
  /** Also the length of the sides. */
  lengthMm: number;
  outsideWidthMm: number;
  /** Also the length of the box's front and back. */
  insideWidthMm: number;
  bottomWidthMm: number;
  bottomLengthMm: number;
  /** From the box's lower edge to the underside of its bottom. */
  bottomRecessMm: number;
}

/** The longest stock slide that fits `insideDepthMm`, or null when none does. */
export function findSlideLengthMm(
  insideDepthMm: number,
  slideLengthSystem: MeasurementSystem,
): number | null {
  const availableMm = insideDepthMm - SLIDE_REAR_CLEARANCE_MM;
  const stockMm = STOCK_SLIDE_LENGTHS_MM[slideLengthSystem];
  return stockMm.filter((lengthMm) => !isShorter(availableMm, lengthMm)).pop() ?? null;
}

/**
 * The opening less the box's inside width. In inches it is a whole number of cut steps, so that
 * with metric board both cut sizes round the same way and their errors do not add up at the slides.
 */
function getSideMountDeductionMm(thicknessMm: number, system: MeasurementSystem): number {
  const deductionMm = SIDE_MOUNT_CLEARANCE_MM[system] + 2 * thicknessMm;
  return system === 'inch' ? roundToStep(deductionMm, INCH_CUT_STEP_MM) : deductionMm;
}

/** The box behind one drawer front, or null when no stock slide fits `insideDepthMm`. */
export function getDrawerBox(input: {
  openingWidthMm: number;
  insideDepthMm: number;
  frontHeightMm: number;
  carcassThicknessMm: number;
  settings: Pick<ConstructionSettings, 'drawerBoxThicknessMm' | 'slideMount' | 'slideLengthSystem'>;
  system: MeasurementSystem;
}): DrawerBox | null {
  const { openingWidthMm, frontHeightMm, carcassThicknessMm, settings, system } = input;
  const slideLengthMm = findSlideLengthMm(input.insideDepthMm, settings.slideLengthSystem);
  if (slideLengthMm === null) return null;

  const isUndermount = settings.slideMount === 'undermount';
  const boardMm = settings.drawerBoxThicknessMm ?? carcassThicknessMm;
  const isBoardTooThick = isUndermount && boardMm > UNDERMOUNT_MAX_THICKNESS_MM.metric;
  const thicknessMm = isBoardTooThick ? UNDERMOUNT_MAX_THICKNESS_MM[system] : boardMm;
  const insideWidthMm = isUndermount
    ? openingWidthMm - UNDERMOUNT_CLEARANCE_MM[system]
    : openingWidthMm - getSideMountDeductionMm(thicknessMm, system);
  const lengthMm = slideLengthMm - (isUndermount ? UNDERMOUNT_LENGTH_DEDUCTION_MM[system] : 0);
  const maxHeightMm = frontHeightMm - 2 * (carcassThicknessMm + DRAWER_BOX_CLEARANCE_MM);
  const engagementMm = DRAWER_BOTTOM_ENGAGEMENT_MM[system];
  const bottomRecess = isUndermount ? UNDERMOUNT_BOTTOM_RECESS_MM : SIDE_MOUNT_BOTTOM_RECESS_MM;
  return {
    slideLengthMm,
    thicknessMm,
    heightMm: floorToStep(maxHeightMm, DRAWER_BOX_HEIGHT_STEP_MM[system]),
    lengthMm: normalizeMm(lengthMm),
    outsideWidthMm: normalizeMm(insideWidthMm + 2 * thicknessMm),
    insideWidthMm: normalizeMm(insideWidthMm),
    bottomWidthMm: normalizeMm(insideWidthMm + 2 * engagementMm),
    bottomLengthMm: normalizeMm(lengthMm - 2 * thicknessMm + 2 * engagementMm),
    bottomRecessMm: bottomRecess[system],
  };
}
