import { useDeferredValue, useMemo } from 'react';

import { runDesignChecks, type DesignCheck } from '@core/project';

import { useEditedItem, type ItemIds } from './useEditedItem';

export interface DesignCheckResult {
  checks: DesignCheck[];
  /** True from an edit until its checks have run. */
  isStale: boolean;
}

/** Runs after the frame that shows a committed edit, and never during a drag. */
export function useDesignChecks(itemIds: ItemIds): DesignCheckResult {
  const edited = useEditedItem(itemIds);
  const item = useDeferredValue(edited?.item);
  const settings = useDeferredValue(edited?.settings);
  const checks = useMemo(
    () => (item && settings ? runDesignChecks(item, settings) : []),
    [item, settings],
  );
  return { checks, isStale: item !== edited?.item || settings !== edited?.settings };
}
