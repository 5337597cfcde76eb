import type { ReactNode } from 'react';

import { MissingProject } from '@/components/app/MissingProject';
import { LoadingCards } from '@/components/optimize/LoadingCards';
import { Screen, ScreenHeader } from '@/components/ui';
import { useCutList } from '@/hooks/useCutList';
import { useCutProgress } from '@/hooks/useCutProgress';
import { useLastRun } from '@/hooks/useLastRun';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { CutList } from '@core/cutList';
import type { OptimizeRun } from '@core/sheetLayout';

import { MissingRun } from './MissingRun';

interface CurrentRunGuardProps {
  projectId: string;
  /** Of the screen, while `children` is not shown. */
  title: string;
  children: (run: OptimizeRun, cutList: CutList) => ReactNode;
}

/** A screen that shows `children` only while the last run matches the project's parts. */
export function CurrentRunGuard({ projectId, title, children }: CurrentRunGuardProps) {
  const navigation = useRootNavigation();
  const project = useCutList(projectId);
  const { run, isCurrent, isLoaded: isRunLoaded } = useLastRun(projectId);
  const isLoaded = useCutProgress(projectId).isLoaded && isRunLoaded;
  if (!project) return <MissingProject />;
  if (isLoaded && run && isCurrent) return <Screen>{children(run, project.cutList)}</Screen>;
  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      {isLoaded ? <MissingRun isOutOfDate={run !== null} /> : <LoadingCards />}
    </Screen>
  );
}
