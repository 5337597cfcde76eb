import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { describeError, signUp } from '../support/apiClient';
import { CONTENT, createRevision, createSaveRequest } from '../support/fixtures';

export function describeProjectContract(server) {
  let maker;
  let project;

  async function setUpProject() {
    maker = await signUp(server);
    project = await maker.createProject();
  }
  const duplicateProject = (id = randomUUID()) =>
    maker.post(`/projects/${project.id}/duplicate`, { id });
  const uploadPhoto = async () => (await maker.uploadPhoto(project.id)).body.photoUrl;

  describe('duplicate', () => {
    beforeEach(setUpProject);

    it('copies the content under the new id, which is also its first revisionId', async () => {
      const id = randomUUID();
      expect(await duplicateProject(id)).toMatchObject({
        status: 201,
        body: {
          ...CONTENT,
          id,
          revisionId: id,
          name: 'Kitchen (copy)',
          sourceProjectId: project.id,
          isConflictCopy: false,
        },
      });
    });

    it('returns the same copy for a retry', async () => {
      const response = await duplicateProject();
      expect(await duplicateProject(response.body.id)).toEqual(response);
    });

    it("ignores a push of the copy's first revision", async () => {
      const { id } = (await duplicateProject()).body;
      await maker.saveProject(id, createSaveRequest(null, { revisionId: id, name: 'Local copy' }));
      expect(await maker.listLiveNames()).toEqual(['Kitchen', 'Kitchen (copy)']);
    });

    it("returns 409 for another project's id", async () => {
      const { id } = await maker.createProject();
      expect(await duplicateProject(id)).toMatchObject(describeError(409, 'project_id_taken'));
    });

    it('returns 404 for a deleted source', async () => {
      await maker.deleteProject(project.id, createRevision(project));
      expect(await duplicateProject()).toMatchObject(describeError(404, 'project_not_found'));
    });

    it("gives the copy a photo that outlives the source's", async () => {
      await uploadPhoto();
      const { photoUrl } = (await duplicateProject()).body;
      await maker.delete(`/projects/${project.id}/photo`);
      expect((await maker.get(photoUrl)).status).toBe(200);
    });
  });

  describe('photos', () => {
    beforeEach(setUpProject);

    it('returns a new URL for each upload', async () => {
      expect(await uploadPhoto()).not.toBe(await uploadPhoto());
    });

    it('pulls an upload without a new revision', async () => {
      const { cursor } = await maker.pullProjects();
      const photoUrl = await uploadPhoto();
      expect((await maker.pullProjects(cursor)).projects).toEqual([{ ...project, photoUrl }]);
    });

    it('pulls a removal', async () => {
      await uploadPhoto();
      const { cursor } = await maker.pullProjects();
      await maker.delete(`/projects/${project.id}/photo`);
      expect((await maker.pullProjects(cursor)).projects).toMatchObject([{ photoUrl: null }]);
    });

    it('keeps the photo through a save', async () => {
      const photoUrl = await uploadPhoto();
      await maker.saveProject(project.id, createSaveRequest(project));
      expect((await maker.pullProjects()).projects).toMatchObject([{ version: 2, photoUrl }]);
    });

    it("returns 404 for a deleted project's photo", async () => {
      const photoUrl = await uploadPhoto();
      await maker.deleteProject(project.id, createRevision(project));
      expect(await maker.get(photoUrl)).toMatchObject(describeError(404, 'photo_not_found'));
    });

    it('returns 404 for an upload to an unknown project', async () => {
      expect(await maker.uploadPhoto(randomUUID())).toMatchObject(
        describeError(404, 'project_not_found'),
      );
    });
  });
}
