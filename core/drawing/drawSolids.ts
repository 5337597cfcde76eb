import { addVectors, scaleVector, transformToItem } from '../geometry';
import { sceneColors } from '../theme';
import type { Room, Vec3 } from '../types';
import { CoverageMask } from './CoverageMask';
import { sortBackToFront, type DepthNode } from './depthOrder';
import {
  formatShadedColor,
  getBrightness,
  getCavityBrightness,
  getLightDirection,
  LIGHTING,
  type Rgb,
} from './lighting';
import type { PictureSolid } from './pictureSolids';
import { projectBox, type ProjectedBox, type ProjectedFace } from './projectedBox';
import type { Projection } from './projection';
import { createRoomSolids } from './room';
import type { ScreenSize } from './screenGeometry';
import { createElement, formatPolygon } from './svgMarkup';
import { formatGrain } from './woodGrain';

type ProjectedSolid = PictureSolid & ProjectedBox;

type PathAttributes = Record<'d' | 'fill' | 'stroke', string>;

/** Faces that do not cover each other, so that those of one colour can share a path. */
interface Layer {
  pathsByFill: Map<string, PathAttributes>;
  grainPathData: string;
}

const GRAIN_OPACITY = 0.08;

function createFacePath(face: ProjectedFace, color: Rgb, brightness: number): PathAttributes {
  return {
    d: formatPolygon(face.quad),
    fill: formatShadedColor(color, brightness),
    stroke: formatShadedColor(color, brightness * (1 - LIGHTING.edgeShade)),
  };
}

function getFaceBrightness(
  face: ProjectedFace,
  { solid, item, box }: PictureSolid,
  light: Vec3,
): number {
  // One shade on all its faces makes a thin box read as a rod.
  if (solid.shape === 'cylinder') return 1;
  const pointAboveFace = addVectors(
    box.center,
    scaleVector(face.normal, box.size[face.axis] / 2 + 1),
  );
  const itemPoint = transformToItem(pointAboveFace, item);
  return (
    getBrightness(face.normal, light) * getCavityBrightness(itemPoint, item.model.carcassBounds)
  );
}

function findVisibleFaces(nodes: DepthNode<ProjectedSolid>[], size: ScreenSize) {
  const mask = new CoverageMask(size);
  const frontToBack = nodes.flatMap((node) => node.box.faces).reverse();
  return new Set(frontToBack.filter((face) => mask.addQuad(face.quad)));
}

function drawLayer({ pathsByFill, grainPathData }: Layer): string {
  const paths = Array.from(pathsByFill.values(), (path) => createElement('path', path));
  if (grainPathData) {
    paths.push(
      createElement('path', {
        d: grainPathData,
        fill: sceneColors.edgeLine,
        'fill-opacity': GRAIN_OPACITY,
        stroke: 'none',
      }),
    );
  }
  return paths.join('');
}

/** Paths for the visible faces of `solids`, from back to front. */
export function drawSolids(
  solids: readonly PictureSolid[],
  projection: Projection,
  size: ScreenSize,
): string {
  const projectedSolids = solids.map((each) => ({ ...each, ...projectBox(each.box, projection) }));
  const nodes = sortBackToFront(projectedSolids, projection);
  const visibleFaces = findVisibleFaces(nodes, size);
  const light = getLightDirection(projection.azimuthDeg);

  const layers: Layer[] = [];
  const layerIndexes = new Map<DepthNode<ProjectedSolid>, number>();
  for (const node of nodes) {
    const faces = node.box.faces.filter((face) => visibleFaces.has(face));
    if (faces.length === 0) continue;
    const layerIndex = node.covered.reduce(
      (index, covered) => Math.max(index, (layerIndexes.get(covered) ?? -1) + 1),
      0,
    );
    layerIndexes.set(node, layerIndex);
    const layer: Layer = (layers[layerIndex] ??= { pathsByFill: new Map(), grainPathData: '' });
    for (const face of faces) {
      const path = createFacePath(
        face,
        node.box.solid.color,
        getFaceBrightness(face, node.box, light),
      );
      path.d += layer.pathsByFill.get(path.fill)?.d ?? '';
      layer.pathsByFill.set(path.fill, path);
      layer.grainPathData += formatGrain(face, node.box.solid);
    }
  }
  return layers.map(drawLayer).join('');
}

export function drawRoom(room: Room, projection: Projection): string {
  const light = getLightDirection(projection.azimuthDeg);
  const paths = createRoomSolids(room, projection).flatMap(({ box, color }) =>
    projectBox(box, projection).faces.map((face) =>
      createElement('path', createFacePath(face, color, getBrightness(face.normal, light))),
    ),
  );
  return paths.join('');
}
