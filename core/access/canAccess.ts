import { findPlanTemplate } from '../catalog';
import type { ProjectContent } from '../types';
import { hasFreeLimits, type SubscriptionStatus } from './entitlement';
import type { UsageCounts, UsageKind } from './usage';

export interface Access {
  status: SubscriptionStatus;
  /** What is left of this month's free allowance. */
  remainingCounts: UsageCounts;
}

export type AccessRequest =
  | { kind: 'usePlan' | 'openTool'; name: string; isFree: boolean }
  | { kind: 'saveProject'; content: ProjectContent }
  | { kind: 'editProject'; content: ProjectContent; isSaved: boolean }
  | { kind: UsageKind | 'importProject' | 'upgrade' };

function hasProPlan({ items }: ProjectContent): boolean {
  return items.some((item) => findPlanTemplate(item.templateId)?.isFree === false);
}

/** The only rule for what Free and Pro allow. */
export function canAccess(request: AccessRequest, { status, remainingCounts }: Access): boolean {
  if (!hasFreeLimits(status)) return true;
  switch (request.kind) {
    case 'usePlan':
    case 'openTool':
      return request.isFree;
    case 'saveProject':
      return request.content.kind === 'plan' && !hasProPlan(request.content);
    case 'editProject': {
      const isSavedRoom = request.isSaved && request.content.kind === 'build';
      return !isSavedRoom && !hasProPlan(request.content);
    }
    case 'paramEdit':
    case 'optimizeRun':
      return remainingCounts[request.kind] > 0;
    case 'importProject':
    case 'upgrade':
      return false;
  }
}
