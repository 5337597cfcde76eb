import { sumValues } from '../geometry';
import { getPartPresets } from './partPresets';
import { getPlanTemplate, planTemplates } from '../catalog';
import { createPlanProject, generateDesign } from '../project';
import { formatSize } from '../units';
import { runTool } from './testing/runTool';

function createPlan(template, unit) {
  const content = createPlanProject(template, { itemId: 'a', unit });
  return { content, unit, model: generateDesign(content).items[0].model };
}

/** The tool's result for each preset of each part that it applies to. */
function runPartTools({ content, model, unit }, toolId) {
  return model.parts.flatMap((part) =>
    (getPartPresets(content, part)[toolId] ?? []).map(({ label, input, system }) => ({
      part,
      label,
      ...runTool(toolId, input, unit, system),
    })),
  );
}

function formatPartSize({ lengthMm, widthMm }, unit) {
  return formatSize([lengthMm, widthMm], unit, 'fine');
}

function formatPoint(x, y) {
  return formatSize([x, y], 'mm', 'exact');
}

describe.each(['mm', 'in'])('for every plan in %s', (unit) => {
  const plans = planTemplates.map((template) => createPlan(template, unit));

  test('the hinge counts add up to the hardware list', () => {
    for (const plan of plans) {
      const countsByPart = new Map(
        runPartTools(plan, 'hingeDrilling').map(({ part, values }) => [
          part,
          part.qty * Number(values.Hinges),
        ]),
      );
      const hinges = plan.model.hardware.filter(({ kind }) => kind === 'hinge');
      expect(sumValues([...countsByPart.values()])).toBe(sumValues(hinges.map(({ qty }) => qty)));
    }
  });

  test('the handle holes lie under the handles of the model', () => {
    for (const plan of plans) {
      const { fittings, parts } = plan.model;
      const fronts = parts
        .filter(({ role }) => role === 'door' || role === 'drawerFront')
        .flatMap((part) => part.panelBounds);
      const expectedCenters = fronts.map(({ motionId, position: origin }) => {
        const { position, size } = fittings.find((fitting) => fitting.motionId === motionId);
        return formatPoint(position.x + size.x / 2 - origin.x, position.y + size.y / 2 - origin.y);
      });
      const centers = runPartTools(plan, 'handlePlacement').map(({ diagram }) => {
        const [first, second] = diagram.shapes
          .filter(({ kind }) => kind === 'hole')
          .map(({ center }) => center);
        return formatPoint((first[0] + second[0]) / 2, (first[1] + second[1]) / 2);
      });
      expect(new Set(centers)).toEqual(new Set(expectedCenters));
    }
  });

  test.each([
    ['drawerFronts', 'Front 1', 'drawerFront'],
    ['drawerBox', '2 sides', 'drawerSide'],
    ['drawerBox', 'Front and back', 'drawerEnd'],
    ['drawerBox', 'Bottom', 'drawerBottom'],
  ])('%s gives "%s" the sizes of the %s parts', (toolId, rowLabel, role) => {
    for (const plan of plans) {
      const sizes = runPartTools(plan, toolId).map(({ values }) => values[rowLabel]);
      const parts = plan.model.parts.filter((part) => part.role === role);
      expect(new Set(sizes)).toEqual(new Set(parts.map((part) => formatPartSize(part, unit))));
    }
  });
});

test('doors of one size get a preset for each overlay', () => {
  const results = runPartTools(
    createPlan(getPlanTemplate('four-door-wardrobe'), 'mm'),
    'hingeDrilling',
  );
  expect(results.map(({ label, values }) => [label, values.Type])).toEqual([
    ['Doors 1, 4', 'Full overlay'],
    ['Doors 2, 3', 'Half overlay'],
  ]);
});

test('the middle hinge of a door clears the shelf behind it', () => {
  const { content } = createPlan(getPlanTemplate('base-cabinet'), 'mm');
  content.items[0].params.heightMm = 1000;
  const { model } = generateDesign(content).items[0];
  const [{ values }] = runPartTools({ content, model, unit: 'mm' }, 'hingeDrilling');
  // The shelf is 489.5 to 507.5 below the door's top.
  expect(values['Hinge 2, moved to clear a shelf']).toBe('543 mm');
});

test('a side has no presets', () => {
  const { content, model } = createPlan(getPlanTemplate('base-cabinet'), 'mm');
  expect(
    getPartPresets(
      content,
      model.parts.find(({ role }) => role === 'side'),
    ),
  ).toEqual({});
});
