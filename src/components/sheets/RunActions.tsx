import { useState } from 'react';
import { useStore } from 'zustand';

import { ExportPdfSheet } from '@/components/export';
import { RunButton } from '@/components/optimize/RunButton';
import { AllowanceRow } from '@/components/paywall/AllowanceRow';
import { ActionBar, Button, ProgressBar, Text } from '@/components/ui';
import type { DraftCutList } from '@/hooks/useCutList';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useAccountStores } from '@/stores/StoresProvider';
import type { OptimizeRun } from '@core/sheetLayout';

interface ProjectProps {
  projectId: string;
  project: DraftCutList;
}

/** The only component that renders on each progress report. */
export function SearchActions({
  projectId,
  onCancel,
}: {
  projectId: string;
  onCancel: () => void;
}) {
  const fraction = useStore(
    useAccountStores().runs,
    (state) => state.searches[projectId]?.fraction,
  );
  return (
    <ActionBar
      header={
        <>
          <Text variant="label" color="textSecondary">
            Looking for a better layout…
          </Text>
          <ProgressBar label="Optimizing" fraction={fraction ?? 0} />
        </>
      }
    >
      <Button label="Cancel" variant="neutral" onPress={onCancel} />
    </ActionBar>
  );
}

export function OutOfDateActions({ projectId, project }: ProjectProps) {
  return (
    <ActionBar header={<AllowanceRow kind="optimizeRun" />}>
      <RunButton projectId={projectId} project={project} label="Run again" />
    </ActionBar>
  );
}

export function CurrentRunActions({
  projectId,
  project,
  run,
}: ProjectProps & { run: OptimizeRun }) {
  const navigation = useRootNavigation();
  const { isNarrow } = useWindowLayout();
  const [isExportOpen, setIsExportOpen] = useState(false);
  return (
    <>
      <ActionBar>
        <Button
          label="Cut steps"
          variant="secondary"
          icon={isNarrow ? undefined : 'play-outline'}
          onPress={() => navigation.navigate('CutSteps', { projectId })}
        />
        <Button
          label="Export PDF"
          icon={isNarrow ? undefined : 'document-outline'}
          onPress={() => setIsExportOpen(true)}
        />
      </ActionBar>
      {isExportOpen && (
        <ExportPdfSheet
          content={project.content}
          run={run}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </>
  );
}
