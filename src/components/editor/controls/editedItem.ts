import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import { useReadOnlyMessage } from '@/hooks/useReadOnlyMessage';
import { findPlanTemplate } from '@core/catalog';
import type { ProjectContent, SceneItem } from '@core/types';

/** Identifies one item of a project. */
export interface ItemIds {
  projectId: string;
  itemId: string;
}

export type ItemUpdate = (item: SceneItem) => SceneItem;

export function findItem(content: ProjectContent, itemId: string): SceneItem | undefined {
  return content.items.find(({ id }) => id === itemId);
}

export function updateItem(
  content: ProjectContent,
  itemId: string,
  update: ItemUpdate,
): ProjectContent {
  const items = content.items.map((item) => (item.id === itemId ? update(item) : item));
  return { ...content, items };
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
