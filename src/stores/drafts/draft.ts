import isEqual from 'lodash/isEqual';

import type { RevisionBase } from '@/services/projects/projectRecord';
import type { ProjectContent } from '@core/types';

import type { ProjectSummary } from '../projects/projectSummary';

const MAX_UNDO_COUNT = 100;

export type ContentUpdate = (content: ProjectContent) => ProjectContent;

/** The working copy of one project. */
export interface Draft {
  /** The revision that the edits start from. null if the project was never saved. */
  base: RevisionBase | null;
  /** The content before the edits. null once `base` is stale and so no longer what is saved. */
  baseContent: ProjectContent | null;
  content: ProjectContent;
  /** Shown in place of `content` during a drag. */
  previewContent: ProjectContent | null;
  /** Whether `content` differs from `baseContent`. Only an edited draft is stored. */
  isEdited: boolean;
  updatedAt: string;
  undoStack: ProjectContent[];
  redoStack: ProjectContent[];
  /** The next edit with this key joins the last undo step. */
  mergeKey: string | null;
}

export function openDraft(
  fields: Pick<Draft, 'base' | 'baseContent' | 'content' | 'updatedAt'>,
): Draft {
  const isEdited = !isEqual(fields.content, fields.baseContent);
  return {
    ...fields,
    isEdited,
    previewContent: null,
    undoStack: [],
    redoStack: [],
    mergeKey: null,
  };
}

export function openProjectDraft({ revision, content, updatedAt }: ProjectSummary): Draft {
  return openDraft({ base: revision, baseContent: content, content, updatedAt });
}

function changeDraft(draft: Draft, changes: Partial<Draft>): Draft {
  const changed = { ...draft, previewContent: null, mergeKey: null, ...changes };
  return { ...changed, isEdited: !isEqual(changed.content, changed.baseContent) };
}

export function editDraft(draft: Draft, update: ContentUpdate, mergeKey: string | null): Draft {
  const content = update(draft.content);
  if (isEqual(content, draft.content)) return { ...draft, previewContent: null };
  const isMerged = mergeKey !== null && mergeKey === draft.mergeKey;
  if (isMerged && isEqual(content, draft.undoStack.at(-1))) {
    return { ...undoEdit(draft), redoStack: [] };
  }
  const undoStack = isMerged
    ? draft.undoStack
    : [...draft.undoStack, draft.content].slice(-MAX_UNDO_COUNT);
  return changeDraft(draft, { content, undoStack, redoStack: [], mergeKey });
}

export function undoEdit(draft: Draft): Draft {
  const content = draft.undoStack.at(-1);
  if (!content) return draft;
  const redoStack = [...draft.redoStack, draft.content];
  return changeDraft(draft, { content, undoStack: draft.undoStack.slice(0, -1), redoStack });
}

export function redoEdit(draft: Draft): Draft {
  const content = draft.redoStack.at(-1);
  if (!content) return draft;
  const undoStack = [...draft.undoStack, draft.content];
  return changeDraft(draft, { content, undoStack, redoStack: draft.redoStack.slice(0, -1) });
}

/** Moves the edits onto a new base, whose name replaces `oldName` in every undo step. */
export function rebaseDraft(
  draft: Draft,
  base: RevisionBase,
  baseContent: ProjectContent,
  oldName: string,
): Draft {
  const { name } = baseContent;
  const applyName = (content: ProjectContent) =>
    content.name === oldName && name !== oldName ? { ...content, name } : content;
  return changeDraft(draft, {
    base,
    baseContent,
    content: applyName(draft.content),
    undoStack: draft.undoStack.map(applyName),
    redoStack: draft.redoStack.map(applyName),
  });
}

/**
 * Returns the draft after its saved project has changed, or undefined to drop it. An edited draft
 * keeps its stale base unless the new revision has no design change that the draft lacks, so its
 * save meets the conflict rule and overwrites nothing.
 */
export function reconcileDraft(
  draft: Draft,
  project: ProjectSummary | undefined,
): Draft | undefined {
  if (draft.base?.revisionId === project?.revision.revisionId) return draft;
  const equivalent = [draft.baseContent, draft.content].find(
    (content) => project && content && isEqual(content, { ...project.content, name: content.name }),
  );
  if (project && equivalent) {
    return rebaseDraft(draft, project.revision, project.content, equivalent.name);
  }
  if (!draft.isEdited) return undefined;
  return draft.baseContent ? { ...draft, baseContent: null } : draft;
}
