import { useMemo } from 'react';

import type { LengthDisplay } from '@core/types';

import { usePreferences } from './usePreferences';

export function useLengthDisplay(): LengthDisplay {
  const { unit, finePrecision } = usePreferences();
  return useMemo(() => ({ unit, finePrecision }), [unit, finePrecision]);
}
