import fc from 'fast-check';

import { applyDesignFix, describeDesignFix, describeDesignProblem, runDesignChecks } from '.';
import { createBuildProject, createCustomBoxItem, createPlanItem, generateItemModel } from '..';
import { getPlanTemplate, planTemplates, validateParams } from '../../catalog';
import { createInputArbitrary, repairParams } from '../../catalog/testing/planCases';

const ROOM = { widthMm: 4000, depthMm: 3000, heightMm: 2400 };
const settings = { ...createBuildProject('mm').settings, room: ROOM };

function createItem(id, params, fields = {}) {
  return { ...createPlanItem(getPlanTemplate(id), { id: 'a', unit: 'mm' }), params, ...fields };
}

function describeChecks(item, unit = 'mm') {
  return runDesignChecks(item, settings).map(
    (check) => `${describeDesignProblem(check, unit)} ${describeDesignFix(check.fix, unit)}.`,
  );
}

describe('runDesignChecks', () => {
  it.each(['mm', 'in'])('raises nothing for any default plan in %s', (unit) => {
    const unitSettings = { ...createBuildProject(unit).settings, room: ROOM };
    const checks = planTemplates.flatMap((template) =>
      runDesignChecks(createPlanItem(template, { id: template.id, unit }), unitSettings),
    );
    expect(checks).toEqual([]);
  });

  it.each([
    ['four-door-wardrobe', { widthMm: 2400 }, 'These shelves will sag about 7 mm. Add a divider.'],
    ['base-cabinet', { widthMm: 1100 }, 'This shelf will sag about 7 mm. Use 18 mm plywood.'],
    ['pedestal-desk', { widthMm: 1600 }, 'The top will sag about 8 mm. Use 25 mm melamine.'],
    [
      'base-cabinet',
      { heightMm: 500 },
      'This door is wider than it is high, so it will drop on its hinges. Make it 600 mm high.',
    ],
    [
      'two-door-wardrobe',
      { depthMm: 500 },
      'Hangers need 530 mm inside, and this is only 476 mm deep. Make it 560 mm deep.',
    ],
    [
      'double-hang-closet',
      { widthMm: 1400, bayCount: 1 },
      'A hanging rail 1358 mm long will bend under a full load. Add a divider.',
    ],
    [
      'chest-of-drawers',
      { widthMm: 950 },
      'A drawer 888 mm wide will twist and bind on slides this short. Make it 490 mm deep.',
    ],
    [
      'two-door-wardrobe',
      { heightMm: 2350 },
      'Standing this up takes 2425 mm, and the room is 2400 mm high. Make it 2320 mm high.',
    ],
  ])('checks %s with %j', (id, params, expected) => {
    expect(describeChecks(createItem(id, params))).toEqual([expected]);
  });

  it('describes a heavy door in pounds for a maker who works in inches', () => {
    const params = { widthMm: 1200, heightMm: 2300, thicknessMm: 19 };
    const item = createItem('two-door-wardrobe', params, { frontMaterial: 'mdf' });
    expect(describeChecks(item, 'in')).toEqual([
      'Each door weighs about 42 lb, which strains its hinges. Use plywood fronts.',
    ]);
  });

  it('offers a round inch size for an inch design', () => {
    const params = { widthMm: 914.4, heightMm: 2133.6, depthMm: 457.2 };
    const inchSettings = createBuildProject('in').settings;
    const [check] = runDesignChecks(createItem('two-door-wardrobe', params), inchSettings);
    expect(check.fix).toMatchObject({ key: 'depthMm', value: 558.8 });
  });

  it('names only the parts that fail', () => {
    const item = createItem('reach-in-closet', { widthMm: 1850 });
    const [{ partIds }] = runDesignChecks(item, settings);
    const { parts } = generateItemModel(item, settings.construction);
    expect(parts.filter(({ id }) => partIds.includes(id))).toMatchObject([
      { label: 'Fixed shelf', lengthMm: 1198 },
    ]);
  });

  it('ignores the diagonal when there is no room', () => {
    const item = createItem('two-door-wardrobe', { heightMm: 2400 });
    expect(runDesignChecks(item, { ...settings, room: null })).toEqual([]);
  });

  it('offers no fix when no accepted size clears the check', () => {
    const lowRoom = { ...settings, room: { ...ROOM, heightMm: 1500 } };
    expect(runDesignChecks(createItem('pantry', {}), lowRoom)).toMatchObject([{ fix: null }]);
  });

  it('raises nothing for a custom box', () => {
    const box = createCustomBoxItem({ id: 'b', name: 'Box', customBox: { w: 9, h: 9000, d: 9 } });
    expect(runDesignChecks(box, settings)).toEqual([]);
  });
});

describe('applyDesignFix', () => {
  it('gives a valid item without the fixed check and without a new one', () => {
    const arbitrary = fc
      .constantFrom(...planTemplates)
      .chain((template) => fc.tuple(fc.constant(template), createInputArbitrary(template)));
    const property = fc.property(arbitrary, ([template, { params, construction }]) => {
      const item = createItem(template.id, repairParams(template, params, construction));
      const checks = runDesignChecks(item, { construction, room: ROOM });
      const check = checks.find(({ fix }) => fix !== null);
      fc.pre(check !== undefined);

      const fixed = applyDesignFix(item, check.fix);
      const otherCodes = checks.filter((other) => other !== check).map(({ code }) => code);
      const codes = runDesignChecks(fixed, { construction, room: ROOM }).map(({ code }) => code);
      expect(validateParams(template, fixed.params, { construction })).toEqual([]);
      expect(otherCodes).toEqual(expect.arrayContaining(codes));
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});
