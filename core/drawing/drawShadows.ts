import { transformToScene } from '../geometry';
import { sceneColors } from '../theme';
import type { DesignItem } from '../types';
import { projectPoint, type Projection } from './projection';
import { createElement, formatPoint } from './svgMarkup';
import { hasContactShadow } from './views';

/** How far the shadow reaches past an item, in screen points. */
const SHADOW_REACH = 24;
const MAX_SHADOW_REACH_MM = 200;
const TOTAL_OPACITY = 0.22;
const MAX_RING_COUNT = 8;
/** Bounds the path data: many items get fewer rings each. */
const MAX_OUTLINE_COUNT = 60;

/** The item's footprint, grown by `spreadMm` and with rounded corners. */
function formatFootprint(item: DesignItem, spreadMm: number, projection: Projection): string {
  const { x: width, z: depth } = item.model.overallBounds.size;
  const formatCorner = (x: number, z: number) =>
    formatPoint(projectPoint(projection, transformToScene({ x, y: -item.position.y, z }, item)));
  const near = -spreadMm;
  const farX = width + spreadMm;
  const farZ = depth + spreadMm;
  return (
    `M${formatCorner(near, 0)}Q${formatCorner(near, near)} ${formatCorner(0, near)}` +
    `L${formatCorner(width, near)}Q${formatCorner(farX, near)} ${formatCorner(farX, 0)}` +
    `L${formatCorner(farX, depth)}Q${formatCorner(farX, farZ)} ${formatCorner(width, farZ)}` +
    `L${formatCorner(0, farZ)}Q${formatCorner(near, farZ)} ${formatCorner(near, depth)}Z`
  );
}

/** Soft contact shadows as stacked translucent rings, because print engines rasterize filters. */
export function drawShadows(items: readonly DesignItem[], projection: Projection): string {
  const standingItems = items.filter(hasContactShadow);
  if (standingItems.length === 0) return '';
  const ringCount = Math.min(Math.floor(MAX_OUTLINE_COUNT / standingItems.length), MAX_RING_COUNT);
  const reachMm = Math.min(SHADOW_REACH / projection.pointsPerMm, MAX_SHADOW_REACH_MM);

  return Array.from({ length: ringCount }, (_, index) => {
    const fraction = (index + 0.5) / ringCount;
    const outlines = standingItems.map((item) =>
      formatFootprint(item, reachMm * fraction, projection),
    );
    return createElement('path', {
      d: outlines.join(''),
      fill: sceneColors.shadow,
      'fill-opacity': (2 * (1 - fraction) * TOTAL_OPACITY) / ringCount,
      stroke: 'none',
    });
  }).join('');
}
