import { getMaxCorner } from '../../geometry';
import { colors, finishes, sceneColors } from '../../theme';
import type { Bounds, ItemModel } from '../../types';
import { drawRect, type Block } from '../pdf';

const SIZE_PT = 36;
const OUTLINE_WIDTH_PT = 0.25;

interface FilledBox {
  bounds: Bounds;
  fill: string;
}

function listBoxesFromRear({ parts, fittings }: ItemModel): FilledBox[] {
  const panels = parts.flatMap(({ panelBounds, finishId }) =>
    panelBounds.map((bounds) => ({ bounds, fill: finishes[finishId].color })),
  );
  const hardware = fittings.map((bounds) => ({
    bounds,
    fill: bounds.finishId ? finishes[bounds.finishId].color : sceneColors.leg,
  }));
  return [...panels, ...hardware].sort(
    (first, second) => getMaxCorner(first.bounds).z - getMaxCorner(second.bounds).z,
  );
}

/** A thumbnail of `model` from the front. It needs no hidden-face pass, so hundreds are cheap. */
export function drawItemElevation(model: ItemModel): Block {
  const overallSize = model.overallBounds.size;
  const pointsPerMm = SIZE_PT / Math.max(overallSize.x, overallSize.y);
  const left = (SIZE_PT - overallSize.x * pointsPerMm) / 2;
  const bottom = (SIZE_PT + overallSize.y * pointsPerMm) / 2;
  const shapes = listBoxesFromRear(model).map(({ bounds: { position, size }, fill }) => {
    const rect = {
      x: left + position.x * pointsPerMm,
      y: bottom - (position.y + size.y) * pointsPerMm,
      width: size.x * pointsPerMm,
      height: size.y * pointsPerMm,
    };
    return drawRect(rect, { fill, stroke: colors.textSecondary, strokeWidth: OUTLINE_WIDTH_PT });
  });
  return { heightPt: SIZE_PT, shapes };
}
