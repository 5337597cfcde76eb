import { floorToStep, getUnitSystem, SIZE_STEP_MM } from '../../construction';
import { CUT_PRECISION, formatCutSize, getBandedEdgeKeys } from '../../cutList';
import { createElement, formatLine, formatPoint } from '../../drawing/svgMarkup';
import type { SheetRectangle } from '../../optimizer';
import { colors } from '../../theme';
import type { DrawingRect, EdgeKey, Unit } from '../../types';
import { formatLengthValue, formatSizeValues } from '../../units';
import { getLayoutSheet, getSheetPanels, type RunSheet, type SheetPanel } from '../sheets';
import { drawCutHighlight, drawPanelHighlight } from './highlights';
import { drawOffcutLabel, drawPanelLabels, type PanelTexts } from './labels';
import {
  drawPath,
  formatBox,
  formatSide,
  insetBox,
  insetSides,
  rotateSide,
  type BoxSide,
} from './shapes';
import { createSheetProjection, type SheetView } from './sheetProjection';

const OUTLINE_WIDTH = 0.6;
const BAND_WIDTH = 2;
const BAND_INSET = 1.8;
const HATCH_SPACING = 7;
const GRAIN_SPACING = 7;

/** Where each edge lies while the part's length runs from left to right. */
const EDGE_SIDES: Record<EdgeKey, BoxSide> = { l1: 'bottom', l2: 'top', w1: 'left', w2: 'right' };

export interface SheetDrawingOptions extends SheetView {
  unit: Unit;
  /** In points. A text that does not fit its panel at this size is left out. */
  minFontSize: number;
  /** Default: inherited. */
  fontFamily?: string;
  /** The region to show. Default: the whole sheet. */
  crop?: DrawingRect;
  highlightedPlacementIndex?: number;
  highlightedCutIndex?: number;
}

interface DrawnPanel extends SheetPanel {
  box: DrawingRect;
  /** Clockwise, from the part's length running left to right. */
  quarterTurnCount: number;
}

function formatHatching({ width, height }: DrawingRect): string[] {
  return Array.from({ length: Math.floor((width + height) / HATCH_SPACING) }, (_, index) => {
    const offset = (index + 1) * HATCH_SPACING;
    return formatLine(
      { x: Math.max(0, offset - height), y: Math.min(offset, height) },
      { x: Math.min(offset, width), y: Math.max(0, offset - width) },
    );
  });
}

/** Relative commands let one pair of lines repeat. Its opposite directions stagger the dashes. */
function formatGrain({ x, y, width, height }: DrawingRect, isVertical: boolean): string {
  const [length, breadth] = isVertical ? [height, width] : [width, height];
  const lineCount = Math.floor(breadth / GRAIN_SPACING);
  const spacing = (breadth / (lineCount + 1)).toFixed(3);
  const moveAndLine = isVertical ? `m${spacing} 0v` : `m0 ${spacing}h`;
  const forward = moveAndLine + length.toFixed(1);
  const backward = moveAndLine + (-length).toFixed(1);
  const lines =
    (forward + backward).repeat(Math.floor(lineCount / 2)) + forward.repeat(lineCount % 2);
  return `M${formatPoint({ x, y })}${lines}`;
}

function getBandedSides({ part, quarterTurnCount }: DrawnPanel): BoxSide[] {
  return getBandedEdgeKeys(part.edges).map((key) => rotateSide(EDGE_SIDES[key], quarterTurnCount));
}

function formatBands(panel: DrawnPanel): string[] {
  const { box } = panel;
  // On a narrow strip the full inset would put the mark in the middle, on neither edge.
  const bandBox = insetBox(box, Math.min(BAND_INSET, box.width / 8, box.height / 8));
  return getBandedSides(panel).map((side) => formatSide(bandBox, side));
}

function getPanelTexts({ part, quarterTurnCount }: DrawnPanel, unit: Unit): PanelTexts {
  const length = formatLengthValue(part.cutLengthMm, unit, CUT_PRECISION);
  const width = formatLengthValue(part.cutWidthMm, unit, CUT_PRECISION);
  const isLengthHorizontal = quarterTurnCount % 2 === 0;
  return {
    code: part.code,
    cutSize: formatCutSize(part, unit),
    horizontalSize: isLengthHorizontal ? length : width,
    verticalSize: isLengthHorizontal ? width : length,
  };
}

