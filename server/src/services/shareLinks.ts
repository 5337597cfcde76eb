import { randomBytes } from 'node:crypto';

import { stringify as stringifyWithSortedKeys } from 'safe-stable-stringify';

import { createSnapshot, type CreateLinkRequest, type ShareLink } from '../../../core/share';
import type { ProjectRow } from '../../../core/sync';
import type { ProjectContent } from '../../../core/types';
import type { Transaction } from '../db/pool';
import type { ProjectKey } from '../db/projects';
import {
  findLiveLink,
  findOwnerLinks,
  insertLink,
  replaceSnapshot,
  revokeLink,
  type SerializedSnapshot,
} from '../db/shareLinks';
import { runWithUserLock } from '../db/users';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { getLiveProject } from './liveProject';
import { computeSha256 } from './sha256';

const TOKEN_BYTE_COUNT = 16;

export function createShareLink(
  { pool, clock }: Dependencies,
  ownerId: string,
  { projectId, unit }: CreateLinkRequest,
): Promise<ShareLink> {
  const key = { ownerId, projectId };
  return runWithUserLock(pool, ownerId, async (transaction) => {
    const liveLink = await findLiveLink(transaction, key);
    if (liveLink) return liveLink;

    const snapshot = serializeSnapshot(await getLiveProject(transaction, key));
    if (!snapshot) throw new ApiError('design_not_shareable');
    // Hex, because a messaging app can take base64url's trailing "-" or "_" for punctuation.
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
    return insertLink(transaction, { ...key, token, snapshot, unit, createdAt: clock.getNow() });
  });
}

export function listShareLinks({ pool }: Dependencies, ownerId: string): Promise<ShareLink[]> {
  return findOwnerLinks(pool, ownerId);
}

export async function revokeShareLink(
  { pool }: Dependencies,
  ownerId: string,
  linkId: string,
): Promise<void> {
  if (!(await revokeLink(pool, ownerId, linkId))) throw new ApiError('share_link_not_found');
}

/** Brings the project's live link, if any, up to date with the row that `transaction` stores. */
export async function refreshShareLink(
  transaction: Transaction,
  key: ProjectKey,
  row: ProjectRow,
): Promise<void> {
  const link = await findLiveLink(transaction, key);
  if (!link) return;
  if (row.deleted) {
    await revokeLink(transaction, key.ownerId, link.id);
    return;
  }
  const snapshot = serializeSnapshot(row);
  const designHash = snapshot?.designHash ?? null;
  if (designHash !== link.designHash) await replaceSnapshot(transaction, link.id, snapshot);
}

function serializeSnapshot(content: ProjectContent): SerializedSnapshot | null {
  const snapshot = createSnapshot(content);
  if (!snapshot) return null;
  const json = stringifyWithSortedKeys(snapshot);
  return { json, designHash: computeSha256(json).toString('hex') };
}
