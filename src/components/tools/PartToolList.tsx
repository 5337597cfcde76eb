import { getPartPresets } from '@core/calculators';
import type { Part, ProjectContent } from '@core/types';

import { TOOL_GROUPS } from './toolGroups';
import { ToolList } from './ToolList';

interface PartToolListProps {
  projectId: string;
  content: ProjectContent;
  part: Part;
}

/** The tools that open filled in from `part`, or nothing when it has none. */
export function PartToolList({ projectId, content, part }: PartToolListProps) {
  const presets = getPartPresets(content, part);
  const entries = TOOL_GROUPS.flatMap((group) => group.entries).filter(
    ({ toolId }) => toolId in presets,
  );
  if (entries.length === 0) return null;
  return (
    <ToolList
      title="Tools for this part"
      entries={entries}
      source={{ projectId, partId: part.id }}
    />
  );
}
