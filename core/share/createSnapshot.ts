import { findContentErrors, generateDesign } from '../project';
import { getClientTotal } from '../quote';
import type { DesignItem, Hardware, Part, ProjectContent } from '../types';
import type { DesignSnapshot } from './types';

// Each function names the fields that it copies, so that a new field stays private by default.

function pickPartFields(part: Part): Part {
  return {
    id: part.id,
    itemId: part.itemId,
    overrideKey: part.overrideKey,
    role: part.role,
    label: part.label,
    lengthMm: part.lengthMm,
    widthMm: part.widthMm,
    thicknessMm: part.thicknessMm,
    qty: part.qty,
    material: part.material,
    finishId: part.finishId,
    edges: part.edges,
    edgeBand: part.edgeBand,
    grainLocked: part.grainLocked,
    grooves: part.grooves,
    edgeFaces: part.edgeFaces,
    panelBounds: part.panelBounds,
  };
}

function pickHardwareFields({ itemId, kind, label, qty, lengthMm }: Hardware): Hardware {
  return { itemId, kind, label, qty, lengthMm };
}

function pickItemFields({ id, name, position, rotationY, model }: DesignItem): DesignItem {
  return {
    id,
    name,
    position,
    rotationY,
    model: {
      parts: model.parts.map(pickPartFields),
      hardware: model.hardware.map(pickHardwareFields),
      fittings: model.fittings,
      motions: model.motions,
      assemblySteps: [],
      carcassBounds: model.carcassBounds,
      overallBounds: model.overallBounds,
    },
  };
}

/** Returns null if `content` has no items, or one that cannot be built. */
export function createSnapshot(content: ProjectContent): DesignSnapshot | null {
  if (content.items.length === 0 || findContentErrors(content).length > 0) return null;
  const { items, room } = generateDesign(content);
  return {
    name: content.name,
    design: { items: items.map(pickItemFields), room },
    total: getClientTotal(content),
  };
}
