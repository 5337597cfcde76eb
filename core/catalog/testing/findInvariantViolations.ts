import { listPanels } from './boxes';
import { listInvariants } from './listInvariants';
import { motionInvariants } from './motionInvariants';
import { panelInvariants } from './panelInvariants';
import type { PlanCase } from './subject';
import type { ItemModel } from '../../types';

/**
 * Everything that makes `model` unbuildable, judged from its boxes alone. The invariants import no
 * rule, constant or geometry helper of the generator, so that they cannot share its mistakes.
 */
export function findInvariantViolations(model: ItemModel, planCase: PlanCase): string[] {
  const panels = listPanels(model);
  const fixedPanels = panels.filter(({ motionId }) => motionId === undefined);
  const subject = { ...planCase, model, panels, fixedPanels };
  const invariants = [...listInvariants, ...panelInvariants, ...motionInvariants];
  return invariants.flatMap((invariant) => Array.from(invariant(subject)));
}
