import { getCrossAxis, getSizeAlong } from './cutTree';
import type { CutNode, PanelNode } from './cutTree';
import { convertUnitsToMm } from './fixedPoint';
import { MIN_OFFCUT_LONG_SIDE_MM, MIN_OFFCUT_SHORT_SIDE_MM } from './limits';
import type { PanelType, Problem } from './problem';
import type { Cut, LayoutPart, LayoutSheet, Placement, SheetAxis, SheetRectangle } from './types';

type Point = Record<SheetAxis, number>;

/** A physical piece of the sheet, in integer units, without kerf. */
interface Piece {
  min: Point;
  max: Point;
  /** The most recent cut along one of its edges. */
  lastCut?: Cut;
}

interface SheetCutOptions {
  problem: Problem;
  root: CutNode;
  /** The axis that the first stage divides. */
  firstAxis: SheetAxis;
  sheetIndex: number;
  firstPlacementIndex: number;
  /** Returns the part that the next panel of this type belongs to. */
  takePart: (panelType: PanelType) => LayoutPart;
}

/** Saws one sheet's tree: returns its cuts in order, and where its panels and offcuts lie. */
export function createCutSequence(options: SheetCutOptions): {
  sheet: LayoutSheet;
  placements: Placement[];
} {
  const { problem, root, firstAxis, sheetIndex, firstPlacementIndex, takePart } = options;
  const { kerf, trim, usableSize } = problem;
  const usableMax = { x: trim + usableSize.sizeX - kerf, y: trim + usableSize.sizeY - kerf };
  const cuts: Cut[] = [];
  const placements: Placement[] = [];
  const leftovers: Piece[] = [];

  function addCut(
    kind: Cut['kind'],
    piece: Piece,
    axis: SheetAxis,
    position: number,
    stage: number,
  ) {
    const cut: Cut = {
      kind,
      piece: convertToRectangle(piece),
      direction: axis === 'y' ? 'rip' : 'crosscut',
      positionMm: convertUnitsToMm(position),
      fenceMm: convertUnitsToMm(position - piece.min[axis]),
      stage: kind === 'size' ? Math.max(1, stage - 1) : stage,
      finishedPlacementIndexes: [],
    };
    cuts.push(cut);
    return cut;
  }

  function trimEdge(piece: Piece, axis: SheetAxis): Piece {
    if (trim === 0) return piece;
    const lastCut = addCut('trim', piece, axis, trim, 0);
    return { min: movePoint(piece.min, axis, trim), max: piece.max, lastCut };
  }

  function placePanel({ panelType, rotated }: PanelNode, piece: Piece) {
    const part = takePart(panelType);
    piece.lastCut?.finishedPlacementIndexes.push(firstPlacementIndex + placements.length);
    placements.push({
      sheetIndex,
      partId: part.id,
      x: convertUnitsToMm(piece.min.x),
      y: convertUnitsToMm(piece.min.y),
      rotated,
      sizeXMm: rotated ? part.widthMm : part.lengthMm,
      sizeYMm: rotated ? part.lengthMm : part.widthMm,
    });
  }

  function getEndPosition(node: CutNode, piece: Piece, axis: SheetAxis) {
    return (axis === 'x' ? piece.min.x + node.sizeX : piece.min.y + node.sizeY) - kerf;
  }

  function hasExcess(node: CutNode, piece: Piece, axis: SheetAxis) {
    return getEndPosition(node, piece, axis) < (axis === 'x' ? piece.max.x : piece.max.y);
  }

  function dividePiece(node: CutNode, piece: Piece, axis: SheetAxis, stage: number) {
    if (node.axis === null && !hasExcess(node, piece, 'x') && !hasExcess(node, piece, 'y')) {
      placePanel(node, piece);
      return;
    }

    const kind = node.axis === null ? 'size' : 'split';
    const strips: [CutNode, Piece][] = [];
    let remainder = piece;
    let hasLeftover = true;
    for (const child of listStrips(node, axis)) {
      if (hasExcess(child, remainder, axis)) {
        const { min, max } = remainder;
        const position = getEndPosition(child, remainder, axis);
        const lastCut = addCut(kind, remainder, axis, position, stage);
        strips.push([child, { min, max: movePoint(max, axis, position), lastCut }]);
        remainder = { min: movePoint(min, axis, position + kerf), max, lastCut };
      } else {
        strips.push([child, remainder]);
        hasLeftover = false;
      }
    }
    if (hasLeftover) leftovers.push(remainder);
    for (const [child, strip] of strips) dividePiece(child, strip, getCrossAxis(axis), stage + 1);
  }

  // Only the two reference edges need a trim cut. The other two leave with the leftovers.
  const fullSheet = { min: { x: 0, y: 0 }, max: { x: usableMax.x + trim, y: usableMax.y + trim } };
  dividePiece(root, trimEdge(trimEdge(fullSheet, 'y'), 'x'), firstAxis, 1);

  const stageCount = cuts.reduce((max, cut) => Math.max(max, cut.stage), 0);
  return { sheet: { cuts, offcuts: selectOffcuts(leftovers, usableMax), stageCount }, placements };
}

function movePoint({ x, y }: Point, axis: SheetAxis, position: number): Point {
  return axis === 'x' ? { x: position, y } : { x, y: position };
}

/** Widest first, so that the fence only moves inward and equal widths share a setting. */
function listStrips(node: CutNode, axis: SheetAxis): CutNode[] {
  if (node.axis !== axis) return [node];
  return [...node.children].sort((a, b) => getSizeAlong(b, axis) - getSizeAlong(a, axis));
}

function selectOffcuts(leftovers: Piece[], usableMax: Point): SheetRectangle[] {
  return leftovers
    .map(({ min, max }) => ({
      min,
      max: { x: Math.min(max.x, usableMax.x), y: Math.min(max.y, usableMax.y) },
    }))
    .map(convertToRectangle)
    .filter(
      ({ sizeXMm, sizeYMm }) =>
        Math.min(sizeXMm, sizeYMm) >= MIN_OFFCUT_SHORT_SIDE_MM &&
        Math.max(sizeXMm, sizeYMm) >= MIN_OFFCUT_LONG_SIDE_MM,
    )
    .sort((a, b) => b.sizeXMm * b.sizeYMm - a.sizeXMm * a.sizeYMm);
}

function convertToRectangle({ min, max }: Piece): SheetRectangle {
  return {
    x: convertUnitsToMm(min.x),
    y: convertUnitsToMm(min.y),
    sizeXMm: convertUnitsToMm(max.x - min.x),
    sizeYMm: convertUnitsToMm(max.y - min.y),
  };
}
