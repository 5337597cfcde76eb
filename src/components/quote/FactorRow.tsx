import type { ComponentProps } from 'react';

import { useServices } from '@/stores/StoresProvider';
import { formatFactor, parseFactor } from '@core/quote';

import { AmountRow } from './AmountRow';

interface FactorRowProps extends Omit<ComponentProps<typeof AmountRow>, 'text' | 'parseText'> {
  value: number | null;
  max: number;
}

/** A quantity or a percentage. */
export function FactorRow({ value, max, ...rowProps }: FactorRowProps) {
  const { decimalSeparator } = useServices().locale;
  return (
    <AmountRow
      {...rowProps}
      text={value === null ? '' : formatFactor(value, decimalSeparator)}
      parseText={(text) => parseFactor(text, { max, suffix: rowProps.suffix }, decimalSeparator)}
    />
  );
}
