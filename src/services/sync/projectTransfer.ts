import * as z from 'zod';

import { pickProjectContent, type DuplicateRequest, type ProjectRow } from '@core/sync';

import type { AccountApi } from '../api/accountApi';
import type { ApiCall } from '../api/api';
import { adoptRow, type ProjectRecord } from '../projects/projectRecord';
import type { ProjectRepository, RecordWrite } from '../projects/projectRepository';
import type { AccountStorage } from '../storage/accountStorage';

const CURSOR_KEY = 'syncCursor';

/** The requests that exchange project rows. The caller runs one at a time. */
export interface ProjectTransfer {
  pushRecord(record: ProjectRecord, timeoutMs: number): Promise<void>;
  pullRows(timeoutMs: number): Promise<void>;
  requestDuplicate(sourceId: string, body: DuplicateRequest): Promise<void>;
  /** Makes the next pull fetch every row. */
  resetCursor(): void;
}

export function createProjectTransfer(
  api: AccountApi,
  storage: AccountStorage,
  repository: ProjectRepository,
): ProjectTransfer {
  let cursor: number | undefined;

  /** Skips dirty projects: the response to their push carries the current row. */
  function storePulledRows(rows: ProjectRow[]): Promise<void> {
    return repository.updateRecords(() =>
      rows.flatMap((row): RecordWrite[] => {
        const record = repository.getRecord(row.id);
        return record?.isDirty ? [] : [[row.id, adoptRow(record, row)]];
      }),
    );
  }

  async function readCursor(): Promise<number> {
    const [storedCursor = 0] = await storage.readValues([CURSOR_KEY], z.int().min(0));
    return storedCursor;
  }

  return {
    async pushRecord(pushed, timeoutMs) {
      const row = await api.request(createPushCall(pushed), { timeoutMs });
      await repository.updateRecords(() => {
        const record = repository.getRecord(pushed.row.id);
        const isCurrent = record?.row.revisionId === pushed.row.revisionId;
        return isCurrent ? [[pushed.row.id, adoptRow(record, row)]] : [];
      });
    },

    async pullRows(timeoutMs) {
      let hasMore = true;
      while (hasMore) {
        const since: number = cursor ?? (await readCursor());
        const page = await api.request(
          (client) => client.GET('/projects', { params: { query: { since } } }),
          { timeoutMs },
        );
        await storePulledRows(page.projects);
        if (page.cursor !== since) await storage.writeValues([[CURSOR_KEY, page.cursor]]);
        ({ cursor, hasMore } = page);
      }
    },

    async requestDuplicate(sourceId, body) {
      const row = await api.request((client) =>
        client.POST('/projects/{id}/duplicate', { params: { path: { id: sourceId } }, body }),
      );
      await storePulledRows([row]);
    },

    resetCursor() {
      cursor = 0;
    },
  };
}

function createPushCall({ row, ancestorIds }: ProjectRecord): ApiCall<ProjectRow> {
  const { id, version, updatedAt, revisionId, createdAt, sourceProjectId, isConflictCopy } = row;
  const params = { path: { id } };
  const revision = { version, updatedAt, revisionId, ancestorIds };
  if (row.deleted) return (client) => client.DELETE('/projects/{id}', { params, body: revision });
  const origin = { createdAt, sourceProjectId, isConflictCopy };
  const body = { ...pickProjectContent(row), ...revision, ...origin };
  return (client) => client.PUT('/projects/{id}', { params, body });
}
