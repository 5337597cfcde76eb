import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import {
  createQuotedCabinet,
  QUOTED_CABINET_TOTAL_MINOR,
} from '../../../core/quote/testing/sampleQuotes';
import { createClient, describeError, signUp } from '../support/apiClient';
import { createItem, createRevision, PASSWORD } from '../support/fixtures';
import { START_TIME } from '../support/testServer';

export function describeShareContract(server) {
  const client = createClient(server);
  let maker;
  let project;
  let link;

  async function shareNewProject() {
    maker = await signUp(server);
    ({ project, link } = await maker.shareProject());
  }
  const createLink = (request = {}) => maker.post('/share', { projectId: project.id, ...request });

  describe('share links', () => {
    beforeEach(shareNewProject);

    it('start pending, with a 128-bit token', () => {
      expect(link).toMatchObject({
        projectId: project.id,
        projectRevisionId: project.revisionId,
        token: expect.stringMatching(/^[0-9a-f]{32}$/),
        status: 'pending',
        clientComment: null,
        respondedAt: null,
      });
    });

    it('are created once for concurrent requests', async () => {
      const { id } = await maker.createProject();
      const results = await Promise.all([1, 2, 3].map(() => createLink({ projectId: id })));
      expect(results.map(({ status }) => status)).toEqual([201, 201, 201]);
      expect(new Set(results.map(({ body }) => body.token)).size).toBe(1);
    });

    it('get a new token after a revocation, and are listed before the revoked one', async () => {
      await maker.delete(`/share/${link.id}`);
      const newLink = (await createLink()).body;
      expect(newLink.token).not.toBe(link.token);
      expect(await maker.listLinks()).toMatchObject([newLink, { id: link.id, status: 'revoked' }]);
    });

    it('can be revoked twice', async () => {
      await maker.delete(`/share/${link.id}`);
      expect((await maker.delete(`/share/${link.id}`)).status).toBe(204);
    });

    it.each([
      ['no items', []],
      ['invalid params', [createItem({ params: { widthMm: 1 } })]],
    ])('are refused for a project with %s', async (_, items) => {
      const { id } = await maker.createProject({ items });
      expect(await createLink({ projectId: id })).toMatchObject(
        describeError(422, 'design_not_shareable'),
      );
    });

    it('are not listed for another account', async () => {
      expect(await (await signUp(server)).listLinks()).toEqual([]);
    });

    it('cannot be created by another account', async () => {
      const response = await (await signUp(server)).post('/share', { projectId: project.id });
      expect(response).toMatchObject(describeError(404, 'project_not_found'));
    });

    it('cannot be revoked by another account', async () => {
      expect((await (await signUp(server)).delete(`/share/${link.id}`)).status).toBe(404);
      expect((await client.getSharedDesign(link)).status).toBe(200);
    });
  });

  describe("the client's view", () => {
    beforeEach(shareNewProject);

    it('needs no session, and holds nothing of the account', async () => {
      expect((await client.getSharedDesign(link)).body).toEqual({
        snapshot: { name: 'Kitchen', design: expect.any(Object), total: null },
        designHash: link.designHash,
        unit: 'mm',
        status: 'pending',
        clientComment: null,
        respondedAt: null,
      });
    });

    it('has the total that the maker shows, and nothing else of the quote', async () => {
      const { quote, ...content } = createQuotedCabinet();
      const [plain, quoted] = await Promise.all(
        [content, { ...content, quote }].map(async (overrides) => {
          const shared = await maker.shareProject(overrides);
          return (await client.getSharedDesign(shared.link)).body.snapshot;
        }),
      );
      const total = { amountMinor: QUOTED_CABINET_TOTAL_MINOR, currencyCode: 'EUR' };
      expect(quoted).toEqual({ ...plain, total });
    });

    it("follows the account's default unit under the same designHash", async () => {
      await maker.patch('/account', { defaultUnit: 'in' });
      const { body } = await client.getSharedDesign(link);
      expect(body).toMatchObject({ unit: 'in', designHash: link.designHash });
    });

    it('has the unit that the link was created with', async () => {
      const { id } = await maker.createProject();
      const newLink = (await createLink({ projectId: id, unit: 'cm' })).body;
      expect((await client.getSharedDesign(newLink)).body.unit).toBe('cm');
    });

    it.each([
      ['a revoked link', () => maker.delete(`/share/${link.id}`)],
      ['a deleted project', () => maker.deleteProject(project.id, createRevision(project))],
      ['a deleted account', () => maker.delete('/account', { password: PASSWORD })],
      ['an unknown token', () => (link.token = randomUUID().replaceAll('-', ''))],
      ['a malformed token', () => (link.token = 'not%00a-token')],
    ])('is the same 404 for %s', async (_, makeUnavailable) => {
      await makeUnavailable();
      const expected = {
        status: 404,
        body: { code: 'share_link_not_found', message: 'This design is no longer available' },
      };
      expect(await client.getSharedDesign(link)).toMatchObject(expected);
      expect(await client.sendResponse(link)).toMatchObject(expected);
    });
  });

  describe("the client's response", () => {
    beforeEach(shareNewProject);

    it.each(['approved', 'changes_requested'])('%s reaches the maker', async (status) => {
      await client.sendResponse(link, { status, clientComment: ' Oak, please\n' });
      expect(await maker.listLinks()).toMatchObject([
        { status, clientComment: 'Oak, please', respondedAt: START_TIME },
      ]);
    });

    it('shows when the link is opened again', async () => {
      const response = (await client.sendResponse(link, { clientComment: 'Lovely' })).body;
      expect(response.status).toBe('approved');
      expect((await client.getSharedDesign(link)).body).toMatchObject(response);
    });

    it('stores a blank comment as null', async () => {
      await client.sendResponse(link, { clientComment: ' \n' });
      expect(await maker.listLinks()).toMatchObject([{ status: 'approved', clientComment: null }]);
    });

    it('returns 409 the second time', async () => {
      await client.sendResponse(link);
      expect(await client.sendResponse(link)).toMatchObject(describeError(409, 'already_answered'));
    });

    it('is accepted for exactly one of 20 concurrent requests', async () => {
      const results = await Promise.all(
        Array.from({ length: 20 }, (_, index) =>
          client.sendResponse(link, { clientComment: `Comment ${index}` }),
        ),
      );
      expect(results.filter(({ status }) => status === 409)).toHaveLength(19);
      const accepted = results.find(({ status }) => status === 200);
      expect(await maker.listLinks()).toMatchObject([accepted.body]);
    });

    it.each([
      ['the status revoked', { status: 'revoked' }],
      ['no designHash', { designHash: undefined }],
      ['a comment of 2,001 characters', { clientComment: 'a'.repeat(2001) }],
      ['NUL in the comment', { clientComment: 'a\0b' }],
    ])('returns 400 for %s', async (_, overrides) => {
      const response = await client.sendResponse(link, overrides);
      expect(response).toMatchObject(describeError(400, 'invalid_request'));
    });
  });
}
