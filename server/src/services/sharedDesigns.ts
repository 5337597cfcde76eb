import type { ClientResponse, ResponseRequest, SharedDesign } from '../../../core/share';
import { findDesignHash, findSharedDesign, storeResponse } from '../db/sharedDesigns';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { createResponseMail } from './mailTemplates';

/** Keeps text that PostgreSQL refuses, such as NUL, out of the query. */
function validateToken(token: string): void {
  if (!/^[0-9a-f]+$/.test(token)) throw new ApiError('share_link_not_found');
}

export async function getSharedDesign(
  { pool }: Dependencies,
  token: string,
): Promise<SharedDesign> {
  validateToken(token);
  const sharedDesign = await findSharedDesign(pool, token);
  if (!sharedDesign) throw new ApiError('share_link_not_found');
  return sharedDesign;
}

export async function respondToDesign(
  { pool, clock, mailer, logger }: Dependencies,
  token: string,
  { status, designHash, clientComment }: ResponseRequest,
): Promise<ClientResponse> {
  validateToken(token);
  const respondedAt = clock.getNow().toISOString();
  const response = { status, clientComment: clientComment || null, respondedAt };
  const stored = await storeResponse(pool, { token, designHash }, response);
  if (!stored) {
    const currentHash = await findDesignHash(pool, token);
    if (!currentHash) throw new ApiError('share_link_not_found');
    throw new ApiError(currentHash === designHash ? 'already_answered' : 'design_changed');
  }

  // Not awaited: the response is committed, and the maker sees it in the app without the mail.
  mailer
    .sendMail(createResponseMail(stored.ownerEmail, stored.projectName, response))
    .catch((err: unknown) => logger.error({ err }, 'client response mail failed'));
  return response;
}
