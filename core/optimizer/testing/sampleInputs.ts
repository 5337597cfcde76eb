import type { LayoutInput, LayoutPart } from '../types';

export function createPart(
  lengthMm: number,
  widthMm: number,
  overrides: Partial<LayoutPart> = {},
): LayoutPart {
  const id = `${lengthMm}x${widthMm}`;
  return { id, label: id, lengthMm, widthMm, qty: 1, grainLocked: true, ...overrides };
}

export function createInput(
  parts: LayoutPart[],
  overrides: Partial<LayoutInput> = {},
): LayoutInput {
  return {
    parts,
    sheetLengthMm: 2440,
    sheetWidthMm: 1220,
    kerfMm: 3,
    trimMm: 0,
    grain: true,
    ...overrides,
  };
}