/** Keeps clear of the bands, unless that leaves no room for the code. */
function drawPanelTexts(panel: DrawnPanel, { unit, minFontSize }: SheetDrawingOptions): string {
  const texts = getPanelTexts(panel, unit);
  const clearBox = insetSides(panel.box, getBandedSides(panel), BAND_INSET + BAND_WIDTH / 2);
  return (
    drawPanelLabels(texts, clearBox, minFontSize) || drawPanelLabels(texts, panel.box, minFontSize)
  );
}

/** Rounded down, so that an offcut never reads larger than it is. */
function formatOffcutSize({ sizeXMm, sizeYMm }: SheetRectangle, unit: Unit): string {
  const stepMm = SIZE_STEP_MM[getUnitSystem(unit)];
  return formatSizeValues([floorToStep(sizeXMm, stepMm), floorToStep(sizeYMm, stepMm)], unit);
}

/** An `<svg>` in which one unit is one point. It has no ids, patterns, CSS or text of the user's. */
export function drawSheet(sheet: RunSheet, options: SheetDrawingOptions): string {
  const { unit, minFontSize, fontFamily } = options;
  const projection = createSheetProjection(sheet.boardLayout, options);
  const { isUpright, projectRectangle } = projection;
  const sheetBox = { x: 0, y: 0, width: projection.width, height: projection.height };
  const { offcuts, cuts } = getLayoutSheet(sheet);
  const panels = getSheetPanels(sheet).map((panel) => ({
    ...panel,
    box: projectRectangle(panel.placement),
    quarterTurnCount: Number(panel.placement.rotated) + Number(isUpright),
  }));
  const grainLines = panels
    .filter(({ part }) => sheet.boardLayout.grain && part.grainLocked)
    .map(({ box }) => formatGrain(box, isUpright));
  const panelOutlines = panels.map(({ box }) => formatBox(box));

  const layers = [
    drawPath([formatBox(sheetBox)], { fill: colors.card }),
    drawPath(formatHatching(sheetBox), { stroke: colors.grabber, 'stroke-width': OUTLINE_WIDTH }),
    drawPath(offcuts.map(projectRectangle).map(formatBox), {
      fill: colors.successTint,
      stroke: colors.success,
      'stroke-opacity': 0.4,
      'stroke-width': OUTLINE_WIDTH,
    }),
    drawPath([formatBox(insetBox(sheetBox, OUTLINE_WIDTH / 2))], {
      stroke: colors.fieldBorder,
      'stroke-width': OUTLINE_WIDTH,
    }),
    drawPath(panelOutlines, {
      fill: colors.panelFill,
      stroke: colors.panelStroke,
      'stroke-width': OUTLINE_WIDTH,
    }),
    ...panels
      .filter(({ placementIndex }) => placementIndex === options.highlightedPlacementIndex)
      .map(({ box }) => drawPanelHighlight(box)),
    drawPath(grainLines, {
      stroke: colors.panelStroke,
      'stroke-opacity': 0.25,
      'stroke-width': OUTLINE_WIDTH,
      'stroke-dasharray': '26 5 11 7',
    }),
    drawPath(panels.flatMap(formatBands), { stroke: colors.accent, 'stroke-width': BAND_WIDTH }),
    ...panels.map((panel) => drawPanelTexts(panel, options)),
    ...offcuts.map((offcut) =>
      drawOffcutLabel(formatOffcutSize(offcut, unit), projectRectangle(offcut), minFontSize),
    ),
    ...cuts
      .filter((_, cutIndex) => cutIndex === options.highlightedCutIndex)
      .map((cut) => drawCutHighlight(cut, projection)),
  ];

  const { x, y, width, height } = options.crop ?? sheetBox;
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    width,
    height,
    viewBox: [x, y, width, height].map((value) => Number(value.toFixed(3))).join(' '),
    ...(fontFamily && { 'font-family': fontFamily }),
  };
  return createElement('svg', attributes, layers.join(''));
}
