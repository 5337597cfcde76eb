import { MissingProject } from '@/components/app/MissingProject';
import { MissingPart } from '@/components/cutList/MissingPart';
import { useCutList } from '@/hooks/useCutList';
import { getPartPresets, type ToolId } from '@core/calculators';

import { ToolView } from './ToolView';

interface PartToolViewProps {
  toolId: ToolId;
  projectId: string;
  partId: string;
}

/** A tool filled in from a part of a project's cut list. */
export function PartToolView({ toolId, projectId, partId }: PartToolViewProps) {
  const project = useCutList(projectId);
  if (!project) return <MissingProject />;
  const part = project.cutList.parts.find(({ id }) => id === partId);
  if (!part) return <MissingPart projectId={projectId} />;

  const subtitle = `${part.code} · ${part.label} · ${part.itemName}`;
  return (
    <ToolView toolId={toolId} subtitle={subtitle} presets={getPartPresets(project.content, part)} />
  );
}
