import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';

import type { ToolId, ToolInputs } from './toolDefinitions';
import {
  findPlanTemplate,
  findValidLayout,
  listShelvesBehindDoor,
  type PlanLayout,
} from '../catalog';
import {
  findHingeBoring,
  HANDLE_REACH_HEIGHT_MM,
  HINGE_SERIES,
  type MeasurementSystem,
} from '../construction';
import { getIntervalSize, sumValues, type Interval } from '../geometry';
import type { Bounds, Part, ProjectContent } from '../types';
import { normalizeMm } from '../units';
import { drawerFronts } from './tools/drawerFronts';
import { handlePlacement } from './tools/handlePlacement';
import { hingeDrilling } from './tools/hingeDrilling';

type Door = PlanLayout['doors'][number];
type DrawerStack = PlanLayout['drawerStacks'][number];

/** A tool's input for one or more of a part's panels. */
export interface PartPreset<Input> {
  /** Numbers the panels from the left: "Doors 1, 4". */
  label: string;
  input: Input;
  /** The design's own, so that the tool rounds as the cut list does in any display unit. */
  system: MeasurementSystem;
}

export type PartPresets = { [Id in ToolId]?: PartPreset<ToolInputs[Id]>[] };

function containsCenter(interval: Interval, { position, size }: Bounds, axis: 'x' | 'y'): boolean {
  const center = position[axis] + size[axis] / 2;
  return interval.start < center && center < interval.end;
}

/** One preset for each distinct input: doors of one size can differ in overlay or hinge side. */
function createPresets<Input>(
  noun: string,
  { system }: PlanLayout,
  inputs: Input[],
): PartPreset<Input>[] {
  return uniqWith(inputs, isEqual).map((input) => {
    const numbers = inputs.flatMap((other, index) => (isEqual(other, input) ? [index + 1] : []));
    return {
      label: `${noun}${numbers.length > 1 ? 's' : ''} ${numbers.join(', ')}`,
      input,
      system,
    };
  });
}

function getHingeInput(
  layout: PlanLayout,
  part: Part,
  door: Door,
  shelves: readonly Interval[],
): ToolInputs['hingeDrilling'] {
  const overlayMm = normalizeMm(door.overlayMm);
  const brand = findHingeBoring(overlayMm)?.hinge.brand;
  return {
    ...hingeDrilling.getDefaultInput(layout.system),
    ...HINGE_SERIES.find((series) => series.brand === brand),
    heightMm: part.lengthMm,
    widthMm: part.widthMm,
    thicknessMm: part.thicknessMm,
    material: part.material,
    overlayMm,
    shelves,
  };
}

function getHandleInput({ system }: PlanLayout, part: Part): ToolInputs['handlePlacement'] {
  return {
    ...handlePlacement.getDefaultInput(system),
    front: part.role === 'door' ? 'door' : 'drawer',
    heightMm: part.lengthMm,
    widthMm: part.widthMm,
  };
}

function getDoorHandleInput(
  layout: PlanLayout,
  part: Part,
  door: Door,
): ToolInputs['handlePlacement'] {
  const input = { ...getHandleInput(layout, part), hingeSide: door.hingeSide };
  const reachMm = normalizeMm(
    HANDLE_REACH_HEIGHT_MM[layout.system] - layout.mountingHeightMm - door.region.y.start,
  );
  const endToMiddleMm = input.endDistanceMm + input.centersMm / 2;
  if (reachMm >= input.heightMm - endToMiddleMm) return { ...input, position: 'top' };
  if (reachMm <= endToMiddleMm) return { ...input, position: 'bottom' };
  return { ...input, position: 'custom', customHeightMm: reachMm };
}

function getFrontsInput(layout: PlanLayout, stack: DrawerStack): ToolInputs['drawerFronts'] {
  // Fronts behind doors cover their two supports, and all others their bay.
  const coveredWidthMm =
    stack.supports.length > 0
      ? getIntervalSize(stack.opening) + 2 * layout.params.thicknessMm
      : getIntervalSize(stack.bay.cover);
  return {
    ...drawerFronts.getDefaultInput(layout.system),
    coveredHeightMm: normalizeMm(sumValues(stack.slots.map(getIntervalSize))),
    coveredWidthMm: normalizeMm(coveredWidthMm),
    drawerCount: stack.slots.length,
    gapMm: layout.settings.frontGapMm,
  };
}

function getBoxInput(
  { carcass, params, settings }: PlanLayout,
  stack: DrawerStack,
): ToolInputs['drawerBox'] {
  return {
    openingWidthMm: normalizeMm(getIntervalSize(stack.opening)),
    insideDepthMm: normalizeMm(stack.frontZ.start - carcass.inner.z.start),
    frontHeightMm: stack.frontHeightMm,
    carcassThicknessMm: params.thicknessMm,
    drawerBoxThicknessMm: stack.box.thicknessMm,
    slideMount: settings.slideMount,
    slideLengthSystem: settings.slideLengthSystem,
  };
}

function getDoorPresets(layout: PlanLayout, part: Part): PartPresets {
  const doors = layout.doors.filter(({ region }) =>
    part.panelBounds.some(
      (panel) => containsCenter(region.x, panel, 'x') && containsCenter(region.y, panel, 'y'),
    ),
  );
  // Every door of the part clears the same shelves, so that one set of stops bores them all.
  const shelves = doors.flatMap((door) => listShelvesBehindDoor(layout, door));
  return {
    hingeDrilling: createPresets(
      'Door',
      layout,
      doors.map((door) => getHingeInput(layout, part, door, shelves)),
    ),
    handlePlacement: createPresets(
      'Door',
      layout,
      doors.map((door) => getDoorHandleInput(layout, part, door)),
    ),
  };
}

function getDrawerPresets(layout: PlanLayout, part: Part): PartPresets {
  const stacks = layout.drawerStacks.filter(({ frontX, slots }) =>
    part.panelBounds.some(
      (panel) =>
        containsCenter(frontX, panel, 'x') &&
        slots.some((slot) => containsCenter(slot, panel, 'y')),
    ),
  );
  return {
    handlePlacement: createPresets('Stack', layout, [getHandleInput(layout, part)]),
    drawerFronts: createPresets(
      'Stack',
      layout,
      stacks.map((stack) => getFrontsInput(layout, stack)),
    ),
    drawerBox: createPresets(
      'Stack',
      layout,
      stacks.map((stack) => getBoxInput(layout, stack)),
    ),
  };
}

/** The tools that apply to a door or a drawer front, filled in from its design. Empty otherwise. */
export function getPartPresets(content: ProjectContent, part: Part): PartPresets {
  if (part.role !== 'door' && part.role !== 'drawerFront') return {};
  const item = content.items.find(({ id }) => id === part.itemId);
  const template = item && findPlanTemplate(item.templateId);
  const layout =
    item && template && findValidLayout(template, item.params, content.settings.construction);
  if (!layout) return {};
  return part.role === 'door' ? getDoorPresets(layout, part) : getDrawerPresets(layout, part);
}
