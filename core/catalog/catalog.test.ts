import {
  findPlanTemplate,
  getDefaultParams,
  getMountingHeightMm,
  getPlanTemplate,
  planTemplates,
  searchPlanTemplates,
} from '.';
import { PLAN_CATEGORIES } from '../types';

const searchIds = (query, category) => searchPlanTemplates(query, category).map(({ id }) => id);

describe('planTemplates', () => {
  it('has unique ids', () => {
    expect(new Set(planTemplates.map(({ id }) => id)).size).toBe(planTemplates.length);
  });

  it('has no two plans of the same structure', () => {
    const structures = planTemplates.map(({ structure: { base, top, back, bays } }) =>
      JSON.stringify([base, top, back, bays]),
    );
    expect(new Set(structures).size).toBe(planTemplates.length);
  });

  it.each(PLAN_CATEGORIES)('has at least three plans in category %s', (category) => {
    expect(searchPlanTemplates('', category).length).toBeGreaterThanOrEqual(3);
  });

  it.each(PLAN_CATEGORIES)('has a free plan in category %s', (category) => {
    expect(searchPlanTemplates('', category).some(({ isFree }) => isFree)).toBe(true);
  });

  it('finds no template for an unknown id', () => {
    expect(findPlanTemplate('hammock')).toBeUndefined();
  });
});

describe('defaults', () => {
  it('gives round inches and a 3/4 board to a maker who works in inches', () => {
    expect(getDefaultParams(getPlanTemplate('base-cabinet'), 'in')).toEqual({
      widthMm: 609.6,
      heightMm: 762,
      depthMm: 558.8,
      thicknessMm: 19.05,
      shelfCount: 1,
    });
  });

  it.each([
    ['wall-cabinet', 'mm', 1430],
    ['wall-cabinet', 'in', 1371.6],
    ['kitchen-base', 'mm', 0],
  ])('mounts %s in %s at %d', (id, unit, expected) => {
    expect(getMountingHeightMm(getPlanTemplate(id), unit)).toBe(expected);
  });
});

describe('searchPlanTemplates', () => {
  it('returns every plan for a blank query', () => {
    expect(searchPlanTemplates('  ')).toEqual(planTemplates);
  });

  it('requires every word, in any order and case', () => {
    expect(searchIds('DESK pedes')).toEqual(['pedestal-desk']);
  });

  it('matches keywords', () => {
    expect(searchIds('bedside')).toEqual(['nightstand']);
  });

  it('matches the plural of a name', () => {
    expect(searchIds('benches')).toEqual(['shoe-bench']);
  });

  it('ranks a match in the name before a keyword', () => {
    expect(searchIds('sink')).toEqual(['sink-base', 'vanity']);
  });

  it('filters by category', () => {
    expect(searchIds('tower', 'shoeRack')).toEqual(['shoe-tower']);
  });
});
