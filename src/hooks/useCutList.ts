import { createCutList, isCuttable, type CutList } from '@core/cutList';
import { findContentErrors, generateDesign, needsNewerApp, type ContentError } from '@core/project';
import type { Design, ProjectContent } from '@core/types';

import { useCommittedDraft } from './useCommittedDraft';
import { useReadOnlyMessage } from './useReadOnlyMessage';

export interface ProjectCutList {
  design: Design;
  cutList: CutList;
  /** The items whose parts are missing from `cutList`. */
  contentErrors: ContentError[];
}

export interface DraftCutList extends ProjectCutList {
  content: ProjectContent;
  readOnlyMessage: string | null;
}

const cache = new WeakMap<ProjectContent, ProjectCutList>();

/** Computed once per `content`, however many mounted screens show it. */
export function getProjectCutList(content: ProjectContent): ProjectCutList {
  let entry = cache.get(content);
  if (!entry) {
    const design = generateDesign(content);
    const cutList = createCutList(design, content.settings.construction);
    entry = { design, cutList, contentErrors: findContentErrors(content) };
    cache.set(content, entry);
  }
  return entry;
}

/** False when a part may be missing or cannot be cut. `CutListNotices` then says why. */
export function isCutListComplete({ content, cutList, contentErrors }: DraftCutList): boolean {
  return !needsNewerApp(content) && contentErrors.length === 0 && cutList.parts.every(isCuttable);
}

/** The project's draft with its cut list, or null if the project is gone. */
export function useCutList(projectId: string): DraftCutList | null {
  const content = useCommittedDraft(projectId)?.content;
  const readOnlyMessage = useReadOnlyMessage(projectId);
  return content ? { ...getProjectCutList(content), content, readOnlyMessage } : null;
}
