import {
  getFrontedBayWidths,
  getMinOpeningMm,
  getOpenBayWidths,
  isShorter,
  MAX_PART_WIDTH_MM,
  MIN_FRONTED_OPENING_MM,
  MIN_KNEE_SPACE_MM,
} from '../../construction';
import { createIntervalFrom, getIntervalSize, sumValues } from '../../geometry';
import { hasFront, type Bay } from '../structure';
import type { BayLayout, PlanLayout } from './types';

function repeatBays(pattern: readonly Bay[], bayCount: number): Bay[] {
  const bays: Bay[] = [];
  while (bays.length < bayCount) bays.push(...pattern);
  return bays.slice(0, bayCount);
}

function checkBayWidth(layout: PlanLayout, { declaration, opening, cover }: BayLayout): void {
  const { thicknessMm } = layout.params;
  const openingMm = getIntervalSize(opening);
  const isFronted = hasFront(declaration);
  if (isShorter(openingMm, isFronted ? MIN_FRONTED_OPENING_MM : getMinOpeningMm(thicknessMm))) {
    layout.violations.push('bayTooNarrow');
  }
  if (declaration.isKneeSpace && isShorter(openingMm, MIN_KNEE_SPACE_MM)) {
    layout.violations.push('kneeSpaceTooNarrow');
  }
  // Fronts and backs have vertical grain, so a bay's width lies across the sheet.
  const isLimitedBySheet = isFronted || layout.structure.back === 'grooved';
  const widestPanelMm = Math.max(getIntervalSize(cover), openingMm + thicknessMm);
  if (isLimitedBySheet && isShorter(MAX_PART_WIDTH_MM, widestPanelMm)) {
    layout.violations.push('bayTooWide');
  }
}

export function layOutBays(layout: PlanLayout): void {
  const { structure, carcass, system } = layout;
  const { widthMm, thicknessMm, bayCount } = layout.params;
  const declarations = repeatBays(structure.bays, bayCount);
  const shares = declarations.map((declaration) => declaration.share ?? 1);
  const getBayWidths = carcass.hasFronts ? getFrontedBayWidths : getOpenBayWidths;
  const openingsMm = getBayWidths({ widthMm, thicknessMm, shares, system });
  const mmPerShare = widthMm / sumValues(shares);

  declarations.forEach((declaration, index) => {
    const previous = layout.bays[index - 1];
    const share = declaration.share ?? 1;
    // Behind equal fronts, a bay between two dividers is wider than one beside a side.
    const isMiddle = carcass.hasFronts && index > 0 && index < bayCount - 1;
    const openingStartMm = (previous?.opening.end ?? 0) + thicknessMm;
    const bay = {
      declaration,
      opening: createIntervalFrom(openingStartMm, openingsMm[index] ?? 0),
      cover: createIntervalFrom(previous?.cover.end ?? 0, share * mmPerShare),
      widthClass: `${isMiddle ? 'middleBay' : 'bay'}${share}`,
    };
    layout.bays.push(bay);
    checkBayWidth(layout, bay);
  });
}
