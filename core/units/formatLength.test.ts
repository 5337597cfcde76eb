import { formatLength, formatRunningLength, formatSize } from '.';

describe('formatLength', () => {
  it.each([
    [610, 'mm', '610 mm'],
    [477.5, 'mm', '478 mm'],
    [610, 'cm', '61 cm'],
    [605, 'cm', '60.5 cm'],
    [610, 'in', '24 in'],
    [600, 'in', '23 5/8 in'],
    [941.3875, 'in', '37 1/16 in'],
    [35.99 * 25.4, 'in', '36 in'],
    [15.875, 'in', '5/8 in'],
    [-38.1, 'in', '-1 1/2 in'],
    [-0.1, 'mm', '0 mm'],
    [-0.1, 'in', '0 in'],
  ])('shows %d mm in %s as %s', (lengthMm, unit, expected) => {
    expect(formatLength(lengthMm, unit)).toBe(expected);
  });

  it.each([
    [477.54, 'mm', '477.5 mm'],
    [720, 'mm', '720 mm'],
    [477.5, 'cm', '47.75 cm'],
    [18.25625, 'in', '23/32 in'],
  ])('shows %d mm in %s as %s at fine precision', (lengthMm, unit, expected) => {
    expect(formatLength(lengthMm, unit, 'fine')).toBe(expected);
  });

  it.each([
    [3.2, 'mm', '3.2 mm'],
    [18.25625, 'in', '23/32 in'],
    [18, 'in', '0.709 in'],
  ])('shows %d mm in %s as %s at exact precision', (lengthMm, unit, expected) => {
    expect(formatLength(lengthMm, unit, 'exact')).toBe(expected);
  });
});

describe('formatSize', () => {
  it('writes the unit once', () => {
    expect(formatSize([600, 720, 560], 'mm')).toBe('600 × 720 × 560 mm');
  });
});

describe('formatRunningLength', () => {
  it.each([
    ['mm', '5.8 m'],
    ['in', '18.9 ft'],
  ])('shows 5758 mm in %s as %s', (unit, expected) => {
    expect(formatRunningLength(5758, unit)).toBe(expected);
  });
});
