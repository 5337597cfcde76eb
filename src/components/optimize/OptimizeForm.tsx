import type { ReactNode } from 'react';

import { CutListNotices } from '@/components/cutList/CutListNotices';
import { AllowanceRow } from '@/components/paywall/AllowanceRow';
import { ActionBar, ScrollContent, SectionHeader } from '@/components/ui';
import { isCutListComplete, useCutList } from '@/hooks/useCutList';
import { useRunSettings } from '@/hooks/useRunSettings';

import { ApprovalNotice } from './ApprovalNotice';
import { BoardSheetSizes } from './BoardSheetSizes';
import { LastRunRow } from './LastRunRow';
import { LoadingCards } from './LoadingCards';
import { RunButton } from './RunButton';
import { SawSettings } from './SawSettings';
import { SheetSizePicker } from './SheetSizePicker';

interface OptimizeFormProps {
  projectId: string;
  /** Scrolls with the form, above it. */
  children?: ReactNode;
}

/** The optimizer's inputs, with Run pinned under them. */
export function OptimizeForm({ projectId, children }: OptimizeFormProps) {
  const project = useCutList(projectId);
  const { settings, isLoaded, changeSettings } = useRunSettings();
  if (!project || !isLoaded) return <LoadingCards />;
  return (
    <>
      <ScrollContent>
        {children}
        {!isCutListComplete(project) && <CutListNotices project={project} />}
        <ApprovalNotice projectId={projectId} />
        <LastRunRow projectId={projectId} />
        <SectionHeader title="Sheet size" />
        <SheetSizePicker
          value={settings.sheetSize}
          onChange={(sheetSize) => changeSettings({ sheetSize })}
        />
        <BoardSheetSizes boards={project.cutList.boards} />
        <SectionHeader title="Saw" />
        <SawSettings />
      </ScrollContent>
      <ActionBar header={<AllowanceRow kind="optimizeRun" />}>
        <RunButton projectId={projectId} project={project} label="Run" />
      </ActionBar>
    </>
  );
}
