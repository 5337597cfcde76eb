import isEqual from 'lodash/isEqual';

import {
  createLinkRequestSchema,
  createSnapshot,
  NO_RESPONSE,
  responseRequestSchema,
  type CreateLinkRequest,
} from '@core/share';
import type { ProjectRow } from '@core/sync';

import { findRow, getLiveProject } from './projectRows';
import {
  RequestRefusal,
  type Account,
  type Handlers,
  type ServerState,
  type StoredLink,
} from './state';

function findLiveLink(account: Account, projectId: string): StoredLink | undefined {
  return account.shareLinks.find(
    ({ link }) => link.projectId === projectId && link.status !== 'revoked',
  );
}

function revokeLink(stored: StoredLink): void {
  stored.snapshot = null;
  stored.link = { ...stored.link, status: 'revoked', designHash: null };
}

/** Unique hex digits, in place of a random token or a hash. */
function createHexText({ createId }: ServerState, length: number): string {
  return createId().replaceAll('-', '').padStart(length, '0');
}

export function refreshShareLink(state: ServerState, account: Account, row: ProjectRow): void {
  const stored = findLiveLink(account, row.id);
  if (!stored) return;
  if (row.deleted) return revokeLink(stored);

  const snapshot = createSnapshot(row);
  if (isEqual(snapshot, stored.snapshot)) return;
  const designHash = snapshot && createHexText(state, 64);
  stored.snapshot = snapshot;
  stored.link = { ...stored.link, status: 'pending', designHash };
}

export function createShareHandlers(state: ServerState) {
  function getVisibleLink(token: string) {
    for (const { shareLinks, user } of state.accounts.values()) {
      const stored = shareLinks.find(({ link }) => link.token === token);
      if (!stored?.snapshot) continue;
      const { snapshot, unit = user.defaultUnit } = stored;
      const { status, designHash } = stored.link;
      if (designHash && status !== 'revoked') return { stored, snapshot, designHash, status, unit };
    }
    throw new RequestRefusal('share_link_not_found');
  }

  function addLink(account: Account, { projectId, unit }: CreateLinkRequest): StoredLink {
    const snapshot = createSnapshot(getLiveProject(account, projectId));
    if (!snapshot) throw new RequestRefusal('design_not_shareable');
    const link = {
      ...NO_RESPONSE,
      id: state.createId(),
      projectId,
      token: createHexText(state, 32),
      designHash: createHexText(state, 64),
      lastResponseStatus: null,
      createdAt: state.getNow().toISOString(),
    };
    const stored = { link, snapshot, unit };
    account.shareLinks.unshift(stored);
    return stored;
  }

  return {
    createShareLink({ getAccount, body }) {
      const account = getAccount();
      const request = createLinkRequestSchema.parse(body);
      const { link } = findLiveLink(account, request.projectId) ?? addLink(account, request);
      return { ...link, projectRevisionId: getLiveProject(account, link.projectId).revisionId };
    },

    listShareLinks({ getAccount }) {
      const account = getAccount();
      const links = account.shareLinks.flatMap(({ link }) => {
        const row = findRow(account, link.projectId);
        return row && !row.deleted ? { ...link, projectRevisionId: row.revisionId } : [];
      });
      return { links };
    },

    revokeShareLink({ getAccount, pathParam: linkId }) {
      const stored = getAccount().shareLinks.find(({ link }) => link.id === linkId);
      if (!stored) throw new RequestRefusal('share_link_not_found');
      revokeLink(stored);
    },

    getSharedDesign({ pathParam: token }) {
      const { stored, ...design } = getVisibleLink(token);
      const { clientComment, respondedAt } =
        design.status === 'pending' ? NO_RESPONSE : stored.link;
      return { ...design, clientComment, respondedAt };
    },

    respondToDesign({ pathParam: token, body }) {
      const request = responseRequestSchema.parse(body);
      const { stored, status, designHash } = getVisibleLink(token);
      if (designHash !== request.designHash) throw new RequestRefusal('design_changed');
      if (status !== 'pending') throw new RequestRefusal('already_answered');

      const response = {
        status: request.status,
        clientComment: request.clientComment || null,
        respondedAt: state.getNow().toISOString(),
      };
      stored.link = { ...stored.link, ...response, lastResponseStatus: response.status };
      return response;
    },
  } satisfies Partial<Handlers>;
}
