import fc from 'fast-check';

import { drawDiagram } from './drawDiagram';
import { layOutDiagram } from './layOutDiagram';
import { getUnitSystem } from '../../construction';
import { areRectsOverlapping } from '../../drawing';
import { runTool } from '../testing/runTool';
import { toolDefinitions } from '../toolDefinitions';

const SMALLEST_SIZE = { width: 264, height: 200 };
const PHONE_SIZE = { width: 334, height: 260 };
const SAMPLE_OPTIONS = { seed: 8, numRuns: 100 };

/** Changes to the defaults: each field keeps its default or takes any value that it allows. */
function createChangesArbitrary(toolId, unit) {
  const { calculator } = toolDefinitions[toolId];
  const system = getUnitSystem(unit);
  const sections = calculator.getForm(calculator.getDefaultInput(system), { unit, system });
  const fieldChanges = sections
    .flatMap(({ fields }) => fields)
    .map((field) => {
      if (field.kind === 'choice')
        return fc.constantFrom(...field.options.map(({ values }) => values));
      const range =
        field.kind === 'count'
          ? field
          : { min: Math.ceil(field.limits.min[system]), max: Math.floor(field.limits.max[system]) };
      return fc.oneof(fc.constant({}), fc.record({ [field.key]: fc.integer(range) }));
    });
  return fc.tuple(...fieldChanges).map((changes) => Object.assign({}, ...changes));
}

function sampleLayouts(toolId) {
  return ['mm', 'in'].flatMap((unit) =>
    fc
      .sample(createChangesArbitrary(toolId, unit), SAMPLE_OPTIONS)
      .map((changes) => runTool(toolId, changes, unit))
      .flatMap(({ diagram, detailDiagram }) => [diagram, detailDiagram].filter(Boolean))
      .map((diagram) => ({ diagram, layout: layOutDiagram(diagram, SMALLEST_SIZE, unit) })),
  );
}

describe.each(Object.keys(toolDefinitions))('%s', (toolId) => {
  const samples = sampleLayouts(toolId);
  const labelRectLists = samples.map(({ layout }) =>
    layout.lines.map(({ labelRect }) => labelRect),
  );

  test('draws every dimension of its defaults on a phone', () => {
    const { diagram } = runTool(toolId, {}, 'in');
    expect(layOutDiagram(diagram, PHONE_SIZE, 'in').lines).toHaveLength(diagram.dimensions.length);
  });

  test('has finite coordinates at any valid input', () => {
    expect(samples.length).toBeGreaterThan(30);
    for (const { diagram, layout } of samples)
      expect(drawDiagram(diagram.shapes, layout)).not.toMatch(/NaN|Infinity/);
  });

  test('never overlaps two labels', () => {
    const overlapping = labelRectLists.filter((rects) =>
      rects.some((rect, index) =>
        rects.slice(0, index).some((other) => areRectsOverlapping(rect, other)),
      ),
    );
    expect(overlapping).toEqual([]);
  });

  test('keeps every label inside the view', () => {
    const outside = labelRectLists
      .flat()
      .filter(
        ({ left, top, right, bottom }) =>
          left < 0 || top < 0 || right > SMALLEST_SIZE.width || bottom > SMALLEST_SIZE.height,
      );
    expect(outside).toEqual([]);
  });
});
