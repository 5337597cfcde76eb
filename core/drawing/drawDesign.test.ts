import { Box3, Matrix4, Ray, Vector3 } from 'three';

import { planTemplates } from '../catalog';
import { convertToRadians, getCorners, ORIGIN } from '../geometry';
import { layOutDimensionLines } from './dimensionLines';
import { drawDesign } from './drawDesign';
import { drawSolids } from './drawSolids';
import { getOpenAmounts } from './motion';
import { encloseBoxes } from './orientedBox';
import { createPictureSolids } from './pictureSolids';
import { createProjection, createRay, fitCameraPose } from './projection';
import { createRoomSolids } from './room';
import { areRectsOverlapping, getInnerRect } from './screenGeometry';
import { createSolids } from './solids';
import {
  createCabinetGrid,
  createSampleBox,
  createSampleDesign,
  createSampleItem,
} from './testing/sampleDesigns';

const SIZE = { width: 280, height: 240 };
const THREE_QUARTER = { azimuthDeg: 30, elevationDeg: 17, isParallel: false };
const MILLIMETRES = { unit: 'mm', finePrecision: false };
const cabinet = createSampleDesign([
  createSampleItem('base-cabinet', { params: { widthMm: 609.6, heightMm: 762, depthMm: 558.8 } }),
]);

function fitProjection(solids, orientation = THREE_QUARTER) {
  const corners = getCorners(encloseBoxes(solids.map(({ box }) => box)));
  return createProjection(fitCameraPose(corners, orientation, getInnerRect(SIZE)));
}

/** The opaque polygons of `svg`, in painting order. */
function parseFaces(svg) {
  return [...svg.matchAll(/<path d="([^"]+)" fill="#(\w+)" stroke=/g)].flatMap(
    ([, pathData, fill]) =>
      pathData.match(/[^MZ]+/g).map((polygon) => ({
        fill,
        points: polygon.split('L').map((point) => point.split(' ').map(Number)),
      })),
  );
}

function isInsidePolygon({ x, y }, points) {
  const sides = points.map(([startX, startY], index) => {
    const [endX, endY] = points[(index + 1) % points.length];
    return (endX - startX) * (y - startY) - (endY - startY) * (x - startX);
  });
  return sides.every((side) => side > 0) || sides.every((side) => side < 0);
}

/** Returns a function that finds the index of the nearest solid on a ray, with three's geometry. */
function createRayCaster(solids) {
  const targets = solids.map(({ box: { center, size, rotationY } }) => ({
    box: new Box3().setFromCenterAndSize(new Vector3(), size),
    inverse: new Matrix4()
      .makeRotationY(convertToRadians(rotationY))
      .setPosition(center.x, center.y, center.z)
      .invert(),
  }));
  const localRay = new Ray();
  const hit = new Vector3();
  return (ray) => {
    const distances = targets.map(
      ({ box, inverse }) =>
        localRay
          .copy(ray)
          .applyMatrix4(inverse)
          .intersectBox(box, hit)
          ?.distanceTo(localRay.origin) ?? Infinity,
    );
    const minDistance = Math.min(...distances);
    return minDistance === Infinity ? -1 : distances.indexOf(minDistance);
  };
}

/** The share of sampled points at which the drawing shows another solid than a ray hits. */
function getOcclusionErrorRate(design, fronts) {
  // Cylinders are drawn unshaded, so each fill is the index of its solid.
  const solids = createPictureSolids(design.items, fronts).map((each, index) => ({
    ...each,
    solid: { ...each.solid, shape: 'cylinder', color: [0, 0, index / 255] },
  }));
  const projection = fitProjection(solids);
  const faces = parseFaces(drawSolids(solids, projection, SIZE));
  const findNearestIndex = createRayCaster(solids);

  const matches = [];
  for (let x = 3.03; x < SIZE.width; x += 11) {
    for (let y = 3.03; y < SIZE.height; y += 11) {
      const expectedIndex = findNearestIndex(createRay(projection, { x, y }));
      if (expectedIndex === -1) continue;
      const topFace = faces.findLast(({ points }) => isInsidePolygon({ x, y }, points));
      matches.push(parseInt(topFace?.fill, 16) === expectedIndex);
    }
  }
  return matches.filter((isMatch) => !isMatch).length / matches.length;
}

