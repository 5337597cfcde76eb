import { getEdgeFaces, THIN_BOARD_MATERIAL } from '../../construction';
import type { FinishId, Material, PanelBounds, Part, SceneItem } from '../../types';
import type { PlanLayout } from '../layout/types';
import type { Appearance } from '../planTemplate';
import type { Section } from '../structure';
import type { StepId } from './assemblySteps';
import { convertToBounds, type Panel } from './modelDraft';
import { PANEL_TYPES, type BoardUse } from './panelTypes';

export interface PartOptions extends Appearance, Pick<SceneItem, 'partOverrides'> {
  itemId: string;
}

export interface StepPart {
  part: Part;
  stepId: StepId;
}

interface BoardStyle {
  material: Material;
  finishId: FinishId;
  bandMm: number;
  grainLocked: boolean;
}

function showsBack({ door, content }: Section): boolean {
  return door === undefined && content !== 'drawers' && content !== 'oven';
}

function getBoardStyles(
  { structure, settings }: PlanLayout,
  { material, finishId, frontMaterial, frontFinishId }: Appearance,
): Record<BoardUse, BoardStyle> {
  const isBackVisible =
    structure.back === 'grooved' && structure.bays.some((bay) => bay.sections.some(showsBack));
  const carcass = { material, finishId, bandMm: settings.carcassBandMm, grainLocked: true };
  const back: BoardStyle = {
    material: THIN_BOARD_MATERIAL,
    finishId: isBackVisible ? finishId : 'white',
    bandMm: settings.carcassBandMm,
    grainLocked: isBackVisible,
  };
  return {
    carcass,
    concealed: { ...carcass, grainLocked: false },
    front: {
      material: frontMaterial,
      finishId: frontFinishId,
      bandMm: settings.frontBandMm,
      grainLocked: true,
    },
    back,
    // The same board as the back, so that both come from one sheet.
    drawerBottom: { ...back, grainLocked: false },
  };
}

/** Merges panels of one override key and size into a `Part`, in order of first appearance. */
export function groupParts(
  panels: readonly Panel[],
  layout: PlanLayout,
  options: PartOptions,
): StepPart[] {
  const { itemId, partOverrides } = options;
  const boardStyles = getBoardStyles(layout, options);
  const partsByOverrideKey = new Map<string, Part[]>();
  const stepParts: StepPart[] = [];

  for (const panel of panels) {
    const { label, role, axes, boardUse, stepId } = PANEL_TYPES[panel.kind];
    const bounds: PanelBounds = convertToBounds(panel.region);
    if (panel.motionId) bounds.motionId = panel.motionId;
    const lengthMm = bounds.size[axes.length];
    const widthMm = bounds.size[axes.width];
    const overrideKey = panel.bay ? `${panel.kind}.${panel.bay.widthClass}` : panel.kind;
    const siblings = partsByOverrideKey.get(overrideKey) ?? [];
    const match = siblings.find((part) => part.lengthMm === lengthMm && part.widthMm === widthMm);
    if (match) {
      match.qty += 1;
      match.panelBounds.push(bounds);
      continue;
    }

    const { material, finishId, bandMm, grainLocked } = boardStyles[boardUse];
    const override = partOverrides[overrideKey];
    const part: Part = {
      id: `${itemId}:${overrideKey}:${siblings.length}`,
      itemId,
      overrideKey,
      role,
      label,
      lengthMm,
      widthMm,
      thicknessMm: bounds.size[axes.thickness],
      qty: 1,
      material,
      finishId,
      edges: override?.edges ?? panel.edges,
      edgeBand: { finishId, thicknessMm: bandMm },
      grainLocked: override?.grainLocked ?? grainLocked,
      grooves: panel.grooves ?? [],
      edgeFaces: getEdgeFaces(axes.length, axes.width),
      panelBounds: [bounds],
    };
    partsByOverrideKey.set(overrideKey, [...siblings, part]);
    stepParts.push({ part, stepId });
  }
  return stepParts;
}
