import { useAccess } from '@/hooks/useAccess';
import type { UsageCounts, UsageKind } from '@core/access';
import { formatCount } from '@core/cutList';

import { UpgradeRow } from './UpgradeRow';

const NOUNS: Record<UsageKind, string> = { paramEdit: 'free edit', optimizeRun: 'free run' };
const WARNING_COUNTS: UsageCounts = { paramEdit: 5, optimizeRun: 1 };

/** What is left of one free allowance. A subscriber sees nothing. */
export function AllowanceRow({ kind }: { kind: UsageKind }) {
  const count = useAccess((access) => access.remainingCounts[kind]);
  const amount = count === 0 ? `No ${NOUNS[kind]}s` : formatCount(count, NOUNS[kind]);
  return (
    <UpgradeRow message={`${amount} left this month`} isWarning={count <= WARNING_COUNTS[kind]} />
  );
}
