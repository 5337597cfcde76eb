import { finishes, materialNames } from '../theme';
import {
  EDGE_KEYS,
  type Axis,
  type BandedEdges,
  type Board,
  type EdgeBand,
  type EdgeKey,
  type Groove,
  type Hardware,
  type LengthDisplay,
  type Part,
  type Unit,
} from '../types';
import { formatLength, formatSize, getUnitName } from '../units';
import { getBandedEdgeKeys, isLengthEdge } from './edgeBands';
import { formatFinishedSize, ROUNDED_SIGN } from './formatSizes';
import type { CutList, CutPart } from './types';

const FACE_NAMES: Record<Axis, Record<'min' | 'max', string>> = {
  x: { min: 'Left', max: 'Right' },
  y: { min: 'Bottom', max: 'Top' },
  z: { min: 'Rear', max: 'Front' },
};
const OPPOSITE_SIDES = { min: 'max', max: 'min' } as const;

/** "1 part", "6 parts". `noun` must form its plural with an s. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "Oak melamine", "White MDF". */
export function describeBoardMaterial({ material, finishId }: Omit<Board, 'thicknessMm'>): string {
  const name = materialNames[material];
  return `${finishes[finishId].name} ${material === 'mdf' ? name : name.toLowerCase()}`;
}

/** "Oak melamine · 18 mm". */
export function describeBoard(board: Board, unit: Unit): string {
  return `${describeBoardMaterial(board)} · ${formatLength(board.thicknessMm, unit, 'exact')}`;
}

/** "Oak band · 2 mm". */
export function describeEdgeBand({ finishId, thicknessMm }: EdgeBand, unit: Unit): string {
  return `${finishes[finishId].name} band · ${formatLength(thicknessMm, unit, 'exact')}`;
}

/** "L1". */
export function getEdgeName(edgeKey: EdgeKey): string {
  return edgeKey.toUpperCase();
}

/** "No band", "L1, W1" or "All edges". */
export function describeEdges(edges: BandedEdges): string {
  const edgeKeys = getBandedEdgeKeys(edges);
  if (edgeKeys.length === 0) return 'No band';
  return edgeKeys.length === EDGE_KEYS.length ? 'All edges' : edgeKeys.map(getEdgeName).join(', ');
}

/** Where the edge is in the assembled item: "Front", "Top", "Left". */
export function describeEdgePosition(part: Pick<Part, 'edgeFaces'>, edgeKey: EdgeKey): string {
  const { axis, side } = isLengthEdge(edgeKey) ? part.edgeFaces.l1 : part.edgeFaces.w1;
  const isFirstEdge = edgeKey === 'l1' || edgeKey === 'w1';
  return FACE_NAMES[axis][isFirstEdge ? side : OPPOSITE_SIDES[side]];
}

export function formatGroove(
  { edge, offsetMm, widthMm, depthMm }: Groove,
  formatValue: (lengthMm: number) => string,
): string {
  return [
    `${formatValue(widthMm)} wide`,
    `${formatValue(depthMm)} deep`,
    `${formatValue(offsetMm)} from ${getEdgeName(edge)}`,
  ].join(', ');
}

/** "6 mm wide, 8 mm deep, 18 mm from L2". */
export function describeGroove(groove: Groove, unit: Unit): string {
  return formatGroove(groove, (lengthMm) => formatLength(lengthMm, unit, 'exact'));
}

/** "Handles", "Side-mount slides · 500 mm". */
export function describeHardware(
  { label, lengthMm, sectionMm }: Pick<Hardware, 'label' | 'lengthMm' | 'sectionMm'>,
  unit: Unit,
): string {
  if (lengthMm === undefined) return label;
  return `${label} · ${formatSize([lengthMm, ...(sectionMm ?? [])], unit)}`;
}

/** "4 pairs" for slides, and the bare number for everything else. */
export function describeHardwareQty({ kind, qty }: Pick<Hardware, 'kind' | 'qty'>): string {
  return kind === 'slide' ? formatCount(qty, 'pair') : String(qty);
}

/** "B · Base cabinet". The code distinguishes items that have the same name. */
export function describeItem({
  itemCode,
  itemName,
}: Pick<CutPart, 'itemCode' | 'itemName'>): string {
  return `${itemCode} · ${itemName}`;
}

/** null when it adds nothing: the list has one item, or the part's label is its item's name. */
export function getDistinctItemName(cutList: CutList, part: CutPart): string | null {
  return cutList.items.length > 1 && part.itemName !== part.label ? part.itemName : null;
}

export function describeUncuttablePart({ code, label }: Pick<CutPart, 'code' | 'label'>): string {
  return `${code} “${label}” is too small for its edge bands. Remove a band, or make it larger.`;
}

/** How to read the sizes of `cutList`, for the foot of the screen and the head of the PDF's list. */
export function describeSizeConvention(cutList: CutList, display: LengthDisplay): string {
  const sentences = [
    `Sizes are length × width in ${getUnitName(display.unit)}, with the length along the grain.`,
    cutList.deductBands
      ? 'Cut sizes have the edge bands taken off.'
      : 'Edge bands are not taken off the cut sizes.',
  ];
  if (cutList.parts.some((part) => formatFinishedSize(part, display).startsWith(ROUNDED_SIGN))) {
    sentences.push(`${ROUNDED_SIGN} marks a rounded finished size: saw to the cut size.`);
  }
  return sentences.join(' ');
}

export function describeBandAllowance({ bandAllowanceMm }: CutList, unit: Unit): string {
  return `The length to order adds ${formatLength(bandAllowanceMm, unit)} to each edge for trimming.`;
}
