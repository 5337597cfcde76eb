import {
  convertConstructionSettings,
  findHingeBoring,
  findSlideLengthMm,
  getDefaultConstructionSettings,
  getDoorCount,
  getDoorHandleHoles,
  getDrawerBox,
  getDrawerHandleHoles,
  getEqualFrontSizeMm,
  getFrontedBayWidths,
  getHingeCount,
  getHingePositions,
  getLegCount,
  getOpenBayWidths,
  getScrewCount,
  getShelfSagMm,
  getShelfSpacing,
  getSystemHolePositions,
  getSystemRows,
  getWallAnchorCount,
  offsetHingesFromShelves,
} from '.';
import { convertToMm } from '../units';

const convertInches = (inches) => convertToMm(inches, 'in');

describe('convertConstructionSettings', () => {
  const metricSettings = getDefaultConstructionSettings('mm');

  it('converts the metric defaults to the inch defaults', () => {
    expect(convertConstructionSettings(metricSettings, 'inch')).toEqual(
      getDefaultConstructionSettings('in'),
    );
  });

  it('keeps a value that differs from its default', () => {
    const settings = { ...metricSettings, backThicknessMm: 8 };
    expect(convertConstructionSettings(settings, 'inch').backThicknessMm).toBe(8);
  });
});

describe('offsetHingesFromShelves', () => {
  it('moves only the hinge that meets a shelf, to its nearer side', () => {
    const shelves = [{ start: 700, end: 718 }];
    expect(offsetHingesFromShelves([100, 701, 1301], shelves, 'metric')).toEqual([100, 665, 1301]);
  });

  it('does not move a hinge onto another shelf', () => {
    const shelves = [
      { start: 640, end: 658 },
      { start: 700, end: 718 },
    ];
    expect(offsetHingesFromShelves([701], shelves, 'metric')).toEqual([753]);
  });
});

it('sizes an inch drawer box of 18 mm board a whole number of 32nds below its opening', () => {
  const { insideWidthMm } = getDrawerBox({
    openingWidthMm: convertInches(30),
    insideDepthMm: convertInches(17),
    frontHeightMm: convertInches(8),
    carcassThicknessMm: 18,
    settings: getDefaultConstructionSettings('in'),
    system: 'inch',
  });
  expect(insideWidthMm).toBe(convertInches(27 + 9 / 16));
});

describe('bays', () => {
  const division = { thicknessMm: 18, system: 'metric' };

  it('shares the remainder so that four open bays in 2000 sum to 1910', () => {
    const widthsMm = getOpenBayWidths({ ...division, widthMm: 2000, shares: [1, 1, 1, 1] });
    expect(widthsMm).toEqual([478, 478, 477, 477]);
  });

  it('divides inches into sixteenths', () => {
    const widthsMm = getOpenBayWidths({
      widthMm: convertInches(40),
      thicknessMm: convertInches(3 / 4),
      shares: [1, 1, 1],
      system: 'inch',
    });
    expect(widthsMm).toEqual([12.375, 12.3125, 12.3125].map(convertInches));
  });

  it('centers each divider on the joint between two fronts', () => {
    const widthsMm = getFrontedBayWidths({ ...division, widthMm: 1800, shares: [1, 1, 1] });
    expect(widthsMm).toEqual([573, 582, 573]);
  });
});

describe('shelves', () => {
  it('spaces shelves evenly in whole millimetres', () => {
    expect(
      getShelfSpacing({ openingMm: 1000, shelfCount: 2, thicknessMm: 18, system: 'metric' }),
    ).toEqual({ spacingsMm: [322, 321, 321], undersidesMm: [322, 661] });
  });

  it.each([
    ['melamine', 950],
    ['mdf', 870],
    ['plywood', 1240],
  ])('reaches a sag of span / 200 in %s near %d', (material, spanMm) => {
    const sagMm = getShelfSagMm({ spanMm, thicknessMm: 18, material, loadKgPerM2: 50 });
    expect(sagMm).toBeCloseTo(spanMm / 200, 1);
  });
});

describe('fronts', () => {
  it('rounds equal fronts down to a millimetre', () => {
    const input = { coveredMm: 920, frontCount: 3, gapMm: 3, system: 'metric' };
    expect(getEqualFrontSizeMm(input)).toBe(303);
  });

  it('rounds equal inch fronts down to a sixteenth', () => {
    const input = { coveredMm: convertInches(41), frontCount: 5, gapMm: 3.175, system: 'inch' };
    expect(getEqualFrontSizeMm(input)).toBe(convertInches(8.0625));
  });

  it.each([
    [613, 1],
    [614, 2],
  ])('covers a width of %d with %d doors', (widthMm, expected) => {
    expect(getDoorCount(widthMm, 3)).toBe(expected);
  });
});

