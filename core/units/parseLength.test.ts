import fc from 'fast-check';

import { describeLengthError, formatLength, parseLength } from '.';

describe('parseLength', () => {
  it.each([
    ['600', 'mm', 600],
    [' 600 ', 'mm', 600],
    ['600.', 'mm', 600],
    ['６００', 'mm', 600],
    ['1 200', 'mm', 1200],
    ['3,2', 'mm', 3.2],
    ['600.075', 'mm', 600.075],
    ['60,5', 'cm', 605],
    ['60.5', 'cm', 605],
    ['1,2 m', 'mm', 1200],
    ['60 CM', 'mm', 600],
    ['18mm', 'in', 18],
    ['48', 'in', 1219.2],
    ['.75', 'in', 19.05],
    ['23.625', 'in', 600.075],
    ['23 5/8', 'in', 600.075],
    ['23-5/8', 'in', 600.075],
    ['23⅝', 'in', 600.075],
    ['23 5/8 in.', 'mm', 600.075],
    ['5/8', 'in', 15.875],
    ['23/32', 'in', 18.25625],
    ['0.71875', 'in', 18.25625],
    ['37 1/16', 'in', 941.3875],
    ['37-1/16', 'in', 941.3875],
    ['37.0625', 'in', 941.3875],
    ['24"', 'mm', 609.6],
    ['24”', 'mm', 609.6],
    ['24″', 'mm', 609.6],
    [`2'`, 'in', 609.6],
    [`2' 6"`, 'in', 762],
    ['2’-6 1/2”', 'mm', 774.7],
    ['2 ft 6', 'cm', 762],
  ])('reads %s in %s as %d mm', (text, unit, lengthMm) => {
    expect(parseLength(text, unit)).toEqual({ ok: true, lengthMm });
  });

  it.each([
    ['', 'mm', 'empty'],
    ['wide', 'mm', 'notALength'],
    ['600abc', 'mm', 'notALength'],
    ['1e3', 'mm', 'notALength'],
    ['1.2.3', 'mm', 'notALength'],
    ['23 5', 'in', 'notALength'],
    ['9'.repeat(400), 'mm', 'notALength'],
    ['-3', 'mm', 'negative'],
    ['1,200', 'mm', 'ambiguousSeparator'],
    ['1.200', 'mm', 'ambiguousSeparator'],
    ['1000*600', 'mm', 'multipleValues'],
    ['2440 x 1220 mm', 'mm', 'multipleValues'],
    ['235/8', 'in', 'ambiguousFraction'],
    ['5/0', 'in', 'zeroDenominator'],
  ])('refuses %s in %s with %s', (text, unit, errorCode) => {
    expect(parseLength(text, unit)).toEqual({ ok: false, errorCode });
  });

  it('applies a minus sign to the whole mixed number when allowNegative is set', () => {
    expect(parseLength('-1 1/2', 'in', { allowNegative: true })).toEqual({
      ok: true,
      lengthMm: -38.1,
    });
  });

  it('reads back any formatted length to within half a display step', () => {
    const halfStepsMm = { mm: 0.5, cm: 0.5, in: 25.4 / 32 };
    fc.assert(
      fc.property(
        fc.double({ min: 0, max: 9999, noNaN: true }),
        fc.constantFrom('mm', 'cm', 'in'),
        (lengthMm, unit) => {
          const result = parseLength(formatLength(lengthMm, unit), 'mm');
          expect(Math.abs(result.lengthMm - lengthMm)).toBeLessThan(halfStepsMm[unit] + 1e-5);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('describeLengthError', () => {
  it('names the field whose value is negative', () => {
    expect(describeLengthError('negative', 'Blade width', 'mm')).toBe(
      "Blade width can't be negative.",
    );
  });
});
