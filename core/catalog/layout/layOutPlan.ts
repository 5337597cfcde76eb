import { DOUBLE_RAIL_HEIGHTS_MM, SINGLE_RAIL_HEIGHTS_MM } from '../../construction';
import type { ConstructionSettings } from '../../types';
import type { PlanTemplate, ResolvedParams } from '../planTemplate';
import { layOutBays } from './bayLayout';
import { layOutCarcass } from './carcassLayout';
import { layOutDoors } from './doorLayout';
import { layOutDrawers } from './drawerLayout';
import { layOutHangingRails } from './hangingLayout';
import { getSectionLayouts } from './sectionLayout';
import { layOutFixedShelves, layOutShelves } from './shelfLayout';
import type { PlanLayout, SectionLayout } from './types';

function layOutContent(layout: PlanLayout, section: SectionLayout): void {
  const { content, count } = section.declaration;
  switch (content) {
    case 'empty':
      return layOutShelves(layout, section, 0);
    case 'shelves':
    case 'fixedShelves':
      return layOutShelves(layout, section, count ?? layout.params.shelfCount);
    case 'drawers':
      return layOutDrawers(layout, section);
    case 'hanging':
      return layOutHangingRails(layout, section, SINGLE_RAIL_HEIGHTS_MM);
    case 'doubleHanging':
      return layOutHangingRails(layout, section, DOUBLE_RAIL_HEIGHTS_MM);
    case 'oven':
      layout.ovenNiche = { x: section.bay.opening, y: section.opening, z: layout.carcass.body.z };
  }
}

/** `params` must be within the min and max of `template.params`. */
export function layOutPlan(
  template: PlanTemplate,
  params: ResolvedParams,
  settings: ConstructionSettings,
): PlanLayout {
  const { structure } = template;
  const system = settings.measurementSystem;
  const layout: PlanLayout = {
    structure,
    params,
    settings,
    system,
    mountingHeightMm: template.mountingHeightMm?.[system] ?? 0,
    carcass: layOutCarcass(structure, params, settings, system),
    bays: [],
    shelfStacks: [],
    drawerStacks: [],
    doors: [],
    hangingRails: [],
    blindCorner: null,
    ovenNiche: null,
    violations: [],
  };

  layOutBays(layout);
  for (const bay of layout.bays) {
    const sections = getSectionLayouts(layout, bay);
    const separatorUndersidesMm = sections.slice(0, -1).map(({ opening }) => opening.end);
    layOutFixedShelves(layout, bay, separatorUndersidesMm);
    for (const section of sections) layOutContent(layout, section);
    layOutDoors(layout, sections);
  }
  return layout;
}