describe('occlusion', () => {
  // Points on an edge or in the gap between two fronts can go either way.
  const MAX_ERROR_RATE = 0.03;

  it.each(planTemplates.map(({ id }) => id))('matches ray casting for an open %s', (templateId) => {
    const design = createSampleDesign([createSampleItem(templateId)]);
    expect(getOcclusionErrorRate(design, 'open')).toBeLessThan(MAX_ERROR_RATE);
  });

  it('matches ray casting for items turned by any angle', () => {
    const design = createSampleDesign([
      createSampleItem('bookcase'),
      createSampleItem('base-cabinet', { position: { x: 300, y: 0, z: 900 }, rotationY: 37 }),
      createSampleItem('desk', { position: { x: 1200, y: 0, z: 1800 }, rotationY: 90 }),
    ]);
    expect(getOcclusionErrorRate(design, 'closed')).toBeLessThan(MAX_ERROR_RATE);
  });

  it('omits a solid that another one covers', () => {
    const design = createSampleDesign([
      createSampleBox('near', { w: 2000, h: 2000, d: 100 }, { position: { x: 0, y: 0, z: 200 } }),
      createSampleBox('far', { w: 100, h: 100, d: 100 }, { position: { x: 900, y: 900, z: 0 } }),
    ]);
    expect(parseFaces(drawDesign(design))).toHaveLength(3);
  });

  it('omits the walls between the eye and the room', () => {
    const room = { widthMm: 600, depthMm: 600, heightMm: 800 };
    const projection = fitProjection(createSolids(cabinet.items[0].model));
    const [, ...walls] = createRoomSolids(room, projection);
    expect(walls.map(({ box }) => box.center)).toMatchObject([{ z: -25 }, { x: -25 }]);
  });
});

describe('drawDesign', () => {
  it('uses only elements that react-native-svg and print engines draw', () => {
    const svg = drawDesign(cabinet, { dimensions: MILLIMETRES });
    expect(new Set(svg.match(/(?<=<)\w+/g))).toEqual(
      new Set(['svg', 'g', 'path', 'circle', 'rect', 'text']),
    );
  });

  it.each(['threeQuarter', 'front', 'side', 'top'])(
    'writes finite numbers in the %s view',
    (view) => {
      expect(drawDesign(cabinet, { view, dimensions: MILLIMETRES })).not.toMatch(/NaN|Infinity/);
    },
  );

  it('draws no path for an empty design', () => {
    expect(drawDesign(createSampleDesign([]), { dimensions: MILLIMETRES })).not.toContain('<path');
  });

  it('draws 500 items at one position as one block', () => {
    const items = createCabinetGrid(500).map((item) => ({ ...item, position: ORIGIN }));
    expect(parseFaces(drawDesign(createSampleDesign(items)))).toHaveLength(3);
  });

  it('draws 500 items in fewer than 300 elements', () => {
    const svg = drawDesign(createSampleDesign(createCabinetGrid(500)));
    expect(svg.match(/<path/g).length).toBeLessThan(300);
  });
});

describe('dimension lines', () => {
  function layOutLines(design, orientation, options) {
    const projection = fitProjection(createPictureSolids(design.items, 'closed'), orientation);
    return layOutDimensionLines(design.items, projection, {
      display: MILLIMETRES,
      viewRect: getInnerRect(SIZE),
      hasOpenFronts: false,
      ...options,
    });
  }

  it('labels the carcass width, height and depth in the given unit', () => {
    const lines = layOutLines(cabinet, THREE_QUARTER, {
      display: { unit: 'in', finePrecision: false },
    });
    expect(lines.map(({ label }) => label)).toEqual(['24', '30', '22']);
  });

  it('omits the depth in the front view', () => {
    const lines = layOutLines(cabinet, { azimuthDeg: 0, elevationDeg: 0, isParallel: true });
    expect(lines.map(({ axis }) => axis)).toEqual(['x', 'y']);
  });

  it('moves a label out from under a control that covers its top', () => {
    const top = layOutLines(cabinet, THREE_QUARTER)[0].start.y;
    const viewRect = getInnerRect(SIZE, { top });
    const [widthLine] = layOutLines(cabinet, THREE_QUARTER, { viewRect });
    expect(widthLine.labelRect.top).toBeGreaterThanOrEqual(top);
  });

  it('keeps the labels of a thin strip apart from every direction', () => {
    const strip = createSampleDesign([createSampleBox('strip', { w: 2000, h: 60, d: 18 })]);
    for (let azimuthDeg = 0; azimuthDeg < 360; azimuthDeg += 20) {
      for (let elevationDeg = -30; elevationDeg <= 90; elevationDeg += 20) {
        const rects = layOutLines(strip, { azimuthDeg, elevationDeg }).map(
          ({ labelRect }) => labelRect,
        );
        const overlapping = rects.filter((a) =>
          rects.some((b) => a !== b && areRectsOverlapping(a, b)),
        );
        expect(overlapping).toEqual([]);
      }
    }
  });
});

describe('getOpenAmounts', () => {
  function getDrawerAmounts(templateId, getRequestedAmount) {
    const { model } = createSampleDesign([createSampleItem(templateId)]).items[0];
    const amounts = getOpenAmounts(createSolids(model), getRequestedAmount);
    return model.motions
      .filter(({ kind }) => kind === 'slide')
      .map((motion) => amounts.get(motion));
  }

  it('opens stacked drawers by different amounts', () => {
    const amounts = getDrawerAmounts('chest-of-drawers', () => 1);
    expect(new Set(amounts).size).toBe(amounts.length);
  });

  it('keeps a drawer closed behind a half-open door', () => {
    expect(new Set(getDrawerAmounts('inner-drawer-wardrobe', () => 0.5))).toEqual(new Set([0]));
  });
});
