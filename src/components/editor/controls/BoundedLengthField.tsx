import clamp from 'lodash/clamp';

import { LengthField, type LengthFieldProps } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { formatLength } from '@core/units';

interface BoundedLengthFieldProps extends Omit<LengthFieldProps, 'unit' | 'allowNegative'> {
  minMm: number;
  maxMm: number;
  /** Precedes the limits in the error message. */
  errorPrefix?: string;
}

/** A length in the maker's unit that is refused outside its limits. */
export function BoundedLengthField({
  minMm,
  maxMm,
  errorPrefix = 'Enter a length',
  onCommit,
  ...fieldProps
}: BoundedLengthFieldProps) {
  const { unit } = useLengthDisplay();
  const formatLimit = (lengthMm: number) => formatLength(lengthMm, unit, fieldProps.precision);

  function commitLength(lengthMm: number) {
    const limitedMm = clamp(lengthMm, minMm, maxMm);
    // A limit is shown rounded, and is accepted when it is typed as shown.
    if (formatLimit(lengthMm) === formatLimit(limitedMm)) return onCommit(limitedMm);
    return `${errorPrefix} from ${formatLimit(minMm)} to ${formatLimit(maxMm)}.`;
  }

  return (
    <LengthField {...fieldProps} unit={unit} allowNegative={minMm < 0} onCommit={commitLength} />
  );
}
