import { useStore } from 'zustand';

import { MissingProject } from '@/components/app/MissingProject';
import { FitProblemNotice } from '@/components/cutList/FitProblemNotice';
import { SaveChangesButton } from '@/components/editor/draft/SaveChangesButton';
import { ApprovalNotice } from '@/components/optimize/ApprovalNotice';
import { LoadingCards } from '@/components/optimize/LoadingCards';
import { MissingRun, OUT_OF_DATE_TEXT } from '@/components/sheets/MissingRun';
import { CurrentRunActions, OutOfDateActions, SearchActions } from '@/components/sheets/RunActions';
import { SheetList } from '@/components/sheets/SheetList';
import { SuggestionList } from '@/components/sheets/SuggestionList';
import { Notice, Screen, ScreenHeader } from '@/components/ui';
import { useCutList } from '@/hooks/useCutList';
import { useCutProgress } from '@/hooks/useCutProgress';
import { useLastRun } from '@/hooks/useLastRun';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { RootScreenProps } from '@/navigation/routes';
import { useAccountStores } from '@/stores/StoresProvider';
import { describeSheetSettings, type RunSheet } from '@core/sheetLayout';

export function SheetLayoutScreen({ navigation, route }: RootScreenProps<'SheetLayout'>) {
  const { projectId } = route.params;
  const project = useCutList(projectId);
  const { unit } = useLengthDisplay();
  const width = useWindowLayout().isLandscape ? 'grid' : 'content';
  const { runs } = useAccountStores();
  const isSearching = useStore(runs, ({ searches }) => searches[projectId] !== undefined);
  const bestRun = useStore(runs, ({ searches }) => searches[projectId]?.bestRun);
  const lastRun = useLastRun(projectId);
  const hasStartedCutting = useCutProgress(projectId).stepIndex > 0;
  if (!project) return <MissingProject />;

  const { content } = project;
  const run = isSearching ? bestRun : lastRun.run;
  const lastRunStatus = lastRun.isCurrent ? 'current' : 'outOfDate';
  const status = isSearching ? 'searching' : lastRunStatus;
  const canResize = status === 'current' && !hasStartedCutting && !project.readOnlyMessage;
  const isLoading = isSearching || !lastRun.isLoaded;

  function openSheet({ boardLayout: { boardKey }, sheetIndex }: RunSheet) {
    navigation.navigate('SheetZoom', { projectId, boardKey, sheetIndex });
  }

  function cancelRun() {
    navigation.goBack();
    runs.getState().cancelRun(projectId);
  }

  return (
    <Screen>
      <ScreenHeader
        title="Sheet layout"
        subtitle={run ? `${content.name} · ${describeSheetSettings(run, unit)}` : content.name}
        width={width}
        onBack={navigation.goBack}
      >
        <SaveChangesButton projectId={projectId} />
      </ScreenHeader>
      {run && (
        <SheetList run={run} status={status} width={width} onOpenSheet={openSheet}>
          {status === 'outOfDate' && <Notice tone="warning" {...OUT_OF_DATE_TEXT} />}
          <FitProblemNotice content={content} />
          <ApprovalNotice projectId={projectId} />
          {canResize && <SuggestionList projectId={projectId} content={content} run={run} />}
        </SheetList>
      )}
      {!run && (isLoading ? <LoadingCards width={width} /> : <MissingRun />)}
      {status === 'searching' && <SearchActions projectId={projectId} onCancel={cancelRun} />}
      {run && status === 'outOfDate' && (
        <OutOfDateActions projectId={projectId} project={project} />
      )}
      {run && status === 'current' && (
        <CurrentRunActions projectId={projectId} project={project} run={run} />
      )}
    </Screen>
  );
}
