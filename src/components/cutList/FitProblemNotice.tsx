import { useMemo } from 'react';

import { Notice } from '@/components/ui';
import { describeFitProblem, findFitProblems } from '@core/sceneEditor';
import type { ProjectContent } from '@core/types';

const MAX_LISTED_COUNT = 4;

/** Names the items of a room that would not fit as they are listed. */
export function FitProblemNotice({ content }: { content: ProjectContent }) {
  const problems = useMemo(() => findFitProblems(content), [content]);
  if (problems.length === 0) return null;

  const lines = problems.slice(0, MAX_LISTED_COUNT).map(describeFitProblem);
  const unlistedCount = problems.length - lines.length;
  if (unlistedCount > 0) lines.push(`And ${unlistedCount} more.`);
  return <Notice tone="warning" title="Check the room before you cut" message={lines.join('\n')} />;
}
