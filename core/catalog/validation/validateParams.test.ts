import {
  describeParamError,
  findNearestValue,
  findParamError,
  getDefaultParams,
  getPlanTemplate,
  planTemplates,
  validateParams,
} from '..';
import { getDefaultConstructionSettings } from '../../construction';
import { UNITS } from '../../types';
import { parseLength } from '../../units';

const SIX_LOW_DRAWERS = { heightMm: 400, drawerCount: 6 };

function findErrors(id, params, construction) {
  return validateParams(getPlanTemplate(id), params, { construction });
}

describe('validateParams', () => {
  it.each(UNITS)('accepts the defaults of every plan in %s', (unit) => {
    const construction = getDefaultConstructionSettings(unit);
    const errors = planTemplates.flatMap((template) =>
      validateParams(template, getDefaultParams(template, unit), { construction }),
    );
    expect(errors).toEqual([]);
  });

  it('ignores a param that the plan does not offer', () => {
    expect(findErrors('bookcase', { drawerCount: 99 })).toEqual([]);
  });

  it('returns a limit for each param that can clear a violation', () => {
    const keys = ['heightMm', 'thicknessMm', 'drawerCount'];
    expect(findErrors('base-drawers', SIX_LOW_DRAWERS)).toMatchObject([
      { code: 'drawersTooLow', keys, key: 'drawerCount', bound: 'max', limit: 3 },
      { code: 'drawersTooLow', keys, key: 'heightMm', bound: 'min', limit: 738 },
    ]);
  });

  it('reports every param that is out of range', () => {
    const errors = findErrors('base-cabinet', { widthMm: 1, depthMm: 9000 });
    expect(errors.map(({ key }) => key)).toEqual(['widthMm', 'depthMm']);
  });

  it('rejects params that a construction setting makes unbuildable', () => {
    const params = { heightMm: 492 };
    const wideGap = { ...getDefaultConstructionSettings('mm'), frontGapMm: 4 };
    expect(findErrors('base-drawers', params)).toEqual([]);
    expect(findParamError(findErrors('base-drawers', params, wideGap), 'heightMm').limit).toBe(496);
  });
});

describe('describeParamError', () => {
  it.each([
    ['base-cabinet', { widthMm: 100 }, 'Width must be at least 300 mm.'],
    ['base-cabinet', { thicknessMm: 25 }, 'Thickness can be at most 19.5 mm.'],
    ['base-cabinet', { widthMm: NaN }, 'Enter a number.'],
    ['base-cabinet', { shelfCount: 1.5 }, 'Enter a whole number.'],
    ['base-cabinet', { shelfCount: 5 }, 'At this height, 4 shelves at most.'],
    ['base-drawers', SIX_LOW_DRAWERS, 'At this height, 3 drawers at most.'],
    ['base-drawers', { drawerCount: 1 }, 'At this height, 2 drawers at least.'],
    ['base-drawers', { heightMm: 100 }, 'Height must be at least 492 mm with this many drawers.'],
    ['bookcase', { shelfCount: 9 }, 'This plan takes 8 shelves at most.'],
    ['bookcase', { widthMm: 300, bayCount: 4 }, 'At this width, 2 bays at most.'],
    [
      'blind-corner-left',
      { widthMm: 850, depthMm: 650 },
      'Width must be at least 921 mm to leave room for the door.',
    ],
  ])('describes the first error of %s with %j', (id, params, expected) => {
    expect(describeParamError(findErrors(id, params)[0], 'mm')).toBe(expected);
  });

  it('names the limit of the edited param', () => {
    const error = findParamError(findErrors('bookcase', { widthMm: 1500 }), 'widthMm');
    expect(describeParamError(error, 'cm')).toBe(
      'Width can be at most 120 cm. Add a bay to go wider.',
    );
  });

  it('rounds an inch limit inward', () => {
    const [error] = findErrors('base-cabinet', { widthMm: 1300 });
    expect(describeParamError(error, 'in')).toBe('Width can be at most 47 3/16 in.');
  });

  it.each(UNITS)('names only limits that are accepted when typed back in %s', (unit) => {
    const construction = getDefaultConstructionSettings(unit);
    const retypeLimit = (template, key, valueMm) => {
      const params = { ...getDefaultParams(template, unit), [key]: valueMm };
      const error = findParamError(validateParams(template, params, { construction }), key);
      const [shownLimit] = describeParamError(error, unit).match(/\d[\d./ ]*(mm|cm|in)/);
      const retyped = { ...params, [key]: parseLength(shownLimit, unit).lengthMm };
      return validateParams(template, retyped, { construction });
    };

    const errors = planTemplates.flatMap((template) =>
      template.params
        .filter(({ kind }) => kind === 'length')
        .flatMap(({ key }) => [1, 9000].flatMap((valueMm) => retypeLimit(template, key, valueMm))),
    );
    expect(errors).toEqual([]);
  });
});

describe('findNearestValue', () => {
  it('finds the first multiple of step that passes, searching upward', () => {
    expect(findNearestValue({ from: 3, to: 1000, step: 10 }, (value) => value > 731)).toBe(740);
  });

  it('searches downward when to is below from', () => {
    expect(findNearestValue({ from: 1000, to: 0, step: 10 }, (value) => value < 731)).toBe(730);
  });

  it('returns null when no value passes', () => {
    expect(findNearestValue({ from: 0, to: 95, step: 10 }, (value) => value > 90)).toBeNull();
  });
});

it('accepts a middle bay of exactly one sheet width with a fractional thickness', () => {
  expect(findErrors('combination-wardrobe', { widthMm: 2400, thicknessMm: 19.5 })).toEqual([]);
});
