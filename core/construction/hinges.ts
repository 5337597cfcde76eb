import type { Material } from '../types';
import { normalizeMm } from '../units';
import { getAreaMassKgPerM2 } from './materials';
import { defineFigure, splitLength, type MeasurementSystem } from './measurementSystem';

export const HINGE_CUP_DIAMETER_MM = 35;
export const HINGE_CUP_DEPTH_MM = 13;
/** From each end of the door to the centre of the nearest cup. */
export const HINGE_END_DISTANCE_MM = defineFigure(100, 4);
/** From the door's edge to the cup's edge. */
export const BORING_DISTANCE_MM = { min: 3, max: 7 } as const;
export const HINGE_PLATE_HEIGHTS_MM = [0, 3, 6, 9] as const;
/** The carcass thicknesses whose overlays the hinges below can reach. */
export const HINGED_THICKNESS_MM = { min: 15, max: 19.5 } as const;

export interface Hinge {
  brand: string;
  overlay: 'full' | 'half';
  /** Overlay less boring distance, on a plate of height 0. */
  constantMm: number;
  /** Between the cup's two screws. */
  screwSpacingMm: number;
  /** From the cup's centre to the line of its screws, away from the door's edge. */
  screwOffsetMm: number;
}

/** One maker's full and half overlay hinges, which share a drilling pattern. */
export interface HingeSeries extends Pick<Hinge, 'brand' | 'screwSpacingMm' | 'screwOffsetMm'> {
  fullConstantMm: number;
  halfConstantMm: number;
}

export const HINGE_SERIES: readonly [HingeSeries, ...HingeSeries[]] = [
  {
    brand: 'Blum',
    fullConstantMm: 11,
    halfConstantMm: 1.5,
    screwSpacingMm: 45,
    screwOffsetMm: 9.5,
  },
  {
    brand: 'Hettich',
    fullConstantMm: 12.5,
    halfConstantMm: 3,
    screwSpacingMm: 52,
    screwOffsetMm: 5.5,
  },
];

export function getSeriesHinges(series: HingeSeries): Hinge[] {
  const { brand, screwSpacingMm, screwOffsetMm } = series;
  return [
    { brand, screwSpacingMm, screwOffsetMm, overlay: 'full', constantMm: series.fullConstantMm },
    { brand, screwSpacingMm, screwOffsetMm, overlay: 'half', constantMm: series.halfConstantMm },
  ];
}

const HINGES: readonly Hinge[] = HINGE_SERIES.flatMap(getSeriesHinges);

const HINGE_COUNT_LIMITS = [
  { hingeCount: 2, maxHeightMm: 900, maxMassKg: 6 },
  { hingeCount: 3, maxHeightMm: 1500, maxMassKg: 12 },
  { hingeCount: 4, maxHeightMm: 2000, maxMassKg: 17 },
];
const MAX_HINGE_COUNT = 5;

export interface DoorPanel {
  heightMm: number;
  widthMm: number;
  thicknessMm: number;
  material: Material;
}

export interface HingeBoring {
  hinge: Hinge;
  plateHeightMm: number;
  boringDistanceMm: number;
  /** From the door's edge to the cup's centre. */
  cupCenterMm: number;
}

export function getDoorMassKg({ heightMm, widthMm, thicknessMm, material }: DoorPanel): number {
  return (getAreaMassKgPerM2(material, thicknessMm) * heightMm * widthMm) / 1e6;
}

/** By height or by mass, whichever needs more hinges. */
export function getHingeCount(door: DoorPanel): number {
  const massKg = getDoorMassKg(door);
  const limit = HINGE_COUNT_LIMITS.find(
    ({ maxHeightMm, maxMassKg }) => door.heightMm <= maxHeightMm && massKg <= maxMassKg,
  );
  return limit?.hingeCount ?? MAX_HINGE_COUNT;
}

/** Evenly spaced cup centres, measured from one end of the door. `hingeCount` must be >= 2. */
export function getHingePositions(
  doorHeightMm: number,
  hingeCount: number,
  system: MeasurementSystem,
  endDistanceMm = HINGE_END_DISTANCE_MM[system],
): number[] {
  let positionMm = endDistanceMm;
  const shares = new Array<number>(hingeCount - 1).fill(1);
  const spacingsMm = splitLength(doorHeightMm - 2 * positionMm, shares, system);
  return [0, ...spacingsMm].map((spacingMm) => {
    positionMm += spacingMm;
    return normalizeMm(positionMm);
  });
}

/** The lowest plate, and on it the first of `hinges`, that gives `overlayMm`; otherwise null. */
export function findHingeBoring(
  overlayMm: number,
  hinges: readonly Hinge[] = HINGES,
  cupDiameterMm = HINGE_CUP_DIAMETER_MM,
): HingeBoring | null {
  for (const plateHeightMm of HINGE_PLATE_HEIGHTS_MM) {
    for (const hinge of hinges) {
      const distanceMm = normalizeMm(overlayMm - hinge.constantMm + plateHeightMm);
      if (distanceMm >= BORING_DISTANCE_MM.min && distanceMm <= BORING_DISTANCE_MM.max) {
        const cupCenterMm = normalizeMm(distanceMm + cupDiameterMm / 2);
        return { hinge, plateHeightMm, boringDistanceMm: distanceMm, cupCenterMm };
      }
    }
  }
  return null;
}
