import type { Design, Money, Unit } from '../types';

export const MAX_COMMENT_LENGTH = 2000;

export const RESPONSE_STATUSES = ['approved', 'changes_requested'] as const;
export type ResponseStatus = (typeof RESPONSE_STATUSES)[number];

export const SHARE_STATUSES = ['pending', ...RESPONSE_STATUSES, 'revoked'] as const;
export type ShareStatus = (typeof SHARE_STATUSES)[number];

/** Everything that a client sees of a project, and therefore what a response refers to. */
export interface DesignSnapshot {
  name: string;
  design: Design;
  /** null unless the maker shows it. */
  total: Money | null;
}

export interface ClientResponse {
  status: ResponseStatus;
  clientComment: string | null;
  respondedAt: string;
}

/** A response to an earlier snapshot is not shown to the client. */
export const NO_RESPONSE = { status: 'pending', clientComment: null, respondedAt: null } as const;

/** The body of `GET /share/:token`. */
export type SharedDesign = {
  snapshot: DesignSnapshot;
  designHash: string;
  unit: Unit;
} & (ClientResponse | typeof NO_RESPONSE);
