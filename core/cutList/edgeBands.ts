import { EDGE_KEYS, type BandedEdges, type EdgeBand, type EdgeKey, type Part } from '../types';
import { normalizeMm } from '../units';
import type { CutPart, EdgeBandTotal } from './types';

type CutSize = Pick<CutPart, 'cutLengthMm' | 'cutWidthMm'>;

export function getBandedEdgeKeys(edges: BandedEdges): EdgeKey[] {
  return EDGE_KEYS.filter((edgeKey) => edges[edgeKey]);
}

export function hasBands({ edges }: Pick<Part, 'edges'>): boolean {
  return getBandedEdgeKeys(edges).length > 0;
}

export function isLengthEdge(edgeKey: EdgeKey): boolean {
  return edgeKey === 'l1' || edgeKey === 'l2';
}

function getEdgeLengthMm(part: Part, edgeKey: EdgeKey): number {
  return isLengthEdge(edgeKey) ? part.lengthMm : part.widthMm;
}

function getBandKey({ finishId, thicknessMm }: EdgeBand): string {
  return `${finishId}:${normalizeMm(thicknessMm)}`;
}

export function getCutSize(part: Part, deductBands: boolean): CutSize {
  const getBandMm = (edgeKey: EdgeKey) =>
    deductBands && part.edges[edgeKey] ? part.edgeBand.thicknessMm : 0;
  return {
    cutLengthMm: Math.max(0, normalizeMm(part.lengthMm - getBandMm('w1') - getBandMm('w2'))),
    cutWidthMm: Math.max(0, normalizeMm(part.widthMm - getBandMm('l1') - getBandMm('l2'))),
  };
}

/** False when the part's bands leave nothing to cut. */
export function isCuttable({ cutLengthMm, cutWidthMm }: CutSize): boolean {
  return cutLengthMm > 0 && cutWidthMm > 0;
}

/** One total per finish and thickness, in order of first use. */
export function sumEdgeBands(parts: readonly Part[], allowanceMm: number): EdgeBandTotal[] {
  const totals = new Map<string, EdgeBandTotal>();
  for (const part of parts) {
    const { edgeBand, edges, qty } = part;
    const bandKey = getBandKey(edgeBand);
    for (const edgeKey of getBandedEdgeKeys(edges)) {
      const total = totals.get(bandKey);
      const edgeCount = (total?.edgeCount ?? 0) + qty;
      const netLengthMm = normalizeMm(
        (total?.netLengthMm ?? 0) + qty * getEdgeLengthMm(part, edgeKey),
      );
      const orderLengthMm = normalizeMm(netLengthMm + edgeCount * allowanceMm);
      totals.set(bandKey, { bandKey, edgeBand, edgeCount, netLengthMm, orderLengthMm });
    }
  }
  return [...totals.values()];
}
