import { getCorners } from '../geometry';
import type { Design, LengthDisplay, Vec3 } from '../types';
import { DIMENSION_INSETS, layOutDimensionLines } from './dimensionLines';
import { drawDimensionLines } from './drawDimensionLines';
import { drawShadows } from './drawShadows';
import { drawRoom, drawSolids } from './drawSolids';
import { encloseBoxes } from './orientedBox';
import { createPictureSolids, type FrontsPose, type PictureSolid } from './pictureSolids';
import { createProjection, fitCameraPose } from './projection';
import { getInnerRect, type ScreenInsets } from './screenGeometry';
import { createElement } from './svgMarkup';
import { getFramedPoints, getSceneCorners, getViewOrientation, type ViewName } from './views';

export interface DrawingOptions {
  /** The SVG's size and view box. Lines and labels keep their size in these units. */
  width?: number;
  height?: number;
  view?: ViewName;
  fronts?: FrontsPose;
  /** Adds width, height and depth lines in this unit. */
  dimensions?: LengthDisplay;
}

const MARGINS: ScreenInsets = { left: 16, top: 12, right: 16, bottom: 14 };
const EDGE_LINE_STYLE = {
  'stroke-width': 0.55,
  'stroke-linejoin': 'round',
};

/** The corners of each item, and of each door and drawer that is open. */
function getItemCorners(design: Design, solids: PictureSolid[], fronts: FrontsPose): Vec3[] {
  const movedSolids =
    fronts === 'closed' ? [] : solids.filter(({ solid }) => solid.motion && solid.panel);
  return [
    ...design.items.flatMap((item) => getSceneCorners(item.model.overallBounds, item)),
    ...movedSolids.flatMap(({ box }) => getCorners(encloseBoxes([box]))),
  ];
}

/** An SVG document of `design` on a transparent background. It holds no filter, id or style. */
export function drawDesign(design: Design, options: DrawingOptions = {}): string {
  const {
    width = 280,
    height = 240,
    view = 'threeQuarter',
    fronts = 'closed',
    dimensions,
  } = options;
  const size = { width, height };
  const solids = createPictureSolids(design.items, fronts);
  const projection = createProjection(
    fitCameraPose(
      getFramedPoints(getItemCorners(design, solids, fronts), design.room),
      getViewOrientation(view, design),
      getInnerRect(size, MARGINS, dimensions ? DIMENSION_INSETS : {}),
    ),
  );

  const picture =
    (design.room ? drawRoom(design.room, projection) : '') +
    drawShadows(design.items, projection) +
    drawSolids(solids, projection, size);
  const dimensionLines = dimensions
    ? layOutDimensionLines(design.items, projection, {
        display: dimensions,
        viewRect: getInnerRect(size),
        hasOpenFronts: fronts !== 'closed',
      })
    : [];
  return createElement(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', width, height, viewBox: `0 0 ${width} ${height}` },
    createElement('g', EDGE_LINE_STYLE, picture) + drawDimensionLines(dimensionLines),
  );
}