describe('drawers', () => {
  const settings = getDefaultConstructionSettings('mm');
  const input = {
    openingWidthMm: 564,
    insideDepthMm: 536,
    frontHeightMm: 177,
    carcassThicknessMm: 18,
    settings,
    system: 'metric',
  };

  it.each([
    [510, 'metric', 500],
    [509, 'metric', 450],
    [900, 'metric', 700],
    [259, 'metric', null],
    [536, 'inch', 508],
  ])('selects the slide for an inside depth of %d from %s stock', (depthMm, system, expected) => {
    expect(findSlideLengthMm(depthMm, system)).toBe(expected);
  });

  it('sizes a side-mount box by its outside width', () => {
    expect(getDrawerBox(input)).toMatchObject({
      outsideWidthMm: 538,
      lengthMm: 500,
      heightMm: 120,
    });
  });

  it('sizes an undermount box by its inside width', () => {
    const box = getDrawerBox({ ...input, settings: { ...settings, slideMount: 'undermount' } });
    expect(box).toMatchObject({
      insideWidthMm: 522,
      thicknessMm: 16,
      lengthMm: 490,
      bottomRecessMm: 13,
    });
  });

  it('uses drawerBoxThicknessMm in place of the carcass thickness', () => {
    const box = getDrawerBox({ ...input, settings: { ...settings, drawerBoxThicknessMm: 12 } });
    expect(box).toMatchObject({ thicknessMm: 12, insideWidthMm: 514, bottomLengthMm: 486 });
  });

  it('returns no box when no slide fits', () => {
    expect(getDrawerBox({ ...input, insideDepthMm: 200 })).toBeNull();
  });
});

describe('hinges', () => {
  it.each([
    [900, 2],
    [901, 3],
    [1501, 4],
    [2001, 5],
  ])('gives a light door of height %d %d hinges', (heightMm, expected) => {
    const door = { heightMm, widthMm: 300, thicknessMm: 18, material: 'plywood' };
    expect(getHingeCount(door)).toBe(expected);
  });

  it('adds a hinge to a low door that weighs over 6 kg', () => {
    expect(getHingeCount({ heightMm: 850, widthMm: 600, thicknessMm: 18, material: 'mdf' })).toBe(
      3,
    );
  });

  it('spaces cups evenly between the end distances', () => {
    expect(getHingePositions(1401, 3, 'metric')).toEqual([100, 701, 1301]);
  });

  it.each([
    [16.5, 'full', 0, 23],
    [13.5, 'full', 3, 23],
    [7.5, 'half', 0, 23.5],
  ])('bores an overlay of %d for a %s hinge', (overlayMm, overlay, plateHeightMm, cupCenterMm) => {
    expect(findHingeBoring(overlayMm)).toMatchObject({
      hinge: { brand: 'Blum', overlay },
      plateHeightMm,
      cupCenterMm,
    });
  });

  it('finds no hinge for an overlay of 23.5', () => {
    expect(findHingeBoring(23.5)).toBeNull();
  });
});

describe('handles', () => {
  it('centers a handle on a drawer front', () => {
    expect(getDrawerHandleHoles({ widthMm: 597, heightMm: 177, centersMm: 128 })).toEqual([
      { xMm: 234.5, yMm: 88.5 },
      { xMm: 362.5, yMm: 88.5 },
    ]);
  });

  it.each([
    [0, [60, 188]],
    [400, [336, 464]],
    [1050, [529, 657]],
  ])('brings a door handle nearest to a height of %d', (targetHeightMm, expected) => {
    const input = { heightMm: 717, targetHeightMm, centersMm: 128, system: 'metric' };
    expect(getDoorHandleHoles(input).map((hole) => hole.yMm)).toEqual(expected);
  });
});

describe('32 mm system', () => {
  it('puts the rear row a multiple of 32 behind the front row', () => {
    expect(getSystemRows(536)).toEqual({ frontRowMm: 37, rearRowMm: 485 });
  });

  it('returns no rows for a panel that has room for only one', () => {
    expect(getSystemRows(100)).toBeNull();
  });

  it('keeps holes outside both margins', () => {
    expect(getSystemHolePositions(250, 64)).toEqual([64, 96, 128, 160]);
  });
});

describe('hardware counts', () => {
  it.each([
    [80, 2],
    [300, 2],
    [301, 3],
    [560, 4],
  ])('gives a joint of %d %d screws', (jointLengthMm, expected) => {
    expect(getScrewCount(jointLengthMm)).toBe(expected);
  });

  it('adds two legs above a width of 800', () => {
    expect([800, 801].map(getLegCount)).toEqual([4, 6]);
  });

  it('anchors a unit from a height of 686', () => {
    expect([685, 686].map((heightMm) => getWallAnchorCount(600, heightMm))).toEqual([0, 1]);
  });
});
