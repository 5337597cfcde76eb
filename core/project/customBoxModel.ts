import {
  getEdgeFaces,
  L1_EDGE,
  MAX_PANEL_THICKNESS_MM,
  MIN_PANEL_THICKNESS_MM,
  NO_EDGES,
} from '../construction';
import { ORIGIN } from '../geometry';
import type {
  Axis,
  Bounds,
  ComponentKind,
  ConstructionSettings,
  CustomBox,
  ItemModel,
  Part,
  SceneItem,
  Vec3,
} from '../types';
import { normalizeMm } from '../units';

/** The `Part.overrideKey` of a custom box's only part. */
export const CUSTOM_PART_OVERRIDE_KEY = 'piece';

/** The two axes of a panel's face, by its thickness axis. A square's grain takes the first. */
const FACE_AXES: Record<Axis, [Axis, Axis]> = { x: ['y', 'z'], y: ['x', 'z'], z: ['y', 'x'] };

/** Only a `panel` is cut from a sheet. A `worktop` is bought by length. */
export function classifyCustomBox(
  { w, h, d }: CustomBox,
  componentKind?: ComponentKind,
): 'panel' | 'worktop' | 'placeholder' {
  if (componentKind === 'worktop') return 'worktop';
  const thicknessMm = normalizeMm(Math.min(w, h, d));
  const isBoard = thicknessMm >= MIN_PANEL_THICKNESS_MM && thicknessMm <= MAX_PANEL_THICKNESS_MM;
  return isBoard && componentKind !== 'appliance' ? 'panel' : 'placeholder';
}

function getThicknessAxis({ x, y, z }: Vec3): Axis {
  if (z <= x && z <= y) return 'z';
  return y <= x ? 'y' : 'x';
}

function createCustomPart(item: SceneItem, bounds: Bounds, bandMm: number): Part {
  const { size } = bounds;
  const thicknessAxis = getThicknessAxis(size);
  const [firstAxis, secondAxis] = FACE_AXES[thicknessAxis];
  const longestAxis = size[firstAxis] >= size[secondAxis] ? firstAxis : secondAxis;
  // Resizing can turn the stored grain axis into the thickness axis.
  const lengthAxis =
    item.grainAxis && item.grainAxis !== thicknessAxis ? item.grainAxis : longestAxis;
  const widthAxis = lengthAxis === firstAxis ? secondAxis : firstAxis;
  const hasFrontEdge = item.componentKind === 'shelf' || item.componentKind === 'endPanel';
  const frontEdge = lengthAxis === 'z' ? { ...NO_EDGES, w1: true } : L1_EDGE;
  const override = item.partOverrides[CUSTOM_PART_OVERRIDE_KEY];
  return {
    id: `${item.id}:${CUSTOM_PART_OVERRIDE_KEY}`,
    itemId: item.id,
    overrideKey: CUSTOM_PART_OVERRIDE_KEY,
    role: 'custom',
    label: item.name,
    lengthMm: size[lengthAxis],
    widthMm: size[widthAxis],
    thicknessMm: size[thicknessAxis],
    qty: 1,
    material: item.material,
    finishId: item.finishId,
    edges: override?.edges ?? (hasFrontEdge ? frontEdge : NO_EDGES),
    edgeBand: { finishId: item.finishId, thicknessMm: bandMm },
    grainLocked: override?.grainLocked ?? true,
    grooves: [],
    edgeFaces: getEdgeFaces(lengthAxis, widthAxis),
    panelBounds: [bounds],
  };
}

/** A box that is drawn but adds nothing to the cut list. */
export function createPlaceholderModel({ w, h, d }: CustomBox): ItemModel {
  const size = { x: normalizeMm(w), y: normalizeMm(h), z: normalizeMm(d) };
  const bounds = { position: ORIGIN, size };
  return {
    parts: [],
    hardware: [],
    fittings: [{ kind: 'placeholder', ...bounds }],
    motions: [],
    assemblySteps: [],
    carcassBounds: bounds,
    overallBounds: bounds,
  };
}

export function generateCustomBoxModel(
  item: SceneItem,
  customBox: CustomBox,
  construction: ConstructionSettings,
): ItemModel {
  const model = createPlaceholderModel(customBox);
  const bounds = model.overallBounds;
  switch (classifyCustomBox(customBox, item.componentKind)) {
    case 'placeholder':
      return model;
    case 'panel': {
      const { frontBandMm, carcassBandMm } = construction;
      const isAmongFronts = item.componentKind === 'endPanel' || item.componentKind === 'filler';
      const part = createCustomPart(item, bounds, isAmongFronts ? frontBandMm : carcassBandMm);
      return { ...model, parts: [part], fittings: [] };
    }
    case 'worktop': {
      const lengthMm = Math.max(bounds.size.x, bounds.size.z);
      const sectionMm: [number, number] = [Math.min(bounds.size.x, bounds.size.z), bounds.size.y];
      return {
        ...model,
        fittings: [{ kind: 'worktop', finishId: item.finishId, ...bounds }],
        hardware: [
          { itemId: item.id, kind: 'worktop', label: 'Worktop', qty: 1, lengthMm, sectionMm },
        ],
      };
    }
  }
}
