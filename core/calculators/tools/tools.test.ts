import { convertInches, runTool } from '../testing/runTool';
import { toolDefinitions } from '../toolDefinitions';

describe('every tool', () => {
  const toolIds = Object.keys(toolDefinitions);

  test.each(toolIds)('%s has defaults that need no warning in any unit', (toolId) => {
    for (const unit of ['mm', 'cm', 'in']) {
      const result = runTool(toolId, {}, unit);
      expect(result.ok).toBe(true);
      expect(result.advice?.tone).not.toBe('warning');
    }
  });

  test.each(toolIds.filter((toolId) => toolId !== 'unitConversion'))(
    '%s shows no millimetres in inches',
    (toolId) => {
      const { values, advice } = runTool(toolId, {}, 'in');
      expect(JSON.stringify([values, advice])).not.toMatch(/\bmm\b/);
    },
  );

  test('only unit conversion, squareness and shelf spacing are free', () => {
    expect(toolIds.filter((toolId) => toolDefinitions[toolId].isFree)).toEqual([
      'unitConversion',
      'squareness',
      'shelfSpacing',
    ]);
  });

  test.each([
    ['mm', 0, 'Span must be at least 50 mm.'],
    ['cm', 3001, 'Span can be 300 cm at most.'],
    ['in', 9000, 'Span can be 120 in at most.'],
  ])('a length outside its limits names the limit in %s', (unit, spanMm, message) => {
    expect(runTool('shelfSag', { spanMm }, unit)).toMatchObject({ fieldKey: 'spanMm', message });
  });
});

describe('unitConversion', () => {
  test('converts 1000 mm and marks rounded fractions', () => {
    expect(runTool('unitConversion', { lengthMm: 1000 }).values).toMatchObject({
      Centimetres: '100',
      Metres: '1 m',
      Inches: '≈ 39 3/8',
      'Decimal inches': '39.3701 in',
      'Feet and inches': '≈ 3 ft 3 3/8 in',
    });
  });

  test('converts 23/32 in exactly', () => {
    expect(runTool('unitConversion', { lengthMm: 18.25625 }, 'in').values).toMatchObject({
      Millimetres: '18.26',
      Inches: '23/32',
      'To 1/16 in': '≈ 3/4 in',
    });
  });

  test('carries 35.99 in over into whole feet', () => {
    const { values } = runTool('unitConversion', { lengthMm: convertInches(35.99) }, 'in');
    expect(values['Feet and inches']).toBe('≈ 3 ft 0 in');
  });
});

describe('shelfSpacing', () => {
  test('gives the remainder to the lowest spaces', () => {
    // 1000 - 3 × 18 = 946 = 237 + 237 + 236 + 236
    expect(runTool('shelfSpacing', { openingMm: 1000 }).values).toMatchObject({
      'Clear space': '≈ 237',
      'Shelf 1': '237 mm',
      'Shelf 2': '492 mm',
      'Shelf 3': '746 mm',
    });
  });

  test('marks shelf centres in inches', () => {
    // (36 - 2 × 3/4) / 3 = 11 1/2
    const changes = { openingMm: convertInches(36), shelfCount: 2, markFraction: 0.5 };
    expect(runTool('shelfSpacing', changes, 'in').values).toMatchObject({
      'Clear space': '11 1/2',
      'Shelf 1': '11 7/8 in',
      'Shelf 2': '24 1/8 in',
    });
  });

  test('names the most shelves that fit', () => {
    expect(runTool('shelfSpacing', { openingMm: 100, shelfCount: 4 }).message).toBe(
      'At this height, 3 shelves at most.',
    );
  });
});

describe('squareness', () => {
  test('finds a lean of 5 mm to the right', () => {
    // Top corners at (5, 600) and (805, 600): the diagonals are 1004 and 996.
    const { values, advice } = runTool('squareness', { diagonalAMm: 1004, diagonalBMm: 996 });
    expect(values).toEqual({ 'When square': '1000', Difference: '8', 'Lean at the top': '5' });
    expect(advice.message).toBe('Clamp along diagonal A until both read 1000 mm.');
  });

  test('finds a lean of 5/32 in to the left', () => {
    const changes = { diagonalAMm: convertInches(39.875), diagonalBMm: convertInches(40.125) };
    const { values, advice } = runTool('squareness', changes, 'in');
    expect(values).toEqual({ 'When square': '40', Difference: '1/4', 'Lean at the top': '5/32' });
    expect(advice.title).toBe('Out of square: the top leans left');
  });

  test('accepts a difference of exactly 1/16 in', () => {
    expect(runTool('squareness', { diagonalAMm: convertInches(40.0625) }, 'in').advice.title).toBe(
      'Square',
    );
  });

  test('does not accept equal diagonals that are impossible for the size', () => {
    expect(runTool('squareness', { diagonalAMm: 900, diagonalBMm: 900 }).advice.title).toBe(
      "These diagonals don't fit this size",
    );
  });
});

