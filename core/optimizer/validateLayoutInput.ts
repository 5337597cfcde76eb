import { normalizeMm } from '../units';
import { ceilToUnits, floorToUnits } from './fixedPoint';
import { MAX_KERF_MM, MAX_PANEL_COUNT, MAX_SHEET_SIZE_MM } from './limits';
import { listOrientations } from './problem';
import { sumBy } from './sumBy';
import type { LayoutInput, LayoutInputIssue, LayoutPart } from './types';

export class LayoutInputError extends Error {
  override readonly name = 'LayoutInputError';
  readonly issues: LayoutInputIssue[];

  constructor(issues: LayoutInputIssue[], input: LayoutInput) {
    super(issues.map((issue) => formatIssue(issue, input)).join('; '));
    this.issues = issues;
  }
}

/** Returns no issues when the input can be laid out. Parts are checked once the sheet is valid. */
export function validateLayoutInput(input: LayoutInput): LayoutInputIssue[] {
  const sheetIssues = validateSheet(input);
  return sheetIssues.length > 0 ? sheetIssues : validateParts(input);
}

export function assertValidLayoutInput(input: LayoutInput): void {
  const issues = validateLayoutInput(input);
  if (issues.length > 0) throw new LayoutInputError(issues, input);
}

function validateSheet(input: LayoutInput): LayoutInputIssue[] {
  const { kerfMm, trimMm } = input;
  const sidesMm = [input.sheetLengthMm, input.sheetWidthMm];
  const isSizeValid = sidesMm.every((sideMm) => sideMm > 0 && sideMm <= MAX_SHEET_SIZE_MM);
  const isKerfValid = kerfMm >= 0 && kerfMm <= MAX_KERF_MM;
  const hasUsableArea = sidesMm.every((sideMm) => floorToUnits(sideMm) > 2 * ceilToUnits(trimMm));
  const isTrimValid = trimMm >= 0 && (hasUsableArea || !isSizeValid);

  const issues: LayoutInputIssue[] = [];
  if (!isSizeValid) issues.push({ code: 'invalidSheetSize', maxMm: MAX_SHEET_SIZE_MM });
  if (!isKerfValid) issues.push({ code: 'invalidKerf', maxMm: MAX_KERF_MM });
  if (!isTrimValid) issues.push({ code: 'invalidTrim' });
  return issues;
}

function validateParts(input: LayoutInput): LayoutInputIssue[] {
  const invalidParts = input.parts.filter((part) => !isValidPart(part));
  if (invalidParts.length > 0) {
    const parts = invalidParts.map(({ id, label }) => ({ partId: id, label }));
    return [{ code: 'invalidParts', parts }];
  }

  const panelCount = sumBy(input.parts, (part) => part.qty);
  if (panelCount > MAX_PANEL_COUNT) {
    return [{ code: 'tooManyPanels', panelCount, maxPanelCount: MAX_PANEL_COUNT }];
  }

  const oversizeParts = input.parts.filter((part) => part.qty > 0 && !fitsSheet(part, input));
  if (oversizeParts.length === 0) return [];
  return [
    {
      code: 'oversizeParts',
      parts: oversizeParts.map((part) => ({
        partId: part.id,
        label: part.label,
        lengthMm: part.lengthMm,
        widthMm: part.widthMm,
        fitsWithoutTrim: fitsSheet(part, { ...input, trimMm: 0 }),
        fitsWithoutGrainLock: fitsSheet(part, { ...input, grain: false }),
      })),
      usableLengthMm: normalizeMm(input.sheetLengthMm - 2 * input.trimMm),
      usableWidthMm: normalizeMm(input.sheetWidthMm - 2 * input.trimMm),
      trimMm: input.trimMm,
    },
  ];
}

function isValidPart({ lengthMm, widthMm, qty }: LayoutPart): boolean {
  return lengthMm > 0 && widthMm > 0 && Number.isInteger(qty) && qty >= 0;
}

function fitsSheet(part: LayoutPart, input: LayoutInput): boolean {
  return listOrientations(part, input).length > 0;
}

function formatIssue(issue: LayoutInputIssue, input: LayoutInput): string {
  switch (issue.code) {
    case 'invalidSheetSize':
      return `sheetLengthMm and sheetWidthMm must be > 0 and <= ${issue.maxMm}, got ${input.sheetLengthMm} x ${input.sheetWidthMm}`;
    case 'invalidKerf':
      return `kerfMm must be >= 0 and <= ${issue.maxMm}, got ${input.kerfMm}`;
    case 'invalidTrim':
      return `trimMm must be >= 0 and less than half of each sheet side, got ${input.trimMm}`;
    case 'invalidParts':
      return `lengthMm and widthMm must be > 0 and qty an integer >= 0: ${formatLabels(issue.parts)}`;
    case 'tooManyPanels':
      return `panel count must be <= ${issue.maxPanelCount}, got ${issue.panelCount}`;
    case 'oversizeParts':
      return `parts exceed the usable sheet size of ${issue.usableLengthMm} x ${issue.usableWidthMm} mm (trimMm ${issue.trimMm}): ${formatLabels(issue.parts)}`;
  }
}

function formatLabels(parts: readonly { label: string }[]): string {
  return parts.map((part) => part.label).join(', ');
}
