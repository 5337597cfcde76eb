import { describe, expect, it, vi } from 'vitest';

import { createLogger } from '../src/logger';
import { createClient, signUp } from './support/apiClient';
import { setUpTestServer } from './support/setUpTestServer';

const server = await setUpTestServer();

async function shareProject(overrides = {}) {
  const maker = await signUp(server);
  return { maker, ...(await maker.shareProject(overrides)) };
}

describe('the mail to the maker', () => {
  async function readResponseMail(response, name = 'Kitchen') {
    const { maker, link } = await shareProject({ name });
    await createClient(server).sendResponse(link, response);
    return server.readMail(maker.user.email);
  }

  it.each([
    ['approved', 'Approved: Kitchen'],
    ['changes_requested', 'Changes requested: Kitchen'],
  ])('has the outcome %s in its subject', async (status, subject) => {
    expect(await readResponseMail({ status })).toMatchObject({ subject });
  });

  it('quotes every line of the comment', async () => {
    const { text } = await readResponseMail({ clientComment: 'Wider.\nAnd in oak.' });
    expect(text).toContain('They wrote:\n> Wider.\n> And in oak.');
  });

  it('keeps markup in the name and the comment as text', async () => {
    const { text } = await readResponseMail({ clientComment: '<b>Yes</b>' }, '<i>Hall</i> & more');
    expect(text).toContain('“<i>Hall</i> & more”.\n\nThey wrote:\n> <b>Yes</b>');
  });

  it('starts no header at a line break in the name', async () => {
    const { subject } = await readResponseMail({}, 'Hall\r\nX-Note: text');
    expect(subject).toBe('Approved: Hall X-Note: text');
  });

  it('is not sent for a refused response', async () => {
    const sendMail = vi.fn().mockResolvedValue(undefined);
    const client = createClient({ baseUrl: await server.startInstance({ mailer: { sendMail } }) });
    const { link } = await shareProject();
    await client.sendResponse(link);
    await client.sendResponse(link);
    expect(sendMail).toHaveBeenCalledOnce();
  });

  it('can fail without losing the response', async () => {
    const sendMail = vi.fn().mockRejectedValue(new Error('SMTP connection refused'));
    const client = createClient({ baseUrl: await server.startInstance({ mailer: { sendMail } }) });
    const { maker, link } = await shareProject();
    expect((await client.sendResponse(link)).status).toBe(200);
    expect(await maker.listLinks()).toMatchObject([{ status: 'approved' }]);
  });
});

it('logs no share token', async () => {
  const lines = [];
  const logger = createLogger('debug', { write: (line) => lines.push(line) });
  const client = createClient({ baseUrl: await server.startInstance({ logger }) });
  const { link } = await shareProject();
  await client.getSharedDesign(link);
  await client.sendResponse(link);
  await client.get(`/share/${link.token}/unknown`);

  await expect.poll(() => lines).toHaveLength(3);
  expect(lines.join()).not.toContain(link.token);
});
