import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { callApi, createAccount } from './accounts';
import { API_URL } from './environment';
import { getPlanTemplate } from '../../core/catalog';
import { createPlanProject } from '../../core/project';
import { getShareUrl } from '../../core/share';

export function createWardrobe(name = 'Bedroom wardrobe', unit = 'mm') {
  const template = getPlanTemplate('three-bay-wardrobe');
  return { ...createPlanProject(template, { itemId: 'wardrobe', unit }), name };
}

/** Creates the link of a stored project, and returns what its maker and its client can do. */
export async function shareProject({ token }, projectRow) {
  const link = await callApi('POST', '/share', { token, body: { projectId: projectRow.id } });
  let row = projectRow;
  return {
    url: getShareUrl(API_URL, link.token),
    revokeLink: () => callApi('DELETE', `/share/${link.id}`, { token }),
    async saveChanges(changes) {
      const revision = {
        version: row.version + 1,
        revisionId: randomUUID(),
        ancestorIds: [row.revisionId],
      };
      const body = { ...row, ...changes, ...revision };
      row = await callApi('PUT', `/projects/${row.id}`, { token, body });
    },
    async sendResponse(status, clientComment) {
      const { designHash } = await callApi('GET', `/share/${link.token}`);
      const body = { status, clientComment, designHash };
      await callApi('POST', `/share/${link.token}/respond`, { body });
    },
  };
}

/** Shares `content` from a new account. */
export async function shareContent(content, defaultUnit = 'mm') {
  const account = await createAccount({ projects: [content], defaultUnit });
  return shareProject(account, account.projectRows[0]);
}

export async function openViewer(page, url) {
  // Between two links only the fragment differs, and `goto` would not wait for the reload.
  await page.goto('about:blank');
  await page.goto(url);
  await expect(page.getByRole('group', { name: 'View' })).toBeVisible();
}

export function getCommentField(page) {
  return page.getByRole('textbox', { name: 'Add a comment' });
}

export function disableWebGl(page) {
  return page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
}
