import {
  describeBoard,
  describeUncuttablePart,
  formatCount,
  formatCutSize,
  type CutPart,
} from '../cutList';
import type { Unit } from '../types';
import { formatLength } from '../units';
import type { OversizeProblem, RunProblem } from './problems';
import { formatSheetSize } from './settings';

export interface ProblemText {
  title: string;
  message: string;
}

function describeOversizePart(part: CutPart, unit: Unit): string {
  const name = part.label === part.itemName ? part.label : `${part.label} of “${part.itemName}”`;
  return `${part.code} ${name} is ${formatCutSize(part, unit)} ${unit}.`;
}

function describeRemedy({ fitsWithoutTrim, fitsWithoutGrain }: OversizeProblem): string {
  if (fitsWithoutTrim) return 'Choose a larger sheet, or trim less.';
  if (fitsWithoutGrain) return 'Choose a larger sheet, or switch off “Follow the grain”.';
  return 'Choose a larger sheet, or change the design.';
}

function describeOversizeProblem(problem: OversizeProblem, unit: Unit): ProblemText {
  const { board, parts, trimMm } = problem;
  const sheetSize = formatSheetSize(problem.sheetSize, unit);
  const limit =
    trimMm > 0
      ? `With a trim of ${formatLength(trimMm, unit, 'exact')}, a ${sheetSize} sheet leaves ${formatSheetSize(problem.usableSize, unit)} to use.`
      : `The sheet is ${sheetSize}.`;
  return {
    title: `${formatCount(parts.length, 'part')} too large for ${describeBoard(board, unit)}`,
    message: [
      ...parts.map((part) => describeOversizePart(part, unit)),
      '',
      `${limit} ${describeRemedy(problem)}`,
    ].join('\n'),
  };
}

export function describeRunProblem(problem: RunProblem, unit: Unit): ProblemText {
  switch (problem.code) {
    case 'emptyProject':
      return {
        title: 'Nothing to cut',
        message: 'This project has no parts yet. Add a cabinet or a panel first.',
      };
    case 'tooManyPanels':
      return {
        title: 'Too many parts',
        message: `This project has ${problem.panelCount} parts, and one run takes ${problem.maxPanelCount} at most. Split it into smaller projects.`,
      };
    case 'invalidSheetSize':
      return {
        title: 'Check the sheet size',
        message: `Each side of a sheet must be more than 0 and at most ${formatLength(problem.maxMm, unit)}.`,
      };
    case 'invalidKerf':
      return {
        title: 'Check the kerf',
        message: `Kerf must be between 0 and ${formatLength(problem.maxMm, unit, 'exact')}.`,
      };
    case 'invalidTrim':
      return {
        title: 'Check the trim',
        message: "Trim must be less than half of the sheet's shorter side.",
      };
    case 'uncuttableParts':
      return {
        title: 'Not every part can be cut',
        message: problem.parts.map(describeUncuttablePart).join('\n'),
      };
    case 'oversizeParts':
      return describeOversizeProblem(problem, unit);
  }
}
