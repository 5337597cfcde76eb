import { EmptyState, ScrollContent, type Option } from '@/components/ui';
import type { DraftCutList } from '@/hooks/useCutList';
import { isCutListComplete } from '@/hooks/useCutList';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';

import { CutListNotices } from './CutListNotices';
import { EdgeBandList } from './EdgeBandList';
import { FitProblemNotice } from './FitProblemNotice';
import { HardwareList } from './HardwareList';
import { PartList } from './PartList';

export type CutListTab = 'parts' | 'hardware' | 'edgeBand';

export const CUT_LIST_TABS: Option<CutListTab>[] = [
  { value: 'parts', label: 'Parts' },
  { value: 'hardware', label: 'Hardware' },
  { value: 'edgeBand', label: 'Edge band' },
];

interface CutListBodyProps {
  project: DraftCutList;
  tab: CutListTab;
  onOpenPart: (partId: string) => void;
}

export function CutListBody({ project, tab, onOpenPart }: CutListBodyProps) {
  const { unit } = useLengthDisplay();
  const { cutList } = project;
  const notices = (
    <>
      <CutListNotices project={project} />
      <FitProblemNotice content={project.content} />
    </>
  );

  if (tab === 'parts' && cutList.parts.length > 0) {
    return <PartList cutList={cutList} notices={notices} onOpenPart={onOpenPart} />;
  }
  return (
    <ScrollContent width="content">
      {notices}
      {tab === 'parts' && (
        <EmptyState
          icon="list-outline"
          title="No parts to cut"
          message={
            isCutListComplete(project)
              ? 'Add a plan or a panel to the design, and its parts appear here.'
              : 'The parts appear here once the design can be built.'
          }
        />
      )}
      {tab === 'hardware' && <HardwareList hardware={cutList.hardware} unit={unit} />}
      {tab === 'edgeBand' && <EdgeBandList cutList={cutList} unit={unit} />}
    </ScrollContent>
  );
}
