import type { ResponseStatus, ShareLink, ShareStatus } from '../../../core/share';
import type { Unit } from '../../../core/types';
import { getFirstRow, type Queryable, type Transaction } from './pool';
import type { ProjectKey } from './projects';

export interface SerializedSnapshot {
  json: string;
  designHash: string;
}

interface NewLink extends ProjectKey {
  token: string;
  snapshot: SerializedSnapshot;
  unit: Unit | undefined;
  createdAt: Date;
}

interface LinkRecord {
  id: string;
  project_id: string;
  project_revision_id: string;
  token: string;
  status: ShareStatus;
  design_hash: string | null;
  last_response_status: ResponseStatus | null;
  client_comment: string | null;
  responded_at: Date | null;
  created_at: Date;
}

const LINK_COLUMNS = `link.id, project_id, revision_id AS project_revision_id, token, status,
  design_hash, last_response_status, client_comment, responded_at, link.created_at`;
const PROJECT_JOIN =
  'JOIN projects ON (projects.owner_id, projects.id) = (link.owner_id, project_id)';

function mapLink(record: LinkRecord): ShareLink {
  return {
    id: record.id,
    projectId: record.project_id,
    projectRevisionId: record.project_revision_id,
    token: record.token,
    status: record.status,
    designHash: record.design_hash,
    lastResponseStatus: record.last_response_status,
    clientComment: record.client_comment,
    respondedAt: record.responded_at?.toISOString() ?? null,
    createdAt: record.created_at.toISOString(),
  };
}

export async function findOwnerLinks(db: Queryable, ownerId: string): Promise<ShareLink[]> {
  const { rows } = await db.query<LinkRecord>({
    name: 'findOwnerLinks',
    text: `SELECT ${LINK_COLUMNS} FROM share_links AS link ${PROJECT_JOIN}
           WHERE link.owner_id = $1 AND deleted_at IS NULL
           ORDER BY status = 'revoked', link.created_at DESC`,
    values: [ownerId],
  });
  return rows.map(mapLink);
}

export async function findLiveLink(db: Queryable, key: ProjectKey): Promise<ShareLink | undefined> {
  const { rows } = await db.query<LinkRecord>({
    name: 'findLiveLink',
    text: `SELECT ${LINK_COLUMNS} FROM share_links AS link ${PROJECT_JOIN}
           WHERE link.owner_id = $1 AND project_id = $2 AND status <> 'revoked'`,
    values: [key.ownerId, key.projectId],
  });
  return rows[0] && mapLink(rows[0]);
}

export async function insertLink(transaction: Transaction, link: NewLink): Promise<ShareLink> {
  const { ownerId, projectId, token, snapshot, unit, createdAt } = link;
  const result = await transaction.query<LinkRecord>(
    `WITH link AS (
       INSERT INTO share_links
         (owner_id, project_id, token, status, snapshot, design_hash, unit, created_at)
       VALUES ($1, $2, $3, 'pending', $4, $5, $6, $7)
       RETURNING *
     )
     SELECT ${LINK_COLUMNS} FROM link ${PROJECT_JOIN}`,
    [ownerId, projectId, token, snapshot.json, snapshot.designHash, unit, createdAt],
  );
  return mapLink(getFirstRow(result));
}

/** Also resets the link to pending, and keeps its last response. It skips a revoked link. */
export async function replaceSnapshot(
  transaction: Transaction,
  linkId: string,
  snapshot: SerializedSnapshot | null,
): Promise<void> {
  await transaction.query(
    `UPDATE share_links SET status = 'pending', snapshot = $2, design_hash = $3
     WHERE id = $1 AND status <> 'revoked'`,
    [linkId, snapshot?.json, snapshot?.designHash],
  );
}

/** Returns whether the owner has a link with this id. */
export async function revokeLink(db: Queryable, ownerId: string, linkId: string): Promise<boolean> {
  const { rowCount } = await db.query(
    `UPDATE share_links SET status = 'revoked', snapshot = NULL, design_hash = NULL
     WHERE owner_id = $1 AND id = $2`,
    [ownerId, linkId],
  );
  return rowCount === 1;
}
