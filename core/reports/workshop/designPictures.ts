import { drawDesign, type DrawingOptions } from '../../drawing';
import { colors } from '../../theme';
import type { Design, LengthDisplay } from '../../types';
import { drawRect, translateShapes, trustSvg, type Block } from '../pdf';

const PICTURE_HEIGHT_PT = 220;
const CORNER_RADIUS_PT = 10;
const GAP_PT = 12;
/** Reduces the dimension labels from their screen size to about 9 pt. */
const PICTURE_SCALE = 0.7;

/** The design with its dimensions. A single item with doors or drawers is also shown open. */
export function createDesignPictures(
  design: Design,
  display: LengthDisplay,
  widthPt: number,
): Block {
  const isShownOpen =
    design.items.length === 1 && design.items.some((item) => item.model.motions.length > 0);
  const views: DrawingOptions[] = [{ dimensions: display }];
  if (isShownOpen) views.push({ fronts: 'open' });

  const viewWidthPt = widthPt / views.length;
  const size = { width: viewWidthPt / PICTURE_SCALE, height: PICTURE_HEIGHT_PT / PICTURE_SCALE };
  const pictures = views.map((view, index) => {
    const picture = trustSvg(drawDesign(design, { ...size, ...view }));
    return translateShapes(picture, { x: index * viewWidthPt, y: 0 }, PICTURE_SCALE);
  });
  const background = { x: 0, y: 0, width: widthPt, height: PICTURE_HEIGHT_PT };
  const shapes = [drawRect(background, { fill: colors.inset }, CORNER_RADIUS_PT), ...pictures];
  return { heightPt: PICTURE_HEIGHT_PT, shapes, gapPt: GAP_PT };
}
