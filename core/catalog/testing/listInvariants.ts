import { getThicknessAxis, isClose } from './boxes';
import type { Invariant, Subject } from './subject';
import type { Hardware } from '../../types';

function sumQuantities(lines: { qty: number }[]) {
  return lines.reduce((sum, { qty }) => sum + qty, 0);
}

function isMultiple(lengthMm: number, stepMm: number) {
  return isClose(lengthMm, Math.round(lengthMm / stepMm) * stepMm);
}

function* checkSizes({ model }: Subject) {
  for (const part of model.parts) {
    const { id, lengthMm, widthMm, thicknessMm, edgeFaces, panelBounds } = part;
    if (!(thicknessMm > 0 && Math.min(lengthMm, widthMm) > 2 * part.edgeBand.thicknessMm)) {
      yield `${id} has a size that is not positive`;
    }
    const fitsAlong = lengthMm <= 2420 && widthMm <= 1200;
    const fitsRotated = !part.grainLocked && widthMm <= 2420 && lengthMm <= 1200;
    if (!fitsAlong && !fitsRotated) yield `${id} does not fit a sheet`;

    const equalsCutList = panelBounds.every(
      ({ size }) =>
        size[edgeFaces.w1.axis] === lengthMm &&
        size[edgeFaces.l1.axis] === widthMm &&
        size[getThicknessAxis(part)] === thicknessMm,
    );
    if (!equalsCutList || panelBounds.length !== part.qty) yield `${id} differs from its 3D boxes`;
  }
}

/** Whole millimetres in give whole millimetres out, and 32nds of an inch give 32nds. */
function* checkRoundSizes({ model, params, construction }: Subject) {
  if (construction.slideLengthSystem !== construction.measurementSystem) return;
  const stepMm = construction.measurementSystem === 'inch' ? 25.4 / 32 : 1;
  const { widthMm, heightMm, depthMm, thicknessMm } = params;
  const boardsMm = [construction.backThicknessMm, construction.drawerBoxThicknessMm ?? 0];
  const inputsMm = [widthMm, heightMm, depthMm, thicknessMm, ...boardsMm];
  if (!inputsMm.every((inputMm) => isMultiple(inputMm, stepMm))) return;
  for (const part of model.parts) {
    if (!isMultiple(part.lengthMm, stepMm) || !isMultiple(part.widthMm, stepMm)) {
      yield `${part.id} is not a multiple of ${stepMm}`;
    }
  }
}

function* checkAssemblySteps({ model }: Subject) {
  const { parts, assemblySteps, hardware } = model;
  const stepPartIds = assemblySteps.flatMap((step) => step.partIds);
  for (const { id } of parts) {
    const stepCount = stepPartIds.filter((partId) => partId === id).length;
    if (stepCount !== 1) yield `${id} is in ${stepCount} assembly steps`;
  }
  if (stepPartIds.length !== parts.length) yield 'the steps name a different number of parts';

  const stepHardware = assemblySteps.flatMap((step) => step.hardware);
  for (const line of [...hardware, ...stepHardware]) {
    const isSame = (other: Hardware) =>
      other.label === line.label && other.lengthMm === line.lengthMm;
    if (sumQuantities(stepHardware.filter(isSame)) !== sumQuantities(hardware.filter(isSame))) {
      yield `the steps' ${line.label} do not sum to the list`;
    }
  }

  const findStepIndex = (id: string) => assemblySteps.findIndex((s) => s.partIds.includes(id));
  const groovedTop = parts.find((part) => /^(top|rail)$/.test(part.role) && part.grooves.length);
  for (const back of parts.filter(({ role }) => role === 'back')) {
    if (groovedTop && findStepIndex(back.id) >= findStepIndex(groovedTop.id)) {
      yield `${back.id} goes in after the carcass is closed`;
    }
  }
}

function* checkHardwareCounts({ model }: Subject) {
  const countPanels = (role: string) => sumQuantities(model.parts.filter((p) => p.role === role));
  const countFittings = (kind: string) => model.fittings.filter((f) => f.kind === kind).length;
  const countHardware = (kind: string) =>
    sumQuantities(model.hardware.filter((line) => line.kind === kind));
  const expectedCounts = {
    handle: countPanels('door') + countPanels('drawerFront'),
    slide: countPanels('drawerFront'),
    shelfPin: 4 * countPanels('shelf'),
    leg: countFittings('leg'),
    hangingRail: countFittings('hangingRail'),
    railSupport: 2 * countFittings('hangingRail'),
  };
  for (const [kind, expectedCount] of Object.entries(expectedCounts)) {
    if (countHardware(kind) !== expectedCount) yield `expected ${expectedCount} of ${kind}`;
  }
  if (countHardware('hinge') < 2 * countPanels('door')) yield 'a door has fewer than 2 hinges';
}

export const listInvariants: Invariant[] = [
  checkSizes,
  checkRoundSizes,
  checkAssemblySteps,
  checkHardwareCounts,
];
