import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import { useReadOnlyMessage } from '@/hooks/useReadOnlyMessage';
import { findPlanTemplate } from '@core/catalog';
import { findItem } from '@core/sceneEditor';

/** Identifies one item of a project. */
export interface ItemIds {
  projectId: string;
  itemId: string;
}

/** The item without the preview of a drag, or null if it is gone. A custom box has no template. */
export function useEditedItem({ projectId, itemId }: ItemIds) {
  const content = useCommittedDraft(projectId)?.content;
  const isReadOnly = useReadOnlyMessage(projectId) !== null;
  const item = content && findItem(content, itemId);
  if (!item) return null;
  const template = findPlanTemplate(item.templateId);
  return { item, template, settings: content.settings, isReadOnly };
}
