// The client viewer bundles this file, so it imports no module that loads zod.
import { describeBoardMaterial } from '../cutList/descriptions';
import { finishes } from '../theme';
import type { Bounds, Design, DesignItem, FinishId, PartRole, Unit } from '../types';
import { formatSize } from '../units';

export interface DesignFinish {
  finishId: FinishId;
  /** "Oak melamine". */
  name: string;
  /** "Body, fronts". */
  uses: string;
}

const FINISH_USES = ['body', 'fronts', 'panels', 'worktop'] as const;
type FinishUse = (typeof FINISH_USES)[number];

/** The sides stand for the whole carcass. Backs and drawer boxes are not listed. */
const USES_BY_ROLE: Partial<Record<PartRole, FinishUse>> = {
  side: 'body',
  door: 'fronts',
  drawerFront: 'fronts',
  fixedFront: 'fronts',
  custom: 'panels',
};

/** One entry for each visible board and worktop, in order of first appearance. */
export function listDesignFinishes({ items }: Design): DesignFinish[] {
  const entriesByName = new Map<string, { finishId: FinishId; uses: Set<FinishUse> }>();
  function addUse(name: string, finishId: FinishId, use: FinishUse) {
    const uses = entriesByName.get(name)?.uses ?? new Set();
    entriesByName.set(name, { finishId, uses: uses.add(use) });
  }

  for (const { model } of items) {
    for (const part of model.parts) {
      const use = USES_BY_ROLE[part.role];
      if (use) addUse(describeBoardMaterial(part), part.finishId, use);
    }
    for (const { kind, finishId } of model.fittings) {
      if (kind === 'worktop' && finishId) addUse(finishes[finishId].name, finishId, 'worktop');
    }
  }

  return Array.from(entriesByName, ([name, { finishId, uses }]) => {
    const text = FINISH_USES.filter((use) => uses.has(use)).join(', ');
    return { finishId, name, uses: text.charAt(0).toUpperCase() + text.slice(1) };
  });
}

function listLengthsMm({ size }: Bounds): number[] {
  return [size.x, size.y, size.z];
}

/** Width, height and depth as the maker entered them: without fronts and legs. */
export function getItemSizeMm({ model }: DesignItem): number[] {
  return listLengthsMm(model.carcassBounds);
}

/** The space that a single item needs, or null if that is its stated size or there are several. */
export function describeOverallSize({ items }: Design, unit: Unit): string | null {
  const [item] = items;
  if (!item || items.length > 1) return null;
  const overallSize = formatSize(listLengthsMm(item.model.overallBounds), unit);
  if (overallSize === formatSize(getItemSizeMm(item), unit)) return null;
  return `${overallSize} overall, without handles`;
}
