import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';

import type { ProjectSummary } from '@/stores/projects/projectSummary';
import { useServices } from '@/stores/StoresProvider';
import type { ProjectKind } from '@core/types';

const KIND_NAMES: Record<ProjectKind, string> = { plan: 'Plan', build: 'Build' };

/** A `timestamp` after `today` comes from another device's clock, and reads as today. */
export function formatProjectDate(timestamp: string, today: dayjs.ConfigType): string {
  const date = dayjs(timestamp);
  if (!date.isBefore(today, 'day')) return 'Today';
  if (date.add(1, 'day').isSame(today, 'day')) return 'Yesterday';
  return date.format(date.isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** Returns text such as "Plan · Today". It is refreshed when the app returns to the foreground. */
export function useProjectSubtitle({
  content,
  updatedAt,
}: Pick<ProjectSummary, 'content' | 'updatedAt'>): string {
  const { appLifecycle, clock } = useServices();
  const todayMs = useSyncExternalStore(appLifecycle.subscribeToForeground, () =>
    dayjs(clock.now()).startOf('day').valueOf(),
  );
  return `${KIND_NAMES[content.kind]} · ${formatProjectDate(updatedAt, todayMs)}`;
}
