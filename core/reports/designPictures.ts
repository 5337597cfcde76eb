import { drawDesign, type DrawingOptions } from '../drawing';
import { colors } from '../theme';
import type { Design, DesignItem, LengthDisplay } from '../types';
import { drawRect, translateShapes, trustSvg, type Block } from './pdf';

const CORNER_RADIUS_PT = 10;
const GAP_PT = 12;
/** Reduces the dimension labels from their screen size to about 9 pt. */
const PICTURE_SCALE = 0.7;
const THUMBNAIL_SIZE_PT = 36;
/** Makes the drawing's fixed margins and line weights small enough for a thumbnail. */
const THUMBNAIL_SCALE = 0.2;

/** The design with its dimensions. A single item with doors or drawers is also shown open. */
export function createDesignPictures(
  design: Design,
  display: LengthDisplay,
  widthPt: number,
  heightPt: number,
): Block {
  const isShownOpen =
    design.items.length === 1 && design.items.some((item) => item.model.motions.length > 0);
  const views: DrawingOptions[] = [{ dimensions: display }];
  if (isShownOpen) views.push({ fronts: 'open' });

  const viewWidthPt = widthPt / views.length;
  const size = { width: viewWidthPt / PICTURE_SCALE, height: heightPt / PICTURE_SCALE };
  const pictures = views.map((view, index) => {
    const picture = trustSvg(drawDesign(design, { ...size, ...view }));
    return translateShapes(picture, { x: index * viewWidthPt, y: 0 }, PICTURE_SCALE);
  });
  const background = { x: 0, y: 0, width: widthPt, height: heightPt };
  const shapes = [drawRect(background, { fill: colors.inset }, CORNER_RADIUS_PT), ...pictures];
  return { heightPt, shapes, gapPt: GAP_PT };
}

export function drawItemThumbnail(item: DesignItem): Block {
  const size = THUMBNAIL_SIZE_PT / THUMBNAIL_SCALE;
  const design = { items: [{ ...item, rotationY: 0 }], room: null };
  const picture = trustSvg(drawDesign(design, { width: size, height: size }));
  const shapes = [translateShapes(picture, { x: 0, y: 0 }, THUMBNAIL_SCALE)];
  return { heightPt: THUMBNAIL_SIZE_PT, shapes };
}
