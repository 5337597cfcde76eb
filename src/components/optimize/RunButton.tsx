import { useState } from 'react';

import { Button } from '@/components/ui';
import type { DraftCutList } from '@/hooks/useCutList';
import { isCutListComplete } from '@/hooks/useCutList';
import { useCutProgress } from '@/hooks/useCutProgress';
import { useLastRun } from '@/hooks/useLastRun';
import { useRunSettings } from '@/hooks/useRunSettings';
import { useValidateFields } from '@/hooks/useValidateFields';
import { findRunProblems, listCutSteps, type RunSettings } from '@core/sheetLayout';

import { RunDialog } from './RunDialog';
import { useStartRun } from './useStartRun';

interface RunButtonProps {
  projectId: string;
  project: DraftCutList;
  label: string;
}

/** Starts a run with the remembered settings, or says why it cannot. */
export function RunButton({ projectId, project, label }: RunButtonProps) {
  const { cutList } = project;
  const validateFields = useValidateFields();
  const { getSettings, isLoaded } = useRunSettings();
  const { run: lastRun } = useLastRun(projectId);
  const { stepIndex } = useCutProgress(projectId);
  const startRun = useStartRun(projectId);
  const [pendingSettings, setPendingSettings] = useState<RunSettings | null>(null);

  function confirmRun(settings: RunSettings) {
    setPendingSettings(null);
    startRun(cutList, settings);
  }

  function requestRun(settings: RunSettings) {
    const isPartlyCut = lastRun && stepIndex > 0 && stepIndex < listCutSteps(lastRun).length;
    if (isPartlyCut || findRunProblems(cutList, settings).length > 0) setPendingSettings(settings);
    else confirmRun(settings);
  }

  function handlePress() {
    if (validateFields()) requestRun(getSettings());
  }

  return (
    <>
      <Button
        label={label}
        icon="cut-outline"
        disabled={!isLoaded || !isCutListComplete(project)}
        onPress={handlePress}
      />
      {pendingSettings && (
        <RunDialog
          cutList={cutList}
          settings={pendingSettings}
          completedCutCount={stepIndex}
          onRetry={requestRun}
          onConfirm={() => confirmRun(pendingSettings)}
          onClose={() => setPendingSettings(null)}
        />
      )}
    </>
  );
}