describe('drawerFronts', () => {
  test('rounds equal fronts down and gives the gaps the rest', () => {
    // 722 / 4 = 180.5 = 177 + 3.5
    expect(runTool('drawerFronts', { coveredHeightMm: 722 }).values).toMatchObject({
      'Front 4': '177 × 597 mm',
      'Actual gap': '3.5',
    });
  });

  test('graduates fronts by the step', () => {
    // 132 + 162 + 192 + 222 + 4 × 3 = 720
    expect(runTool('drawerFronts', { isGraduated: true }).values).toMatchObject({
      'Front 1': '132 × 597 mm',
      'Front 4': '222 × 597 mm',
      'Lower edge of front 1': '586.5 mm',
      'Lower edge of front 3': '226.5 mm',
      'Lower edge of front 4': '1.5 mm',
    });
  });

  test('graduates fronts in inches', () => {
    // 9 + 10 + 11 = 30, each less 1/8
    expect(
      runTool('drawerFronts', { isGraduated: true, drawerCount: 3 }, 'in').values,
    ).toMatchObject({
      'Front 1': '8 7/8 × 23 7/8 in',
      'Front 3': '10 7/8 × 23 7/8 in',
      'Lower edge of front 2': '11 1/16 in',
    });
  });

  test('refuses a step that leaves no top front', () => {
    expect(runTool('drawerFronts', { isGraduated: true, stepMm: 100 }).fieldKey).toBe('stepMm');
  });
});

describe('handlePlacement', () => {
  function getHoles(changes, unit) {
    return runTool('handlePlacement', changes, unit).tables.map(({ rows }) =>
      rows.map(({ label, value }) => `${label} ${value}`),
    );
  }

  test('measures from the opening edge and the top of a door', () => {
    expect(getHoles({ centersMm: 128 }, 'mm')).toEqual([
      ['From the right 40 mm', 'From the top 188 mm'],
      ['From the right 40 mm', 'From the top 60 mm'],
    ]);
  });

  test('measures from the bottom left of a wall door that is hinged on the right', () => {
    expect(
      getHoles(
        { hingeSide: 'right', position: 'bottom', edgeDistanceMm: 32, endDistanceMm: 50 },
        'mm',
      ),
    ).toEqual([
      ['From the left 32 mm', 'From the bottom 50 mm'],
      ['From the left 32 mm', 'From the bottom 210 mm'],
    ]);
  });

  test('centres a 3 3/4 in handle on a 24 x 7 in drawer front', () => {
    expect(
      getHoles(
        { front: 'drawer', heightMm: convertInches(7), centersMm: convertInches(3.75) },
        'in',
      ),
    ).toEqual([
      ['From the left 10 1/8 in', 'From the top 3 1/2 in'],
      ['From the left 13 7/8 in', 'From the top 3 1/2 in'],
    ]);
  });

  test('gives a knob one hole', () => {
    expect(getHoles({ front: 'drawer', heightMm: 177, centersMm: 0 }, 'mm')).toEqual([
      ['From the left 298.5 mm', 'From the top 88.5 mm'],
    ]);
  });

  test.each([
    ['centersMm', { front: 'drawer', widthMm: 300, centersMm: 320 }],
    ['edgeDistanceMm', { edgeDistanceMm: 600 }],
    ['heightMm', { heightMm: 279 }],
    ['customHeightMm', { position: 'custom', customHeightMm: 700 }],
  ])('refuses a %s that puts a hole off the front', (fieldKey, changes) => {
    expect(runTool('handlePlacement', changes).fieldKey).toBe(fieldKey);
  });
});

describe('hingeDrilling', () => {
  test('drills a 717 x 597 door with an overlay of 16.5', () => {
    // 16.5 - 11 = 5.5 to the cup, and 17.5 more to its centre.
    expect(runTool('hingeDrilling').values).toMatchObject({
      Hinges: '2',
      'Hinge 1': '100 mm',
      'Hinge 2': '617 mm',
      'Edge to centre': '23',
      'Edge to screws': '32.5 mm',
      'Plate height': '0',
    });
  });

  test('drills a 48 in door with an overlay of 5/8 in', () => {
    // 15.875 - 11 + 17.5 = 22.375 mm
    expect(runTool('hingeDrilling', { heightMm: convertInches(48) }, 'in').values).toMatchObject({
      Hinges: '3',
      'Hinge 2': '24 in',
      'Hinge 3': '44 in',
      'Edge to centre': '0.881',
    });
  });

  test('raises the plate for an overlay of 12', () => {
    expect(runTool('hingeDrilling', { overlayMm: 12 }).values).toMatchObject({
      'Plate height': '3',
      'Edge to centre': '21.5',
    });
  });

  test("uses the maker's own hinge figures", () => {
    const changes = { fullConstantMm: 13, cupDiameterMm: 26, endDistanceMm: 80 };
    expect(runTool('hingeDrilling', changes).values).toMatchObject({
      'Edge to centre': '16.5',
      'Hinge 2': '637 mm',
    });
  });

  test('names the overlays that the hinges reach', () => {
    expect(runTool('hingeDrilling', { overlayMm: 22 }).message).toBe(
      'The overlay can be 5 to 18 mm with a full overlay hinge, or 0 to 8.5 mm with a half overlay hinge.',
    );
  });

  test.each([
    ['a cup that breaks through', { thicknessMm: 12 }, 'thicknessMm'],
    ['hinges that collide', { heightMm: 220 }, 'endDistanceMm'],
    ['screws inside the cup', { screwSpacingMm: 24 }, 'screwSpacingMm'],
  ])('refuses %s', (_title, changes, fieldKey) => {
    expect(runTool('hingeDrilling', changes).fieldKey).toBe(fieldKey);
  });
});

