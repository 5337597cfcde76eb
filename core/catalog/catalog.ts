import type { PlanCategory } from '../types';
import { cabinetPlans } from './plans/cabinets';
import { closetPlans } from './plans/closets';
import { drawerUnitPlans } from './plans/drawerUnits';
import { kitchenPlans } from './plans/kitchen';
import { otherPlans } from './plans/other';
import { shelvingPlans } from './plans/shelving';
import { shoeRackPlans } from './plans/shoeRacks';
import { wardrobePlans } from './plans/wardrobes';
import { createPlanTemplate, type PlanTemplate } from './planTemplate';

export const categoryNames: Record<PlanCategory, string> = {
  closet: 'Closets',
  wardrobe: 'Wardrobes',
  cabinet: 'Cabinets',
  drawerUnit: 'Drawer units',
  shoeRack: 'Shoe racks',
  shelving: 'Shelving',
  other: 'Other',
};

/** Listed first, so that the first screen of the catalog shows its range. */
const FEATURED_PLAN_IDS = [
  'base-cabinet',
  'bookcase',
  'three-bay-wardrobe',
  'chest-of-drawers',
  'cube-shelves',
  'tv-unit',
];

const declarations = [
  ...cabinetPlans,
  ...kitchenPlans,
  ...wardrobePlans,
  ...closetPlans,
  ...drawerUnitPlans,
  ...shelvingPlans,
  ...shoeRackPlans,
  ...otherPlans,
];

export const planTemplates: PlanTemplate[] = [
  ...FEATURED_PLAN_IDS.flatMap((featuredId) => declarations.filter(({ id }) => id === featuredId)),
  ...declarations.filter(({ id }) => !FEATURED_PLAN_IDS.includes(id)),
].map(createPlanTemplate);

const templatesById = new Map<string | null, PlanTemplate>(
  planTemplates.map((template) => [template.id, template]),
);

/** Accepts a `SceneItem.templateId`. Undefined for null and for an id this release lacks. */
export function findPlanTemplate(id: string | null): PlanTemplate | undefined {
  return templatesById.get(id);
}

/** For an id that is written in the code. Throws a RangeError when the catalog lacks it. */
export function getPlanTemplate(id: string): PlanTemplate {
  const template = findPlanTemplate(id);
  if (!template) throw new RangeError(`unknown template id "${id}"`);
  return template;
}

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s,.-]+/)
    .filter(Boolean);
}

function matchesTerms(text: string, terms: readonly string[]): boolean {
  const words = splitWords(text);
  return terms.every((term) => words.some((word) => word.startsWith(term)));
}

/** Plans in which every word of `query` starts a word. Matches in the name come first. */
export function searchPlanTemplates(
  query: string,
  category: PlanCategory | null = null,
): PlanTemplate[] {
  // Without its plural ending, "desks" also finds "desk" and "benches" finds "bench".
  const terms = splitWords(query).map((word) => word.replace(/^(.{2,}?)e?s$/, '$1'));
  const matches = planTemplates.filter((template) => {
    if (category !== null && template.category !== category) return false;
    const { name, description, keywords } = template;
    const text = [name, description, categoryNames[template.category], ...keywords].join(' ');
    return matchesTerms(text, terms);
  });
  const nameMatches = matches.filter(({ name }) => matchesTerms(name, terms));
  return [...nameMatches, ...matches.filter((template) => !nameMatches.includes(template))];
}
