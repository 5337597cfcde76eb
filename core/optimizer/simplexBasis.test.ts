import { createDemand, getPatternValue } from './pattern';
import { createProblem } from './problem';
import { createBasis, enterBasis } from './simplexBasis';
import { createInput, createPart } from './testing/sampleInputs';

/** Three large and six small panels, after two pivots. */
function createSolvedBasis() {
  const parts = [createPart(1400, 1200, { qty: 3 }), createPart(1000, 1200, { qty: 6 })];
  const [large, small] = createProblem(createInput(parts)).panelTypes.map((panelType) =>
    createDemand(panelType, 1),
  );
  const basis = createBasis([large, small]);
  enterBasis(basis, { demands: [large, small] });
  enterBasis(basis, { demands: [small, small] });
  return basis;
}

test('meets the demands with fractional sheet counts', () => {
  expect(createSolvedBasis().rows.map((row) => row.sheetCount)).toEqual([3, 1.5]);
});

test('sets dual values at which every pattern of the basis is worth one sheet', () => {
  expect(createSolvedBasis().rows.map((row) => getPatternValue(row.pattern))).toEqual([1, 1]);
});
