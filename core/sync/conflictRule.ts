import type { ProjectContent } from '../types';

/** One side of a conflict. */
export interface Revision {
  revisionId: string;
  version: number;
  updatedAt: string;
  /** Known for a request only; a stored row has none. */
  ancestorIds: string[];
  /** null for a deletion. */
  content: ProjectContent | null;
}

/** The higher `version` wins, then the later `updatedAt`, then the stored revision. */
export function isIncomingWinner(incoming: Revision, stored: Revision): boolean {
  if (incoming.version !== stored.version) return incoming.version > stored.version;
  return Date.parse(incoming.updatedAt) > Date.parse(stored.updatedAt);
}

/** Whether `loser` holds an edit that `winner` neither builds on nor repeats. */
export function shouldKeepLoser(
  loser: Revision,
  winner: Revision,
): loser is Revision & { content: ProjectContent } {
  return (
    loser.content !== null &&
    !winner.ancestorIds.includes(loser.revisionId) &&
    !isJsonEqual(loser.content, winner.content)
  );
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Ignores key order, which jsonb does not preserve. */
function isJsonEqual(left: unknown, right: unknown): boolean {
  if (!isObject(left) || !isObject(right)) return left === right;
  return Object.keys({ ...left, ...right }).every((key) => isJsonEqual(left[key], right[key]));
}
