import { defineFigure } from './measurementSystem';

/** A hanging rail is this much shorter than its opening. */
export const HANGING_RAIL_CLEARANCE_MM = defineFigure(6, 1 / 4);
/** From the underside of the panel above to the rail's centre. */
export const HANGING_RAIL_DROP_MM = defineFigure(55, 2.25);
export const HANGING_RAIL_DIAMETER_MM = 25;

/** From the floor to each rail's centre, lowest first. */
export const SINGLE_RAIL_HEIGHTS_MM = [defineFigure(1680, 66)];
export const DOUBLE_RAIL_HEIGHTS_MM = [defineFigure(1015, 40), defineFigure(2030, 80)];

export const MAX_HANGING_RAIL_SPAN_MM = 1219.2;
/** The inside depth that a coat hanger needs. */
export const MIN_HANGING_DEPTH_MM = 530;
/** The clear height under a rail that a shirt needs. */
export const MIN_HANGING_HEIGHT_MM = 850;
