import { beforeEach, describe, expect, it } from 'vitest';

import { createQuotedCabinet } from '../../../core/quote/testing/sampleQuotes';
import { createClient, describeError, signUp } from '../support/apiClient';
import { createSaveRequest } from '../support/fixtures';

const CONTENT = createQuotedCabinet({ showsTotalOnLink: false });
const [ITEM] = CONTENT.items;
const changeItem = (fields) => ({ items: [{ ...ITEM, ...fields }] });
const changeQuote = (fields) => ({ quote: { ...CONTENT.quote, ...fields } });
const WIDER = changeItem({ params: { ...ITEM.params, widthMm: 800 } });

function reverseKeys(object) {
  return Object.fromEntries(Object.entries(object).reverse());
}

export function describeShareResetContract(server) {
  describe('an approved link', () => {
    const client = createClient(server);
    let maker;
    let project;
    let link;

    beforeEach(async () => {
      maker = await signUp(server);
      ({ project, link } = await maker.shareProject(CONTENT));
      await client.sendResponse(link, { clientComment: 'Lovely' });
    });

    const createChange = (changes) => createSaveRequest(project, { ...CONTENT, ...changes });
    async function saveChange(changes) {
      expect((await maker.saveProject(project.id, createChange(changes))).status).toBe(200);
    }
    const getLink = async () => (await maker.listLinks())[0];

    it.each([
      ['a size', WIDER],
      ['a finish', changeItem({ frontFinishId: 'navy' })],
      ['the name', { name: 'Utility room' }],
      ['the shown total', changeQuote({ showsTotalOnLink: true })],
    ])('becomes pending when a save changes %s', async (_, changes) => {
      await saveChange(changes);
      expect((await getLink()).status).toBe('pending');
    });

    it.each([
      ['nothing', {}],
      [
        'key order',
        changeItem({ params: reverseKeys(ITEM.params), position: reverseKeys(ITEM.position) }),
      ],
      ['item hiding', changeItem({ hidden: true })],
      ['a private cost', changeQuote({ markupPct: 80 })],
    ])('stays approved when a save changes %s', async (_, changes) => {
      await saveChange(changes);
      expect(await getLink()).toMatchObject({ status: 'approved', designHash: link.designHash });
    });

    it('stays approved after a photo upload', async () => {
      await maker.uploadPhoto(project.id);
      expect((await getLink()).status).toBe('approved');
    });

    it('stays approved after a save that loses a conflict', async () => {
      await saveChange({ ...WIDER, version: 1, ancestorIds: [] });
      expect((await getLink()).status).toBe('approved');
    });

    it('stays approved after a retry of the save that the client approved', async () => {
      const request = createChange(WIDER);
      await maker.saveProject(project.id, request);
      await client.sendResponse(await getLink());
      await maker.saveProject(project.id, request);
      expect((await getLink()).status).toBe('approved');
    });

    it('names the latest revision of its project', async () => {
      const request = createChange({});
      await maker.saveProject(project.id, request);
      expect((await getLink()).projectRevisionId).toBe(request.revisionId);
    });

    it('returns 409 when designHash is stale', async () => {
      await saveChange(WIDER);
      expect(await client.sendResponse(link)).toMatchObject(describeError(409, 'design_changed'));
    });

    it('shows the client the changed design without the earlier response', async () => {
      await saveChange(WIDER);
      const { snapshot, ...fields } = (await client.getSharedDesign(link)).body;
      expect(snapshot.design.items[0].model.carcassBounds.size.x).toBe(800);
      expect(fields).toMatchObject({ status: 'pending', clientComment: null, respondedAt: null });
    });

    it('keeps the last response for the maker after a reset', async () => {
      await saveChange(WIDER);
      expect(await getLink()).toMatchObject({
        lastResponseStatus: 'approved',
        clientComment: 'Lovely',
      });
    });

    it('shows no design while the project cannot be built', async () => {
      await saveChange(changeItem({ params: { widthMm: 1 } }));
      expect((await client.getSharedDesign(link)).status).toBe(404);
      expect(await getLink()).toMatchObject({ status: 'pending', designHash: null });
    });

    it('stays revoked after a change', async () => {
      await maker.delete(`/share/${link.id}`);
      await saveChange(WIDER);
      expect((await getLink()).status).toBe('revoked');
    });
  });
}
