import type { Unit } from '../types';
import type { LengthErrorCode } from './parseLength';

const EXAMPLES: Record<Unit, string> = { mm: '600 or 18.5', cm: '60 or 60.5', in: '24 or 23 5/8' };

/** The message shown beside a field whose text `parseLength` refused. */
export function describeLengthError(
  errorCode: LengthErrorCode,
  fieldLabel: string,
  unit: Unit,
): string {
  switch (errorCode) {
    case 'empty':
    case 'notALength':
      return `Enter a number, like ${EXAMPLES[unit]}.`;
    case 'negative':
      return `${fieldLabel} can't be negative.`;
    case 'multipleValues':
      return 'Enter one measurement in each field.';
    case 'ambiguousSeparator':
      return 'That could mean thousands or decimals. Write it like 1200 or 1.2.';
    case 'ambiguousFraction':
      return 'Put a space between the whole number and the fraction, like 23 5/8.';
    case 'zeroDenominator':
      return "A fraction can't have 0 below the line.";
  }
}
