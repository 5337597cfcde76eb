import { createCutList, type CutList } from '@core/cutList';
import { findContentErrors, generateDesign, type ContentError } from '@core/project';
import type { Design, ProjectContent } from '@core/types';

import { useDraft, type DraftView } from './useDraft';

export interface ProjectCutList {
  design: Design;
  cutList: CutList;
  /** The items whose parts are missing from `cutList`. */
  contentErrors: ContentError[];
}

export type DraftCutList = DraftView & ProjectCutList;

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

/** The project's draft with its cut list, or null if the project is gone. */
export function useCutList(projectId: string): DraftCutList | null {
  const draft = useDraft(projectId);
  return draft && { ...draft, ...getProjectCutList(draft.content) };
}
