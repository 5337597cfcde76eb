import {
  NO_RESPONSE,
  type ClientResponse,
  type DesignSnapshot,
  type ResponseStatus,
  type SharedDesign,
} from '../../../core/share';
import type { Unit } from '../../../core/types';
import type { Queryable } from './pool';

type SharedDesignRecord = { snapshot: DesignSnapshot; design_hash: string; unit: Unit } & (
  | { status: 'pending' }
  | { status: ResponseStatus; client_comment: string | null; responded_at: Date }
);

export async function findSharedDesign(
  db: Queryable,
  token: string,
): Promise<SharedDesign | undefined> {
  const { rows } = await db.query<SharedDesignRecord>(
    `SELECT snapshot, design_hash, coalesce(unit, default_unit) AS unit, status, client_comment,
            responded_at
     FROM share_links JOIN users ON users.id = owner_id
     WHERE token = $1 AND design_hash IS NOT NULL`,
    [token],
  );
  const [record] = rows;
  if (!record) return undefined;

  const design = { snapshot: record.snapshot, designHash: record.design_hash, unit: record.unit };
  if (record.status === 'pending') return { ...design, ...NO_RESPONSE };
  return {
    ...design,
    status: record.status,
    clientComment: record.client_comment,
    respondedAt: record.responded_at.toISOString(),
  };
}

export async function findDesignHash(db: Queryable, token: string): Promise<string | undefined> {
  const { rows } = await db.query<{ design_hash: string }>(
    'SELECT design_hash FROM share_links WHERE token = $1 AND design_hash IS NOT NULL',
    [token],
  );
  return rows[0]?.design_hash;
}

/**
 * Returns undefined unless the link was pending and showed `designHash`. The check and the write
 * are one statement, so exactly one of several concurrent responses is stored.
 */
export async function storeResponse(
  db: Queryable,
  { token, designHash }: { token: string; designHash: string },
  { status, clientComment, respondedAt }: ClientResponse,
): Promise<{ ownerEmail: string; projectName: string } | undefined> {
  const { rows } = await db.query<{ email: string; name: string }>(
    `UPDATE share_links AS link
     SET status = $3, last_response_status = $3, client_comment = $4, responded_at = $5
     FROM projects JOIN users ON users.id = projects.owner_id
     WHERE token = $1 AND status = 'pending' AND design_hash = $2
       AND (projects.owner_id, projects.id) = (link.owner_id, project_id)
     RETURNING email, name`,
    [token, designHash, status, clientComment, respondedAt],
  );
  return rows[0] && { ownerEmail: rows[0].email, projectName: rows[0].name };
}
