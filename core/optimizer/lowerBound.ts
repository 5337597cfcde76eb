import type { Panel, Problem } from './problem';
import { sumBy } from './sumBy';

export function computeLowerBound(problem: Problem): number {
  return Math.max(0, Math.ceil(sumBy(problem.panels, (panel: Panel) => panel.area) - 1e-9));
}
