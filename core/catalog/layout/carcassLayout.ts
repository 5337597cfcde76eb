import {
  BACK_INSET_MM,
  LEG_HEIGHT_MM,
  PLINTH_HEIGHT_MM,
  type MeasurementSystem,
} from '../../construction';
import { createIntervalFrom, expandInterval } from '../../geometry';
import type { ConstructionSettings } from '../../types';
import type { ResolvedParams } from '../planTemplate';
import { hasFront, type PlanStructure } from '../structure';
import type { CarcassLayout } from './types';

export function layOutCarcass(
  structure: PlanStructure,
  { widthMm, heightMm, depthMm, thicknessMm }: ResolvedParams,
  settings: ConstructionSettings,
  system: MeasurementSystem,
): CarcassLayout {
  const hasFronts = structure.bays.some(hasFront);
  const legHeightMm = structure.base === 'legs' ? LEG_HEIGHT_MM[system] : 0;
  const plinthHeightMm = structure.base === 'plinth' ? PLINTH_HEIGHT_MM[system] : 0;
  const overlayTopMm = structure.top === 'overlay' ? thicknessMm : 0;
  const overhangMm = hasFronts ? overlayTopMm : 0;
  const backDepthMm = {
    grooved: BACK_INSET_MM[system] + settings.backThicknessMm,
    rails: thicknessMm,
    panel: thicknessMm,
    none: 0,
  }[structure.back];

  const outer = {
    x: createIntervalFrom(0, widthMm),
    y: createIntervalFrom(legHeightMm, heightMm),
    z: createIntervalFrom(0, depthMm),
  };
  const body = {
    x: outer.x,
    y: createIntervalFrom(legHeightMm, heightMm - overlayTopMm),
    z: createIntervalFrom(0, depthMm - overhangMm),
  };
  const coverY = { start: body.y.start + plinthHeightMm, end: body.y.end };
  const inner = {
    x: expandInterval(outer.x, -thicknessMm),
    y: { start: coverY.start + thicknessMm, end: outer.y.end - thicknessMm },
    z: { start: backDepthMm, end: body.z.end },
  };
  const frontZ = createIntervalFrom(body.z.end, thicknessMm);
  return { outer, body, inner, coverY, frontZ, hasFronts };
}
