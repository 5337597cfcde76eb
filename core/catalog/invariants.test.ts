import fc from 'fast-check';

import { generateParts, getDefaultParams, getPlanTemplate, planTemplates } from '.';
import { getDefaultConstructionSettings } from '../construction';
import { findInvariantViolations } from './testing/findInvariantViolations';
import { createInputArbitrary, listLimitCases, repairParams } from './testing/planCases';

const RUNS_PER_PLAN = Number(process.env.PLAN_RUN_COUNT ?? 25);

function findViolations(planCase) {
  const { template, params, construction } = planCase;
  const model = generateParts(template, params, { construction });
  return findInvariantViolations(model, planCase).map((violation) => ({ violation, params }));
}

describe.each(planTemplates)('$id', (template) => {
  it.each(['mm', 'in'])('is buildable at every combination of limits in %s', (unit) => {
    expect(listLimitCases(template, unit).flatMap(findViolations)).toEqual([]);
  });

  it('is buildable with random params and construction settings', () => {
    const property = fc.property(createInputArbitrary(template), (input) => {
      const params = repairParams(template, input.params, input.construction);
      expect(findViolations({ ...input, template, params })).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: RUNS_PER_PLAN });
  });
});

describe('findInvariantViolations', () => {
  const movePanel = (axis, distanceMm) => (part) => {
    part.panelBounds[0].position[axis] += distanceMm;
  };
  const assignFields = (fields) => (part) => Object.assign(part, fields);

  it.each([
    ['intersects', 'back', movePanel('z', 1)],
    ['is unsupported', 'shelf', movePanel('y', 5000)],
    ['bounds differ', 'top', movePanel('y', 1)],
    ['side clearance', 'drawerSide', movePanel('x', -1)],
    ['lacks clearance', 'drawerSide', movePanel('y', -1)],
    ['is obstructed', 'drawerBottom', movePanel('y', -30)],
    ['no upright behind its hinges', 'door', movePanel('x', 20)],
    ['no band on visible edge', 'divider', assignFields({ edges: {} })],
    ['not positive', 'top', assignFields({ widthMm: 0 })],
    ['does not fit a sheet', 'top', assignFields({ lengthMm: 2421 })],
    ['differs from its 3D boxes', 'door', assignFields({ qty: 9 })],
    ['not a multiple of 1', 'door', assignFields({ widthMm: 500.5 })],
    ['in 0 assembly steps', 'side', assignFields({ id: 'other' })],
  ])('reports "%s" for a corrupted %s', (expectedMessage, role, corruptPart) => {
    const template = getPlanTemplate('sideboard');
    const params = getDefaultParams(template, 'mm');
    const model = generateParts(template, params);
    corruptPart(model.parts.find((part) => part.role === role));

    const planCase = { template, params, construction: getDefaultConstructionSettings('mm') };
    expect(findInvariantViolations(model, planCase)).toContainEqual(
      expect.stringContaining(expectedMessage),
    );
  });
});
