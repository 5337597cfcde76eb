import { appendNameSuffix } from '../project';
import type { ProjectContent } from '../types';

/** A project as the server stores it. A deleted one keeps its content until it is purged. */
export interface SyncedProject extends ProjectContent {
  id: string;
  ownerId: string;
  createdAt: string;
  updatedAt: string;
  version: number;
  revisionId: string;
  deleted: boolean;
  purged: false;
  photoUrl: string | null;
  /** The project that this one is a duplicate or a conflict copy of. */
  sourceProjectId: string | null;
  isConflictCopy: boolean;
}

/** All that is left of a purged project. */
export interface ProjectTombstone {
  id: string;
  deleted: true;
  purged: true;
}

export type ProjectRow = SyncedProject | ProjectTombstone;

export function createTombstone(id: string): ProjectTombstone {
  return { id, deleted: true, purged: true };
}

/** Drops the sync fields of a row or a request. */
export function pickProjectContent(source: ProjectContent): ProjectContent {
  const { schemaVersion, name, kind, items, settings, quote } = source;
  return { schemaVersion, name, kind, items, settings, ...(quote && { quote }) };
}

export function getConflictCopyName(name: string): string {
  return appendNameSuffix(name, ' (conflict copy)');
}

export function getDuplicateName(name: string): string {
  return appendNameSuffix(name, ' (copy)');
}
