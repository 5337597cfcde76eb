import pickBy from 'lodash/pickBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getReadOnlyReason, parseProjectName } from '@/services/projects/projectContent';
import type { ProjectEditor } from '@/services/projects/projectEditor';
import type { Services } from '@/services/services';
import type { AccountStorage } from '@/services/storage/accountStorage';
import { createSerialQueue } from '@/services/storage/serialQueue';
import { UserFacingError } from '@/services/userFacingError';
import type { ProjectContent } from '@core/types';

import {
  editDraft,
  openDraft,
  openProjectDraft,
  rebaseDraft,
  reconcileDraft,
  redoEdit,
  undoEdit,
  type ContentUpdate,
  type Draft,
} from './draft';
import { hasStoredChange, storeDraft, type StoredDraft } from './draftStorage';
import type { ProjectsStore } from '../projects/projectsStore';

/** Each `update` receives the content without the preview. A read-only project ignores edits. */
export interface DraftActions {
  /** Shows a change during a drag, with no undo step and no write. */
  preview(update: ContentUpdate): void;
  cancelPreview(): void;
  /** Ends the preview and makes one undo step. Consecutive edits with one `mergeKey` share it. */
  edit(update: ContentUpdate, options?: { mergeKey?: string }): void;
  undo(): void;
  redo(): void;
  /** Rejects with a `UserFacingError`, and keeps the draft. */
  save(name?: string): Promise<void>;
  discard(): void;
  /** The content on screen, preview included, or null if the project is gone. */
  getContent(): ProjectContent | null;
}

export interface DraftsState {
  /** Keyed by project id. A saved project has no entry until it is edited. */
  drafts: Record<string, Draft>;
  /** The drafts with unsaved changes. A preview does not change this object. */
  editedDrafts: Record<string, Pick<Draft, 'content' | 'updatedAt'>>;
  /** Starts a project that is not saved yet, and returns its id. */
  createDraft(content: ProjectContent): string;
  getDraftActions(projectId: string): DraftActions;
  /** Call it after the projects have loaded. */
  restoreDrafts(storedDrafts: StoredDraft[]): void;
}

export type DraftsStore = StoreApi<DraftsState>;

interface DraftsStoreOptions {
  services: Pick<Services, 'clock' | 'createId'>;
  storage: AccountStorage;
  editor: ProjectEditor;
  projects: ProjectsStore;
  onWriteError(error: Error): void;
}

export function createDraftsStore(options: DraftsStoreOptions): DraftsStore {
  const { services, storage, editor, projects, onWriteError } = options;
  const saveQueue = createSerialQueue();
  /** The project whose save is running. That save rebases the draft itself. */
  let savingProjectId: string | null = null;

  const getProject = (projectId: string) => projects.getState().projectsById[projectId];
  const getTimestamp = () => services.clock.now().toISOString();

  function getDraft(projectId: string): Draft | undefined {
    const project = getProject(projectId);
    return store.getState().drafts[projectId] ?? (project && openProjectDraft(project));
  }

  function setDraft(projectId: string, draft: Draft | undefined): void {
    const { [projectId]: previous, ...others } = store.getState().drafts;
    if (draft === previous) return;
    const drafts = draft ? { ...others, [projectId]: draft } : others;
    if (hasStoredChange(previous, draft)) {
      storeDraft(storage, projectId, draft).catch(onWriteError);
      store.setState({ drafts, editedDrafts: pickEditedDrafts(drafts) });
    } else {
      store.setState({ drafts });
    }
  }

  function updateDraft(projectId: string, update: (draft: Draft) => Draft): void {
    const draft = getDraft(projectId);
    if (!draft || getReadOnlyReason(draft.content)) return;
    const updated = update(draft);
    const hasChanged = updated.content !== draft.content;
    setDraft(projectId, hasChanged ? { ...updated, updatedAt: getTimestamp() } : updated);
  }

  async function saveDraft(projectId: string, name: string | undefined): Promise<void> {
    const draft = getDraft(projectId);
    if (!draft) throw new UserFacingError('This project has been deleted.');
    const oldName = draft.content.name;
    const newName = parseProjectName(name ?? oldName);
    if (!draft.isEdited && newName === oldName && getProject(projectId)) return;

    const content = { ...draft.content, name: newName };
    savingProjectId = projectId;
    try {
      const base = await editor.saveContent(projectId, content, draft.base);
      // The maker may have edited or discarded the draft during the write.
      const current = store.getState().drafts[projectId];
      setDraft(projectId, current && rebaseDraft(current, base, content, oldName));
    } finally {
      savingProjectId = null;
      reconcileDrafts();
    }
  }

  function reconcileDrafts(): void {
    for (const [id, draft] of Object.entries(store.getState().drafts)) {
      if (id !== savingProjectId) setDraft(id, reconcileDraft(draft, getProject(id)));
    }
  }

  const store: DraftsStore = createStore<DraftsState>()((set, get) => ({
    drafts: {},
    editedDrafts: {},

    createDraft(content) {
      const projectId = services.createId();
      const updatedAt = getTimestamp();
      setDraft(projectId, openDraft({ base: null, baseContent: content, content, updatedAt }));
      return projectId;
    },

    getDraftActions: (id) => ({
      preview: (update) =>
        updateDraft(id, (draft) => ({ ...draft, previewContent: update(draft.content) })),
      cancelPreview: () => updateDraft(id, (draft) => ({ ...draft, previewContent: null })),
      edit: (update, { mergeKey } = {}) =>
        updateDraft(id, (draft) => editDraft(draft, update, mergeKey ?? null)),
      undo: () => updateDraft(id, undoEdit),
      redo: () => updateDraft(id, redoEdit),
      save: (name) => saveQueue.enqueue(() => saveDraft(id, name)),
      discard: () => setDraft(id, undefined),
      getContent() {
        const draft = getDraft(id);
        return draft ? (draft.previewContent ?? draft.content) : null;
      },
    }),

    restoreDrafts(storedDrafts) {
      const restored = storedDrafts.map(({ projectId, ...fields }): [string, Draft] => {
        const project = getProject(projectId);
        const hasBase = project && project.revision.revisionId === fields.base?.revisionId;
        return [projectId, openDraft({ ...fields, baseContent: hasBase ? project.content : null })];
      });
      const drafts = { ...Object.fromEntries(restored), ...get().drafts };
      set({ drafts, editedDrafts: pickEditedDrafts(drafts) });
      reconcileDrafts();
    },
  }));

  projects.subscribe((state, previous) => {
    if (state.projectsById !== previous.projectsById) reconcileDrafts();
  });
  return store;
}

function pickEditedDrafts(drafts: Record<string, Draft>): Record<string, Draft> {
  return pickBy(drafts, (draft) => draft.isEdited);
}
