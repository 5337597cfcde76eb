import { drawPartGlyph } from './drawPartGlyph';
import type { ReportInput } from './reportInput';
import {
  describeBoard,
  describeEdgeBand,
  describeEdges,
  formatCutSize,
  formatFinishedSize,
  getBandedEdgeKeys,
  getEdgeName,
  getEdgeStrip,
  hasBands,
  isLengthEdge,
  type CutPart,
} from '../../cutList';
import type { ScreenPoint } from '../../drawing';
import type { DrawingRect } from '../../types';
import {
  drawText,
  measureText,
  textStyles,
  truncateText,
  type Markup,
  type TextStyle,
} from '../pdf';

export interface PartLabel {
  part: CutPart;
  sheetIndex: number;
}

export const LABEL_CONTENT_SIZE_PT = { width: 258, height: 77 };

const GLYPH_RECT = { x: 205, y: 39, width: 38, height: 26 };
const EDGE_NAME_OFFSETS_PT = { length: 6, width: 8.5 };
/** Of the lines beside the glyph. */
const DETAIL_WIDTH_PT = 186;
const DETAILS_TOP_PT = 29;
const CODE_GAP_PT = 6;

function drawLines(lines: [string, TextStyle][], { x, y }: ScreenPoint, widthPt: number): Markup[] {
  let nextY = y;
  return lines.map(([text, style]) => {
    const origin = { x, y: nextY };
    nextY += style.lineHeightPt;
    return drawText(truncateText(text, style, widthPt), origin, style);
  });
}

function drawEdgeNames(part: CutPart, rect: DrawingRect): Markup[] {
  const style = textStyles.columnTitle;
  return getBandedEdgeKeys(part.edges).map((edgeKey) => {
    const offsetPt = EDGE_NAME_OFFSETS_PT[isLengthEdge(edgeKey) ? 'length' : 'width'];
    const { x, y, width, height } = getEdgeStrip(rect, edgeKey, -offsetPt, 0);
    const origin = { x: x + width / 2, y: y + (height - style.lineHeightPt) / 2 };
    return drawText(getEdgeName(edgeKey), origin, style, 'middle');
  });
}

/** Fills `LABEL_CONTENT_SIZE_PT` from the origin. */
export function drawPartLabel(
  { part, sheetIndex }: PartLabel,
  { projectName, display }: ReportInput,
): Markup[] {
  const { unit } = display;
  const { title, heading, subheading, note } = textStyles;
  const nameX = measureText(part.code, title) + CODE_GAP_PT;
  const cabinet = part.itemName === projectName ? projectName : `${part.itemName} · ${projectName}`;
  const edges = describeEdges(part.edges);
  const grain = part.grainLocked ? 'Grain locked' : 'Grain free';
  return [
    drawText(part.code, { x: 0, y: 0 }, title),
    ...drawLines(
      [
        [part.label, subheading],
        [cabinet, note],
      ],
      { x: nameX, y: 0 },
      LABEL_CONTENT_SIZE_PT.width - nameX,
    ),
    ...drawLines(
      [
        [`${formatCutSize(part, unit)} ${unit}`, heading],
        [`Finished ${formatFinishedSize(part, display)} · ${grain}`, note],
        [`${describeBoard(part, unit)} · Sheet ${sheetIndex + 1}`, note],
        [hasBands(part) ? `${edges}: ${describeEdgeBand(part.edgeBand, unit)}` : edges, note],
      ],
      { x: 0, y: DETAILS_TOP_PT },
      DETAIL_WIDTH_PT,
    ),
    ...drawPartGlyph(part, GLYPH_RECT),
    ...drawEdgeNames(part, GLYPH_RECT),
  ];
}
