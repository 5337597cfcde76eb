import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { describeError, signUp } from '../support/apiClient';
import { CONTENT, createItems, createRevision, createSaveRequest } from '../support/fixtures';
import { START_TIME } from '../support/testServer';

const EARLIER_TIME = '2030-06-15T11:00:00.000Z';

export function describeSyncContract(server) {
  describe('sync', () => {
    let maker;
    let project;

    beforeEach(async () => {
      maker = await signUp(server);
      project = await maker.createProject();
    });

    async function saveRevision(parent, overrides = {}) {
      return (await maker.saveProject(project.id, createSaveRequest(parent, overrides))).body;
    }

    async function deleteRevision(parent, overrides = {}) {
      return (await maker.deleteProject(project.id, createRevision(parent, overrides))).body;
    }

    it('returns a new project whole, from the push and from the pull', async () => {
      expect(project).toEqual({
        ...CONTENT,
        id: expect.any(String),
        ownerId: maker.user.id,
        createdAt: START_TIME,
        updatedAt: START_TIME,
        version: 1,
        revisionId: expect.any(String),
        deleted: false,
        purged: false,
        photoUrl: null,
        sourceProjectId: null,
        isConflictCopy: false,
      });
      expect((await maker.pullProjects()).projects).toEqual([project]);
    });

    it.each([{ items: [] }, { name: `O'Neil"; DROP TABLE projects; -- <b>é</b> 🪚` }])(
      'stores %j unchanged',
      async (overrides) => {
        await saveRevision(project, overrides);
        expect((await maker.pullProjects()).projects).toMatchObject([overrides]);
      },
    );

    it('pulls only the rows that changed after the cursor', async () => {
      const { cursor } = await maker.pullProjects();
      const second = await maker.createProject();
      expect(await maker.pullProjects(cursor)).toMatchObject({
        projects: [second],
        hasMore: false,
      });
    });

    it('keeps the cursor when nothing changed', async () => {
      const { cursor } = await maker.pullProjects();
      expect(await maker.pullProjects(cursor)).toEqual({ projects: [], cursor, hasMore: false });
    });

    it('replaces an ancestor without a conflict copy', async () => {
      await saveRevision(project, { name: 'Renamed' });
      expect(await maker.listLiveNames()).toEqual(['Renamed']);
    });

    it('keeps a stored loser as a conflict copy that names its source', async () => {
      await saveRevision(project, { name: 'Phone', updatedAt: EARLIER_TIME });
      await saveRevision(project, { name: 'Tablet' });
      expect((await maker.pullProjects()).projects).toMatchObject([
        { name: 'Phone (conflict copy)', isConflictCopy: true, sourceProjectId: project.id },
        { name: 'Tablet', isConflictCopy: false, id: project.id },
      ]);
    });

    it('answers a losing request with the stored row and keeps it as a copy', async () => {
      const winner = await saveRevision(project, { name: 'Phone', version: 3 });
      expect(await saveRevision(project, { name: 'Tablet' })).toEqual(winner);
      expect(await maker.listLiveNames()).toEqual(['Phone', 'Tablet (conflict copy)']);
    });

    it('makes no copy of a loser that equals the winner', async () => {
      await saveRevision(project, { name: 'Same' });
      await saveRevision(project, { name: 'Same' });
      expect(await maker.listLiveNames()).toEqual(['Same']);
    });

    it('makes one copy of a losing request that is retried', async () => {
      await saveRevision(project, { name: 'Phone' });
      const loser = createSaveRequest(project, { name: 'Tablet' });
      await Promise.all(
        [loser, loser, loser].map((request) => maker.saveProject(project.id, request)),
      );
      expect(await maker.listLiveNames()).toEqual(['Phone', 'Tablet (conflict copy)']);
    });

    it('ignores a request that arrives after its descendant', async () => {
      const delayed = createSaveRequest(project, { name: 'Older' });
      await saveRevision(delayed, { name: 'Newer' });
      await maker.saveProject(project.id, delayed);
      expect(await maker.listLiveNames()).toEqual(['Newer']);
    });

    it('keeps every one of 12 concurrent edits', async () => {
      await Promise.all(
        Array.from({ length: 12 }, (_, index) => saveRevision(project, { name: `Edit ${index}` })),
      );
      expect(new Set(await maker.listLiveNames()).size).toBe(12);
    });

    it('clamps updatedAt to the server time', async () => {
      const row = await saveRevision(project, { updatedAt: '2040-01-01T00:00:00Z' });
      expect(row.updatedAt).toBe(START_TIME);
    });

    it('pulls a deletion as a flagged row', async () => {
      const { cursor } = await maker.pullProjects();
      await deleteRevision(project);
      expect((await maker.pullProjects(cursor)).projects).toMatchObject([
        { id: project.id, deleted: true, purged: false, version: 2 },
      ]);
    });

    it('keeps an edit that a concurrent deletion beats', async () => {
      await saveRevision(project, { name: 'Edited', updatedAt: EARLIER_TIME });
      await deleteRevision(project);
      expect(await maker.listLiveNames()).toEqual(['Edited (conflict copy)']);
    });

    it('restores a deleted project when an edit beats the deletion', async () => {
      await deleteRevision(project, { updatedAt: EARLIER_TIME });
      await saveRevision(project, { name: 'Edited' });
      await server.purgeDeletedProjects();
      expect(await maker.listLiveNames()).toEqual(['Edited']);
    });

    it('does not create a project whose deletion arrived first', async () => {
      const id = randomUUID();
      const delayed = createSaveRequest(null, { name: 'Discarded' });
      await maker.deleteProject(id, createRevision(delayed));
      expect((await maker.saveProject(id, delayed)).body).toEqual({
        id,
        deleted: true,
        purged: true,
      });
      expect(await maker.listLiveNames()).toEqual(['Kitchen']);
    });

    it('pulls a tombstone after the purge', async () => {
      const { cursor } = await maker.pullProjects();
      await deleteRevision(project);
      await server.purgeDeletedProjects();
      expect((await maker.pullProjects(cursor)).projects).toEqual([
        { id: project.id, deleted: true, purged: true },
      ]);
    });

    it('keeps an edit of a purged project as a conflict copy', async () => {
      await deleteRevision(project);
      await server.purgeDeletedProjects();
      expect(await saveRevision(project, { name: 'Late', version: 9 })).toMatchObject({
        purged: true,
      });
      expect(await maker.listLiveNames()).toEqual(['Late (conflict copy)']);
    });

    it('ignores photoUrl and ownerId in a request', async () => {
      await saveRevision(project, {
        photoUrl: 'https://example.test/a.jpg',
        ownerId: randomUUID(),
      });
      expect((await maker.pullProjects()).projects).toMatchObject([
        { version: 2, photoUrl: null, ownerId: maker.user.id },
      ]);
    });

    it.each([
      ['a newer schemaVersion', { schemaVersion: 999 }],
      ['a name of 121 characters', { name: 'a'.repeat(121) }],
      ['a NUL in the name', { name: 'a\0b' }],
      ['a lone surrogate in the name', { name: 'a\ud800' }],
      ['501 items', { items: createItems(501) }],
      ['a version above 32 bits', { version: 2 ** 31 }],
      ['an impossible date', { updatedAt: '2030-02-30T00:00:00Z' }],
      ['a revisionId that is not a UUID', { revisionId: '1' }],
    ])('returns 400 and changes nothing for %s', async (_title, overrides) => {
      const response = await maker.saveProject(project.id, createSaveRequest(project, overrides));
      expect(response).toMatchObject(describeError(400, 'invalid_request'));
      expect((await maker.pullProjects()).projects).toEqual([project]);
    });
  });
}
