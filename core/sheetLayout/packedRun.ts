import * as z from 'zod';

import { getBoardKey } from '../cutList';
import type { Cut, Placement, SheetRectangle } from '../optimizer';
import { FINISH_IDS, MATERIALS } from '../types';
import { normalizeMm } from '../units';
import { createBoardLayout } from './layoutInput';
import { packPart, unpackPart, type PackedPart } from './packedPart';
import { sumBoardLayouts } from './run';
import { runSettingsSchema } from './settings';
import type { BoardLayout, OptimizeRun, RunSettings, SheetPart } from './types';

// As objects, the cuts of 5,000 panels exceed the 2 MB that Android can read from one storage
// entry. A packed run therefore holds each part, placement and cut as a tuple.

type PackedRectangle = [x: number, y: number, sizeXMm: number, sizeYMm: number];
type PackedPlacement = [
  sheetIndex: number,
  partIndex: number,
  x: number,
  y: number,
  rotated: boolean,
];
type PackedCut = [
  kind: Cut['kind'],
  piece: PackedRectangle,
  axis: 'x' | 'y',
  fenceMm: number,
  stage: number,
  finishedPlacementIndexes: number[],
];
type PackedSheet = [stageCount: number, cuts: PackedCut[], offcuts: PackedRectangle[]];

/** Increment it when a tuple changes. */
const FORMAT_VERSION = 1;

/**
 * Only `packRun` writes the tuples, so `formatVersion` identifies their shape. Validating each
 * one would take ten times as long as parsing the JSON.
 */
function createTupleListSchema<Tuple>() {
  return z.custom<Tuple[]>(Array.isArray);
}

const boardSchema = z.object({
  board: z.object({
    material: z.enum(MATERIALS),
    finishId: z.enum(FINISH_IDS),
    thicknessMm: z.number(),
  }),
  lowerBound: z.number(),
  wastePct: z.number(),
  parts: createTupleListSchema<PackedPart>(),
  placements: createTupleListSchema<PackedPlacement>(),
  sheets: createTupleListSchema<PackedSheet>(),
});

export const packedRunSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  settings: runSettingsSchema,
  edgeBandLengthMm: z.number(),
  boards: z.array(boardSchema),
});

/** An `OptimizeRun` in the form that is stored. */
export type PackedRun = z.infer<typeof packedRunSchema>;
type PackedBoard = z.infer<typeof boardSchema>;

function packRectangle({ x, y, sizeXMm, sizeYMm }: SheetRectangle): PackedRectangle {
  return [x, y, sizeXMm, sizeYMm];
}

function unpackRectangle([x, y, sizeXMm, sizeYMm]: PackedRectangle): SheetRectangle {
  return { x, y, sizeXMm, sizeYMm };
}

function packCut(cut: Cut): PackedCut {
  const axis = cut.direction === 'rip' ? 'y' : 'x';
  const { kind, piece, fenceMm, stage, finishedPlacementIndexes } = cut;
  return [kind, packRectangle(piece), axis, fenceMm, stage, finishedPlacementIndexes];
}

function unpackCut(packedCut: PackedCut): Cut {
  const [kind, packedPiece, axis, fenceMm, stage, finishedPlacementIndexes] = packedCut;
  const piece = unpackRectangle(packedPiece);
  const direction = axis === 'y' ? 'rip' : 'crosscut';
  const positionMm = normalizeMm(piece[axis] + fenceMm);
  return { kind, piece, direction, positionMm, fenceMm, stage, finishedPlacementIndexes };
}

function unpackPlacement(
  [sheetIndex, partIndex, x, y, rotated]: PackedPlacement,
  parts: readonly SheetPart[],
): Placement {
  const part = parts[partIndex];
  if (!part) throw new Error(`partIndex must be < ${parts.length}, got ${partIndex}`);
  const sizeXMm = rotated ? part.cutWidthMm : part.cutLengthMm;
  const sizeYMm = rotated ? part.cutLengthMm : part.cutWidthMm;
  return { sheetIndex, partId: part.id, x, y, rotated, sizeXMm, sizeYMm };
}

function packBoard({ board, parts, layout }: BoardLayout): PackedBoard {
  const partIndexes = new Map(parts.map((part, index) => [part.id, index]));
  return {
    board,
    lowerBound: layout.lowerBound,
    wastePct: layout.wastePct,
    parts: parts.map(packPart),
    placements: layout.placements.map(({ sheetIndex, partId, x, y, rotated }) => {
      const partIndex = partIndexes.get(partId);
      if (partIndex === undefined) throw new Error(`placement has unknown partId ${partId}`);
      return [sheetIndex, partIndex, x, y, rotated];
    }),
    sheets: layout.sheets.map(({ stageCount, cuts, offcuts }) => [
      stageCount,
      cuts.map(packCut),
      offcuts.map(packRectangle),
    ]),
  };
}

function unpackBoard(packedBoard: PackedBoard, settings: RunSettings): BoardLayout {
  const { board, lowerBound, wastePct } = packedBoard;
  const parts = packedBoard.parts.map(unpackPart);
  const placements = packedBoard.placements.map((placement) => unpackPlacement(placement, parts));
  const sheets = packedBoard.sheets.map(([stageCount, cuts, offcuts]) => ({
    stageCount,
    cuts: cuts.map(unpackCut),
    offcuts: offcuts.map(unpackRectangle),
  }));
  const layout = { sheetCount: sheets.length, lowerBound, wastePct, placements, sheets };
  return createBoardLayout({ boardKey: getBoardKey(board), board, parts }, settings, layout);
}

export function packRun({ settings, edgeBandLengthMm, boards }: OptimizeRun): PackedRun {
  return {
    formatVersion: FORMAT_VERSION,
    settings,
    edgeBandLengthMm,
    boards: boards.map(packBoard),
  };
}

export function unpackRun({ settings, edgeBandLengthMm, ...packedRun }: PackedRun): OptimizeRun {
  const boards = packedRun.boards.map((packedBoard) => unpackBoard(packedBoard, settings));
  return { settings, boards, edgeBandLengthMm, ...sumBoardLayouts(boards) };
}
