import { useDeferredValue } from 'react';

import { runDesignChecks, type DesignCheck } from '@core/project';
import type { ProjectContent, SceneItem } from '@core/types';

import { useEditedItem, type ItemIds } from './useEditedItem';

type Settings = ProjectContent['settings'];

interface DesignCheckResult {
  checks: DesignCheck[];
  /** True from an edit until its checks have run. */
  isStale: boolean;
}

const NO_CHECKS: DesignCheck[] = [];

/** The tabs, the check list and the 3D view show the same checks. */
const cache = new WeakMap<SceneItem, { settings: Settings; checks: DesignCheck[] }>();

function getDesignChecks(item: SceneItem, settings: Settings): DesignCheck[] {
  const entry = cache.get(item);
  if (entry?.settings === settings) return entry.checks;
  const checks = runDesignChecks(item, settings);
  cache.set(item, { settings, checks });
  return checks;
}

/**
 * Runs after the frame that shows a committed edit, and never during a drag. While `isEnabled`,
 * the caller therefore renders twice for each edit.
 */
export function useDesignChecks(itemIds: ItemIds, isEnabled = true): DesignCheckResult {
  const editedItem = useEditedItem(itemIds);
  const latest = isEnabled ? editedItem : null;
  const item = useDeferredValue(latest?.item);
  const settings = useDeferredValue(latest?.settings);
  return {
    checks: item && settings ? getDesignChecks(item, settings) : NO_CHECKS,
    isStale: item !== latest?.item || settings !== latest?.settings,
  };
}
