import { sumValues } from '../../geometry';
import type { Part, ProjectSettings, SceneItem } from '../../types';
import { normalizeMm } from '../../units';
import { generateItemModel } from '../generateDesign';
import { createCheckedDesign } from './checkedDesign';
import { findFaults, type PartFilter } from './findFaults';
import { findFix } from './findFix';
import { DESIGN_CHECK_CODES, type DesignCheck } from './types';

function matchesFilter(part: Part, filter: PartFilter): boolean {
  const { role, lengthMm = part.lengthMm, widthMm = part.widthMm } = filter;
  return (
    part.role === role &&
    part.lengthMm === normalizeMm(lengthMm) &&
    part.widthMm === normalizeMm(widthMm)
  );
}

/** At most one check per code. A custom box, or an item that cannot be built, has none. */
export function runDesignChecks(item: SceneItem, settings: ProjectSettings): DesignCheck[] {
  const design = createCheckedDesign(item, settings);
  if (!design) return [];

  const raisedCodes = DESIGN_CHECK_CODES.filter((code) => findFaults(design, code).length > 0);
  return raisedCodes.map((code) => {
    const faults = findFaults(design, code);
    const worst = faults.reduce((a, b) => (b.value > a.value ? b : a));
    const parts = generateItemModel(item, settings.construction).parts.filter((part) =>
      faults.some((fault) => matchesFilter(part, fault.parts)),
    );
    return {
      code,
      value: normalizeMm(worst.value),
      limit: normalizeMm(worst.limit),
      partIds: parts.map((part) => part.id),
      panelCount: sumValues(parts.map((part) => part.qty)),
      fix: findFix({ design, code, raisedCodes }),
    };
  });
}
