import {
  describeEdgeBand,
  describeEdges,
  formatCutSize,
  formatFinishedSize,
  hasBands,
  isCuttable,
  type CutPart,
} from '@core/cutList';
import type { LengthDisplay } from '@core/types';

export interface PartTexts {
  finishedSize: string;
  cutSize: string;
  edges: string;
  edgeBand: string | null;
  /** "L1 · Grain · Groove". */
  features: string;
}

export function getPartTexts(part: CutPart, display: LengthDisplay): PartTexts {
  const edges = describeEdges(part.edges);
  return {
    finishedSize: formatFinishedSize(part, display),
    cutSize: isCuttable(part) ? formatCutSize(part, display.unit) : 'too small',
    edges,
    edgeBand: hasBands(part) ? describeEdgeBand(part.edgeBand, display.unit) : null,
    features: [edges, part.grainLocked && 'Grain', part.grooves.length > 0 && 'Groove']
      .filter(Boolean)
      .join(' · '),
  };
}