describe('drawerBox', () => {
  test('sizes a side-mount box for an opening of 564', () => {
    expect(runTool('drawerBox', { drawerBoxThicknessMm: 18 }).values).toMatchObject({
      'Box width': '538',
      '2 sides': '500 × 120 mm',
      'Front and back': '502 × 120 mm',
      Bottom: '512 × 474 mm',
    });
  });

  test('sizes an undermount box for an opening of 22 1/2 in', () => {
    // 22 1/2 - 1 21/32 = 20 27/32 inside; the 22 in slide less 3/8.
    expect(runTool('drawerBox', { slideMount: 'undermount' }, 'in').values).toMatchObject({
      'Slide length': '22 in',
      '2 sides': '21 5/8 × 4 1/2 in',
      'Front and back': '20 27/32 × 4 1/2 in',
    });
  });

  test('warns that undermount slides need thinner board', () => {
    const { advice } = runTool('drawerBox', { slideMount: 'undermount', drawerBoxThicknessMm: 18 });
    expect(advice.title).toBe('Cut this box from 16 mm board');
  });

  test.each([
    ['insideDepthMm', 259],
    ['openingWidthMm', 100],
    ['frontHeightMm', 100],
  ])('refuses an %s of %d', (fieldKey, lengthMm) => {
    expect(runTool('drawerBox', { [fieldKey]: lengthMm }).fieldKey).toBe(fieldKey);
  });
});

describe('lineBoring', () => {
  test('lays out a 720 x 536 side', () => {
    // 720 - 2 × 104 = 16 × 32; 37 + 14 × 32 = 485
    expect(runTool('lineBoring').values).toMatchObject({
      'Holes a row': '17',
      'Front row': '37',
      'Rear row': '485',
      'Holes 16–17': '584 · 616 mm',
    });
  });

  test('keeps the exact pitch in inches', () => {
    expect(runTool('lineBoring', {}, 'in').values).toMatchObject({
      'Front row': '1.457',
      'Holes 1–3': '4 · 5.26 · 6.52 in',
    });
  });

  test('says when the two ends differ', () => {
    expect(runTool('lineBoring', { firstHoleMm: 100 }).advice.message).toMatch(
      /^The last hole is 108 mm from the top/,
    );
  });

  test('names the depth that two rows need', () => {
    expect(runTool('lineBoring', { insideDepthMm: 105 }).message).toBe(
      'Two rows need an inside depth of 106 mm.',
    );
  });

  test('refuses a first hole past the middle', () => {
    expect(runTool('lineBoring', { firstHoleMm: 400 }).fieldKey).toBe('firstHoleMm');
  });
});

describe('shelfSag', () => {
  test('agrees with 5wL⁴ / 384EI for 18 mm melamine', () => {
    // A strip 300 deep: w = 0.1832 N/mm, I = 145800 mm⁴, E = 2800 N/mm².
    expect(runTool('shelfSag').values).toEqual({
      Sag: '2.4',
      'Sag limit': '4',
      'Longest span': '940',
    });
  });

  test('agrees with 5wL⁴ / 384EI for books on 3/4 in plywood', () => {
    // A strip 12 in deep: w = 1.886 lb/in, I = 0.4219 in⁴, E = 870200 psi.
    const changes = { spanMm: convertInches(48), material: 'plywood', load: 'books' };
    expect(runTool('shelfSag', changes, 'in').values).toEqual({
      Sag: '0.355',
      'Sag limit': '0.24',
      'Longest span': '42',
    });
  });

  test.each([
    [600, 'success'],
    [940, 'accent'],
    [960, 'warning'],
  ])('rates a span of %d mm as %s', (spanMm, tone) => {
    expect(runTool('shelfSag', { spanMm }).advice.tone).toBe(tone);
  });

  test('gives no figure beyond the range of the beam formula', () => {
    expect(runTool('shelfSag', { spanMm: 2000, thicknessMm: 6 }).fieldKey).toBe('spanMm');
  });
});
