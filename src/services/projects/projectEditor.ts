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
import type { ProjectRepository, RecordWrite } from './projectRepository';

/** Makes local revisions. Each method rejects with an error that is written for the user. */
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

/** Returns the record of a project that is not deleted, or throws an error for the user. */
export function getLiveRecord(repository: ProjectRepository, projectId: string): ProjectRecord {
  const record = repository.getRecord(projectId);
  if (!record || record.row.deleted) throw new Error('This project is no longer in your account.');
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

  function getSaveWrites(
    id: string,
    content: ProjectContent,
    base: RevisionBase | null,
  ): RecordWrite[] {
    const context = createContext();
    const stored = repository.getRecord(id);
    // `quote` is always set, so that content without one removes the stored quote.
    const changes = { ...pickProjectContent(content), quote: content.quote, deleted: false };
    if (stored && stored.row.revisionId === base?.revisionId) {
      return [[id, reviseRecord(stored, changes, context)]];
    }

    const created = createRecord({ ...changes, id }, context);
    const saved = base ? reviseRecord(stored ?? created, changes, context, base) : created;
    if (!stored?.isDirty || stored.row.deleted) return [[id, saved]];
    const conflictCopy = createConflictCopyRecord(stored, createContext());
    return [
      [conflictCopy.row.id, conflictCopy],
      [id, saved],
    ];
  }

  return {
    async saveContent(projectId, content, base) {
      assertValidContent(content);
      await repository.updateRecordsInOrder(() => getSaveWrites(projectId, content, base));
      return getRevisionBase(getLiveRecord(repository, projectId));
    },

    async saveDuplicate({ row }, { id, name }) {
      const content = { ...pickProjectContent(row), name };
      assertValidContent(content);
      const context = createContext();
      const created = createRecord({ ...content, id, sourceProjectId: row.id }, context);
      // A request whose response was lost may have made this duplicate on the server, where its
      // revisionId is its id. Building on that revision avoids a conflict with it.
      const serverBase = { revisionId: id, version: 1, ancestorIds: [] };
      await repository.updateRecords(() =>
        repository.getRecord(id) ? [] : [[id, reviseRecord(created, {}, context, serverBase)]],
      );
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
