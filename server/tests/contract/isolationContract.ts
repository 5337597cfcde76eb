import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { endpoints } from '../../src/endpoints';
import { createClient, describeError, signUp } from '../support/apiClient';
import {
  createReceipt,
  createRevision,
  createSaveRequest,
  createUsageEvent,
  PASSWORD,
} from '../support/fixtures';

const privateEndpoints = Object.values(endpoints).filter((endpoint) => !('isPublic' in endpoint));

export function describeIsolationContract(server) {
  describe('without a session', () => {
    it.each(privateEndpoints)('$method $path returns 401', async ({ method, path }) => {
      for (const token of [undefined, 'unknown-token']) {
        const url = path.replace(':id', randomUUID());
        const response = await createClient(server, token).sendRequest(method.toUpperCase(), url);
        expect(response).toMatchObject(describeError(401, 'unauthenticated'));
      }
    });
  });

  describe('another account', () => {
    let owner;
    let other;
    let project;

    beforeEach(async () => {
      [owner, other] = await Promise.all([signUp(server), signUp(server)]);
      await owner.uploadPhoto((await owner.createProject()).id);
      [project] = (await owner.pullProjects()).projects;
    });

    async function expectProjectUnchanged() {
      expect((await owner.pullProjects()).projects).toEqual([project]);
      expect((await owner.get(project.photoUrl)).status).toBe(200);
    }

    it('pulls neither projects nor tombstones of the owner', async () => {
      await owner.deleteProject(randomUUID(), createRevision());
      const ownProject = await other.createProject();
      expect((await other.pullProjects()).projects).toEqual([ownProject]);
    });

    it('gets a separate project when it saves under the same id', async () => {
      const { body } = await other.saveProject(
        project.id,
        createSaveRequest(project, { name: 'Mine' }),
      );
      expect(body).toMatchObject({ name: 'Mine', ownerId: other.user.id, photoUrl: null });
      await expectProjectUnchanged();
    });

    it("does not get the owner's row by replaying its revisionId", async () => {
      const replay = createRevision(null, { revisionId: project.revisionId });
      const { body } = await other.deleteProject(project.id, replay);
      expect(body).toEqual({ id: project.id, deleted: true, purged: true });
    });

    it('cannot delete the project', async () => {
      await other.deleteProject(project.id, createRevision(project));
      await expectProjectUnchanged();
    });

    it('cannot duplicate the project', async () => {
      const response = await other.post(`/projects/${project.id}/duplicate`, { id: randomUUID() });
      expect(response).toMatchObject(describeError(404, 'project_not_found'));
    });

    it('cannot read the photo, even with a project of the same id', async () => {
      await other.saveProject(project.id, createSaveRequest());
      expect(await other.get(project.photoUrl)).toMatchObject(
        describeError(404, 'photo_not_found'),
      );
    });

    it('cannot replace the photo', async () => {
      expect((await other.uploadPhoto(project.id)).status).toBe(404);
      await expectProjectUnchanged();
    });

    it('cannot remove the photo', async () => {
      expect((await other.delete(`/projects/${project.id}/photo`)).status).toBe(404);
      await expectProjectUnchanged();
    });

    it("cannot change the owner's account", async () => {
      await other.patch('/account', { id: owner.user.id, defaultUnit: 'in' });
      expect((await owner.get('/account')).body).toEqual(owner.user);
    });

    it('deletes only its own account', async () => {
      await other.delete('/account', { id: owner.user.id, password: PASSWORD });
      await expectProjectUnchanged();
    });

    it("does not share the owner's entitlement", async () => {
      await owner.post('/entitlement', { receipt: createReceipt() });
      expect((await other.get('/entitlement')).body.isPro).toBe(false);
    });

    it("does not share the owner's usage", async () => {
      await owner.post('/usage', { events: [createUsageEvent()] });
      expect((await other.post('/usage', { events: [] })).body.paramEdits).toBe(0);
    });
  });
}
