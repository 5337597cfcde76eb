import { createCodeLine, drawLabel, fitsCode, measureWidth } from './labels';
import { drawPath } from './shapes';
import { createSheetProjection, type SheetView } from './sheetProjection';
import type { ScreenPoint } from '../../drawing';
import { formatLine } from '../../drawing/svgMarkup';
import { clampNumber } from '../../geometry';
import { colors } from '../../theme';
import type { DrawingRect } from '../../types';
import { getSheetPanels, type RunSheet } from '../sheets';

const CODE_GAP = 5;
const ROW_HEIGHT_EM = 1.8;
const LEADER_WIDTH = 0.4;
const DOT_DIAMETER = 2;

interface SmallPanel {
  code: string;
  box: DrawingRect;
}

function getCenterX({ box }: SmallPanel): number {
  return box.x + box.width / 2;
}

/** Gives each of `panels`, which are in x order, its own column as near to it as possible. */
function assignColumns(panels: readonly SmallPanel[], columnWidth: number, columnCount: number) {
  let columnIndex = -1;
  return panels.map((panel, index) => {
    const nearestIndex = Math.floor(getCenterX(panel) / columnWidth);
    const lastFreeIndex = columnCount - (panels.length - index);
    columnIndex = clampNumber(nearestIndex, columnIndex + 1, lastFreeIndex);
    return { ...panel, x: (columnIndex + 0.5) * columnWidth };
  });
}

/** The point on the horizontal centre line of `box` that is nearest to `x`. */
function getLeaderEnd(box: DrawingRect, x: number): ScreenPoint {
  const margin = Math.min(box.width / 2, 2 * DOT_DIAMETER);
  return {
    x: clampNumber(x, box.x + margin, box.x + box.width - margin),
    y: box.y + box.height / 2,
  };
}

/**
 * The codes that `drawSheet` has no room for, in rows under the sheet, each with a leader line to
 * its panel. `svg` is in the drawing's coordinates, and `height` is what the rows add to it.
 */
export function drawCodeCallouts(
  sheet: RunSheet,
  { minFontSize, ...view }: SheetView & { minFontSize: number },
): { svg: string; height: number } {
  const projection = createSheetProjection(sheet.boardLayout, view);
  const panels = getSheetPanels(sheet)
    .map(({ part, placement }) => ({
      code: part.code,
      box: projection.projectRectangle(placement),
    }))
    .filter(({ code, box }) => !fitsCode(code, box, minFontSize))
    .sort((first, second) => getCenterX(first) - getCenterX(second));
  if (panels.length === 0) return { svg: '', height: 0 };

  const codeWidths = panels.map(({ code }) => measureWidth(createCodeLine(code, minFontSize)));
  const columnWidth = Math.max(...codeWidths) + CODE_GAP;
  const columnCount = Math.max(1, Math.floor(projection.width / columnWidth) - 1);
  const rowCount = Math.ceil(panels.length / columnCount);
  const rowHeight = ROW_HEIGHT_EM * minFontSize;
  const callouts = Array.from({ length: rowCount }, (_, rowIndex) => {
    const rowPanels = panels.filter((_panel, index) => index % rowCount === rowIndex);
    // A lower row is shifted, so that its leaders pass between the codes above it.
    const shift = (rowIndex % 2) * (columnWidth / 2);
    const y = projection.height + (rowIndex + 1) * rowHeight - minFontSize / 2;
    return assignColumns(rowPanels, columnWidth, columnCount).map(({ code, box, x }) => ({
      code,
      center: { x: x + shift, y },
      leaderEnd: getLeaderEnd(box, x + shift),
    }));
  }).flat();

  const leaders = callouts.map(({ center, leaderEnd }) =>
    formatLine({ x: center.x, y: center.y - minFontSize / 2 }, leaderEnd),
  );
  const dots = callouts.map(({ leaderEnd }) => formatLine(leaderEnd, leaderEnd));
  const layers = [
    // Dotted, so that no leader is read as a cut.
    drawPath(leaders, {
      stroke: colors.text,
      'stroke-width': LEADER_WIDTH,
      'stroke-dasharray': '1 1.5',
    }),
    drawPath(dots, {
      stroke: colors.text,
      'stroke-width': DOT_DIAMETER,
      'stroke-linecap': 'round',
    }),
    ...callouts.map(({ code, center }) =>
      drawLabel({ ...createCodeLine(code, minFontSize), ...center, isVertical: false }),
    ),
  ];
  return { svg: layers.join(''), height: rowCount * rowHeight };
}
