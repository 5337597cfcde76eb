import { useMemo, type ComponentProps } from 'react';

import { SceneViewport } from '@/components/viewport';
import { usePreviewValue } from '@/hooks/useCommittedDraft';
import { generateDesign } from '@core/project';
import type { ProjectContent } from '@core/types';

interface DraftViewportProps extends Omit<ComponentProps<typeof SceneViewport>, 'design'> {
  projectId: string;
  /** Shown while nothing is dragged. */
  content: ProjectContent;
}

/** Follows the preview of a drag by itself, so that a drag step does not render its parent. */
export function DraftViewport({ projectId, content, ...viewportProps }: DraftViewportProps) {
  const shownContent = usePreviewValue(projectId, (previewContent) => previewContent) ?? content;
  const design = useMemo(() => generateDesign(shownContent), [shownContent]);
  return <SceneViewport {...viewportProps} design={design} />;
}
