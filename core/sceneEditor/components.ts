import {
  DEFAULT_THICKNESS_MM,
  defineFigure,
  getUnitSystem,
  LEG_HEIGHT_MM,
  type Figure,
} from '../construction';
import { ORIGIN, type Region } from '../geometry';
import { createCustomBoxItem } from '../project';
import type { ComponentKind, ProjectContent, SceneItem, Unit } from '../types';
import {
  fitEndPanel,
  fitFiller,
  fitPlinth,
  fitWorktop,
  type FitComponent,
} from './fittedComponents';
import { appendJoinedPieces, setBoxRegion } from './fittedPieces';
import { appendItems, type AddContext } from './itemEdits';
import { findAnchor, placeItem } from './placement';
import { spansRun } from './runs';

const MODULE_MM = defineFigure(600, 24);
const CARCASS_HEIGHT_MM = defineFigure(720, 28.5);
const BASE_HEIGHT_MM = defineFigure(870, 34.5);
const BASE_DEPTH_MM = defineFigure(578, 23.75);
const STRIP_LENGTH_MM = defineFigure(1200, 48);

export interface ComponentPreset {
  name: string;
  kind: ComponentKind;
  /** Width, height and depth, where no cabinet decides them. */
  size: [Figure, Figure, Figure];
  mountingHeightMm?: Figure;
  fit?: FitComponent;
}

export const componentPresets = {
  worktop: {
    name: 'Worktop',
    kind: 'worktop',
    size: [STRIP_LENGTH_MM, defineFigure(38, 1.5), defineFigure(600, 25)],
    mountingHeightMm: BASE_HEIGHT_MM,
    fit: fitWorktop,
  },
  plinth: {
    name: 'Plinth',
    kind: 'plinth',
    size: [STRIP_LENGTH_MM, LEG_HEIGHT_MM, DEFAULT_THICKNESS_MM],
    fit: fitPlinth,
  },
  endPanel: {
    name: 'End panel',
    kind: 'endPanel',
    size: [DEFAULT_THICKNESS_MM, BASE_HEIGHT_MM, BASE_DEPTH_MM],
    fit: fitEndPanel,
  },
  filler: {
    name: 'Filler',
    kind: 'filler',
    size: [defineFigure(50, 2), CARCASS_HEIGHT_MM, DEFAULT_THICKNESS_MM],
    fit: fitFiller,
  },
  panel: {
    name: 'Panel',
    kind: 'panel',
    size: [MODULE_MM, CARCASS_HEIGHT_MM, DEFAULT_THICKNESS_MM],
  },
  shelf: {
    name: 'Shelf',
    kind: 'shelf',
    size: [MODULE_MM, DEFAULT_THICKNESS_MM, defineFigure(250, 10)],
    mountingHeightMm: defineFigure(1430, 54),
  },
  fridge: {
    name: 'Fridge',
    kind: 'appliance',
    size: [defineFigure(600, 30), defineFigure(1850, 68), defineFigure(650, 30)],
  },
  cooker: {
    name: 'Cooker',
    kind: 'appliance',
    size: [defineFigure(600, 30), defineFigure(908, 36), defineFigure(600, 25)],
  },
  dishwasher: {
    name: 'Dishwasher',
    kind: 'appliance',
    size: [MODULE_MM, BASE_HEIGHT_MM, BASE_DEPTH_MM],
  },
} satisfies Record<string, ComponentPreset>;

/** The component at its default size and height. */
export function createComponentItem(preset: ComponentPreset, id: string, unit: Unit): SceneItem {
  const system = getUnitSystem(unit);
  const [w, h, d] = preset.size;
  return createCustomBoxItem({
    id,
    name: preset.name,
    componentKind: preset.kind,
    customBox: { w: w[system], h: h[system], d: d[system] },
    position: { ...ORIGIN, y: preset.mountingHeightMm?.[system] ?? 0 },
    finishId: 'oak',
  });
}

function fitItemToRegion(item: SceneItem, region: Region, cabinet: SceneItem): SceneItem {
  const { rotationY, frontMaterial, frontFinishId } = cabinet;
  const board =
    item.componentKind === 'worktop' ? {} : { material: frontMaterial, finishId: frontFinishId };
  return setBoxRegion({ ...item, ...board }, region, rotationY);
}

/** The pieces like `item` that fit `cabinet`, if any. */
function createFittedPieces(
  { content, createId }: AddContext,
  preset: ComponentPreset,
  item: SceneItem,
  cabinet: SceneItem,
): SceneItem[] {
  if (!preset.fit || !item.customBox) return [];
  const system = content.settings.construction.measurementSystem;
  return preset
    .fit({ content, cabinet, defaultBox: item.customBox, system })
    .map((region) => fitItemToRegion({ ...item, id: createId() }, region, cabinet));
}

/**
 * Fits the component to the selected cabinet, or else to the newest one that can take it. A worktop
 * or a plinth is also fitted to each other run that lacks one at the same height. With no such
 * cabinet the component has its default size.
 */
export function addComponent(context: AddContext, preset: ComponentPreset): ProjectContent {
  const { selectedId, unit, createId } = context;
  let { content } = context;
  const item = createComponentItem(preset, createId(), unit);
  const cabinets = content.items.filter(({ templateId }) => templateId !== null).reverse();
  const selectedCabinets = cabinets.filter(({ id }) => id === selectedId);

  let firstPiece: SceneItem | undefined;
  for (const cabinet of [...selectedCabinets, ...cabinets]) {
    const pieces = createFittedPieces({ ...context, content }, preset, item, cabinet);
    firstPiece ??= pieces[0];
    if (!firstPiece || pieces[0]?.position.y !== firstPiece.position.y) continue;
    content = appendJoinedPieces(content, pieces);
    if (!spansRun(item)) break;
  }
  if (firstPiece) return content;
  return appendItems(content, [placeItem(content, item, findAnchor(content, selectedId))]);
}
