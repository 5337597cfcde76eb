import {
  ceilToStep,
  floorToStep,
  OVEN_NICHE_MM,
  SIZE_STEP_MM,
  splitLength,
} from '../../construction';
import { createIntervalFrom, getIntervalSize, sumValues } from '../../geometry';
import type { Section } from '../structure';
import type { BayLayout, PlanLayout, SectionLayout } from './types';

/** The section's joint-to-joint height, or null when it takes a share of the remainder. */
function getSetHeightMm({ params, system }: PlanLayout, section: Section): number | null {
  if (section.content === 'oven') {
    return ceilToStep(OVEN_NICHE_MM.height + params.thicknessMm, SIZE_STEP_MM[system]);
  }
  if (section.drawerHeightMm) {
    return section.drawerHeightMm[system] * (section.count ?? params.drawerCount);
  }
  return section.heightMm?.[system] ?? null;
}

function getSectionHeights(layout: PlanLayout, sections: readonly Section[]): number[] {
  const setHeightsMm = sections.map((section) => getSetHeightMm(layout, section));
  const setTotalMm = sumValues(setHeightsMm.map((heightMm) => heightMm ?? 0));
  const shares = sections
    .filter((_, index) => setHeightsMm[index] === null)
    .map((section) => section.share ?? 1);
  const remainderMm = getIntervalSize(layout.carcass.coverY) - setTotalMm;
  const sharedHeightsMm = splitLength(remainderMm, shares, layout.system);
  return setHeightsMm.map((heightMm) => heightMm ?? sharedHeightsMm.shift() ?? 0);
}

/** Stacks a bay's sections, leaving room for a fixed shelf centred on each joint. */
export function getSectionLayouts(layout: PlanLayout, bay: BayLayout): SectionLayout[] {
  const { coverY, inner } = layout.carcass;
  const { thicknessMm } = layout.params;
  const { sections } = bay.declaration;
  const heightsMm = getSectionHeights(layout, sections);
  let jointMm = coverY.start;
  let floorMm = inner.y.start;
  return sections.map((declaration, index) => {
    const cover = createIntervalFrom(jointMm, heightsMm[index] ?? 0);
    const ceilingMm =
      index === sections.length - 1
        ? inner.y.end
        : floorToStep(cover.end - thicknessMm / 2, SIZE_STEP_MM[layout.system]);
    const opening = { start: floorMm, end: ceilingMm };
    jointMm = cover.end;
    floorMm = ceilingMm + thicknessMm;
    return { declaration, bay, opening, cover };
  });
}
