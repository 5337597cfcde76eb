import { pickProjectContent } from '@core/sync';
import type { ProjectContent } from '@core/types';

import type { Services } from '../services';
import { assertValidContent, parseProjectName } from './projectContent';
import {
  createConflictCopyRecord,
  createRecord,
  getRevisionBase,
  reviseRecord,
  type ProjectRecord,
  type RevisionBase,
  type RevisionContext,
} from './projectRecord';
import type { ProjectRepository } from './projectRepository';
import { UserFacingError } from '../userFacingError';

/** Makes local revisions. Each method rejects with a `UserFacingError`. */
export interface ProjectEditor {
  /** `base` is the revision that `content` was edited from, or null for a new project. */
  saveContent(
    projectId: string,
    content: ProjectContent,
    base: RevisionBase | null,
  ): Promise<RevisionBase>;
  /** Does nothing if the server's duplicate with this `id` is already on the device. */
  saveDuplicate(source: ProjectRecord, duplicate: { id: string; name: string }): Promise<void>;
  renameProject(projectId: string, name: string): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
}

/** Returns the record of a project that is not deleted, or throws a `UserFacingError`. */
export function getLiveRecord(repository: ProjectRepository, projectId: string): ProjectRecord {
  const record = repository.getRecord(projectId);
  if (!record || record.row.deleted)
    throw new UserFacingError("This project isn't in your account.");
  return record;
}

export function createProjectEditor(
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
  repository: ProjectRepository,
  ownerId: string,
): ProjectEditor {
  function createContext(): RevisionContext {
    return { ownerId, revisionId: createId(), timestamp: clock.now().toISOString() };
  }

  return {
    saveContent: (id, content, base) =>
      repository.runExclusive(async (commit) => {
        assertValidContent(content);
        const stored = repository.getRecord(id);
        const isBaseCurrent = stored !== undefined && stored.row.revisionId === base?.revisionId;
        if (!isBaseCurrent && stored?.isDirty && !stored.row.deleted) {
          const conflictCopy = createConflictCopyRecord(stored, createContext());
          await commit([[conflictCopy.row.id, conflictCopy]]);
        }

        const context = createContext();
        // `quote` is always set, so that content without one removes the stored quote.
        const changes = { ...pickProjectContent(content), quote: content.quote, deleted: false };
        const created = createRecord({ ...changes, id }, context);
        const parent = isBaseCurrent ? getRevisionBase(stored) : base;
        const saved = parent ? reviseRecord(stored ?? created, changes, context, parent) : created;
        await commit([[id, saved]]);
        return getRevisionBase(saved);
      }),

    async saveDuplicate({ row }, { id, name }) {
      const content = { ...pickProjectContent(row), name };
      assertValidContent(content);
      // The server also gives a duplicate its id as revisionId. If a request whose response was
      // lost has made this copy already, the push is therefore a no-op and not a conflict.
      const context = { ...createContext(), revisionId: id };
      const record = createRecord({ ...content, id, sourceProjectId: row.id }, context);
      await repository.updateRecords(() => (repository.getRecord(id) ? [] : [[id, record]]));
    },

    renameProject: (projectId, name) =>
      repository.updateRecords(() => {
        const record = getLiveRecord(repository, projectId);
        // A conflict copy that the maker has named is a project like any other.
        const changes = { name: parseProjectName(name), isConflictCopy: false };
        if (changes.name === record.row.name) return [];
        assertValidContent({ ...pickProjectContent(record.row), name: changes.name });
        return [[projectId, reviseRecord(record, changes, createContext())]];
      }),

    deleteProject: (projectId) =>
      repository.updateRecords(() => {
        const record = repository.getRecord(projectId);
        if (!record || record.row.deleted) return [];
        return [[projectId, reviseRecord(record, { deleted: true }, createContext())]];
      }),
  };
}
